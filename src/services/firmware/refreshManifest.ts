import { hasErrorCode } from '../../domain/errors/appError';
import { parseManifest, type FirmwareManifest } from '../../domain/firmware/manifest';
import type { ServiceContext } from '../serviceContext';

/** Fetches the manifest of `hardwareId` and replaces the stored one. A 404 deletes the stored one. */
export async function refreshManifest(
  { ports: { firmwareSource }, stores: { firmwareManifests } }: ServiceContext,
  hardwareId: string,
  signal: AbortSignal,
): Promise<FirmwareManifest> {
  const isForOtherHardware = (manifest: FirmwareManifest) => manifest.hardwareId !== hardwareId;
  try {
    const text = await firmwareSource.fetchManifest(hardwareId, signal);
    const manifest = parseManifest(text, hardwareId);
    firmwareManifests.update((manifests) => [...manifests.filter(isForOtherHardware), manifest]);
    return manifest;
  } catch (error) {
    if (hasErrorCode(error, 'manifest_missing')) {
      firmwareManifests.update((manifests) => manifests.filter(isForOtherHardware));
    }
    throw error;
  }
}
