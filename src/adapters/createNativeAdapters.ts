import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Ports } from '../ports/ports';
import { createAppLifecycle } from './appLifecycle';
import { backupFiles } from './backupFiles';
import { battery } from './battery';
import { createBluetoothAdapters } from './bluetooth/createBluetoothAdapters';
import { deviceInfo } from './deviceInfo';
import { createFirmwareSource } from './firmwareSource';
import { createLightActionHost } from './lightActionHost';
import { toastNotifier } from './toastNotifier';
import { wakeLock } from './wakeLock';

export function createNativeAdapters(): Ports {
  return {
    ...createBluetoothAdapters(),
    storage: AsyncStorage,
    notifier: toastNotifier,
    lifecycle: createAppLifecycle(),
    battery,
    wakeLock,
    deviceInfo,
    firmwareSource: createFirmwareSource(process.env.EXPO_PUBLIC_FIRMWARE_BASE_URL),
    backupFiles,
    lightActionHost: createLightActionHost(),
  };
}
