import { expect } from '@playwright/test';
import { getButton, openApp, openFromMenu, pressButton, runInApp } from '../support/app';
import { PHONE_TIMED_COMBO, saveCombo } from '../support/sampleData';
import { openLitApp } from './home';

export async function openShortcuts(page) {
  await openFromMenu(page, 'Settings');
  await pressButton(page, /^Shortcuts and widgets/);
}

async function openBoundShortcuts(page) {
  await openLitApp(page);
  await openShortcuts(page);
  await pressButton(page, /^Bind /);
}

function createGuideScene(topic) {
  return async (page) => {
    await openBoundShortcuts(page);
    await page.getByRole('radio', { name: topic, exact: true }).click();
  };
}

function createBluetoothScene(status) {
  return async (page) => {
    await openLitApp(page);
    await openShortcuts(page);
    await runInApp(page, ({ bluetoothAccess }, value) => bluetoothAccess.setStatus(value), status);
  };
}

function scrollToHeading(page, name) {
  return page.getByRole('heading', { name }).evaluate((node) => {
    node.style.scrollMarginTop = '24px';
    node.scrollIntoView();
  });
}

export const SHORTCUTS_SCENES = {
  'shortcuts-first-use': async (page) => {
    await openApp(page);
    await openShortcuts(page);
  },
  'shortcuts-no-items': async (page) => {
    await openApp(page);
    await openShortcuts(page);
    await scrollToHeading(page, 'Power and brightness');
  },
  'shortcuts-ready': createGuideScene('Voice'),
  'shortcuts-widget-steps': createGuideScene('Widget'),
  'shortcuts-car-steps': createGuideScene('Car'),
  'shortcuts-permission-denied': createBluetoothScene('permission_denied'),
  'shortcuts-bluetooth-off': createBluetoothScene('bluetooth_off'),
  'shortcuts-items': async (page) => {
    await openBoundShortcuts(page);
    await saveCombo(page, { ...PHONE_TIMED_COMBO, id: 'c_night' });
    await scrollToHeading(page, 'Apply a favorite');
  },
  'shortcuts-trying': async (page) => {
    await openBoundShortcuts(page);
    await runInApp(page, ({ controllers }) => controllers.full.powerOff());
    await scrollToHeading(page, 'Power and brightness');
    await pressButton(page, /^Try Brighter/);
    await expect(getButton(page, /^Try Brighter/)).toHaveAttribute('aria-busy', 'true');
  },
  'shortcuts-result': async (page) => {
    await openBoundShortcuts(page);
    await pressButton(page, /^Try Dimmer/);
    await expect(page.getByText(/^Brightness \d+%$/)).toBeVisible();
  },
};
