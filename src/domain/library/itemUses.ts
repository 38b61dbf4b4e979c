import type { ComboContent } from '../combos/combo';
import { isUsedAtBoot, type BootConfig } from '../controller/bootConfig';
import type { Controller } from '../controller/controller';
import { LIGHTS_OFF_EFFECT_ID } from '../effects/effect';
import type { CarSlot } from './carSlot';
import { isFavorite, type Favorite } from './favorite';

interface ReferringRecords {
  favorites: readonly Favorite[];
  carSlots: readonly CarSlot[];
  bootConfigs: readonly BootConfig[];
  controllers: readonly Controller[];
  combos: readonly ComboContent[];
}

function isUsedInCombo(combo: ComboContent, effectId: string): boolean {
  return combo.segments.some((segment) => segment.effectId === effectId);
}

/** Lists, in the owner's words, every record that refers to `itemId`. */
export function listItemUses(itemId: string, records: ReferringRecords): string[] {
  const bootControllerIds = records.bootConfigs
    .filter((config) => isUsedAtBoot(config, itemId))
    .map(({ controllerId }) => controllerId);
  return [
    ...(isFavorite(records.favorites, itemId) ? ['Favorites'] : []),
    ...records.carSlots
      .filter(({ ref }) => ref?.id === itemId)
      .map(({ index }) => `Car slot ${index + 1}`),
    ...records.controllers
      .filter(({ id }) => bootControllerIds.includes(id))
      .map(({ name }) => `Boot selection of ${name}`),
    ...records.combos
      .filter((combo) => isUsedInCombo(combo, itemId))
      .map(({ name }) => `Combo “${name}”, where Lights Off replaces it`),
  ];
}

/** Substitutes Lights Off for `effectId`, so that each combo keeps its timing and is never empty. */
export function removeFromCombos<T extends ComboContent>(
  combos: readonly T[],
  effectId: string,
): T[] {
  return combos.map((combo) => {
    if (!isUsedInCombo(combo, effectId)) return combo;
    const segments = combo.segments.map((segment) =>
      segment.effectId === effectId
        ? { ...segment, effectId: LIGHTS_OFF_EFFECT_ID, overrides: {} }
        : segment,
    );
    return { ...combo, segments };
  });
}
