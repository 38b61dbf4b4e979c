import { sha256 } from 'js-sha256';
import { toByteArray } from 'base64-js';
import type { Command } from '../../../src/protocol/commands';
import { CommandError, type AckFields } from './commandError';

const CHUNK_SIZE_BYTES = 1_024;
const WINDOW_SIZE = 4;
const MAX_IMAGE_BYTES = 8 * 1024 * 1024;

type BeginCommand = Extract<Command, { op: 'fw_begin' }>;

export interface FirmwareImage {
  version: string;
  bytes: Uint8Array;
}

interface Transfer extends FirmwareImage {
  phoneId: string;
  expectedSha256: string;
}

/** Receives an image into the spare flash partition. */
export class FirmwareReceiver {
  private transfer: Transfer | null = null;

  constructor(private readonly hardwareId: string) {}

  beginTransfer(phoneId: string, command: BeginCommand): AckFields {
    this.transfer = null;
    if (command.hardwareId !== this.hardwareId) throw new CommandError('image_rejected');
    if (command.sizeBytes > MAX_IMAGE_BYTES) throw new CommandError('limit_exceeded');
    this.transfer = {
      phoneId,
      version: command.version,
      bytes: new Uint8Array(command.sizeBytes),
      expectedSha256: command.sha256.toLowerCase(),
    };
    return { chunkSizeBytes: CHUNK_SIZE_BYTES, windowSize: WINDOW_SIZE };
  }

  storeChunk(phoneId: string, offset: number, data: string): void {
    const { bytes } = this.getTransfer(phoneId);
    const chunk = toByteArray(data);
    if (chunk.length > CHUNK_SIZE_BYTES || offset + chunk.length > bytes.length) {
      throw new CommandError('limit_exceeded');
    }
    bytes.set(chunk, offset);
  }

  endTransfer(phoneId: string): FirmwareImage {
    const { version, bytes, expectedSha256 } = this.getTransfer(phoneId);
    this.transfer = null;
    if (sha256(bytes) !== expectedSha256) throw new CommandError('image_rejected');
    return { version, bytes };
  }

  abortTransfer(phoneId: string): void {
    if (this.transfer?.phoneId === phoneId) this.transfer = null;
  }

  private getTransfer(phoneId: string): Transfer {
    if (this.transfer?.phoneId !== phoneId) throw new CommandError('invalid_request');
    return this.transfer;
  }
}
