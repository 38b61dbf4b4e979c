import { IconButton } from '../../../components/controls/IconButton';
import { Swatch } from '../../../components/items/Swatch';
import { ListRow } from '../../../components/lists/ListRow';
import { ReorderSheet } from '../../../components/sheets/ReorderSheet';
import type { LibraryItem } from '../../../domain/library/libraryItem';
import { useFavoriteItems } from '../../../hooks/selectors';
import { useServices } from '../../../hooks/useServices';

export function EditFavoritesSheet({ onClose }: { onClose: () => void }) {
  const { favorites } = useServices();
  const items = useFavoriteItems();

  function moveFavorite(fromIndex: number, toIndex: number) {
    const [item, target] = [items[fromIndex], items[toIndex]];
    if (item && target) favorites.moveFavorite(item.id, target.id);
  }

  function removeFavorite(item: LibraryItem) {
    favorites.removeFavorite(item);
    if (items.length === 1) onClose();
  }

  return (
    <ReorderSheet
      title="Edit favorites"
      subtitle="Drag a handle to change the order"
      onClose={onClose}
      items={items}
      getKey={({ id }) => id}
      getName={({ name }) => name}
      onMove={moveFavorite}
      renderRow={(item, index) => (
        <ListRow
          title={item.name}
          subtitle={`Favorite ${index + 1}`}
          leading={<Swatch colours={item.light.colours} />}
          actions={
            <IconButton
              icon="trash-outline"
              label={`Remove ${item.name}`}
              size={20}
              color="dangerText"
              onPress={() => removeFavorite(item)}
            />
          }
        />
      )}
    />
  );
}
