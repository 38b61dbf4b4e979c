import { connectController, openApp, pressButton, runInApp } from '../support/app';
import { openLitApp } from './home';
import { openOrchid } from './library';

async function openBoundSlots(page, controllerKey = 'full') {
  await openLitApp(page);
  await connectController(page, controllerKey);
  await runInApp(
    page,
    ({ services, controllers }, key) => services.connection.bindController(controllers[key].id),
    controllerKey,
  );
  await pressButton(page, 'Slots');
}

export const CAR_SLOTS_SCENES = {
  'slots-first-use': async (page) => {
    await openApp(page);
    await pressButton(page, 'Slots');
  },
  'slots-filled': openBoundSlots,
  'slots-flagged': async (page) => {
    await openBoundSlots(page, 'old');
    await runInApp(page, ({ services }) =>
      services.settings.updateSettings({ isCarDisplayEnabled: false }),
    );
  },
  'slots-replace': async (page) => {
    await openBoundSlots(page);
    await pressButton(page, /^Aurora, Slot 1/);
  },
  'slots-picker': async (page) => {
    await openOrchid(page);
    await pressButton(page, /^Add to car slot/);
  },
};
