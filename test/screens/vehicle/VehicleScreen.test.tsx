import { screen } from '@testing-library/react-native';
import { DEFAULT_VEHICLE } from '../../../src/data/vehicles/defaultVehicle';
import { pressButton, pressControl, runInApp } from '../../support/app';
import { createVehicle } from '../../support/factories';
import { connectController, getItem } from '../../support/services';
import { getVehicle, openVehicleScreen } from './harness';

const TWO_ZONE_VEHICLE = createVehicle({ underglow: 120, grille: 77 });

describe('the Vehicle screen', () => {
  it('keeps only the grille, with its LED count, in one tap', async () => {
    const harness = await openVehicleScreen({ vehicle: TWO_ZONE_VEHICLE });
    await pressButton('Grille only');
    expect(getVehicle(harness)).toEqual(createVehicle({ grille: 77 }));
  });

  it('installs every zone in one tap', async () => {
    const harness = await openVehicleScreen({ vehicle: createVehicle() });
    await pressButton('All zones');
    expect(getVehicle(harness).zones).toEqual(DEFAULT_VEHICLE.zones);
  });

  it('appends a newly installed zone to the wiring order', async () => {
    const harness = await openVehicleScreen({ vehicle: TWO_ZONE_VEHICLE });
    await pressControl('checkbox', 'Light bar');
    expect(getVehicle(harness)).toEqual(
      createVehicle({ underglow: 120, grille: 77, lightBar: 72 }),
    );
  });

  it('restores the LED count and position of a removed zone with Undo', async () => {
    const harness = await openVehicleScreen({ vehicle: TWO_ZONE_VEHICLE });
    await pressControl('checkbox', 'Underglow');
    expect(getVehicle(harness)).toEqual(createVehicle({ grille: 77 }));
    await pressButton('Undo');
    expect(getVehicle(harness)).toEqual(TWO_ZONE_VEHICLE);
  });

  it('refuses to remove the last zone', async () => {
    await openVehicleScreen({ vehicle: createVehicle() });
    await pressControl('checkbox', 'Grille');
    expect(screen.getByText('Keep at least one zone')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Grille' })).toBeChecked();
  });

  it('changes the wiring order', async () => {
    const harness = await openVehicleScreen({ vehicle: TWO_ZONE_VEHICLE });
    await pressButton('Reorder Grille');
    await pressButton('Move up');
    expect(getVehicle(harness)).toEqual(createVehicle({ grille: 77, underglow: 120 }));
  });

  it('refuses a zone that would exceed maxLedCount', async () => {
    const vehicle = createVehicle({ grille: 300, underglow: 290 });
    const harness = await openVehicleScreen({ vehicle, controllerKey: 'old' });
    await pressControl('checkbox', 'Left intake');
    expect(screen.getByText(/608 LEDs; this controller drives up to 600/)).toBeOnTheScreen();
    expect(getVehicle(harness)).toEqual(vehicle);
  });

  it('flags a profile that already exceeds maxLedCount, until a zone is removed', async () => {
    const vehicle = createVehicle({ grille: 300, underglow: 300, dashboard: 1 });
    await openVehicleScreen({ vehicle, controllerKey: 'old' });
    expect(screen.getByText(/601 LEDs; this controller drives up to 600/)).toBeOnTheScreen();
    await pressControl('checkbox', 'Dashboard');
    expect(screen.queryByText(/drives up to/)).toBeNull();
  });
});

it('closes the zone sheet when the controller is switched', async () => {
  const harness = await openVehicleScreen({ controllerKey: 'full' });
  await pressButton(/^Grille,/);

  await runInApp(() => connectController(harness, harness.controllers.old));

  expect(screen.queryByLabelText('LED count')).toBeNull();
});

it('applies the running effect again with the new LED ranges', async () => {
  const harness = await openVehicleScreen({ vehicle: TWO_ZONE_VEHICLE, controllerKey: 'full' });
  await runInApp(() => harness.services.lighting.applyItem(getItem(harness, 'e_static_blue')));
  await pressButton('Grille only');

  await pressButton('Update the lights');

  expect(harness.controller.getLightAt(0).ranges).toEqual([[0, 77, false]]);
});
