import { compare } from 'compare-versions';
import { z } from 'zod';
import type { Controller } from '../controller/controller';
import { versionSchema } from '../schemas';

export const manifestSchema = z.object({
  hardwareId: z.string().min(1),
  version: versionSchema,
  releaseNotes: z.string(),
  url: z.url(),
  sha256: z.hash('sha256').toLowerCase(),
  sizeBytes: z.int().positive(),
});
export type FirmwareManifest = z.infer<typeof manifestSchema>;

/** Returns the manifest that offers `controller` a newer version, if there is one. */
export function findUpdate(
  manifests: readonly FirmwareManifest[],
  controller: Controller,
): FirmwareManifest | undefined {
  if (!controller.capabilities.supportsFirmwareUpdate) return undefined;
  return manifests.find(
    ({ hardwareId, version }) =>
      hardwareId === controller.hardwareId && compare(version, controller.firmware, '>'),
  );
}
