import type { BleErrorFields } from '../../../src/adapters/bluetooth/bleErrors';

/** The library's `BleErrorCode` values, which cannot be imported under plain Node. */
export const BLE_ERROR_CODES = {
  operationCancelled: 2,
  operationTimedOut: 3,
  bluetoothInUnknownState: 103,
  deviceDisconnected: 201,
  deviceAlreadyConnected: 203,
  deviceNotConnected: 205,
  serviceNotFound: 302,
  characteristicWriteFailed: 401,
  characteristicNotFound: 404,
};

export function createBleError(errorCode: number, fields: Partial<BleErrorFields> = {}): Error {
  return Object.assign(new Error(`BleError errorCode=${errorCode}`), {
    errorCode,
    attErrorCode: null,
    iosErrorCode: null,
    androidErrorCode: null,
    reason: null,
    ...fields,
  });
}
