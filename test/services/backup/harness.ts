import BACKUP_V1 from '../../fixtures/backupV1.json';

export const EMPTY_LISTS = {
  customEffects: [],
  adjustments: [],
  combos: [],
  favorites: [],
  carSlots: [],
  vehicles: [],
};

export function createFile(lists) {
  return { ...BACKUP_V1, ...EMPTY_LISTS, ...lists };
}

/** Sets the result of the file picker. `content` is text, or a value to write as JSON. */
export function selectFile(harness, content) {
  const text = typeof content === 'string' ? content : JSON.stringify(content);
  harness.backupFiles.selectFile({ name: 'backup.json', text });
}

export function prepareImport(harness, content) {
  selectFile(harness, content);
  return harness.services.backup.prepareImport();
}

export async function importFile(harness, content, resolution = 'keep') {
  return harness.services.backup.importBackup(await prepareImport(harness, content), resolution);
}

export function getSharedFile(harness) {
  return harness.backupFiles.store.getState().sharedFiles.at(-1);
}

export async function exportText(harness) {
  await harness.services.backup.exportBackup();
  return getSharedFile(harness).text;
}

export function getLibrary({ stores }) {
  const names = ['customEffects', 'adjustments', 'combos', 'favorites', 'carSlots'];
  return Object.fromEntries(names.map((name) => [name, stores[name].getState()]));
}
