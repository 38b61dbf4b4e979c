import type { ComboContent } from '../combos/combo';
import { getDraftTitle, type ComboDraft } from '../combos/comboDraft';
import { isUsedAtBoot, type BootConfig } from '../controller/bootConfig';
import type { Controller } from '../controller/controller';
import type { CarSlot } from './carSlot';
import { isFavorite, type Favorite } from './favorite';

interface ReferringRecords {
  favorites: readonly Favorite[];
  carSlots: readonly CarSlot[];
  bootConfigs: readonly BootConfig[];
  controllers: readonly Controller[];
  combos: readonly ComboContent[];
  comboDrafts: readonly ComboDraft[];
}

function isUsedInCombo(combo: ComboContent, effectId: string): boolean {
  return combo.segments.some((segment) => segment.effectId === effectId);
}

/** Lists, in the owner's words, every record that refers to `itemId`. */
export function listItemUses(itemId: string, records: ReferringRecords): string[] {
  const bootControllerIds = records.bootConfigs
    .filter((config) => isUsedAtBoot(config, itemId))
    .map(({ controllerId }) => controllerId);
  const comboNames = new Map(
    [...records.comboDrafts, ...records.combos]
      .filter((combo) => isUsedInCombo(combo, itemId))
      .map((combo) => [combo.id, getDraftTitle(combo)]),
  );
  return [
    ...(isFavorite(records.favorites, itemId) ? ['Favorites'] : []),
    ...records.carSlots
      .filter(({ ref }) => ref?.id === itemId)
      .map(({ index }) => `Car slot ${index + 1}`),
    ...records.controllers
      .filter(({ id }) => bootControllerIds.includes(id))
      .map(({ name }) => `Boot selection of ${name}`),
    ...[...comboNames.values()].map((name) => `Combo “${name}”, where Lights Off replaces it`),
  ];
}
