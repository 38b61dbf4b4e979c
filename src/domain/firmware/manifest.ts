import { compare } from 'compare-versions';
import { z } from 'zod';
import type { Controller } from '../controller/controller';
import { AppError } from '../errors/appError';
import { parseJson } from '../json';
import { versionSchema } from '../schemas';
import { MAX_IMAGE_BYTES } from './firmwareLimits';

export const manifestSchema = z.object({
  hardwareId: z.string().min(1),
  version: versionSchema,
  releaseNotes: z.string().trim(),
  url: z.url(),
  sha256: z.hash('sha256').toLowerCase(),
  sizeBytes: z.int().positive(),
});
export type FirmwareManifest = z.infer<typeof manifestSchema>;

type InstalledFirmware = Pick<Controller, 'hardwareId' | 'firmware' | 'capabilities'>;

export function assertHttpsUrl(url: string): void {
  if (!/^https:\/\//i.test(url)) throw new AppError('insecure_url', `url=${url} is not HTTPS`);
}

export function parseManifest(text: string, expectedHardwareId: string): FirmwareManifest {
  const { data: manifest, error } = manifestSchema.safeParse(parseJson(text));
  if (!manifest) {
    const message = `Invalid manifest for hardwareId=${expectedHardwareId}`;
    throw new AppError('manifest_invalid', message, { cause: error });
  }
  const { hardwareId, sizeBytes, url } = manifest;
  if (hardwareId !== expectedHardwareId) {
    const message = `Manifest has hardwareId=${hardwareId}, expected ${expectedHardwareId}`;
    throw new AppError('hardware_mismatch', message);
  }
  if (sizeBytes > MAX_IMAGE_BYTES) {
    throw new AppError('image_too_large', `sizeBytes=${sizeBytes} exceeds ${MAX_IMAGE_BYTES}`);
  }
  assertHttpsUrl(url);
  return manifest;
}

export function isUpdateFor(manifest: FirmwareManifest, installed: InstalledFirmware): boolean {
  return (
    installed.capabilities.supportsFirmwareUpdate &&
    manifest.hardwareId === installed.hardwareId &&
    compare(manifest.version, installed.firmware, '>')
  );
}

export function findUpdate(
  manifests: readonly FirmwareManifest[],
  installed: InstalledFirmware,
): FirmwareManifest | undefined {
  return manifests.find((manifest) => isUpdateFor(manifest, installed));
}
