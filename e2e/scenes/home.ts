import { connectController, openApp, pressButton, runInApp } from '../support/app';
import { PHONE_TIMED_COMBO, addSampleLibrary, applyItem, saveCombo } from '../support/sampleData';

export async function openLitApp(page) {
  await openApp(page);
  await addSampleLibrary(page);
  await connectController(page);
  await applyItem(page, 'e_aurora');
}

async function playPhoneTimedCombo(page) {
  await openLitApp(page);
  await saveCombo(page, PHONE_TIMED_COMBO);
  await applyItem(page, PHONE_TIMED_COMBO.id);
}

export const HOME_SCENES = {
  'home-first-use': openApp,
  'home-connected': openLitApp,
  'home-scrolled': async (page) => {
    await openLitApp(page);
    await page.getByText('4 of 6 slots used').evaluate((element) => element.scrollIntoView());
  },
  'home-menu': async (page) => {
    await openLitApp(page);
    await pressButton(page, 'Menu');
  },
  'home-lights-off': async (page) => {
    await openLitApp(page);
    await page.getByRole('switch', { name: 'Lights' }).click();
  },
  'home-other-phone': async (page) => {
    await openLitApp(page);
    await runInApp(page, ({ controllers: { full } }) =>
      full.receiveFromOtherPhone({ ...full.receivedFrames.at(-1), id: 'u_other' }),
    );
  },
  'home-edit-favorites': async (page) => {
    await openLitApp(page);
    await pressButton(page, 'Edit favorites');
    await pressButton(page, 'Reorder Static Blue');
    await pressButton(page, 'Remove Scanner');
  },
  'home-combo-playing': playPhoneTimedCombo,
  'home-combo-disconnected': async (page) => {
    await playPhoneTimedCombo(page);
    await runInApp(page, ({ controllers }) => controllers.full.powerOff());
  },
  'home-damaged-storage': async (page) => {
    await page.addInitScript(() => localStorage.setItem('prowlight/favorites', '{'));
    await openApp(page);
  },
};
