import * as fc from 'fast-check';
import { zoneIdSchema } from '../../src/domain/vehicle/zone';

const zoneArbitrary = fc.record({
  id: fc.constantFrom(...zoneIdSchema.options),
  ledCount: fc.integer({ min: 1, max: 300 }),
  reversed: fc.boolean(),
});

export const installedZonesArbitrary = fc.uniqueArray(zoneArbitrary, {
  minLength: 1,
  maxLength: 6,
  selector: ({ id }) => id,
});
