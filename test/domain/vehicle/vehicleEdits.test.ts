import { areZonesEqual } from '../../../src/domain/vehicle/vehicleEdits';
import { createVehicle } from '../../support/factories';

const [GRILLE, UNDERGLOW] = createVehicle({ grille: 60, underglow: 60 }).zones;

it.each([
  ['equal zones', true, [{ ...GRILLE }, UNDERGLOW]],
  ['another wiring order', false, [UNDERGLOW, GRILLE]],
  ['another LED count', false, [{ ...GRILLE, ledCount: 61 }, UNDERGLOW]],
  ['another direction', false, [{ ...GRILLE, reversed: true }, UNDERGLOW]],
  ['an additional zone', false, [GRILLE, UNDERGLOW, { ...GRILLE, id: 'dashboard' }]],
])('compares a list with %s as %s', (_, expectedResult, otherZones) => {
  expect(areZonesEqual([GRILLE, UNDERGLOW], otherZones)).toBe(expectedResult);
});
