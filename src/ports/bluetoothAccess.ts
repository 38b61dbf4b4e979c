import type { BluetoothStatus } from '../domain/controller/bluetoothStatus';
import type { Unsubscribe } from '../domain/emitter';

export interface BluetoothAccess {
  /** Shows the system's permission prompt if it is still due. */
  requestAccess(): Promise<BluetoothStatus>;
  /** On iOS the first use of Bluetooth prompts, so call this only after an earlier request. */
  getStatus(): Promise<BluetoothStatus>;
  /** Subscribing never prompts. Events start after the first use of Bluetooth. */
  onStatusChange(listener: (status: BluetoothStatus) => void): Unsubscribe;
  /** Opens the system dialog or settings page that resolves `status`. */
  openSettings(status: BluetoothStatus): Promise<void>;
}
