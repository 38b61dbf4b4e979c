import { screen } from '@testing-library/react-native';
import {
  advanceApp,
  expectText,
  getButton,
  openFromMenu,
  pressButton,
  renderConnectedApp,
  runInApp,
} from '../../support/app';
import { CHECK_MS, openFirmware, UPDATE_MS } from './harness';

it('makes no request outside the Firmware screen', async () => {
  const { firmwareSource } = await renderConnectedApp();

  await openFromMenu('Device');
  await advanceApp(CHECK_MS);

  expect(getButton('Firmware, Version 2.1.0')).toBeOnTheScreen();
  expect(firmwareSource.getManifestRequestCount()).toBe(0);
});

it('shows the badge on Device after a check', async () => {
  await openFirmware();

  await pressButton('Back');

  expect(getButton('Firmware, Version 2.1.0, 2.2.0 available')).toBeOnTheScreen();
});

it('shows both versions, and the release notes as plain text', async () => {
  await openFirmware({ manifestOverrides: { releaseNotes: '<b>Brighter</b> **fades**' } });

  expect(screen.getByLabelText('From version 2.1.0 to 2.2.0')).toBeOnTheScreen();
  expectText('<b>Brighter</b> **fades**');
});

it.each([
  ['Checking for updates', { latencyMs: 5_000 }],
  ['Up to date', { manifestOverrides: { version: '2.0.0' } }],
  ['Updates are unavailable', { isConfigured: false }],
  ['No internet; try later', { isOnline: false }],
  ['The update is over the 8 MB limit.', { manifestOverrides: { sizeBytes: 9_000_000 } }],
])('says "%s" and offers no update', async (expectedText, hostConfig) => {
  await openFirmware(hostConfig);

  expectText(expectedText);
  expect(screen.queryByRole('button', { name: 'Update now' })).toBeNull();
});

it('explains a controller that cannot be updated', async () => {
  const { stores } = await openFirmware();

  await runInApp(() =>
    stores.controllers.update(([controller]) => [
      {
        ...controller,
        capabilities: { ...controller.capabilities, supportsFirmwareUpdate: false },
      },
    ]),
  );

  expectText(/It can’t be updated over Bluetooth/);
});

it('asks to connect while disconnected', async () => {
  const { controller } = await openFirmware();

  await runInApp(() => controller.powerOff());

  expect(getButton('Connect controller')).toBeOnTheScreen();
});

it('repeats a failed check on Retry', async () => {
  const { firmwareSource } = await openFirmware({ isOnline: false });
  firmwareSource.configureHost({ isOnline: true });

  await pressButton('Retry');
  await advanceApp(CHECK_MS);

  expectText('Update available');
});

it('asks for a charge instead of the parked confirmation at 29% battery', async () => {
  const { battery } = await openFirmware();
  battery.setLevelPercent(29);

  await pressButton('Update now');

  expectText('Your phone needs at least 30% battery for an update.');
  expect(screen.queryByText('Is the car parked?')).toBeNull();
});

it('starts no job when the parked confirmation is declined', async () => {
  const { stores } = await openFirmware();

  await pressButton('Update now');
  await pressButton('Cancel');
  await advanceApp(UPDATE_MS);

  expect(stores.firmwareJob.getState()).toBeNull();
});
