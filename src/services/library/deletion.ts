import { removeFromCombos } from '../../domain/combos/combo';
import type { EffectRef } from '../../domain/effects/effect';
import { NO_OVERRIDES, setAdjustment } from '../../domain/library/adjustment';
import { removeFromBootConfigs } from '../../domain/controller/bootConfig';
import { removeFromCarSlots } from '../../domain/library/carSlot';
import { removeFavorite } from '../../domain/library/favorite';
import type { ComboPlayer } from '../lighting/comboPlayer';
import type { ServiceContext } from '../serviceContext';

export function createDeletion({ stores }: ServiceContext, comboPlayer: ComboPlayer) {
  return {
    /** Deletes the references before the record, so that a failure halfway leaves none dangling. */
    async deleteItem({ kind, id }: EffectRef): Promise<void> {
      comboPlayer.discardPlayback(id);
      await stores.favorites.save((favorites) => removeFavorite(favorites, id));
      await stores.carSlots.save((slots) => removeFromCarSlots(slots, id));
      await stores.bootConfigs.save((configs) => removeFromBootConfigs(configs, id));
      if (kind === 'combo') {
        await stores.comboDrafts.save((drafts) => drafts.filter((draft) => draft.id !== id));
        await stores.combos.save((combos) => combos.filter((combo) => combo.id !== id));
      } else {
        await stores.comboDrafts.save((drafts) => removeFromCombos(drafts, id));
        await stores.combos.save((combos) => removeFromCombos(combos, id));
        await stores.adjustments.save((records) => setAdjustment(records, id, NO_OVERRIDES));
        await stores.customEffects.save((records) => records.filter((record) => record.id !== id));
      }
    },
  };
}
