import { useStore } from 'zustand';
import type { Stores } from '../stores/createStores';
import type { ReadableStore } from '../stores/valueStore';
import { useServices } from './useServices';

type StoreValues = { [Name in keyof Stores]: ReturnType<Stores[Name]['getState']> };
type ReadableStores = { [Name in keyof StoreValues]: ReadableStore<StoreValues[Name]> };

/** Re-renders only when the result of `select` changes, so `select` must not build a new object. */
export function useStoreSelector<Name extends keyof StoreValues, Selection>(
  name: Name,
  select: (value: StoreValues[Name]) => Selection,
): Selection {
  const stores: ReadableStores = useServices().stores;
  const store: ReadableStore<StoreValues[Name]> = stores[name];
  return useStore(store, select);
}

export function useStoreValue<Name extends keyof StoreValues>(name: Name): StoreValues[Name] {
  return useStoreSelector(name, (value) => value);
}
