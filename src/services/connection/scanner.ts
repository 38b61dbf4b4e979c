import { assertCanScan } from '../../domain/controller/bluetoothStatus';
import { IDLE_SCAN } from '../../domain/controller/connection';
import type { DiscoveredController } from '../../domain/controller/controller';
import { AppError, toAppError } from '../../domain/errors/appError';
import { upsertRecord } from '../../domain/lists';
import type { ServiceContext } from '../serviceContext';
import type { Bluetooth } from './bluetooth';

export type Scanner = ReturnType<typeof createScanner>;

export function createScanner({ ports, stores }: ServiceContext, bluetooth: Bluetooth) {
  let currentScan: AbortController | null = null;

  function recordDiscovery(controller: DiscoveredController): void {
    const scan = stores.scan.getState();
    stores.scan.set({ ...scan, controllers: upsertRecord(scan.controllers, controller) });
  }

  function finishScan(error: AppError | null): void {
    if (!currentScan) return;
    currentScan.abort();
    currentScan = null;
    stores.scan.set({ ...stores.scan.getState(), status: 'finished', error });
  }

  return {
    /** Never rejects: the `scan` store holds the results and any error. */
    async startScan(): Promise<void> {
      currentScan?.abort();
      currentScan = new AbortController();
      const { signal } = currentScan;
      stores.scan.set({ ...IDLE_SCAN, status: 'scanning' });
      if (stores.connection.getState().state === 'error') {
        stores.connection.set({ state: 'disconnected' });
      }
      try {
        assertCanScan(await bluetooth.requestAccess());
        if (!signal.aborted) await ports.link.scan(recordDiscovery, signal);
        if (!signal.aborted) finishScan(null);
      } catch (error) {
        if (!signal.aborted) finishScan(toAppError(error));
      }
    },

    stopScan: () => finishScan(null),

    clearScan(): void {
      finishScan(null);
      stores.scan.set(IDLE_SCAN);
    },
  };
}
