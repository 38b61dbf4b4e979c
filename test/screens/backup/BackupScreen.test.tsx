import { screen } from '@testing-library/react-native';
import { createFakeStorage } from '../../../dev/standIns/fakeStorage';
import BACKUP_V1 from '../../fixtures/backupV1.json';
import { createFile, getLibrary, importFile, selectFile } from '../../services/backup/harness';
import { getButton, pressButton, pressControl, renderApp } from '../../support/app';
import { getItem } from '../../support/services';
import { openBackupScreen } from './harness';

async function openFile(content, arrange = async () => {}) {
  const harness = await renderApp(arrange);
  selectFile(harness, content);
  await openBackupScreen();
  await pressButton('Import a file');
  return harness;
}

function fillFirstSlot(harness) {
  return harness.services.carSlots.assignSlot(0, getItem(harness, 'e_orchid'));
}

it('lists what a file will add', async () => {
  await openFile(BACKUP_V1);
  expect(screen.getByText('2 combos')).toBeOnTheScreen();
  expect(screen.getByText('Harbour Lights, Show Day')).toBeOnTheScreen();
});

it('adds nothing on Cancel', async () => {
  const harness = await openFile(BACKUP_V1);
  await pressButton('Cancel');
  expect(getLibrary(harness).combos).toEqual([]);
});

it('names a conflict', async () => {
  await openFile(BACKUP_V1, fillFirstSlot);
  expect(screen.getByText('Ember for slot 1')).toBeOnTheScreen();
});

it('keeps the owner’s record of a conflict by default', async () => {
  const harness = await openFile(BACKUP_V1, fillFirstSlot);
  await pressButton('Import');
  expect(getLibrary(harness).carSlots[0].ref.id).toBe('e_orchid');
});

it('imports a file of only conflicts once the owner chooses to replace', async () => {
  const harness = await openFile(createFile({ carSlots: [BACKUP_V1.carSlots[0]] }), fillFirstSlot);
  expect(getButton('Import')).toBeDisabled();
  await pressControl('radio', 'Replace mine');
  await pressButton('Import');
  expect(getLibrary(harness).carSlots[0].ref.id).toBe('e_ember');
  expect(screen.getByText('1 item imported')).toBeOnTheScreen();
});

it('says that a file imported before has nothing new', async () => {
  await openFile(BACKUP_V1, (harness) => importFile(harness, BACKUP_V1));
  expect(screen.getByRole('heading', { name: 'Nothing new' })).toBeOnTheScreen();
});

it('warns of dangling references before the import', async () => {
  await openFile({ ...BACKUP_V1, customEffects: [] });
  expect(screen.getByText('Missing effect in 1 combo')).toBeOnTheScreen();
  expect(screen.getByText('2 items left out')).toBeOnTheScreen();
});

it('names the cause of a refused file', async () => {
  await openFile(JSON.stringify(BACKUP_V1).slice(0, 100));
  expect(screen.getByText(/cut off/)).toBeOnTheScreen();
});

it('links a refused file to its help article', async () => {
  await openFile('Shopping list');
  await pressButton('Get help');
  expect(screen.getByRole('heading', { name: 'Backups and saved data' })).toBeOnTheScreen();
});

it('says that a failed write changed nothing', async () => {
  const harness = await openFile(BACKUP_V1);
  harness.storage.setFault('write', /favorites/);
  await pressButton('Import');
  expect(screen.getByText('Nothing was changed')).toBeOnTheScreen();
  expect(screen.getByText(/free space/)).toBeOnTheScreen();
});

it('shows why an export was refused', async () => {
  const storage = createFakeStorage();
  storage.setFault('read', /combos/);
  await renderApp(undefined, { storage });
  await openBackupScreen();
  await pressButton('Export backup');
  expect(screen.getByText(/backups are paused/)).toBeOnTheScreen();
});
