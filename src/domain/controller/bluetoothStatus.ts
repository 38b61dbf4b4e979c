/** Every status but `ready` is also the error code that reports it. */
export type BluetoothStatus =
  'ready' | 'bluetooth_off' | 'permission_denied' | 'location_off' | 'bluetooth_unsupported';
