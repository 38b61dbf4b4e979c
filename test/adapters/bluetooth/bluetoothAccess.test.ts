import { AppState, Linking, PermissionsAndroid, Platform } from 'react-native';
import { createBluetoothAdapters } from '../../../src/adapters/bluetooth/createBluetoothAdapters';
import { advanceUntilSettled, createBleLinkFixture, recordEvents } from '../../support/link';
import { advanceTimers } from '../../support/timers';

const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;

let manager, createManager, link, bluetoothAccess, grantedPermissions;

const setApiLevel = (apiLevel) => jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);

beforeEach(() => {
  jest.clearAllMocks();
  setApiLevel(34);
  grantedPermissions = [BLUETOOTH_SCAN, BLUETOOTH_CONNECT];
  jest
    .spyOn(PermissionsAndroid, 'check')
    .mockImplementation(async (permission) => grantedPermissions.includes(permission));
  jest
    .spyOn(PermissionsAndroid, 'requestMultiple')
    .mockImplementation(async (permissions) => grantedPermissions.push(...permissions));
  ({ manager } = createBleLinkFixture());
  createManager = jest.fn(() => manager);
  ({ link, bluetoothAccess } = createBluetoothAdapters(createManager));
});

it('constructs no manager to subscribe or to disconnect', async () => {
  bluetoothAccess.onStatusChange(jest.fn());
  link.onNotify(jest.fn());
  await link.disconnect();

  expect(createManager).not.toHaveBeenCalled();
});

it('shares one manager between both adapters', async () => {
  await bluetoothAccess.requestAccess();
  await advanceUntilSettled(link.scan(jest.fn(), new AbortController().signal));

  expect(createManager).toHaveBeenCalledTimes(1);
});

it.each([
  ['PoweredOn', 'ready'],
  ['PoweredOff', 'bluetooth_off'],
  ['Unauthorized', 'permission_denied'],
  ['Unsupported', 'bluetooth_unsupported'],
])('waits through a 20 s prompt for the state %s and reports %s', async (state, expectedStatus) => {
  manager.setState('Unknown');
  setTimeout(() => manager.setState(state), 20_000);

  expect(await advanceUntilSettled(bluetoothAccess.requestAccess())).toBe(expectedStatus);
});

it('reports bluetooth_off when the state never becomes definite', async () => {
  manager.setState('Resetting');

  expect(await advanceUntilSettled(bluetoothAccess.getStatus())).toBe('bluetooth_off');
});

it('emits definite state changes after the first use', async () => {
  await advanceUntilSettled(bluetoothAccess.getStatus());
  const statuses = recordEvents(bluetoothAccess.onStatusChange);

  ['Resetting', 'PoweredOff', 'Resetting', 'PoweredOn'].forEach((state) => manager.setState(state));
  await advanceTimers();

  expect(statuses).toEqual(['bluetooth_off', 'ready']);
});

it('opens the app’s settings for permission_denied', async () => {
  await bluetoothAccess.openSettings('permission_denied');

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

if (Platform.OS === 'ios') {
  it('ignores Android permissions', async () => {
    grantedPermissions = [];

    expect(await bluetoothAccess.requestAccess()).toBe('ready');
    expect(PermissionsAndroid.requestMultiple).not.toHaveBeenCalled();
  });

  it('opens the app’s settings for bluetooth_off', async () => {
    await bluetoothAccess.openSettings('bluetooth_off');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
}

if (Platform.OS === 'android') {
  it.each([
    [31, [BLUETOOTH_SCAN, BLUETOOTH_CONNECT]],
    [30, [ACCESS_FINE_LOCATION]],
  ])('requests at API level %i the permissions %j', async (apiLevel, expectedPermissions) => {
    setApiLevel(apiLevel);
    grantedPermissions = [];

    expect(await bluetoothAccess.requestAccess()).toBe('ready');
    expect(grantedPermissions).toEqual(expectedPermissions);
  });

  it.each(['PoweredOn', 'PoweredOff'])('reports a refusal in the state %s', async (state) => {
    manager.setState(state);
    grantedPermissions = [BLUETOOTH_SCAN];
    PermissionsAndroid.requestMultiple.mockResolvedValue({ [BLUETOOTH_CONNECT]: 'denied' });

    expect(await bluetoothAccess.requestAccess()).toBe('permission_denied');
  });

  it('never prompts in getStatus', async () => {
    grantedPermissions = [];

    expect(await bluetoothAccess.getStatus()).toBe('permission_denied');
    expect(PermissionsAndroid.requestMultiple).not.toHaveBeenCalled();
  });

  it('emits ready when the app returns from Settings with the permissions', async () => {
    grantedPermissions = [];
    await advanceUntilSettled(bluetoothAccess.getStatus());
    const statuses = recordEvents(bluetoothAccess.onStatusChange);
    const [, onAppStateChange] = AppState.addEventListener.mock.lastCall;

    grantedPermissions = [BLUETOOTH_SCAN, BLUETOOTH_CONNECT];
    onAppStateChange('active');
    await advanceTimers();

    expect(statuses).toEqual(['ready']);
  });

  it.each([
    ['bluetooth_off', 'android.bluetooth.adapter.action.REQUEST_ENABLE'],
    ['location_off', 'android.settings.LOCATION_SOURCE_SETTINGS'],
  ])('sends for %s the intent %s', async (status, expectedAction) => {
    await bluetoothAccess.openSettings(status);

    expect(Linking.sendIntent).toHaveBeenCalledWith(expectedAction);
  });
}
