import type { FirmwareManifest } from '../domain/firmware/manifest';

export interface ProgressOptions {
  signal: AbortSignal;
  onProgress: (completedBytes: number) => void;
}

/** The maker's file host, and the downloaded image. An aborted request rejects with `cancelled`. */
export interface FirmwareSource {
  /** False in a build without a firmware address. */
  isConfigured(): boolean;
  /** Resolves with the unparsed body, of at most `MAX_MANIFEST_BYTES`. */
  fetchManifest(hardwareId: string, signal: AbortSignal): Promise<string>;
  getImageUri(): string;
  /** Replaces the file at `fileUri`. A failure can leave a partial file there. */
  downloadImage(
    manifest: FirmwareManifest,
    fileUri: string,
    options: ProgressOptions,
  ): Promise<void>;
  readImage(fileUri: string): Promise<Uint8Array<ArrayBuffer>>;
  /** Resolves with the digest in lower-case hexadecimal. */
  computeSha256(bytes: Uint8Array<ArrayBuffer>): Promise<string>;
  /** Also resolves when the file does not exist. */
  deleteImage(fileUri: string): Promise<void>;
}
