import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import {
  getButton,
  pressButton,
  pressControl,
  pressHardwareBack,
  renderFreshApp,
  restartApp,
} from '../../support/app';
import { connectFromScan } from '../../support/device';
import { getFrames } from '../../support/services';

async function openVehicleStep() {
  const harness = await renderFreshApp();
  await pressButton('I understand');
  return harness;
}

async function openConnectStep() {
  const harness = await openVehicleStep();
  await pressButton('Skip for now');
  return harness;
}

async function connectWithoutBinding({ name }) {
  await connectFromScan(name);
  await pressButton('Not now');
}

it('starts with the safety notice, which cannot be skipped', async () => {
  await renderFreshApp();
  expect(screen.getByText('Park first')).toBeOnTheScreen();
  expect(screen.queryByText('Skip for now')).toBeNull();
});

it('opens Home from then on when the vehicle and the connection are skipped', async () => {
  const harness = await openConnectStep();
  await pressButton('Skip for now');
  await restartApp(harness);
  expect(getButton('Menu')).toBeOnTheScreen();
});

it('does not request Bluetooth before a scan', async () => {
  const { stores } = await openConnectStep();
  expect(stores.settings.getState().hasRequestedBluetooth).toBe(false);
});

it('gives the chosen vehicle to the first controller', async () => {
  const { stores, controller } = await openVehicleStep();
  await pressButton('Choose vehicle');
  await pressControl('radio', /^Generic SUV/);
  await pressButton('Continue');
  await connectWithoutBinding(controller);
  expect(stores.controller.getState().vehicle.model).toBe('Generic SUV');
});

it.each([
  ['full', 'e_aurora'],
  ['old', 'e_spectrum'],
])('lights the %s controller with %s and opens Home', async (controllerKey, effectId) => {
  const controller = (await openConnectStep()).controllers[controllerKey];
  await connectWithoutBinding(controller);
  await pressButton('Light up my car');
  expect(getFrames(controller, 'apply')).toMatchObject([{ id: effectId }]);
  expect(getButton('Menu')).toBeOnTheScreen();
});

it('returns to the previous step with Back', async () => {
  await openConnectStep();
  await pressButton('Back');
  expect(screen.getByText('Which car is yours?')).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  it('returns to the previous step with the hardware back button', async () => {
    await openVehicleStep();
    await pressHardwareBack();
    expect(screen.getByText('Park first')).toBeOnTheScreen();
  });

  it.each(['Choose vehicle', 'Restore a backup'])(
    'stays on the step when the hardware back button closes %s',
    async (label) => {
      await openVehicleStep();
      await pressButton(new RegExp(`^${label}`));
      await pressHardwareBack();
      expect(screen.getByText('Which car is yours?')).toBeOnTheScreen();
    },
  );
}
