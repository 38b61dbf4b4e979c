import { expect, test } from '@playwright/test';
import { openOrchid } from './scenes/library';
import { dragRow, dragSlider, getButton, getFrames, openApp, pressButton } from './support/app';
import { addSampleLibrary } from './support/sampleData';

test('dragging a handle reorders the favorites', async ({ page }) => {
  await openApp(page);
  await addSampleLibrary(page);
  await pressButton(page, 'Edit favorites');

  await dragRow(page, 'Reorder Aurora', 'Reorder Ember');

  await expect(getButton(page, /^Reorder/).nth(2)).toHaveAccessibleName('Reorder Aurora');
});

test('dragging a handle reorders the car slots', async ({ page }) => {
  await openApp(page);
  await addSampleLibrary(page);
  await pressButton(page, 'Slots');

  await dragRow(page, 'Reorder slot 1', 'Reorder slot 3');

  await expect(getButton(page, /^Aurora, Slot 3/)).toBeVisible();
});

test('the applied lights follow the hue slider during the drag', async ({ page }) => {
  await openOrchid(page);
  await pressButton(page, 'Apply');

  await dragSlider(page, 'Hue', 0.1);

  const colours = (await getFrames(page, 'apply')).map((frame) => frame.colours[0]);
  expect(new Set(colours).size).toBeGreaterThan(5);
});

test('the simulator panel shows a received frame', async ({ page }) => {
  await openOrchid(page);
  await pressButton(page, 'Apply');

  await pressButton(page, 'Simulator');

  await expect(page.getByText('"id":"e_orchid"')).toBeVisible();
});
