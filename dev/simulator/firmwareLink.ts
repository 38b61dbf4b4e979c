import type { Unsubscribe } from '../../src/domain/emitter';
import { waitMs } from '../../src/domain/waiting';
import type { ControllerLink } from '../../src/ports/controllerLink';
import type { CommandFrame } from '../../src/protocol/commands';
import type { SimulatedController } from './simulatedController';

/** With a window of four 1 KiB chunks, the sample image takes about 6 s. */
const CHUNK_DELAY_MS = 45;

/** The fake link is instantaneous, so without this a transfer would end before it is drawn. */
export function throttleFirmwareChunks(link: ControllerLink): ControllerLink {
  return {
    ...link,
    async send(frame) {
      if (frame.op === 'fw_chunk') await waitMs(CHUNK_DELAY_MS);
      await link.send(frame);
    },
  };
}

/** Calls `listener` for each frame that `controller` receives, before the phone gets its ack. */
export function onFrameReceived(
  controller: SimulatedController,
  listener: (frame: CommandFrame) => void,
): Unsubscribe {
  let lastFrame = controller.receivedFrames.at(-1);
  return controller.onChange(() => {
    const frame = controller.receivedFrames.at(-1);
    if (!frame || frame === lastFrame) return;
    lastFrame = frame;
    // A real link reports no event from inside `send`.
    void Promise.resolve(frame).then(listener);
  });
}
