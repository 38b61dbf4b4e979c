import { applyOverrides, type Overrides } from '../../domain/effects/light';
import { AppError, throwIfRejected } from '../../domain/errors/appError';
import { createId } from '../../domain/ids';
import { setAdjustment } from '../../domain/library/adjustment';
import { findEffectItem } from '../../domain/library/effectItem';
import type { EffectItem } from '../../domain/library/libraryItem';
import { MAX_CUSTOM_EFFECT_COUNT } from '../../domain/limits';
import { getNameError } from '../../domain/text';
import type { ServiceContext } from '../serviceContext';

export type Effects = ReturnType<typeof createEffects>;

/** Longer than the interval between a drag's acks. */
const DRAG_END_DELAY_MS = 200;

export function createEffects({ stores }: ServiceContext) {
  const dragTimers = new Map<string, ReturnType<typeof setTimeout>>();

  function saveAdjustment(effectId: string, overrides: Overrides): void {
    clearTimeout(dragTimers.get(effectId));
    const item = findEffectItem(stores.catalog.getState(), effectId);
    if (!item || item.adjustment === overrides) return;
    stores.adjustments.update((adjustments) => setAdjustment(adjustments, effectId, overrides));
  }

  function assertCanAddEffect(): void {
    const count = stores.customEffects.getState().length;
    if (count >= MAX_CUSTOM_EFFECT_COUNT) {
      throw new AppError('custom_effect_limit', `Custom effect count=${count} is at the limit`);
    }
  }

  return {
    saveAdjustment,
    assertCanAddEffect,

    /** Saves once the drag rests, because a save re-renders everything that shows the effect. */
    saveDraggedAdjustment(effectId: string, overrides: Overrides): void {
      clearTimeout(dragTimers.get(effectId));
      const timer = setTimeout(() => saveAdjustment(effectId, overrides), DRAG_END_DELAY_MS);
      dragTimers.set(effectId, timer);
    },

    /** Resolves with the id of the new custom effect. */
    async saveAsNewEffect(source: EffectItem, overrides: Overrides, name: string): Promise<string> {
      throwIfRejected(getNameError(name), `Copy of id=${source.id}`);
      assertCanAddEffect();
      const record = {
        id: createId('customEffect'),
        name: name.trim(),
        minFirmware: source.minFirmware,
        ...applyOverrides(source.effect, overrides),
      };
      await stores.customEffects.save((records) => [...records, record]);
      // Only an adjustment's brightness replaces the output brightness when a tile is tapped.
      const { brightness } = overrides;
      if (brightness !== undefined) saveAdjustment(record.id, { brightness });
      return record.id;
    },

    async renameEffect(effectId: string, name: string): Promise<void> {
      throwIfRejected(getNameError(name), `Rename of effectId=${effectId}`);
      await stores.customEffects.save((records) =>
        records.map((record) =>
          record.id === effectId ? { ...record, name: name.trim() } : record,
        ),
      );
    },
  };
}
