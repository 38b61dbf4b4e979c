import { ListRow } from '../../components/lists/ListRow';
import { RowList } from '../../components/lists/RowList';
import type { ComboItem } from '../../domain/library/libraryItem';
import { useLibraryItem } from '../../hooks/selectors';
import { useServices } from '../../hooks/useServices';
import { AddToCarSlotRow } from '../carSlots/AddToCarSlotRow';

interface ComboActionRowsProps {
  item: ComboItem;
  onAddToSlot: () => void;
  onDelete: () => void;
}

/** Duplicate, Share and Delete act on the saved combo, so a new one does not have them yet. */
export function ComboActionRows({ item, onAddToSlot, onDelete }: ComboActionRowsProps) {
  const { combos, backup, notifier, reportError } = useServices();
  const savedItem = useLibraryItem(item.id);
  const combo = savedItem?.kind === 'combo' ? savedItem.combo : null;

  function showCopy(copyName: string) {
    notifier.showNotice({ kind: 'success', message: `Duplicated as ${copyName}` });
  }

  return (
    <RowList>
      <AddToCarSlotRow item={item} onPress={onAddToSlot} />
      {combo && (
        <ListRow
          icon="duplicate-outline"
          title="Duplicate"
          trailing={null}
          onPress={() => combos.duplicateCombo(combo).then(showCopy, reportError)}
        />
      )}
      {combo && (
        <ListRow
          icon="share-outline"
          title="Share"
          trailing={null}
          onPress={() => backup.shareCombo(combo).catch(reportError)}
        />
      )}
      {combo && (
        <ListRow
          icon="trash-outline"
          title="Delete"
          titleColor="dangerText"
          trailing={null}
          onPress={onDelete}
        />
      )}
    </RowList>
  );
}
