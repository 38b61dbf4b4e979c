import * as fc from 'fast-check';
import {
  getLedRanges,
  getTotalLedCount,
  getZoneRanges,
} from '../../../src/domain/vehicle/ledRange';
import { zoneIdSchema } from '../../../src/domain/vehicle/zone';

const zoneArbitrary = fc.record({
  id: fc.constantFrom(...zoneIdSchema.options),
  ledCount: fc.integer({ min: 1, max: 300 }),
  reversed: fc.boolean(),
});
const vehicleArbitrary = fc.record({
  zones: fc.uniqueArray(zoneArbitrary, { minLength: 1, maxLength: 6, selector: ({ id }) => id }),
});

describe('getZoneRanges', () => {
  it('covers every LED exactly once, with no overlap and no gap', () => {
    fc.assert(
      fc.property(vehicleArbitrary, (vehicle) => {
        const ledIndexes = getZoneRanges(vehicle).flatMap(({ offset, count }) =>
          Array.from({ length: count }, (_, index) => offset + index),
        );
        expect(ledIndexes).toEqual([...Array(getTotalLedCount(vehicle)).keys()]);
      }),
    );
  });

  it('keeps the wiring order, LED count and direction of each zone', () => {
    fc.assert(
      fc.property(vehicleArbitrary, (vehicle) => {
        const expected = vehicle.zones.map(({ id, ledCount, reversed }) => ({
          zoneId: id,
          count: ledCount,
          reversed,
        }));
        expect(getZoneRanges(vehicle)).toMatchObject(expected);
      }),
    );
  });
});

describe('getLedRanges', () => {
  it('counts the LEDs of unselected zones in the offset', () => {
    const zones = [
      { id: 'grille', ledCount: 60, reversed: false },
      { id: 'underglow', ledCount: 48, reversed: true },
    ];
    expect(getLedRanges({ zones }, ['underglow'])).toMatchObject([
      { offset: 60, count: 48, reversed: true },
    ]);
  });
});
