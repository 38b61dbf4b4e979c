import { sha256 } from 'js-sha256';
import { createOperation } from '../../src/adapters/bluetooth/operation';
import { AppError } from '../../src/domain/errors/appError';
import type { FirmwareManifest } from '../../src/domain/firmware/manifest';
import { KIB } from '../../src/domain/limits';
import type { FirmwareSource } from '../../src/ports/firmwareSource';

export const SAMPLE_IMAGE_BYTES = 512 * KIB;
const DOWNLOAD_PART_COUNT = 4;

interface HostConfig {
  isConfigured: boolean;
  isOnline: boolean;
  /** The time that the manifest, and each part of a download, takes to arrive. */
  latencyMs: number;
  imageSizeBytes: number;
  imageFault: 'corrupted' | 'truncated' | null;
  /** Replaces fields of the generated manifest. Null answers with a 404. */
  manifestOverrides: Partial<FirmwareManifest> | null;
}

/** No two chunks are equal, so a chunk at a wrong offset changes the hash. */
export function generateImage(sizeBytes: number): Uint8Array<ArrayBuffer> {
  const values = new Uint32Array(Math.ceil(sizeBytes / 4)).map((_, index) => ~index);
  return new Uint8Array(values.buffer, 0, sizeBytes);
}

/** Offers version 2.2.0 for every hardware id. The images are generated and really hashed. */
export function createFakeFirmwareSource() {
  const files = new Map<string, Uint8Array<ArrayBuffer>>();
  const config: HostConfig = {
    isConfigured: true,
    isOnline: true,
    latencyMs: 250,
    imageSizeBytes: SAMPLE_IMAGE_BYTES,
    imageFault: null,
    manifestOverrides: {},
  };
  let manifestRequestCount = 0;

  async function waitForResponse(signal: AbortSignal): Promise<void> {
    const delay = createOperation<void>();
    delay.onTimeout(config.latencyMs, delay.resolve);
    delay.onAbort(signal, () => delay.reject(new AppError('cancelled', 'Request aborted')));
    await delay.promise;
    if (!config.isOnline) throw new AppError('no_internet', 'The simulated network is offline');
  }

  const source: FirmwareSource = {
    isConfigured: () => config.isConfigured,
    async fetchManifest(hardwareId, signal) {
      manifestRequestCount++;
      await waitForResponse(signal);
      if (!config.manifestOverrides) {
        throw new AppError('manifest_missing', `No manifest for hardwareId=${hardwareId}`);
      }
      return JSON.stringify({
        hardwareId,
        version: '2.2.0',
        releaseNotes: 'Smoother fades at low brightness.\nFaster reconnect after start-up.',
        url: `https://firmware.example/${hardwareId}/2.2.0.bin`,
        sha256: await source.computeSha256(generateImage(config.imageSizeBytes)),
        sizeBytes: config.imageSizeBytes,
        ...config.manifestOverrides,
      });
    },
    getImageUri: () => 'memory://firmware.bin',
    async downloadImage(_manifest, fileUri, { signal, onProgress }) {
      const image = generateImage(config.imageSizeBytes);
      if (config.imageFault === 'corrupted') image[0] = 0;
      const partCount = DOWNLOAD_PART_COUNT - (config.imageFault === 'truncated' ? 1 : 0);
      for (let partNumber = 1; partNumber <= partCount; partNumber++) {
        await waitForResponse(signal);
        const receivedBytes = Math.floor((image.length * partNumber) / DOWNLOAD_PART_COUNT);
        files.set(fileUri, image.subarray(0, receivedBytes));
        onProgress(receivedBytes);
      }
    },
    async readImage(fileUri) {
      const bytes = files.get(fileUri);
      if (!bytes) throw new Error(`No file at fileUri=${fileUri}`);
      return bytes;
    },
    computeSha256: async (bytes) => sha256(bytes),
    async deleteImage(fileUri) {
      files.delete(fileUri);
    },
  };

  return {
    ...source,
    files,
    getManifestRequestCount: () => manifestRequestCount,
    configureHost(changes: Partial<HostConfig>): void {
      Object.assign(config, changes);
    },
  };
}
