import type { Ports } from '../../src/ports/ports';
import { createSimulatedControllers } from '../simulator/controllers';
import { createFakeBluetoothAccess } from '../simulator/fakeBluetoothAccess';
import { createFakeControllerLink } from '../simulator/fakeControllerLink';
import { createFakeAppLifecycle } from './fakeAppLifecycle';
import { createFakeBackupFiles } from './fakeBackupFiles';
import { createFakeBattery } from './fakeBattery';
import { createFakeFirmwareSource } from './fakeFirmwareSource';
import { createFakeLightActionHost } from './fakeLightActionHost';
import { createFakeNotifier } from './fakeNotifier';
import { createFakeStorage } from './fakeStorage';
import { createFakeWakeLock } from './fakeWakeLock';

export type StandIns = ReturnType<typeof createStandIns>;

/** A stand-in for every port, and the simulated controllers behind the link. */
export function createStandIns(controllers = createSimulatedControllers()) {
  const bluetoothAccess = createFakeBluetoothAccess();
  const ports = {
    link: createFakeControllerLink(controllers, bluetoothAccess),
    bluetoothAccess,
    storage: createFakeStorage(),
    notifier: createFakeNotifier(),
    lifecycle: createFakeAppLifecycle(),
    battery: createFakeBattery(),
    wakeLock: createFakeWakeLock(),
    deviceInfo: { hasHinge: async () => false },
    firmwareSource: createFakeFirmwareSource(),
    backupFiles: createFakeBackupFiles(),
    lightActionHost: createFakeLightActionHost(),
  } satisfies Ports;
  return { ...ports, controllers };
}
