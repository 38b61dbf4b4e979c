import {
  findFavoriteIndex,
  insertFavorite,
  moveFavorite,
  removeFavorite,
} from '../../domain/library/favorite';
import type { LibraryItem } from '../../domain/library/libraryItem';
import type { ServiceContext } from '../serviceContext';

export function createFavorites({ ports, stores }: ServiceContext) {
  function addFavorite(item: LibraryItem, index?: number): void {
    // An Undo can come after the item was deleted.
    if (!stores.catalog.getState().has(item.id)) return;
    stores.favorites.update((favorites) => insertFavorite(favorites, item, index));
  }

  return {
    addFavorite: (item: LibraryItem) => addFavorite(item),

    removeFavorite(item: LibraryItem): void {
      const index = findFavoriteIndex(stores.favorites.getState(), item.id);
      stores.favorites.update((favorites) => removeFavorite(favorites, item.id));
      ports.notifier.showNotice({
        kind: 'info',
        message: `${item.name} removed from favorites`,
        action: { label: 'Undo', onPress: () => addFavorite(item, index) },
      });
    },

    moveFavorite(itemId: string, targetId: string): void {
      stores.favorites.update((favorites) => moveFavorite(favorites, itemId, targetId));
    },
  };
}
