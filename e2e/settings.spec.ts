import { expect, test } from '@playwright/test';
import { version } from '../package.json';
import { connectInFirstRun, openSettings, openSettingsRow, pickFile } from './scenes/settings';
import { getButton, getFrames, openFreshApp, pressButton, runInApp } from './support/app';

test('a new owner gets from the first run to a lit car', async ({ page }) => {
  await connectInFirstRun(page);
  await pressButton(page, 'Light up my car');
  await expect(page.getByRole('img', { name: 'Your car lit with Aurora' })).toBeVisible();
  expect(await getFrames(page, 'apply')).toMatchObject([{ id: 'e_aurora' }]);
});

test('a backup is restored during the first run of a fresh install', async ({ page }) => {
  await openSettingsRow(page, /^Backup/);
  await pressButton(page, 'Export backup');
  const file = await runInApp(page, ({ backupFiles }) => backupFiles.store.getState().selectedFile);
  await page.evaluate(() => localStorage.clear());

  await openFreshApp(page);
  await pressButton(page, 'I understand');
  await pressButton(page, /^Restore a backup/);
  await pickFile(page, file.text);
  for (const name of ['Import', 'Back', 'Skip for now', 'Skip for now']) {
    await pressButton(page, name);
  }

  await expect(getButton(page, 'Night')).toBeVisible();
  await expect(page.getByText('4 of 6 slots used')).toBeVisible();
});

test('Settings shows the version of the package', async ({ page }) => {
  await openSettings(page);
  await expect(page.getByText(`Version ${version}`)).toBeVisible();
});
