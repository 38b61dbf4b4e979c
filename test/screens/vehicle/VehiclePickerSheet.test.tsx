import { screen } from '@testing-library/react-native';
import { createVehicleProfile } from '../../../src/data/vehicles/layouts';
import { enterText, pressButton, pressControl, restartApp } from '../../support/app';
import { createVehicle } from '../../support/factories';
import { getVehicle, openVehicleScreen } from './harness';

const MEASURED_VEHICLE = createVehicle({ grille: 77 });

async function searchModels(query, options) {
  const harness = await openVehicleScreen(options);
  await pressButton(/Change model$/);
  await enterText('Search make or model', query);
  return harness;
}

describe('the vehicle picker', () => {
  it.each([
    ['SKODA', 'Škoda Octavia, Sedan'],
    ['f150', 'Ford F-150, Pickup'],
  ])('matches %s to %s alone', async (query, expectedName) => {
    await searchModels(query);
    expect(screen.getByRole('radio')).toHaveAccessibleName(expectedName);
  });

  it('offers the four body styles when nothing matches', async () => {
    await searchModels('zeppelin');
    await pressButton('Show body styles');
    expect(screen.getAllByRole('radio', { name: /^Generic/ })).toHaveLength(4);
  });

  it('stores a model with the layout of its body style', async () => {
    const harness = await searchModels('hilux');
    await pressControl('radio', /^Toyota Hilux/);
    expect(getVehicle(await restartApp(harness))).toEqual(
      createVehicleProfile('Toyota Hilux', 'pickup'),
    );
  });

  it('keeps the zones for a model of the same body style', async () => {
    const harness = await searchModels('civic', { vehicle: MEASURED_VEHICLE });
    await pressControl('radio', /^Honda Civic/);
    expect(getVehicle(harness)).toEqual({ ...MEASURED_VEHICLE, model: 'Honda Civic' });
  });

  it('offers Undo when another body style replaces edited zones', async () => {
    const harness = await searchModels('hilux', { vehicle: MEASURED_VEHICLE });
    await pressControl('radio', /^Toyota Hilux/);
    await pressButton('Undo');
    expect(getVehicle(harness)).toEqual(MEASURED_VEHICLE);
  });

  it('applies an imported profile that is found by its name', async () => {
    const importedVehicles = [{ name: 'Weekend car', profile: MEASURED_VEHICLE }];
    const harness = await searchModels('weekend', { importedVehicles });
    await pressControl('radio', /^Weekend car, From a backup · Test sedan/);
    expect(getVehicle(harness)).toEqual(MEASURED_VEHICLE);
  });
});
