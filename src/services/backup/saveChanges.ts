import {
  indexRecords,
  type BackupContent,
  type BackupRecords,
  type ListName,
} from '../../domain/backup/backupContent';
import { AppError } from '../../domain/errors/appError';
import { setCarSlot } from '../../domain/library/carSlot';
import { insertFavorite } from '../../domain/library/favorite';
import type { Stores } from '../../stores/createStores';
import type { PersistedStore } from '../../stores/persistedStore';

type UndoWrite = () => Promise<void>;

/** Stops at a failure, because undoing an earlier write would then leave dangling references. */
async function rollBackWrites(undoStack: readonly UndoWrite[]): Promise<void> {
  try {
    for (const undoWrite of undoStack) await undoWrite();
  } catch (cause) {
    throw new AppError('import_rollback_failed', 'Cannot undo a failed import', { cause });
  }
}

/** Writes all of `changes` or none. Records come before the references to them. */
export async function saveChanges(stores: Stores, changes: BackupContent): Promise<void> {
  const undoStack: UndoWrite[] = [];

  async function saveList<T>(
    name: ListName,
    store: PersistedStore<T>,
    mergeChanges: (value: T) => T,
  ) {
    if (changes[name].length === 0) return;
    const previousValue = store.getState();
    await store.save(mergeChanges);
    undoStack.unshift(() => store.save(() => previousValue));
  }

  function upsertList<Name extends ListName>(
    name: Name,
    store: PersistedStore<readonly BackupRecords[Name][]>,
  ) {
    return saveList(name, store, (records) => [
      ...indexRecords(name, records.concat(changes[name])).values(),
    ]);
  }

  try {
    await upsertList('customEffects', stores.customEffects);
    await upsertList('adjustments', stores.adjustments);
    await upsertList('combos', stores.combos);
    await saveList('favorites', stores.favorites, (favorites) =>
      changes.favorites.reduce((result, ref) => insertFavorite(result, ref), favorites),
    );
    await saveList('carSlots', stores.carSlots, (slots) =>
      changes.carSlots.reduce((result, { index, ref }) => setCarSlot(result, index, ref), slots),
    );
    await upsertList('vehicles', stores.importedVehicles);
  } catch (error) {
    await rollBackWrites(undoStack);
    throw error;
  }
}
