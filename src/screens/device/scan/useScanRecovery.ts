import { useEffect, useEffectEvent } from 'react';
import { useIsForeground } from '../../../components/vehicle/useIsForeground';
import type { AppError } from '../../../domain/errors/appError';
import { useServices } from '../../../hooks/useServices';
import { useStoreValue } from '../../../hooks/useStoreValue';
import { isSettingError } from '../problems/isSettingError';

/**
 * Scans again once the setting that caused `error` may have changed. Android reports no change of
 * Location, so a return to the foreground counts as one.
 */
export function useScanRecovery(error: AppError | null): void {
  const { scanner } = useServices();
  const isReady = useStoreValue('bluetoothStatus') === 'ready';
  const canScan = useIsForeground() && isReady;
  const retryBlockedScan = useEffectEvent(() => {
    if (isSettingError(error)) void scanner.startScan();
  });

  useEffect(() => {
    if (canScan) retryBlockedScan();
  }, [canScan]);
}
