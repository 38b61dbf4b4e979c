import { expect, test } from '@playwright/test';
import { openLitApp } from './scenes/home';
import { openShortcuts } from './scenes/shortcuts';
import { getFrames, pressButton } from './support/app';

test.beforeEach(async ({ page }) => {
  await openLitApp(page);
  await openShortcuts(page);
  await pressButton(page, 'Bind Front grille');
});

test('Try applies a favorite on the bound controller', async ({ page }) => {
  await pressButton(page, /^Try Scanner/);

  await expect(page.getByText('Scanner applied')).toBeVisible();
  expect((await getFrames(page, 'apply')).at(-1).id).toBe('e_scanner');
});

test('a car widget shows its error until an action succeeds', async ({ page }) => {
  await pressButton(page, 'Simulator');
  await page.getByRole('radio', { name: 'Widgets' }).click();
  await page.getByRole('radio', { name: 'carSlots' }).click();

  await pressButton(page, 'slot:5');
  await expect(page.getByText('Widget: Slot 5 is empty')).toBeVisible();
  await pressButton(page, 'slot:3');

  await expect(page.getByText('Result: success, Ember applied')).toBeVisible();
  await expect(page.getByText(/^Widget: Grille · \d+%$/)).toBeVisible();
});
