import { getConnectionState, type ConnectionState } from '../domain/controller/connection';
import { resolveCarSlots, type ResolvedCarSlot } from '../domain/library/carSlot';
import type { Installation } from '../domain/library/eligibility';
import { getFavoriteItems, isFavorite } from '../domain/library/favorite';
import { listItemUses } from '../domain/library/itemUses';
import type { ComboItem, LibraryItem } from '../domain/library/libraryItem';
import { useStoreSelector, useStoreValue } from './useStoreValue';

export function useIsConnected(): boolean {
  return useStoreSelector('connection', ({ state }) => state === 'connected');
}

export function useConnectionState(): ConnectionState {
  const isScanning = useStoreSelector('scan', ({ status }) => status === 'scanning');
  return getConnectionState(useStoreValue('connection'), isScanning);
}

export function useInstallation(): Installation {
  return { controller: useStoreValue('controller'), vehicle: useStoreValue('vehicle') };
}

export function useLibraryItem(itemId: string | null | undefined): LibraryItem | undefined {
  return useStoreSelector('catalog', (catalog) => (itemId ? catalog.get(itemId) : undefined));
}

/** The item that the car last showed, unless the lights are off or only another phone has it. */
export function useShownItem(): LibraryItem | undefined {
  return useLibraryItem(
    useStoreSelector('lights', (lights) => (lights?.on ? lights.itemId : null)),
  );
}

export function useIsFavorite(itemId: string): boolean {
  return useStoreSelector('favorites', (favorites) => isFavorite(favorites, itemId));
}

export function useFavoriteItems(): LibraryItem[] {
  return getFavoriteItems(useStoreValue('favorites'), useStoreValue('catalog'));
}

/** Whether the connected controller is showing `itemId`. */
export function useIsApplied(itemId: string): boolean {
  const isShown = useStoreSelector('lights', (lights) => lights?.itemId === itemId && lights.on);
  return useIsConnected() && isShown;
}

export function useItemUses(itemId: string): string[] {
  return listItemUses(itemId, {
    favorites: useStoreValue('favorites'),
    carSlots: useStoreValue('carSlots'),
    bootConfigs: useStoreValue('bootConfigs'),
    controllers: useStoreValue('controllers'),
    combos: useStoreValue('combos'),
    comboDrafts: useStoreValue('comboDrafts'),
  });
}

/** The newest combo comes first. */
export function useComboItems(): ComboItem[] {
  return [...useStoreValue('catalog').values()].filter((item) => item.kind === 'combo').reverse();
}

export function useResolvedCarSlots(): ResolvedCarSlot[] {
  return resolveCarSlots(
    useStoreValue('carSlots'),
    useStoreValue('catalog'),
    useStoreValue('slotInstallation'),
  );
}
