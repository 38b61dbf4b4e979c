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
  const persist = <T>(format: StoredFormat<T>) => createPersistedStore(persistence, format);
  return {
    customEffects: persist(defineListFormat('customEffects', effectRecordSchema)),
    adjustments: persist(defineListFormat('adjustments', adjustmentSchema)),
    combos: persist(defineListFormat('combos', comboSchema)),
    comboDrafts: persist(defineListFormat('comboDrafts', comboDraftSchema)),
    favorites: persist(defineListFormat('favorites', favoriteSchema)),
    carSlots: persist(defineCarSlotsFormat()),
  };
}
