import { expect, test } from '@playwright/test';
import { TEST_PAIRING_CODE } from '../dev/simulator/controllers';
import {
  dragSlider,
  getButton,
  getFrames,
  openApp,
  openFromMenu,
  pressButton,
  runInApp,
} from './support/app';
import {
  connectFromScan,
  enterCode,
  openDevice,
  selectBootSequence,
  setFault,
  setPairingCode,
  writeBootSequence,
} from './support/device';

async function openAurora(page) {
  await openFromMenu(page, 'Library');
  await pressButton(page, /^Aurora,/);
}

function getBootSequence(page) {
  return runInApp(page, ({ controllers }) => controllers.full.getBootSequence());
}

function expectText(page, text) {
  return expect(page.getByText(text, { exact: true }).filter({ visible: true })).toBeVisible();
}

test('disables Apply and Preview, with the connect hint, while disconnected', async ({ page }) => {
  await openApp(page);

  await openAurora(page);

  await expect(getButton(page, 'Apply')).toBeDisabled();
  await expect(getButton(page, 'Preview')).toBeDisabled();
  await expect(getButton(page, 'Connect controller')).toBeVisible();
});

test('scans, connects and applies an effect at brightness 40', async ({ page }) => {
  await openDevice(page);
  await connectFromScan(page, 'Front grille');
  await pressButton(page, 'Not now');
  await pressButton(page, 'Back');

  await openAurora(page);
  await dragSlider(page, 'Brightness', 0.4);
  await pressButton(page, 'Apply');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');

  expect(await getFrames(page, 'apply')).toMatchObject([{ id: 'e_aurora', bri: 40 }]);
  await expect(page.getByRole('heading', { name: 'Aurora' })).toBeVisible();
  await expectText(page, '40%');
});

test('connects with a typed pairing code after a wrong one', async ({ page }) => {
  await openDevice(page);
  await connectFromScan(page, 'Family car');
  const input = page.getByRole('textbox', { name: 'Pairing code' });
  await expect(input).toBeFocused();
  await input.pressSequentially('000000');
  await pressButton(page, 'Connect');
  await expectText(page, 'Wrong code. 4 attempts left.');

  await input.pressSequentially(TEST_PAIRING_CODE);
  await pressButton(page, 'Connect');
  await pressButton(page, 'Bind');

  await expectText(page, 'Connected · Good signal');
});

test('sets, changes and deletes the pairing code', async ({ page }) => {
  await setPairingCode(page);
  await expectText(page, 'Code set');

  await pressButton(page, 'Change code');
  await enterCode(page, 'Current code', '123 456');
  await expect(page.getByRole('textbox', { name: 'New code' })).toBeFocused();
  await page.keyboard.type('007153');
  await pressButton(page, 'Save');
  await pressButton(page, 'Delete code');
  await enterCode(page, 'Current code', '007153');
  await pressButton(page, 'Delete');

  await expectText(page, 'No code');
});

test('writes a boot sequence on Retry, then removes it', async ({ page }) => {
  await selectBootSequence(page);
  await setFault(page, 'boot_write', { kind: 'error', code: 'storage_failed', count: 1 });
  await writeBootSequence(page);
  await expectText(page, 'Write failed');

  await writeBootSequence(page, 'Retry');
  await expectText(page, 'Written to the controller');
  expect(await getBootSequence(page)).toMatchObject({ postBoot: { id: 'e_aurora' } });

  await pressButton(page, 'Remove');
  await pressButton(page.getByRole('dialog'), 'Remove');
  await expectText(page, '0 of 4 slots');
  expect(await getBootSequence(page)).toBeNull();
});
