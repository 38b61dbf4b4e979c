import type { BluetoothStatus } from '../../src/domain/controller/bluetoothStatus';
import { createEmitter } from '../../src/domain/emitter';
import type { BluetoothAccess } from '../../src/ports/bluetoothAccess';

export interface FakeBluetoothAccess extends BluetoothAccess {
  /** The `status` argument of each `openSettings` call. */
  readonly openedSettings: BluetoothStatus[];
  setStatus(status: BluetoothStatus): void;
  getStatusSync(): BluetoothStatus;
  getRequestCount(): number;
}

export function createFakeBluetoothAccess(): FakeBluetoothAccess {
  const statusChanges = createEmitter<BluetoothStatus>();
  const openedSettings: BluetoothStatus[] = [];
  let currentStatus: BluetoothStatus = 'ready';
  let requestCount = 0;

  return {
    openedSettings,
    async requestAccess() {
      requestCount++;
      return currentStatus;
    },
    getStatus: async () => currentStatus,
    onStatusChange: statusChanges.subscribe,
    async openSettings(status) {
      openedSettings.push(status);
    },
    setStatus(status) {
      if (status === currentStatus) return;
      currentStatus = status;
      statusChanges.emit(status);
    },
    getStatusSync: () => currentStatus,
    getRequestCount: () => requestCount,
  };
}
