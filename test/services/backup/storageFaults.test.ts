import { createFakeStorage } from '../../../dev/standIns/fakeStorage';
import BACKUP_V1 from '../../fixtures/backupV1.json';
import { getItem, restartServices, saveCombo, startServices } from '../../support/services';
import { exportText, getLibrary, importFile, prepareImport } from './harness';

const LIBRARY_KEYS = ['customEffects', 'adjustments', 'combos', 'favorites', 'carSlots'];
const UNREADABLE_ERROR = { code: 'backup_storage_unreadable' };

async function startWithReadFault(key) {
  const storage = createFakeStorage();
  storage.setFault('read', new RegExp(`/${key}$`));
  const harness = await startServices({ storage });
  harness.services.settings.dismissLoadErrors();
  return harness;
}

it.each([...LIBRARY_KEYS, 'controllers', 'defaultVehicle', 'importedVehicles'])(
  'refuses to export when %s could not be read',
  async (key) => {
    await expect(exportText(await startWithReadFault(key))).rejects.toMatchObject(UNREADABLE_ERROR);
  },
);

it('refuses to share a combo when the custom effects could not be read', async () => {
  const harness = await startWithReadFault('customEffects');
  const { combo } = await saveCombo(harness);
  await expect(harness.services.backup.shareCombo(combo)).rejects.toMatchObject(UNREADABLE_ERROR);
});

it('refuses to plan an import when the combos could not be read', async () => {
  const harness = await startWithReadFault('combos');
  await expect(prepareImport(harness, BACKUP_V1)).rejects.toMatchObject(UNREADABLE_ERROR);
});

it.each([...LIBRARY_KEYS, 'importedVehicles'])(
  'changes nothing when the write of %s fails',
  async (key) => {
    const harness = await startServices();
    await harness.services.carSlots.assignSlot(0, await saveCombo(harness));
    const previousLibrary = getLibrary(harness);
    harness.storage.setFault('write', new RegExp(`/${key}$`));

    const result = importFile(harness, BACKUP_V1, 'replace');

    await expect(result).rejects.toMatchObject({ code: 'save_failed' });
    expect(getLibrary(harness)).toEqual(previousLibrary);
    expect(getLibrary(await restartServices(harness))).toEqual(previousLibrary);
  },
);

it('reports a failed rollback, which leaves no dangling reference', async () => {
  const harness = await startServices();
  harness.stores.combos.subscribe(() => harness.storage.setFault('write', /favorites|combos/));

  const result = importFile(harness, BACKUP_V1);

  await expect(result).rejects.toMatchObject({ code: 'import_rollback_failed' });
  expect(getItem(harness, BACKUP_V1.combos[0].id).hasMissingEffect).toBe(false);
});
