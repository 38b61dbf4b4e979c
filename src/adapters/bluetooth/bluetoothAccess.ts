import { AppState, Linking, PermissionsAndroid, Platform, type Permission } from 'react-native';
import type { BluetoothStatus } from '../../domain/controller/bluetoothStatus';
import { createEmitter } from '../../domain/emitter';
import type { BluetoothAccess } from '../../ports/bluetoothAccess';
import type { BleCentral } from './bleCentral';
import { onRadioStatus } from './bleState';
import { createOperation } from './operation';

const STATE_TIMEOUT_MS = 5_000;
/** On iOS the state stays `Unknown` until the owner answers the permission prompt. */
const PROMPT_TIMEOUT_MS = 60_000;

const ANDROID_INTENT_ACTIONS: Partial<Record<BluetoothStatus, string>> = {
  // `BleManager.enable` fails from Android 13.
  bluetooth_off: 'android.bluetooth.adapter.action.REQUEST_ENABLE',
  location_off: 'android.settings.LOCATION_SOURCE_SETTINGS',
};

const ANDROID_12_API_LEVEL = 31;

/** iOS reports its permission through the Bluetooth state. Android's state ignores permissions. */
function getRequiredPermissions(): Permission[] {
  if (Platform.OS !== 'android') return [];
  return Platform.Version >= ANDROID_12_API_LEVEL
    ? ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']
    : ['android.permission.ACCESS_FINE_LOCATION'];
}

async function hasPermissions(): Promise<boolean> {
  const checks = getRequiredPermissions().map((permission) => PermissionsAndroid.check(permission));
  return (await Promise.all(checks)).every(Boolean);
}

/** A missing permission takes precedence over `bluetooth_off`: the enable intent needs it. */
async function applyPermissions(radioStatus: BluetoothStatus): Promise<BluetoothStatus> {
  if (radioStatus === 'bluetooth_unsupported') return radioStatus;
  return (await hasPermissions()) ? radioStatus : 'permission_denied';
}

async function readStatus(manager: BleCentral, timeoutMs: number): Promise<BluetoothStatus> {
  const read = createOperation<BluetoothStatus>();
  read.onTimeout(timeoutMs, () => read.resolve('bluetooth_off'));
  read.addCleanup(onRadioStatus(manager, read.resolve));
  return applyPermissions(await read.promise);
}

/** No status is `location_off`, because the library reveals that only by failing a scan. */
export function createBluetoothAccess(
  getManager: () => BleCentral,
  onManagerCreate: (listener: (manager: BleCentral) => void) => void,
): BluetoothAccess {
  const statusChanges = createEmitter<BluetoothStatus>();

  onManagerCreate((manager) => {
    onRadioStatus(manager, (status) => void applyPermissions(status).then(statusChanges.emit));
    // Android sends no event when the owner grants a permission or turns on Location in Settings.
    AppState.addEventListener('change', (state) => {
      if (state === 'active') void readStatus(manager, STATE_TIMEOUT_MS).then(statusChanges.emit);
    });
  });

  return {
    async requestAccess() {
      if (!(await hasPermissions())) {
        await PermissionsAndroid.requestMultiple(getRequiredPermissions());
      }
      return readStatus(getManager(), PROMPT_TIMEOUT_MS);
    },
    getStatus: () => readStatus(getManager(), STATE_TIMEOUT_MS),
    onStatusChange: statusChanges.subscribe,
    openSettings(status) {
      const action = Platform.OS === 'android' ? ANDROID_INTENT_ACTIONS[status] : undefined;
      return action ? Linking.sendIntent(action) : Linking.openSettings();
    },
  };
}
