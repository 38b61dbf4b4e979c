import type { BackupContent } from '../../domain/backup/backupContent';
import { assertBackupSize, parseBackup, serializeBackup } from '../../domain/backup/backupFile';
import { createFileName } from '../../domain/backup/fileName';
import {
  planImport,
  selectChanges,
  type ConflictResolution,
  type ImportPlan,
} from '../../domain/backup/importPlan';
import { getLocalContent, type LocalState } from '../../domain/backup/localContent';
import { createSharedCombo } from '../../domain/backup/sharedCombo';
import type { ComboContent } from '../../domain/combos/combo';
import { AppError } from '../../domain/errors/appError';
import type { PersistedStore } from '../../stores/persistedStore';
import type { ServiceContext } from '../serviceContext';
import { saveChanges } from './saveChanges';

/** A protected store holds less than storage does, so a file made from it would be incomplete. */
function assertComplete(stores: readonly Pick<PersistedStore<unknown>, 'getWriteProtection'>[]) {
  for (const store of stores) {
    const cause = store.getWriteProtection();
    if (cause) throw new AppError('backup_storage_unreadable', cause.message, { cause });
  }
}

function formatLocalDate(date: Date): string {
  const fields = [date.getFullYear(), date.getMonth() + 1, date.getDate()];
  return fields.map((field) => String(field).padStart(2, '0')).join('-');
}

export function createBackup({ ports: { backupFiles }, stores }: ServiceContext) {
  const { customEffects, adjustments, combos, favorites, carSlots, catalog } = stores;
  const { controllers, defaultVehicle, importedVehicles, vehicle } = stores;

  function readLocalState(): LocalState {
    assertComplete([customEffects, adjustments, combos, favorites, carSlots]);
    assertComplete([controllers, defaultVehicle, importedVehicles]);
    return {
      customEffects: customEffects.getState(),
      adjustments: adjustments.getState(),
      combos: combos.getState(),
      favorites: favorites.getState(),
      carSlots: carSlots.getState(),
      controllers: controllers.getState(),
      vehicle: vehicle.getState(),
      importedVehicles: importedVehicles.getState(),
    };
  }

  return {
    async exportBackup(): Promise<void> {
      const text = serializeBackup(getLocalContent(readLocalState()));
      await backupFiles.shareFile(createFileName('backup', formatLocalDate(new Date())), text);
    },

    async shareCombo({ id, name, segments }: ComboContent): Promise<void> {
      assertComplete([customEffects]);
      const sharedAt = new Date().toISOString();
      const combo = { id, name, segments, createdAt: sharedAt, updatedAt: sharedAt };
      const content = createSharedCombo(combo, customEffects.getState());
      await backupFiles.shareFile(createFileName('combo', name), serializeBackup(content));
    },

    /** Opens the file picker, and changes no store. Resolves with null when it is cancelled. */
    async prepareImport(): Promise<ImportPlan | null> {
      const file = await backupFiles.pickFile();
      if (!file) return null;
      assertBackupSize(file.sizeBytes);
      const backup = parseBackup(await file.readBytes());
      return planImport(backup, readLocalState(), catalog.getState());
    },

    /** Resolves with the records that were written. */
    async importBackup(
      reviewedPlan: ImportPlan,
      resolution: ConflictResolution,
    ): Promise<BackupContent> {
      // Home, in the other pane, can change the library while the owner reviews the plan.
      const plan = planImport(reviewedPlan.backup, readLocalState(), catalog.getState());
      const changes =
        resolution === 'replace' ? selectChanges(plan, reviewedPlan.conflicts) : plan.additions;
      await saveChanges(stores, changes);
      return changes;
    },
  };
}
