import { expect, test } from '@playwright/test';
import {
  dragMouse,
  dragRow,
  getButton,
  getPoint,
  openApp,
  openFromMenu,
  pressButton,
} from './support/app';
import { NIGHT_COMBO, saveCombo } from './support/sampleData';

async function openNight(page) {
  await openApp(page);
  await saveCombo(page, NIGHT_COMBO);
  await pressButton(page, /^Night,/);
}

test('a created combo is listed after a reload', async ({ page }) => {
  await openApp(page);
  await openFromMenu(page, 'Creator');
  await pressButton(page, 'New combo');
  await page.getByRole('textbox', { name: 'Name' }).pressSequentially('Night');
  for (const effectName of [/^Aurora,/, /^Ember,/, /^Scanner,/]) {
    await pressButton(page, 'Add segment');
    await page.getByRole('radio', { name: effectName }).click();
    await pressButton(page, 'Done');
  }
  await pressButton(page, 'Save');
  await expect(page.getByText('Night saved')).toBeVisible();

  await page.reload();

  await expect(getButton(page, 'Night, 3 segments · 30 s')).toBeVisible();
});

test('dragging a handle reorders the segments', async ({ page }) => {
  await openNight(page);

  await dragRow(page, 'Reorder segment 1', 'Reorder segment 2');

  await expect(getButton(page, /^(Glacier|Orchid|Ember),/)).toHaveText([
    /Orchid/,
    /Glacier/,
    /Ember/,
  ]);
});

test('dragging along the timeline scrubs it', async ({ page }) => {
  await openNight(page);
  const timeline = page.getByTestId('timeline');

  await dragMouse(page, await getPoint(timeline, 0.1), await getPoint(timeline, 0.9));

  await expect(page.getByText('0:40 / 0:45')).toBeVisible();
});

test('folding keeps the open segment sheet on screen with its values', async ({ page }) => {
  await page.setViewportSize({ width: 840, height: 900 });
  await openNight(page);
  await pressButton(page, /^Glacier, Grille/);
  await page.getByRole('textbox', { name: 'Duration' }).fill('42');

  await page.setViewportSize({ width: 390, height: 700 });

  await expect(getButton(page, 'Menu')).toBeHidden();
  await expect(page.getByRole('textbox', { name: 'Duration' })).toHaveValue('42');
  await expect(getButton(page, 'Done')).toBeInViewport({ ratio: 1 });
});

test('a short sheet stays on the bottom edge when the window gets lower', async ({ page }) => {
  await openNight(page);
  await pressButton(page, 'Delete');
  await getButton(page, 'Cancel').hover();

  await page.setViewportSize({ width: 390, height: 700 });

  await expect(getButton(page, 'Cancel')).toBeInViewport({ ratio: 1 });
});
