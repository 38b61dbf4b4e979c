import { createSerialQueue } from '../../domain/serialQueue';
import type { CommandFrame } from '../../protocol/commands';
import { NEWLINE_BYTE, encodeFrame, splitIntoFragments } from '../../protocol/framing';

type FrameWriter = (frame: CommandFrame) => Promise<void>;

/** Writes one fragment at a time, because concurrent writes share one ready signal on iOS. */
export function createFrameWriter(
  mtu: number,
  writeFragment: (fragment: Uint8Array) => Promise<void>,
): FrameWriter {
  const enqueueWrite = createSerialQueue();
  let hasPartialLine = false;

  async function writeLine(line: Uint8Array) {
    // The newline terminates what a failed write left in the controller's buffer.
    const bytes = hasPartialLine ? Uint8Array.from([NEWLINE_BYTE, ...line]) : line;
    hasPartialLine = true;
    for (const fragment of splitIntoFragments(bytes, mtu)) await writeFragment(fragment);
    hasPartialLine = false;
  }

  return async (frame) => {
    const line = encodeFrame(frame);
    return enqueueWrite(() => writeLine(line));
  };
}
