import { BUILT_IN_EFFECTS } from '../data/effects/builtInEffects';
import { findBoundController } from '../domain/controller/controller';
import { findLightState } from '../domain/controller/lightState';
import { createEffect } from '../domain/effects/effect';
import { createCatalog } from '../domain/library/catalog';
import type { Catalog } from '../domain/library/libraryItem';
import { createFirmwareStores } from './firmwareStores';
import { createLibraryStores } from './libraryStores';
import type { Persistence } from './persistedStore';
import { createSetupStores } from './setupStores';
import { createTransientStores } from './transientStores';
import { createDerivedStore } from './valueStore';

function createCatalogStore(library: ReturnType<typeof createLibraryStores>) {
  const { customEffects, adjustments, combos } = library;
  const effects = createDerivedStore([customEffects], () => [
    ...BUILT_IN_EFFECTS,
    ...customEffects.getState().map((record) => createEffect(record, 'custom')),
  ]);
  return createDerivedStore<Catalog>([effects, adjustments, combos], (previousCatalog) =>
    createCatalog(
      {
        effects: effects.getState(),
        adjustments: adjustments.getState(),
        combos: combos.getState(),
      },
      previousCatalog,
    ),
  );
}

/** The current controller, connected or not, with its vehicle and its last known lights. */
function createCurrentStores(setup: ReturnType<typeof createSetupStores>) {
  const { controllers, lastController, defaultVehicle, lastLights } = setup;
  const controller = createDerivedStore([controllers, lastController], () => {
    const { controllerId } = lastController.getState();
    return controllers.getState().find(({ id }) => id === controllerId) ?? null;
  });
  const vehicle = createDerivedStore(
    [controller, defaultVehicle],
    () => controller.getState()?.vehicle ?? defaultVehicle.getState(),
  );
  const lights = createDerivedStore([controller, lastLights], () =>
    findLightState(lastLights.getState(), controller.getState()?.id),
  );
  // Car slots run on the bound controller, which need not be the current one.
  const slotInstallation = createDerivedStore([controllers, controller, vehicle], () => {
    const slotController = findBoundController(controllers.getState()) ?? controller.getState();
    return { controller: slotController, vehicle: slotController?.vehicle ?? vehicle.getState() };
  });
  return { controller, vehicle, lights, slotInstallation };
}

export function createStores(persistence: Persistence) {
  const library = createLibraryStores(persistence);
  const setup = createSetupStores(persistence);
  return {
    ...library,
    ...setup,
    ...createFirmwareStores(persistence),
    ...createTransientStores(),
    ...createCurrentStores(setup),
    catalog: createCatalogStore(library),
  };
}

export type Stores = ReturnType<typeof createStores>;

export async function loadStores(stores: Stores): Promise<void> {
  const loads = Object.values(stores).map((store) => ('load' in store ? store.load() : null));
  stores.loadErrors.set((await Promise.all(loads)).filter((error) => error !== null));
  stores.isLoaded.set(true);
}
