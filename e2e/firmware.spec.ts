import { expect, test } from '@playwright/test';
import { openFirmware, startUpdate, waitForHeading } from './scenes/firmware';
import { getButton, getFrames, pressButton, runInApp } from './support/app';

function getFirmwareVersion(page) {
  return runInApp(page, ({ controllers }) => controllers.full.getFirmwareVersion());
}

async function toggleFault(page, name) {
  await pressButton(page, 'Simulator');
  await page.getByRole('radio', { name: 'Firmware' }).click();
  await page.getByRole('switch', { name }).click();
  await pressButton(page, 'Simulator');
}

test('updates the controller from the offer to the confirmed version', async ({ page }) => {
  await openFirmware(page);

  await startUpdate(page);
  await waitForHeading(page, 'Update complete');
  await pressButton(page, 'Done');

  await expect(getButton(page, 'Firmware, Version 2.2.0')).toBeVisible();
  expect(await getFirmwareVersion(page)).toBe('2.2.0');
  expect(await getFrames(page, 'fw_chunk')).toHaveLength(512);
});

test('completes with Retry after the link dropped', async ({ page }) => {
  await openFirmware(page);
  await toggleFault(page, 'Drop the link at 50%');
  await startUpdate(page);
  await waitForHeading(page, 'Update stopped at Transfer');
  await toggleFault(page, 'Drop the link at 50%');

  await startUpdate(page, 'Retry');

  await waitForHeading(page, 'Update complete');
  expect(await getFirmwareVersion(page)).toBe('2.2.0');
});

for (const [fault, step] of [
  ['No network', 'Download'],
  ['Wrong hash', 'Verify'],
  ['Roll back after the restart', 'Confirm version'],
]) {
  test(`stops at ${step} with the simulator fault "${fault}"`, async ({ page }) => {
    await openFirmware(page);
    await toggleFault(page, fault);

    await startUpdate(page);

    await waitForHeading(page, `Update stopped at ${step}`);
    expect(await getFirmwareVersion(page)).toBe('2.1.0');
  });
}
