import type { AppLifecycle } from './appLifecycle';
import type { BackupFiles } from './backupFiles';
import type { Battery } from './battery';
import type { BluetoothAccess } from './bluetoothAccess';
import type { ControllerLink } from './controllerLink';
import type { DeviceInfo } from './deviceInfo';
import type { FirmwareSource } from './firmwareSource';
import type { KeyValueStorage } from './keyValueStorage';
import type { LightActionHost } from './lightActionHost';
import type { Notifier } from './notifier';
import type { WakeLock } from './wakeLock';

/** Everything outside the app. An entry point hands in one implementation of each. */
export interface Ports {
  link: ControllerLink;
  bluetoothAccess: BluetoothAccess;
  storage: KeyValueStorage;
  notifier: Notifier;
  lifecycle: AppLifecycle;
  battery: Battery;
  wakeLock: WakeLock;
  deviceInfo: DeviceInfo;
  firmwareSource: FirmwareSource;
  backupFiles: BackupFiles;
  lightActionHost: LightActionHost;
}
