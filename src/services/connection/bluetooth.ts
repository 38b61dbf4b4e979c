import type { BluetoothStatus } from '../../domain/controller/bluetoothStatus';
import type { ServiceContext } from '../serviceContext';

export type Bluetooth = ReturnType<typeof createBluetooth>;

/** Tracks whether Bluetooth can be used, without prompting before the owner's first scan. */
export function createBluetooth({ ports, stores }: ServiceContext) {
  const { bluetoothAccess } = ports;
  bluetoothAccess.onStatusChange(stores.bluetoothStatus.set);

  return {
    async requestAccess(): Promise<BluetoothStatus> {
      if (!stores.settings.getState().hasRequestedBluetooth) {
        stores.settings.update((settings) => ({ ...settings, hasRequestedBluetooth: true }));
      }
      const status = await bluetoothAccess.requestAccess();
      stores.bluetoothStatus.set(status);
      return status;
    },

    async refreshStatus(): Promise<BluetoothStatus> {
      if (!stores.settings.getState().hasRequestedBluetooth) return 'permission_denied';
      const status = await bluetoothAccess.getStatus();
      stores.bluetoothStatus.set(status);
      return status;
    },

    openSettings: (status: BluetoothStatus) => bluetoothAccess.openSettings(status),
  };
}
