import { comboSchema } from '../domain/combos/combo';
import { comboDraftSchema } from '../domain/combos/comboDraft';
import { effectRecordSchema } from '../domain/effects/effect';
import { adjustmentSchema } from '../domain/library/adjustment';
import { carSlotSchema, completeCarSlots, type CarSlot } from '../domain/library/carSlot';
import { favoriteSchema } from '../domain/library/favorite';
import { createPersistedStore, type Persistence } from './persistedStore';
import { defineListFormat, type StoredFormat } from './storedFormat';

function defineCarSlotsFormat(): StoredFormat<readonly CarSlot[]> {
  const format = defineListFormat('carSlots', carSlotSchema);
  return {
    ...format,
    schema: format.schema.transform(completeCarSlots),
    salvage: (data) => completeCarSlots(format.salvage(data)),
  };
}

/** What the owner makes. All controllers share it. */
export function createLibraryStores(persistence: Persistence) {
  const createStore = <T>(format: StoredFormat<T>) => createPersistedStore(persistence, format);
  return {
    customEffects: createStore(defineListFormat('customEffects', effectRecordSchema)),
    adjustments: createStore(defineListFormat('adjustments', adjustmentSchema)),
    combos: createStore(defineListFormat('combos', comboSchema)),
    comboDrafts: createStore(defineListFormat('comboDrafts', comboDraftSchema)),
    favorites: createStore(defineListFormat('favorites', favoriteSchema)),
    carSlots: createStore(defineCarSlotsFormat()),
  };
}
