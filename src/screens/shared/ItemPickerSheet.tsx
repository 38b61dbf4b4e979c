import { useState, type ReactNode } from 'react';
import { SearchField } from '../../components/controls/SearchField';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Swatch } from '../../components/items/Swatch';
import { RadioRow } from '../../components/lists/RadioRow';
import { Sheet } from '../../components/sheets/Sheet';
import { SheetList } from '../../components/sheets/SheetList';
import { matchesItemQuery } from '../../domain/library/libraryFilter';
import { formatItemSubtitle, type LibraryItem } from '../../domain/library/libraryItem';
import { useFavoriteItems } from '../../hooks/selectors';
import { useServices } from '../../hooks/useServices';
import { useStoreValue } from '../../hooks/useStoreValue';

interface ItemPickerSheetProps {
  title: string;
  selectedId: string | undefined;
  /** Whether an item is listed at all. */
  isOffered: (item: LibraryItem) => boolean;
  /** An item with a reason is greyed, and a press on it shows the reason. */
  getRejectionReason: (item: LibraryItem) => string | null;
  footer?: ReactNode;
  onPick: (item: LibraryItem) => void;
  onClose: () => void;
}

/** Picks one effect or combo. Favorites come first, then the owner's own, then the built-in ones. */
export function ItemPickerSheet({
  selectedId,
  isOffered,
  getRejectionReason,
  onPick,
  ...sheetProps
}: ItemPickerSheetProps) {
  const { notifier } = useServices();
  const favoriteItems = useFavoriteItems();
  const allItems = [...useStoreValue('catalog').values()];
  const [query, setQuery] = useState('');
  const customItems = allItems.filter(({ category }) => category === 'custom');
  const items = [...new Set([...favoriteItems, ...customItems, ...allItems])].filter(
    (item) => isOffered(item) && matchesItemQuery(item, query),
  );

  function renderRow(item: LibraryItem) {
    const reason = getRejectionReason(item);
    return (
      <RadioRow
        title={item.name}
        subtitle={reason ?? formatItemSubtitle(item)}
        leading={<Swatch colours={item.light.colours} />}
        isDimmed={reason !== null}
        isSelected={item.id === selectedId}
        onPress={() =>
          reason ? notifier.showNotice({ kind: 'warning', message: reason }) : onPick(item)
        }
      />
    );
  }

  return (
    <Sheet {...sheetProps} hasOwnScroll>
      <SheetList
        searchField={<SearchField label="Search effects" query={query} onChange={setQuery} />}
        items={items}
        getKey={({ id }) => id}
        renderRow={renderRow}
        emptyState={
          <EmptyState
            icon="search"
            title="No effects match"
            message="Try a name, a pattern or a colour."
            action={{ label: 'Show all', variant: 'secondary', onPress: () => setQuery('') }}
          />
        }
      />
    </Sheet>
  );
}
