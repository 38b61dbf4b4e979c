import { BleManager } from 'react-native-ble-plx';
import { createEmitter } from '../../domain/emitter';
import type { BleCentral } from './bleCentral';
import { createBleControllerLink } from './bleControllerLink';
import { createBluetoothAccess } from './bluetoothAccess';

export function createBluetoothAdapters(createManager = (): BleCentral => new BleManager()) {
  const managerCreation = createEmitter<BleCentral>();
  let manager: BleCentral | undefined;

  /** Constructing the manager shows the iOS permission prompt, so it waits for the first use. */
  function getManager(): BleCentral {
    if (!manager) {
      manager = createManager();
      managerCreation.emit(manager);
    }
    return manager;
  }

  return {
    link: createBleControllerLink(getManager),
    bluetoothAccess: createBluetoothAccess(getManager, managerCreation.subscribe),
  };
}
