import { useEffect, useEffectEvent } from 'react';
import { useIsForeground } from '../../../components/vehicle/useIsForeground';
import { hasErrorCode, type AppError } from '../../../domain/errors/appError';
import { useServices } from '../../../hooks/useServices';
import { useStoreValue } from '../../../hooks/useStoreValue';

/**
 * Scans again once the setting that caused `error` may have changed. Android reports no change of
 * Location, so a return to the foreground counts as one.
 */
export function useScanRecovery(error: AppError | null): void {
  const { scanner } = useServices();
  const isReady = useStoreValue('bluetoothStatus') === 'ready';
  const canScan = useIsForeground() && isReady;
  const retryBlockedScan = useEffectEvent(() => {
    if (hasErrorCode(error, 'bluetooth_off', 'permission_denied', 'location_off')) {
      void scanner.startScan();
    }
  });

  useEffect(() => {
    if (canScan) retryBlockedScan();
  }, [canScan]);
}
