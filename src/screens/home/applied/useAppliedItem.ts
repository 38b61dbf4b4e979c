import type { LibraryItem } from '../../../domain/library/libraryItem';
import { useLibraryItem } from '../../../hooks/selectors';
import { useStoreSelector, useStoreValue } from '../../../hooks/useStoreValue';

export interface AppliedItem {
  itemId: string | null;
  /** Undefined with an `itemId` means that only another phone has the item. */
  item: LibraryItem | undefined;
  /** Null unless this phone applied the item since launch. */
  startedAtMs: number | null;
}

export function useAppliedItem(): AppliedItem {
  const itemId = useStoreSelector('lights', (lights) => lights?.itemId ?? null);
  const savedItem = useLibraryItem(itemId);
  const lastApply = useStoreValue('lastApply');
  if (lastApply?.item.id !== itemId) return { itemId, item: savedItem, startedAtMs: null };
  // The car shows a combo as it was sent, whereas an effect follows its adjustment.
  const sentItem = { ...lastApply.item, name: savedItem?.name ?? lastApply.item.name };
  const item = savedItem?.kind === 'effect' ? savedItem : sentItem;
  return { itemId, item, startedAtMs: lastApply.startedAtMs };
}
