import { BleErrorCode, ScanMode } from 'react-native-ble-plx';
import { createBleError } from '../../../dev/simulator/ble/bleError';
import {
  advanceUntilSettled,
  createBleLinkFixture,
  expectErrorCode,
  startScan,
} from '../../support/link';
import { advanceTimers } from '../../support/timers';

const DEVICE = { id: 'a', name: null, localName: null, rssi: -60, manufacturerData: null };

const encodeBase64 = (...bytes) => Buffer.from(bytes).toString('base64');

async function scanDevices(...devices) {
  const { link, manager } = createBleLinkFixture();
  jest.spyOn(manager, 'startDeviceScan').mockImplementation(async (_uuids, _options, listener) => {
    devices.forEach((device) => listener(null, { ...DEVICE, ...device }));
  });
  const { discovered, result } = startScan(link);
  await advanceUntilSettled(result);
  return discovered.at(-1);
}

it('filters by the service UUID in low-latency mode', async () => {
  const { link, manager } = createBleLinkFixture();
  const startDeviceScan = jest.spyOn(manager, 'startDeviceScan');

  await advanceUntilSettled(startScan(link).result);

  expect(startDeviceScan).toHaveBeenCalledWith(
    ['627f0001-60c6-414a-8a6b-ab8c3e747306'],
    { scanMode: ScanMode.LowLatency, allowDuplicates: true },
    expect.any(Function),
  );
});

it.each(['Unknown', 'Resetting'])('waits while the state is %s', async (state) => {
  const { link, manager } = createBleLinkFixture();
  manager.setState(state);
  setTimeout(() => manager.setState('PoweredOn'), 500);

  const { discovered, result } = startScan(link);
  await advanceUntilSettled(result);

  expect(discovered).toHaveLength(3);
});

it('leaks no listener when a second scan starts during the first', async () => {
  const { link, manager } = createBleLinkFixture();
  startScan(link);
  await advanceTimers(100);

  await advanceUntilSettled(startScan(link).result);

  expect(manager.getListenerCount()).toBe(0);
});

it.each([
  ['LocationServicesDisabled', 'location_off'],
  ['BluetoothUnauthorized', 'permission_denied'],
  ['ScanStartFailed', 'scan_failed'],
])('maps the scan error %s to %s', async (errorName, expectedCode) => {
  const { link, manager } = createBleLinkFixture();
  jest.spyOn(manager, 'startDeviceScan').mockImplementation(async (_uuids, _options, listener) => {
    listener(createBleError(BleErrorCode[errorName]), null);
  });

  await expectErrorCode(startScan(link).result, expectedCode);
});

it.each([
  [{ manufacturerData: encodeBase64(0x59, 0x00, 2, 10, 3) }, { firmware: '2.10.3' }],
  [{ manufacturerData: encodeBase64(0x59, 0x00, 2, 10) }, { firmware: null }],
  [{ localName: 'Grille', name: 'Cached' }, { name: 'Grille' }],
  [{ localName: ' ', name: 'Cached' }, { name: 'Cached' }],
  [{ rssi: null }, { name: 'Light controller', firmware: null, rssi: -100 }],
])('parses the advertisement %j as %j', async (device, expected) => {
  expect(await scanDevices(device)).toMatchObject(expected);
});

it('keeps the fields that a later advertisement lacks', async () => {
  const complete = { localName: 'Grille', manufacturerData: encodeBase64(0, 0, 2, 1, 0) };

  const controller = await scanDevices(complete, { rssi: 127 });

  expect(controller).toEqual({ id: 'a', name: 'Grille', rssi: -60, firmware: '2.1.0' });
});
