import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { waitForStableLayout } from './support/layout';
import { SCENES } from './support/scenes';

const MIN_TARGET_SIZE = 44;
const SIMULATOR = '[data-testid="simulator"]';

async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).exclude(SIMULATOR).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

function findSmallTargets(page) {
  const roles = ['button', 'checkbox', 'radio', 'switch', 'tab', 'menuitem', 'slider', 'link'];
  const selector = ['input', ...roles.map((role) => `[role="${role}"]`)].join();
  return page.locator(selector).evaluateAll(
    (controls, { minSize, excludedSelector }) =>
      controls
        .filter((control) => control.checkVisibility() && !control.closest(excludedSelector))
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
        .map((control) => control.ariaLabel ?? control.textContent),
    { minSize: MIN_TARGET_SIZE, excludedSelector: `[aria-hidden="true"], ${SIMULATOR}` },
  );
}

// Opening a scene takes most of the time, so the checks that apply to every scene share one page.
for (const [name, openScene] of Object.entries(SCENES)) {
  test(`${name} is accessible, offline and free of errors`, async ({ page, baseURL }) => {
    const requestUrls = [];
    const pageErrors = [];
    page.on('request', (request) => requestUrls.push(request.url()));
    page.on('pageerror', (error) => pageErrors.push(error));

    await openScene(page);

    for (const colorScheme of ['dark', 'light']) {
      await page.emulateMedia({ colorScheme });
      await waitForStableLayout(page);
      // Polled, because a toast has a low contrast for the moment in which it fades.
      await expect.poll(() => findSeriousViolations(page), `axe, ${colorScheme}`).toEqual([]);
    }
    expect.soft(await findSmallTargets(page), 'targets under 44 pt').toEqual([]);
    expect
      .soft(
        requestUrls.filter((url) => !url.startsWith(baseURL)),
        'requests',
      )
      .toEqual([]);
    expect.soft(pageErrors, 'uncaught errors').toEqual([]);
  });
}
