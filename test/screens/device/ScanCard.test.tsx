import { screen } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';
import { createSimulatedController } from '../../../dev/simulator/controllers';
import { createStandIns } from '../../../dev/standIns/createStandIns';
import { AppError } from '../../../src/domain/errors/appError';
import { CONNECT_TIMEOUT_MS, SCAN_TIMEOUT_MS } from '../../../src/ports/controllerLink';
import { advanceApp, expectText, getButton, pressButton, runInApp } from '../../support/app';
import { connectFromScan, renderDevice } from '../../support/device';

async function renderScan(arrange, overrides) {
  const harness = await renderDevice(arrange, overrides);
  await pressButton('Scan for controllers');
  return harness;
}

/** As on a phone, the app learns `status` only from its first request for access. */
function renderScanWithStatus(status) {
  const standIns = createStandIns();
  standIns.bluetoothAccess.setStatus(status);
  return renderScan(undefined, standIns);
}

function failOnce(link, method, code) {
  jest.spyOn(link, method).mockRejectedValueOnce(new AppError(code, `Injected code=${code}`));
}

async function connectToUnpoweredController() {
  const harness = await renderScan();
  await runInApp(() => harness.controller.powerOff());
  await pressButton(/^Front grille,/);
  return harness;
}

function setAppState(state) {
  return runInApp(() => {
    AppState.currentState = state;
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state));
  });
}

it('requests permission only when Scan is pressed', async () => {
  const { bluetoothAccess } = await renderDevice();
  expect(bluetoothAccess.getRequestCount()).toBe(0);

  await pressButton('Scan for controllers');

  expect(bluetoothAccess.getRequestCount()).toBe(1);
});

it('lists name, signal and firmware in order of discovery', async () => {
  const { controller } = await renderScan((harness) => harness.controller.powerOff());

  await runInApp(() => controller.powerOn());

  const rows = screen.getAllByRole('button', { name: /signal/ });
  expect(rows.map(({ props }) => props.accessibilityLabel)).toEqual([
    'Underglow kit, Weak signal · Firmware 1.4.0',
    'Family car, Good signal · Firmware 2.1.0',
    'Front grille, Strong signal · Firmware 2.1.0',
  ]);
});

it('stops the scan when it unmounts', async () => {
  const { link } = await renderScan((harness) => jest.spyOn(harness.link, 'scan'));

  await pressButton('Back');

  expect(link.scan.mock.lastCall[1].aborted).toBe(true);
});

it('says that nothing was found only after the scan ends', async () => {
  await renderScan(({ controllers }) =>
    Object.values(controllers).forEach((controller) => controller.powerOff()),
  );
  expectText('Looking for controllers');

  await advanceApp(SCAN_TIMEOUT_MS);

  expectText('No controllers found');
});

it('scans again after a failed scan', async () => {
  await renderScan(({ link }) => failOnce(link, 'scan', 'scan_failed'));
  expectText('Scan failed');

  await pressButton('Scan again');

  expectText('Nearby controllers');
});

it.each([
  ['bluetooth_off', 'Bluetooth is off'],
  ['permission_denied', 'Bluetooth permission needed'],
])('explains %s, and scans once the status is ready', async (status, title) => {
  const { bluetoothAccess } = await renderScanWithStatus(status);
  expectText(title);

  await runInApp(() => bluetoothAccess.setStatus('ready'));

  expectText('Nearby controllers');
});

it('explains a scan that fails for Location, and scans on return to the foreground', async () => {
  await renderScan(({ link }) => failOnce(link, 'scan', 'location_off'));
  expectText('Location is off');

  await setAppState('background');
  await setAppState('active');

  expectText('Nearby controllers');
});

it('opens Settings when permission is denied', async () => {
  const { bluetoothAccess } = await renderScanWithStatus('permission_denied');

  await pressButton('Open Settings');

  expect(bluetoothAccess.openedSettings).toEqual(['permission_denied']);
});

it('gives the platform’s way to turn Bluetooth on', async () => {
  await renderScanWithStatus('bluetooth_off');

  expectText(Platform.select({ ios: /Control Center/, android: 'Turn on Bluetooth' }));
});

it('explains a phone without Bluetooth Low Energy', async () => {
  await renderScanWithStatus('bluetooth_unsupported');

  expectText('This phone can’t connect');
});

it('returns to the list, without an error, when a connection is cancelled', async () => {
  await connectToUnpoweredController();
  expectText('Connecting to Front grille');

  await pressButton('Cancel');

  expectText('Nearby controllers');
  expect(screen.queryByRole('alert')).toBeNull();
});

it('retries a controller that was unreachable', async () => {
  const { controller } = await connectToUnpoweredController();
  await advanceApp(CONNECT_TIMEOUT_MS);
  expectText('Controller not reachable');

  controller.powerOn();
  await pressButton('Try again');

  expect(getButton('Bind')).toBeOnTheScreen();
});

it.each([
  ['incompatible', 'Front grille doesn’t work with Prowlight.'],
  ['stale_bond', /^Remove Front grille in your phone’s Bluetooth settings/],
  ['ack_timeout', 'Controller not responding'],
])('explains a connection that fails with %s, without a toast', async (code, expectedText) => {
  await renderDevice(({ link }) => failOnce(link, 'connect', code));

  await connectFromScan('Front grille');

  expectText(expectedText);
  expect(screen.queryByRole('alert')).toBeNull();
});

it('asks for an app update when the controller has a newer protocol', async () => {
  const controllers = { full: createSimulatedController({ protocolVersion: 2 }) };
  await renderDevice(undefined, { controllers });

  await connectFromScan('Front grille');

  expectText('Update Prowlight');
});
