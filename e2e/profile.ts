import { expect, test } from '@playwright/test';
import { createFullLibrary } from '../bench/storage/fullLibrary';
import { BUILT_IN_EFFECTS } from '../src/data/effects/builtInEffects';
import { MAX_COMBO_COUNT } from '../src/domain/limits';
import { DEFAULT_SETTINGS } from '../src/domain/settings';
import { connectController, getButton, getPoint, pressButton } from './support/app';

const DRAG_STEP_COUNT = 40;
const SCROLL_STEP_COUNT = 20;
const KEY_COUNT = 5;
const IDLE_FRAME_COUNT = 45;

/** At the limits, every effect and combo is also a favorite. */
function createStoredValues(recordCount) {
  const { customEffects, combos } = createFullLibrary(recordCount);
  const refs = [
    ...[...BUILT_IN_EFFECTS, ...customEffects].map(({ id }) => ({ kind: 'effect', id })),
    ...combos.map(({ id }) => ({ kind: 'combo', id })),
  ];
  const favorites = recordCount > 0 ? refs.map((effectRef, order) => ({ effectRef, order })) : [];
  const settings = { ...DEFAULT_SETTINGS, hasCompletedFirstRun: true };
  return { customEffects, combos, favorites, settings };
}

function waitForFrames(page, frameCount) {
  return page.evaluate(async (count) => {
    for (let frame = 0; frame < count; frame++) await new Promise(requestAnimationFrame);
  }, frameCount);
}

/** Records the page's script time. Locators run scripts too, so they are resolved beforehand. */
async function createProfiler(page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Performance.enable', { timeDomain: 'threadTicks' });
  const scriptTimesMs = {};

  async function readScriptMs() {
    const { metrics } = await session.send('Performance.getMetrics');
    return metrics.find(({ name }) => name === 'ScriptDuration').value * 1000;
  }

  async function measureAction(name, runAction, stepCount = 1) {
    await waitForFrames(page, IDLE_FRAME_COUNT);
    const startMs = await readScriptMs();
    for (let step = 0; step < stepCount; step++) {
      await runAction(step);
      await waitForFrames(page, 1);
    }
    await waitForFrames(page, IDLE_FRAME_COUNT);
    scriptTimesMs[name] = Number((((await readScriptMs()) - startMs) / stepCount).toFixed(1));
  }

  async function measurePress(name, locator) {
    const { x, y } = await getPoint(locator);
    await measureAction(name, () => page.mouse.click(x, y));
  }

  async function measureDrag(name, sliderName) {
    const { x, y } = await getPoint(page.getByRole('slider', { name: sliderName }), 0.2);
    await page.mouse.down();
    await measureAction(name, (step) => page.mouse.move(x + step * 5, y), DRAG_STEP_COUNT);
    await page.mouse.up();
  }

  return { scriptTimesMs, measureAction, measurePress, measureDrag };
}

async function profileLibrary(page, { measureAction, measurePress, measureDrag }) {
  await measurePress('open the Library', getButton(page, 'Library'));
  await measurePress('open a sheet', getButton(page, /^Aurora,/));
  await pressButton(page, 'Apply');
  await measureDrag('drag the hue, per step', 'Hue');
  await pressButton(page, 'Close');
  await measurePress('change the tab', page.getByRole('tab', { name: 'Single' }));
  await pressButton(page, 'Search');
  await measureAction('type a search letter', () => page.keyboard.press('e'));
  await page.mouse.move(200, 500);
  await measureAction('scroll 150 pt', () => page.mouse.wheel(0, 150), SCROLL_STEP_COUNT);
  await pressButton(page, 'Back');
}

async function profileEditor(page, { measureAction, measurePress }) {
  await measurePress('open Creator', getButton(page, 'Creator'));
  await measurePress('open the editor', getButton(page, /^(Combo 199|Show Night)/).first());
  await page.getByRole('textbox', { name: 'Name' }).click();
  await measureAction('edit the name, per key', () => page.keyboard.press('Backspace'), KEY_COUNT);
  await measurePress('save the combo', getButton(page, 'Save'));
  await expect(getButton(page, 'New combo')).toBeVisible();
}

for (const recordCount of [0, MAX_COMBO_COUNT]) {
  test(`script time in ms with ${recordCount} combos and custom effects`, async ({ page }) => {
    await page.addInitScript((values) => {
      for (const [key, data] of Object.entries(values)) {
        localStorage.setItem(`prowlight/${key}`, JSON.stringify({ version: 1, data }));
      }
    }, createStoredValues(recordCount));
    const profiler = await createProfiler(page);

    await profiler.measureAction('start', async () => {
      await page.goto('/');
      await page.getByTestId('panes').waitFor();
    });
    await connectController(page);
    await profileLibrary(page, profiler);
    await profiler.measureDrag('drag the brightness, per step', 'Grille brightness');
    await profileEditor(page, profiler);

    console.table(profiler.scriptTimesMs);
  });
}
