import * as fc from 'fast-check';
import {
  getLedRanges,
  getTotalLedCount,
  getZoneRanges,
} from '../../../src/domain/vehicle/ledRange';
import { installedZonesArbitrary } from '../../support/arbitraries';

const vehicleArbitrary = fc.record({ zones: installedZonesArbitrary });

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
