import { openApp, openFromMenu, pressButton } from '../support/app';
import { openBoot, selectBootSequence, setFault, writeBootSequence } from '../support/device';
import { NIGHT_COMBO, PHONE_TIMED_COMBO, saveCombo } from '../support/sampleData';

async function writeWithFault(page, fault) {
  await selectBootSequence(page);
  await setFault(page, 'boot_write', fault);
  await writeBootSequence(page);
}

async function openAnimationPicker(page) {
  await openBoot(page);
  await saveCombo(page, NIGHT_COMBO);
  await saveCombo(page, PHONE_TIMED_COMBO);
  await pressButton(page, /^Choose an animation/);
}

export const BOOT_SCENES = {
  'device-boot-empty': (page) => openBoot(page),
  'device-boot-unsupported': (page) => openBoot(page, 'old'),
  'device-boot-no-controller': async (page) => {
    await openApp(page);
    await openFromMenu(page, 'Library');
    await page.getByRole('tab', { name: 'Boot' }).click();
    await pressButton(page, /^Welcome,/);
    await pressButton(page, 'Use at start-up');
  },
  'device-boot-animation-picker': openAnimationPicker,
  'device-boot-follow-on-picker': async (page) => {
    await openBoot(page);
    await pressButton(page, /^Last used/);
  },
  'device-boot-writing': (page) => writeWithFault(page, { kind: 'dropAck' }),
  'device-boot-written': (page) => writeWithFault(page, null),
  'device-boot-failed': (page) => writeWithFault(page, { kind: 'error', code: 'storage_failed' }),
  'device-boot-flagged': async (page) => {
    await openAnimationPicker(page);
    await page.getByRole('radio', { name: /^Night,/ }).click();
    await writeBootSequence(page);
    await saveCombo(page, { ...NIGHT_COMBO, segments: PHONE_TIMED_COMBO.segments });
  },
  'device-boot-remove': async (page) => {
    await writeWithFault(page, null);
    await pressButton(page, 'Remove');
  },
};
