import { createStatusError, type BluetoothStatus } from '../../domain/controller/bluetoothStatus';
import type { Unsubscribe } from '../../domain/emitter';
import type { AppError } from '../../domain/errors/appError';
import type { BleCentral, BleState } from './bleCentral';

/** `Unknown` and `Resetting` are transient, and a definite state follows them. */
const STATUS_BY_STATE: Partial<Record<BleState, BluetoothStatus>> = {
  PoweredOn: 'ready',
  PoweredOff: 'bluetooth_off',
  Unauthorized: 'permission_denied',
  Unsupported: 'bluetooth_unsupported',
};

/** Reports the first definite state asynchronously, then every later one. */
export function onRadioStatus(
  manager: BleCentral,
  listener: (status: BluetoothStatus) => void,
): Unsubscribe {
  const subscription = manager.onStateChange((state) => {
    const status = STATUS_BY_STATE[state];
    if (status) listener(status);
  }, true);
  return () => subscription.remove();
}

/** Calls `onReady` once when the radio is on, and `onError` whenever it is definitely unusable. */
export function watchRadio(
  manager: BleCentral,
  { onReady, onError }: { onReady: () => void; onError: (error: AppError) => void },
): Unsubscribe {
  let wasReady = false;
  return onRadioStatus(manager, (status) => {
    if (status !== 'ready') return onError(createStatusError(status));
    if (!wasReady) onReady();
    wasReady = true;
  });
}
