import { AppError } from '../domain/errors/appError';
import { createSerialQueue } from '../domain/serialQueue';
import type { KeyValueStorage } from '../ports/keyValueStorage';
import type { StoredFormat } from './storedFormat';
import { loadStoredValue, saveStoredValue } from './storedValue';
import { createValueStore, type ReadableStore } from './valueStore';

export interface Persistence {
  storage: KeyValueStorage;
  /** Receives the failures that no caller awaits. */
  reportError: (error: unknown) => void;
}

export interface PersistedStore<T> extends ReadableStore<T> {
  /** Never rejects. Resolves with the error to tell the owner, if the value was not intact. */
  load(): Promise<AppError | null>;
  /** Changes the value at once, then writes it. A failed write is reported and the change stays. */
  update(getNextValue: (value: T) => T): void;
  /** Writes first. Rejects, and leaves the value unchanged, when the write fails. */
  save(getNextValue: (value: T) => T): Promise<void>;
  /** Why writes are refused, or null. Storage may then hold data that the value lacks. */
  getWriteProtection(): AppError | null;
}

export function createPersistedStore<T>(
  { storage, reportError }: Persistence,
  format: StoredFormat<T>,
): PersistedStore<T> {
  const { set, ...store } = createValueStore(format.salvage(undefined));
  const enqueueTask = createSerialQueue();
  let writeProtection: AppError | null = new AppError(
    'load_failed',
    `key=${format.key} is not loaded`,
  );
  let isUpdateQueued = false;
  // Updates made before loading ends are repeated on the loaded value. Null once it has ended.
  let pendingUpdates: ((value: T) => T)[] | null = [];

  async function writeValue(value: T): Promise<void> {
    if (writeProtection) throw writeProtection;
    await saveStoredValue(storage, format, value);
  }

  return {
    ...store,
    getWriteProtection: () => writeProtection,

    load: () =>
      enqueueTask(async () => {
        const result = await loadStoredValue(storage, format);
        writeProtection = result.status === 'protected' ? result.error : null;
        const updates = pendingUpdates ?? [];
        pendingUpdates = null;
        set(updates.reduce((value, getNextValue) => getNextValue(value), result.value));
        return result.status === 'intact' ? null : result.error;
      }),

    update(getNextValue) {
      pendingUpdates?.push(getNextValue);
      set(getNextValue(store.getState()));
      if (isUpdateQueued) return;
      isUpdateQueued = true;
      enqueueTask(() => {
        isUpdateQueued = false;
        return writeValue(store.getState());
      }).catch(reportError);
    },

    save: (getNextValue) =>
      enqueueTask(async () => {
        const previousValue = store.getState();
        const nextValue = getNextValue(previousValue);
        await writeValue(nextValue);
        // An `update` during the write has queued its own write, which will store both changes.
        set(store.getState() === previousValue ? nextValue : getNextValue(store.getState()));
      }),
  };
}
