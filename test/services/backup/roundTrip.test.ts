import * as fc from 'fast-check';
import { BUILT_IN_EFFECTS } from '../../../src/data/effects/builtInEffects';
import { layoutIdSchema } from '../../../src/domain/vehicle/vehicleProfile';
import { zoneIdSchema } from '../../../src/domain/vehicle/zone';
import { installedZonesArbitrary } from '../../support/arbitraries';
import { restartServices, saveCombo, startServices } from '../../support/services';
import { EMPTY_LISTS, exportText, getLibrary, importFile } from './harness';

const createInteger = (min, max) => fc.integer({ min, max });
const createList = (item, minLength = 0) => fc.array(item, { minLength, maxLength: 6 });

const name = fc
  .string({ unit: 'binary', minLength: 1, maxLength: 24 })
  .filter((text) => text.trim() !== '');
/** Counts from the catalog's end, where the owner's own items are. */
const itemIndex = createInteger(-12, -1);
const overrides = fc.record(
  {
    colours: createList(fc.stringMatching(/^#[0-9A-F]{6}$/), 1),
    brightness: createInteger(0, 100),
    speed: createInteger(1, 10),
    runTimeSec: fc.option(createInteger(1, 60)),
  },
  { requiredKeys: [] },
);
const segment = fc.record({
  itemIndex,
  zones: fc.shuffledSubarray(zoneIdSchema.options, { minLength: 1 }),
  durationSec: createInteger(1, 600),
  overrides,
});
const library = fc.record({
  effects: createList(fc.record({ index: fc.nat(BUILT_IN_EFFECTS.length - 1), overrides, name })),
  adjustments: createList(fc.record({ itemIndex, overrides })),
  combos: createList(fc.record({ name, segments: createList(segment, 1) })),
  favorites: createList(itemIndex),
  slots: createList(fc.option(itemIndex)),
  vehicle: fc.record({
    model: name,
    layoutId: fc.constantFrom(...layoutIdSchema.options),
    zones: installedZonesArbitrary,
  }),
});

async function startWithLibrary({ effects, adjustments, combos, favorites, slots, vehicle }) {
  const harness = await startServices();
  const { services, stores } = harness;
  const getItemAt = (index) => [...stores.catalog.getState().values()].at(index);
  const getRefAt = (index) => ({ kind: getItemAt(index).kind, id: getItemAt(index).id });

  for (const effect of effects) {
    await services.effects.saveAsNewEffect(getItemAt(effect.index), effect.overrides, effect.name);
  }
  for (const adjustment of adjustments) {
    services.effects.saveAdjustment(getItemAt(adjustment.itemIndex).id, adjustment.overrides);
  }
  const drafts = combos.map((combo) => ({
    name: combo.name,
    segments: combo.segments.map((fields) => ({
      ...fields,
      effectId: getItemAt(fields.itemIndex).id,
    })),
  }));
  for (const draft of drafts) await saveCombo(harness, draft);
  for (const index of favorites) services.favorites.addFavorite(getItemAt(index));
  stores.carSlots.update((carSlots) =>
    carSlots.map(({ index }) => ({ index, ref: slots[index] ? getRefAt(slots[index]) : null })),
  );
  services.settings.setVehicle(vehicle);
  return harness;
}

it('restores any library on a fresh install', async () => {
  await fc.assert(
    fc.asyncProperty(library, async (content) => {
      const source = await startWithLibrary(content);
      const target = await startServices();

      await importFile(target, await exportText(source));

      const restarted = await restartServices(target);
      const vehicles = restarted.stores.importedVehicles.getState();
      expect(getLibrary(restarted)).toEqual(getLibrary(source));
      expect(vehicles).toEqual([{ name: content.vehicle.model, profile: content.vehicle }]);
    }),
    { numRuns: 40 },
  );
});

it('changes nothing at the second import into any library', async () => {
  await fc.assert(
    fc.asyncProperty(library, library, async (sourceContent, targetContent) => {
      const text = await exportText(await startWithLibrary(sourceContent));
      const target = await startWithLibrary(targetContent);
      await importFile(target, text, 'replace');
      expect(await importFile(target, text, 'replace')).toEqual(EMPTY_LISTS);
    }),
    { numRuns: 25 },
  );
});

it('changes nothing on the phone that exported the file', async () => {
  await fc.assert(
    fc.asyncProperty(library, async (content) => {
      const harness = await startWithLibrary(content);
      expect(await importFile(harness, await exportText(harness), 'replace')).toEqual(EMPTY_LISTS);
    }),
    { numRuns: 25 },
  );
});
