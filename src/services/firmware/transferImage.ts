import { hasErrorCode } from '../../domain/errors/appError';
import type { FirmwareManifest } from '../../domain/firmware/manifest';
import type { ProgressOptions } from '../../ports/firmwareSource';
import {
  createBeginCommand,
  createChunkCommand,
  parseBeginAck,
  type TransferLimits,
} from '../../protocol/firmwareCommands';
import type { CommandContext } from '../commandContext';
import type { ControllerClient } from '../connection/controllerClient';
import { assertNotCancelled } from './cancellation';

interface Transfer extends ProgressOptions {
  manifest: FirmwareManifest;
  image: Uint8Array;
  mtu: number;
}

/** Runs `windowSize` workers, each with one unacknowledged chunk, so a lost chunk stalls only one. */
async function sendChunks(
  client: ControllerClient,
  { image, signal, onProgress }: Transfer,
  { chunkSizeBytes, windowSize }: TransferLimits,
): Promise<void> {
  let nextOffset = 0;
  let acknowledgedBytes = 0;
  let hasFailed = false;

  async function runWorker(): Promise<void> {
    while (nextOffset < image.length) {
      assertNotCancelled(signal);
      const chunk = image.subarray(nextOffset, nextOffset + chunkSizeBytes);
      const command = createChunkCommand(nextOffset, chunk);
      nextOffset += chunk.length;
      try {
        await client.sendCommand(command, { isPipelined: true });
      } catch (error) {
        hasFailed = true;
        throw error;
      }
      if (hasFailed) return;
      acknowledgedBytes += chunk.length;
      onProgress(acknowledgedBytes);
    }
  }

  await Promise.all(Array.from({ length: windowSize }, runWorker));
}

function requestHighPriority({ ports, reportError }: CommandContext, isHigh: boolean): void {
  ports.link.setHighPriority(isHigh).catch((error: unknown) => {
    // A refused request only costs speed, and the transfer itself reports a closed link.
    if (!hasErrorCode(error, 'write_failed', 'link_lost', 'not_connected')) reportError(error);
  });
}

/** Sends everything but `fw_end`, so the running firmware is untouched whatever the result. */
export async function transferImage(context: CommandContext, transfer: Transfer): Promise<void> {
  const { client, stores, reportError } = context;
  assertNotCancelled(transfer.signal);
  requestHighPriority(context, true);
  try {
    const ack = await client.sendCommand(createBeginCommand(transfer.manifest));
    await sendChunks(client, transfer, parseBeginAck(ack, transfer.mtu));
    assertNotCancelled(transfer.signal);
  } catch (error) {
    // A disconnect has already discarded the partial image.
    if (stores.connection.getState().state === 'connected') {
      await client.sendCommand({ op: 'fw_abort' }).catch(reportError);
    }
    throw error;
  } finally {
    requestHighPriority(context, false);
  }
}
