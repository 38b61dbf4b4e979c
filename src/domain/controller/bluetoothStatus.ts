import { AppError } from '../errors/appError';

/** Every status but `ready` is also the error code that reports it. */
export type BluetoothStatus =
  'ready' | 'bluetooth_off' | 'permission_denied' | 'location_off' | 'bluetooth_unsupported';

export function createStatusError(status: Exclude<BluetoothStatus, 'ready'>): AppError {
  return new AppError(status, `Bluetooth is unavailable: status=${status}`);
}

export function assertCanScan(status: BluetoothStatus): void {
  if (status !== 'ready') throw createStatusError(status);
}

/** Android needs location services to scan, not to connect. */
export function assertCanConnect(status: BluetoothStatus): void {
  if (status !== 'ready' && status !== 'location_off') throw createStatusError(status);
}
