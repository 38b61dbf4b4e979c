import { replaceRemovedEffects } from '../combos/combo';
import type { EffectRef } from '../effects/effect';
import type { Catalog, LibraryItem } from '../library/libraryItem';
import type { BackupContent } from './backupContent';

export type ItemIndex = ReadonlyMap<string, Pick<LibraryItem, 'kind' | 'name'>>;

/** Every item that exists after an import. One that this phone has keeps its name here. */
export function createItemIndex(backup: BackupContent, catalog: Catalog): ItemIndex {
  const items = new Map<string, Pick<LibraryItem, 'kind' | 'name'>>();
  for (const { id, name } of backup.customEffects) items.set(id, { kind: 'effect', name });
  for (const { id, name } of backup.combos) items.set(id, { kind: 'combo', name });
  for (const item of catalog.values()) items.set(item.id, item);
  return items;
}

/**
 * A file from repaired storage, or from a release with more built-in effects, can refer to an item
 * that `items` lacks. It is treated like a deleted one.
 */
export function removeDanglingRefs(backup: BackupContent, items: ItemIndex): BackupContent {
  const hasItem = ({ kind, id }: EffectRef) => items.get(id)?.kind === kind;
  const hasEffect = (id: string) => hasItem({ kind: 'effect', id });
  return {
    ...backup,
    adjustments: backup.adjustments.filter(({ effectId }) => hasEffect(effectId)),
    combos: backup.combos.map((combo) => replaceRemovedEffects(combo, (id) => !hasEffect(id))),
    favorites: backup.favorites.filter(hasItem),
    carSlots: backup.carSlots.filter(({ ref }) => hasItem(ref)),
  };
}
