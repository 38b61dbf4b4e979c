import { resolveCarSlots } from '../../domain/library/carSlot';
import { getFavoriteItems } from '../../domain/library/favorite';
import type { ActionItems } from '../../domain/lightActions/actionItem';
import type { Stores } from '../../stores/createStores';

export function readActionItems(stores: Stores): ActionItems {
  const catalog = stores.catalog.getState();
  const installation = stores.slotInstallation.getState();
  const slots = resolveCarSlots(stores.carSlots.getState(), catalog, installation);
  return {
    favorites: getFavoriteItems(stores.favorites.getState(), catalog),
    slots: slots.map(({ item }) => item),
  };
}
