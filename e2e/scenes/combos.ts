import { getButton, openApp, openFromMenu, pressButton, runInApp } from '../support/app';
import { PHONE_TIMED_COMBO, saveCombo } from '../support/sampleData';
import { openLitApp } from './home';

async function openCreator(page) {
  await openLitApp(page);
  await saveCombo(page, PHONE_TIMED_COMBO);
  await openFromMenu(page, 'Creator');
}

async function openNight(page) {
  await openCreator(page);
  await pressButton(page, /^Night,/);
}

export const COMBOS_SCENES = {
  'creator-empty': async (page) => {
    await openApp(page);
    await openFromMenu(page, 'Creator');
  },
  'creator-list': async (page) => {
    await openCreator(page);
    await runInApp(page, ({ services }) =>
      services.combos.startCombo({ name: 'Dawn', segments: [] }),
    );
  },
  'creator-combo-detail': async (page) => {
    await openCreator(page);
    await pressButton(page, 'More for Night');
  },
  'editor-errors': async (page) => {
    await openCreator(page);
    await pressButton(page, 'New combo');
    await pressButton(page, 'Save');
  },
  'editor-combo': async (page) => {
    await openNight(page);
    await page.getByTestId('timeline').click();
  },
  'editor-phone-timed': async (page) => {
    await openCreator(page);
    await pressButton(page, /^Midsummer/);
  },
  'editor-invalid-zone': async (page) => {
    await openNight(page);
    await runInApp(page, ({ services: { stores, settings } }) => {
      const vehicle = stores.vehicle.getState();
      settings.setVehicle({
        ...vehicle,
        zones: vehicle.zones.filter(({ id }) => id !== 'underglow'),
      });
    });
    await getButton(page, 'Delete').scrollIntoViewIfNeeded();
  },
  'editor-effect-picker': async (page) => {
    await openNight(page);
    await pressButton(page, 'Add segment');
  },
  'editor-segment': async (page) => {
    await openNight(page);
    await pressButton(page, /^Glacier,/);
  },
  'editor-discard': async (page) => {
    await openNight(page);
    await page.getByRole('textbox', { name: 'Name' }).fill('Late night');
    await pressButton(page, 'Back');
  },
  'editor-delete': async (page) => {
    await openNight(page);
    await pressButton(page, 'Delete');
  },
};
