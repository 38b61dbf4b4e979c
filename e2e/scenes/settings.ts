import BACKUP_V1 from '../../test/fixtures/backupV1.json';
import {
  getButton,
  openApp,
  openFreshApp,
  openFromMenu,
  pressButton,
  runInApp,
} from '../support/app';
import { addSampleLibrary } from '../support/sampleData';

async function openVehicleStep(page) {
  await openFreshApp(page);
  await pressButton(page, 'I understand');
}

async function chooseVehicle(page) {
  await openVehicleStep(page);
  await pressButton(page, 'Choose vehicle');
  await page.getByRole('radio', { name: /^Generic SUV/ }).click();
}

async function openConnectStep(page) {
  await chooseVehicle(page);
  await pressButton(page, 'Continue');
}

async function scanInFirstRun(page) {
  await openConnectStep(page);
  await pressButton(page, 'Scan for controllers');
  await getButton(page, /^Front grille/).waitFor();
}

export async function connectInFirstRun(page) {
  await scanInFirstRun(page);
  await pressButton(page, /^Front grille/);
  await pressButton(page, 'Bind');
}

export async function openSettings(page) {
  await openApp(page);
  await addSampleLibrary(page);
  await openFromMenu(page, 'Settings');
}

export async function openSettingsRow(page, name) {
  await openSettings(page);
  await pressButton(page, name);
}

export async function pickFile(page, text) {
  await runInApp(page, ({ backupFiles }, file) => backupFiles.selectFile(file), {
    name: 'backup.json',
    text,
  });
  await pressButton(page, 'Import a file');
}

async function openImport(page, fields = {}) {
  await openSettingsRow(page, /^Backup/);
  await pickFile(page, JSON.stringify({ ...BACKUP_V1, ...fields }));
}

async function openHelp(page, query = '') {
  await openApp(page);
  await openFromMenu(page, 'Help');
  if (query) await page.getByLabel('Search help').fill(query);
}

export const SETTINGS_SCENES = {
  'first-run-safety': openFreshApp,
  'first-run-vehicle': openVehicleStep,
  'first-run-vehicle-chosen': chooseVehicle,
  'first-run-connect': openConnectStep,
  'first-run-scan': scanInFirstRun,
  'first-run-connected': connectInFirstRun,
  'settings-main': openSettings,
  'settings-version': async (page) => {
    await openSettings(page);
    await page.getByText(/^Version/).scrollIntoViewIfNeeded();
  },
  'settings-privacy': (page) => openSettingsRow(page, /^Privacy/),
  'settings-safety': (page) => openSettingsRow(page, 'Safety notice'),
  'settings-render-error': async (page) => {
    await openApp(page);
    // Home cannot render this value.
    await runInApp(page, ({ services }) => services.stores.loadErrors.set(null));
    await getButton(page, 'Back to Home').waitFor();
  },
  'backup-main': (page) => openSettingsRow(page, /^Backup/),
  'backup-review': (page) => openImport(page, { carSlots: [] }),
  'backup-conflicts': openImport,
  'backup-warnings': (page) => openImport(page, { customEffects: [], carSlots: [] }),
  'backup-imported': async (page) => {
    await openImport(page);
    await pressButton(page, 'Import');
  },
  'backup-no-changes': async (page) => {
    await openSettingsRow(page, /^Backup/);
    await pressButton(page, 'Export backup');
    await pressButton(page, 'Import a file');
  },
  'backup-refused': (page) => openImport(page, { version: 99 }),
  'help-list': openHelp,
  'help-results': (page) => openHelp(page, 'bluetooth'),
  'help-no-results': (page) => openHelp(page, 'carburettor'),
  'help-article': async (page) => {
    await openHelp(page);
    await pressButton(page, /^Counting your LEDs/);
  },
};
