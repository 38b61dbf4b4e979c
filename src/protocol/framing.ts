import type { z } from 'zod';
import { AppError } from '../domain/errors/appError';
import { parseJson } from '../domain/json';

/** Includes the terminating newline. */
export const MAX_FRAME_BYTES = 8_192;
export const NEWLINE_BYTE = 0x0a;

const ATT_HEADER_BYTES = 3;
/** An attribute value holds at most 512 bytes, although Android 14 negotiates an MTU of 517. */
const MAX_FRAGMENT_BYTES = 512;

export function encodeFrame(frame: { op: string }): Uint8Array {
  const bytes = new TextEncoder().encode(`${JSON.stringify(frame)}\n`);
  if (bytes.length > MAX_FRAME_BYTES) {
    throw new AppError(
      'limit_exceeded',
      `Frame op=${frame.op} has ${bytes.length} bytes; the limit is ${MAX_FRAME_BYTES}`,
    );
  }
  return bytes;
}

export function splitIntoFragments(bytes: Uint8Array, mtu: number): Uint8Array[] {
  const fragmentBytes = Math.min(mtu - ATT_HEADER_BYTES, MAX_FRAGMENT_BYTES);
  return Array.from({ length: Math.ceil(bytes.length / fragmentBytes) }, (_, index) =>
    bytes.subarray(index * fragmentBytes, (index + 1) * fragmentBytes),
  );
}

/**
 * Returns a function that takes each fragment of one connection and returns the frames that it
 * completes. Blank, malformed and oversized lines are skipped. Memory use is one fixed buffer.
 */
export function createFrameDecoder<T>(schema: z.ZodType<T>): (fragment: Uint8Array) => T[] {
  const buffer = new Uint8Array(MAX_FRAME_BYTES - 1);
  let lineLength = 0;

  return (fragment) => {
    const frames: T[] = [];
    for (const byte of fragment) {
      if (byte !== NEWLINE_BYTE) {
        if (lineLength < buffer.length) buffer[lineLength] = byte;
        lineLength++;
        continue;
      }
      if (lineLength <= buffer.length) {
        const line = new TextDecoder().decode(buffer.subarray(0, lineLength));
        const result = schema.safeParse(parseJson(line));
        if (result.success) frames.push(result.data);
      }
      lineLength = 0;
    }
    return frames;
  };
}
