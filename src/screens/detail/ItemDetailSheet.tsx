import { useEffect } from 'react';
import { useLibraryItem } from '../../hooks/selectors';
import { ComboDetailSheet } from './ComboDetailSheet';
import { EffectDetailSheet } from './EffectDetailSheet';

interface ItemDetailSheetProps {
  itemId: string;
  onClose: () => void;
}

/** Closes itself when its item is deleted, from this pane or from the other. */
export function ItemDetailSheet({ itemId, onClose }: ItemDetailSheetProps) {
  const item = useLibraryItem(itemId);

  useEffect(() => {
    if (!item) onClose();
  }, [item, onClose]);

  if (!item) return null;
  return item.kind === 'effect' ? (
    <EffectDetailSheet item={item} onClose={onClose} />
  ) : (
    <ComboDetailSheet item={item} onClose={onClose} />
  );
}
