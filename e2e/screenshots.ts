import { test } from '@playwright/test';
import { waitForStableLayout } from './support/layout';
import { SCENES } from './support/scenes';

// The narrow sizes come first, because becoming wide opens the Library beside Home.
const SIZES = (process.env.SIZES ?? '390x844,320x568,844x390,840x900').split(',');

for (const [name, openScene] of Object.entries(SCENES)) {
  test(name, async ({ page }) => {
    await openScene(page);
    for (const size of SIZES) {
      const [width, height] = size.split('x').map(Number);
      await page.setViewportSize({ width, height });
      for (const colorScheme of ['dark', 'light']) {
        await page.emulateMedia({ colorScheme });
        await waitForStableLayout(page);
        await page.screenshot({
          path: `screenshots/${size}/${name}-${colorScheme}.png`,
          style: '[data-testid="simulator"] { display: none; }',
        });
      }
    }
  });
}
