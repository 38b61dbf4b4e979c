import { expect } from '@playwright/test';

/**
 * Runs `callback(prowlight, argument)` in the page. `prowlight` has the stand-ins and `services`.
 * Use it to arrange a state or to read the simulator; drive the behavior under test by its controls.
 */
export function runInApp(page, callback, argument) {
  return page.evaluate(`(${callback})(globalThis.prowlight, ${JSON.stringify(argument)})`);
}

export async function openFreshApp(page) {
  await page.goto('/');
  await expect(page.getByTestId('panes')).toBeVisible();
}

/** Opens Home, past the first run. */
export async function openApp(page) {
  await openFreshApp(page);
  await runInApp(page, ({ services }) =>
    services.settings.updateSettings({ hasCompletedFirstRun: true }),
  );
  await expect(getButton(page, 'Menu')).toBeVisible();
}

export function connectController(page, controllerKey = 'full') {
  return runInApp(
    page,
    async ({ services, controllers }, key) => {
      await services.connection.connectController(controllers[key]);
      services.connection.dismissBindOffer();
    },
    controllerKey,
  );
}

export function getFrames(page, op) {
  return runInApp(
    page,
    ({ controllers }, expectedOp) =>
      controllers.full.receivedFrames.filter((frame) => frame.op === expectedOp),
    op,
  );
}

/** `name` is the whole accessible name, or a regular expression. */
export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export function pressButton(page, name) {
  return getButton(page, name).click();
}

export async function openFromMenu(page, name) {
  await pressButton(page, 'Menu');
  await page.getByRole('menuitem', { name }).click();
}

export async function dragMouse(page, from, to) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, { steps: 20 });
  await page.mouse.up();
}

/** Returns the point at `fraction` of the width of `locator`, once it has stopped moving. */
export async function getPoint(locator, fraction = 0.5) {
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width * fraction, y: y + height / 2 };
}

/** Drags a slider's thumb to `fraction` of its range. */
export async function dragSlider(page, name, fraction) {
  const thumbSize = 20;
  const slider = page.getByRole('slider', { name, exact: true });
  const { x, y } = await getPoint(slider, fraction);
  await dragMouse(page, await getPoint(slider), { x: x + thumbSize * (0.5 - fraction), y });
}

/** Drags the row of one reorder handle just past the row of another. */
export async function dragRow(page, handleName, targetHandleName) {
  const to = await getPoint(getButton(page, targetHandleName));
  const handle = getButton(page, handleName);
  await handle.hover();
  await page.mouse.down();
  await expect(handle).toHaveCSS('pointer-events', 'none');
  await page.mouse.move(to.x, to.y + 20, { steps: 30 });
  await page.mouse.up();
}
