import { expect, test } from '@playwright/test';
import { openOrchid } from './scenes/library';
import { openVehicle, pickModel, startZoneTest } from './scenes/vehicle';
import { dragMouse, dragSlider, getButton, getFrames, getPoint, pressButton } from './support/app';
import { waitForStableLayout } from './support/layout';

test('a picked model and its zones survive a reload', async ({ page }) => {
  await pickModel(page, 'Ford F-150');
  await expect(getButton(page, 'Roof bar, 48 LEDs')).toBeVisible();

  await openVehicle(page);
  await expect(getButton(page, 'Ford F-150, Change model')).toBeVisible();
  await expect(getButton(page, 'Roof bar, 48 LEDs')).toBeVisible();
});

test('the red marker follows a drag and becomes the LED count', async ({ page }) => {
  await startZoneTest(page);
  await dragSlider(page, 'Red marker', 1);
  const getRedRanges = async () => (await getFrames(page, 'apply')).at(-1).segments.at(-1).ranges;
  await expect.poll(getRedRanges).toEqual([[299, 1, false]]);

  await pressButton(page, 'Done');
  await expect(getButton(page, 'Grille, 300 LEDs')).toBeVisible();
});

test('dragging a zone changes the wiring order', async ({ page }) => {
  await openVehicle(page);
  await getButton(page, 'Reorder Underglow').scrollIntoViewIfNeeded();
  const target = await getPoint(getButton(page, 'Reorder Left intake'));
  await dragMouse(page, await getPoint(getButton(page, 'Reorder Grille')), target);
  await expect(getButton(page, /^Reorder /).first()).toHaveAccessibleName('Reorder Light bar');
});

test('with Reduce Motion, the drawing is still until it is played', async ({ page }) => {
  await openOrchid(page);
  await waitForStableLayout(page);
  const box = await page.getByRole('img', { name: 'Orchid on your car' }).boundingBox();
  // The left half excludes the play badge.
  const captureDrawing = () => page.screenshot({ clip: { ...box, width: box.width / 2 } });
  const isMoving = async () => !(await captureDrawing()).equals(await captureDrawing());
  await expect.poll(isMoving).toBe(false);

  await pressButton(page, 'Play animation');
  await expect.poll(isMoving).toBe(true);
});
