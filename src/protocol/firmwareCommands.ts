import { fromByteArray } from 'base64-js';
import { z } from 'zod';
import type { FirmwareManifest } from '../domain/firmware/manifest';
import { parseAckFields } from './acks';
import type { Command } from './commands';
import type { Ack } from './responses';

/** The largest power of two whose base64 text fits into a frame. */
const MAX_CHUNK_BYTES = 4_096;
/** A controller replays only its last 16 acks. */
const MAX_WINDOW_SIZE = 16;
/** Below this MTU, a larger window would delay acks past their timeout. */
const SMALL_MTU_THRESHOLD = 100;
const SMALL_MTU_WINDOW_SIZE = 2;

const transferLimitsSchema = z.object({
  chunkSizeBytes: z.int().positive(),
  windowSize: z.int().positive(),
});
export type TransferLimits = z.infer<typeof transferLimitsSchema>;

export function createBeginCommand(manifest: FirmwareManifest): Command {
  const { hardwareId, version, sizeBytes, sha256 } = manifest;
  return { op: 'fw_begin', hardwareId, version, sizeBytes, sha256 };
}

/** Returns the controller's limits, reduced to what the framing and a link with `mtu` allow. */
export function parseBeginAck(ack: Ack, mtu: number): TransferLimits {
  const { chunkSizeBytes, windowSize } = parseAckFields('fw_begin', transferLimitsSchema, ack);
  const maxWindowSize = mtu < SMALL_MTU_THRESHOLD ? SMALL_MTU_WINDOW_SIZE : MAX_WINDOW_SIZE;
  return {
    chunkSizeBytes: Math.min(chunkSizeBytes, MAX_CHUNK_BYTES),
    windowSize: Math.min(windowSize, maxWindowSize),
  };
}

export function createChunkCommand(offset: number, chunk: Uint8Array): Command {
  return { op: 'fw_chunk', offset, data: fromByteArray(chunk) };
}
