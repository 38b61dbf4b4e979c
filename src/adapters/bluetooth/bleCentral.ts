import type {
  ConnectionOptions,
  ConnectionPriority,
  Device,
  ScanOptions,
  State,
  Subscription,
} from 'react-native-ble-plx';

export type BleState = `${State}`;
export type ScannedDevice = Pick<Device, 'id' | 'name' | 'localName' | 'rssi' | 'manufacturerData'>;

/**
 * The part of `BleManager` that the adapters use. The link imports only types from the library,
 * so that the benchmarks can load it under plain Node.
 */
export interface BleCentral {
  onStateChange(listener: (state: BleState) => void, emitCurrentState?: boolean): Subscription;
  startDeviceScan(
    serviceUuids: string[],
    options: ScanOptions,
    listener: (error: Error | null, device: ScannedDevice | null) => void,
  ): Promise<void>;
  stopDeviceScan(): Promise<void>;
  connectToDevice(deviceId: string, options: ConnectionOptions): Promise<{ mtu: number }>;
  requestMTUForDevice(deviceId: string, mtu: number): Promise<unknown>;
  cancelDeviceConnection(deviceId: string): Promise<unknown>;
  onDeviceDisconnected(deviceId: string, listener: () => void): Subscription;
  discoverAllServicesAndCharacteristicsForDevice(deviceId: string): Promise<{ mtu: number }>;
  characteristicsForDevice(deviceId: string, serviceUuid: string): Promise<{ uuid: string }[]>;
  monitorCharacteristicForDevice(
    deviceId: string,
    serviceUuid: string,
    characteristicUuid: string,
    listener: (error: Error | null, characteristic: { value: string | null } | null) => void,
  ): Subscription;
  writeCharacteristicWithoutResponseForDevice(
    deviceId: string,
    serviceUuid: string,
    characteristicUuid: string,
    base64Value: string,
    transactionId: string,
  ): Promise<unknown>;
  cancelTransaction(transactionId: string): Promise<void>;
  readRSSIForDevice(deviceId: string): Promise<{ rssi: number | null }>;
  requestConnectionPriorityForDevice(
    deviceId: string,
    priority: ConnectionPriority,
  ): Promise<unknown>;
}
