import { connectController, getButton, openApp, openFromMenu, pressButton } from '../support/app';
import { PHONE_TIMED_COMBO, saveCombo } from '../support/sampleData';
import { openLitApp } from './home';

async function openLibrary(page, tabName = 'Official') {
  await openFromMenu(page, 'Library');
  await page.getByRole('tab', { name: tabName }).click();
}

export async function openOrchid(page) {
  await openLitApp(page);
  await openLibrary(page);
  await pressButton(page, /^Orchid,/);
}

export const LIBRARY_SCENES = {
  'library-official': async (page) => {
    await openLitApp(page);
    await openLibrary(page);
  },
  'library-boot': async (page) => {
    await openApp(page);
    await openLibrary(page, 'Boot');
  },
  'library-no-match': async (page) => {
    await openApp(page);
    await openLibrary(page, 'Boot');
    await page.getByRole('radio', { name: 'Yellow' }).click();
  },
  'library-search': async (page) => {
    await openApp(page);
    await openLibrary(page);
    await pressButton(page, 'Search');
    await page.getByRole('textbox').fill('white');
  },
  'library-custom-empty': async (page) => {
    await openApp(page);
    await openLibrary(page, 'Custom');
  },
  'library-custom': async (page) => {
    await openLitApp(page);
    await saveCombo(page, PHONE_TIMED_COMBO);
    await openLibrary(page, 'Custom');
  },
  'library-unsupported': async (page) => {
    await openApp(page);
    await connectController(page, 'old');
    await openLibrary(page);
  },
  'detail-connected': openOrchid,
  'detail-disconnected': async (page) => {
    await openApp(page);
    await openLibrary(page);
    await pressButton(page, /^Spectrum,/);
  },
  'detail-boot-only': async (page) => {
    await openLitApp(page);
    await openLibrary(page, 'Boot');
    await pressButton(page, /^Welcome,/);
  },
  'detail-invalid-hex': async (page) => {
    await openOrchid(page);
    await page.getByRole('radio', { name: 'Green' }).click();
    await page.getByRole('textbox', { name: 'Hex colour' }).fill('#12');
    await getButton(page, /^Keep changes/).focus();
  },
  'detail-safety-notice': async (page) => {
    await openOrchid(page);
    await pressButton(page, 'Preview');
  },
  'detail-previewing': async (page) => {
    await openOrchid(page);
    await pressButton(page, 'Preview');
    await pressButton(page, 'I’m parked');
  },
  'detail-save-as-new': async (page) => {
    await openOrchid(page);
    await pressButton(page, /^Save as new/);
  },
};
