import { createStore, type StoreApi } from 'zustand/vanilla';

export type ReadableStore<T> = Omit<StoreApi<T>, 'setState'>;

interface ValueStore<T> extends ReadableStore<T> {
  /** Replaces the value. zustand's own `setState` would merge the members of a union. */
  set(value: T): void;
}

export function createValueStore<T>(initialValue: T): ValueStore<T> {
  const { setState, ...readableStore } = createStore<T>(() => initialValue);
  return { ...readableStore, set: (value) => setState(value, true) };
}

/** Recomputes its value whenever one of `sources` changes. */
export function createDerivedStore<T>(
  sources: readonly ReadableStore<unknown>[],
  computeValue: (previousValue?: T) => T,
): ReadableStore<T> {
  const { set, ...store } = createValueStore(computeValue());
  for (const source of sources) source.subscribe(() => set(computeValue(store.getState())));
  return store;
}
