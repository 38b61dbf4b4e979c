import { screen } from '@testing-library/react-native';
import {
  advanceApp,
  enterText,
  expectText,
  getButton,
  pressButton,
  pressControl,
  runInApp,
} from '../../support/app';
import { connectFromScan, renderConnectedDevice, renderDevice } from '../../support/device';
import { createVehicle } from '../../support/factories';
import { connectController } from '../../support/services';

function renderTwoControllers() {
  return renderConnectedDevice(async (harness) => {
    await harness.services.settings.setVehicle(createVehicle());
    await connectController(harness, harness.controllers.old);
  });
}

function getControllerNames({ stores }) {
  return stores.controllers.getState().map(({ name }) => name);
}

it('describes the capabilities in plain words', async () => {
  await renderConnectedDevice();

  expectText(/1800 LEDs.*8 segments of up to 1 min/);
});

it('follows the signal strength', async () => {
  const { link } = await renderConnectedDevice();
  expectText('Connected · Strong signal');

  jest.spyOn(link, 'readRssi').mockResolvedValue(-90);
  await advanceApp(3_000);

  expectText('Connected · Weak signal');
});

it.each([
  ['Bind', true],
  ['Not now', false],
])('answers the bind offer with "%s"', async (buttonName, checked) => {
  await renderDevice();
  await connectFromScan('Front grille');

  await pressButton(buttonName);

  expect(screen.getByRole('switch', { checked })).toBeOnTheScreen();
});

it('binds and unbinds with the switch', async () => {
  const { stores } = await renderConnectedDevice();

  await pressControl('switch', /^Bind for widgets\/car display/);
  expect(stores.controller.getState().bound).toBe(true);

  await pressControl('switch', /^Bind for widgets\/car display/);
  expect(stores.controller.getState().bound).toBe(false);
});

it('keeps a local name across a reconnection', async () => {
  await renderConnectedDevice();
  await pressButton('Rename');
  await enterText('Name', 'Roadster');
  await pressButton('Save');

  await pressButton('Disconnect');
  await pressButton('Connect');

  expectText('Roadster');
});

it('shows that Bluetooth is off until it is on again', async () => {
  const { bluetoothAccess } = await renderConnectedDevice();

  await runInApp(() => bluetoothAccess.setStatus('bluetooth_off'));
  expectText('Bluetooth is off');

  await runInApp(() => bluetoothAccess.setStatus('ready'));
  expectText('Connected · Strong signal');
});

it('forgets the controller after a confirmation that names it', async () => {
  const harness = await renderConnectedDevice();
  await pressButton('Forget');
  expectText('Forget Front grille?');

  await pressButton('Forget');

  expect(getControllerNames(harness)).toEqual([]);
  expect(getButton('Scan for controllers')).toBeOnTheScreen();
});

it('returns to Device after adding another controller', async () => {
  await renderConnectedDevice();

  await pressButton(/^Add another controller/);
  await connectFromScan('Underglow kit');
  await pressButton('Not now');

  expect(screen.getByRole('heading', { name: 'Underglow kit' })).toBeOnTheScreen();
  expect(getButton(/^Switch to Front grille/)).toBeOnTheScreen();
});

it('reconnects the current controller after another failed to connect', async () => {
  await renderConnectedDevice(({ controllers }) =>
    controllers.old.setFault('caps', { kind: 'error', code: 'busy' }),
  );
  await pressButton(/^Add another controller/);
  await connectFromScan('Underglow kit');

  await pressButton('Back');
  await advanceApp(1_000);

  expectText('Connected · Strong signal');
});

it('switches to a remembered controller, which is listed with its vehicle', async () => {
  const { stores } = await renderTwoControllers();

  await pressButton('Switch to Front grille, Test sedan');

  expect(stores.connection.getState()).toMatchObject({
    state: 'connected',
    target: { name: 'Front grille' },
  });
});

it('stays connected when another controller is forgotten', async () => {
  const harness = await renderTwoControllers();

  await pressButton('Forget Front grille');
  await pressButton('Forget');

  expect(getControllerNames(harness)).toEqual(['Underglow kit']);
  expectText('Connected · Weak signal');
});
