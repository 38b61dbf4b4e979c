import { getActionItems, type ActionItems } from '../../domain/lightActions/actionItem';
import type { Stores } from '../../stores/createStores';

export function readActionItems({ favorites, carSlots, catalog }: Stores): ActionItems {
  return getActionItems(favorites.getState(), carSlots.getState(), catalog.getState());
}
