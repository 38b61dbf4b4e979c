import { useEffect, useState } from 'react';
import type { FirmwareManifest } from '../../domain/firmware/manifest';
import { useServices } from '../../hooks/useServices';

type ManifestCheck =
  | { status: 'checking' }
  | { status: 'checked'; manifest: FirmwareManifest }
  | { status: 'failed'; error: unknown };

/** Fetches the manifest on mount, and again after `repeatCheck`. */
export function useManifestCheck(hardwareId: string) {
  const { firmware } = useServices();
  const [check, setCheck] = useState<ManifestCheck>({ status: 'checking' });
  const isChecking = check.status === 'checking';

  useEffect(() => {
    if (!isChecking) return;
    const abortController = new AbortController();
    firmware.refreshManifest(hardwareId, abortController.signal).then(
      (manifest) => setCheck({ status: 'checked', manifest }),
      (error: unknown) => {
        if (!abortController.signal.aborted) setCheck({ status: 'failed', error });
      },
    );
    return () => abortController.abort();
  }, [firmware, hardwareId, isChecking]);

  return { check, repeatCheck: () => setCheck({ status: 'checking' }) };
}
