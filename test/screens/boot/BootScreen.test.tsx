import {
  advanceApp,
  enterText,
  expectText,
  getButton,
  openFromMenu,
  pressButton,
  pressControl,
  renderApp,
  renderConnectedApp,
  runInApp,
} from '../../support/app';
import { selectBootSequence, writeBootSequence } from '../../support/boot';
import { renderConnectedDevice } from '../../support/device';
import { createPhoneTimedSegments, createVehicle } from '../../support/factories';
import { connectController, getFrames, saveCombo } from '../../support/services';

async function renderBoot(arrange) {
  const harness = await renderConnectedDevice(arrange);
  await pressButton(/^Boot sequence/);
  return harness;
}

async function pickItem(rowName, itemName) {
  await pressButton(rowName);
  await enterText('Search effects', itemName);
  await pressControl('radio', new RegExp(`^${itemName},`));
}

async function confirmWrite(buttonName) {
  await pressButton(buttonName);
  await pressButton('I’m parked');
}

async function chooseWelcomeInLibrary() {
  await openFromMenu('Library');
  await pressControl('tab', 'Boot');
  await pressButton(/^Welcome,/);
  await pressButton('Use at start-up');
}

it('counts a slot for the animation and one for the follow-on effect', async () => {
  await renderBoot();
  expect(getButton('Write')).toBeDisabled();

  await pickItem(/^Choose an animation/, 'Welcome');
  await pickItem(/^Last used/, 'Aurora');

  expectText('2 of 4 slots');
  expect(getButton('Write')).toBeEnabled();
});

it('counts no slot for "Last used"', async () => {
  await renderBoot(selectBootSequence);

  await pressButton(/^Aurora,/);
  await pressControl('radio', /^Last used/);

  expectText('1 of 4 slots');
});

it('gives the reason instead of selecting a combo that is too long', async () => {
  const { stores } = await renderBoot((harness) =>
    saveCombo(harness, { segments: createPhoneTimedSegments() }),
  );

  await pressButton(/^Choose an animation/);
  await pressControl('radio', 'Night, Needs 9 slots; this controller has 4');

  expect(stores.bootConfigs.getState()).toEqual([]);
});

it('sends nothing when the safety notice is cancelled', async () => {
  const { controller } = await renderBoot(selectBootSequence);

  await pressButton('Write');
  await pressButton('Cancel');

  expect(getFrames(controller, 'boot_write')).toEqual([]);
});

it('shows progress, then success', async () => {
  const { controller } = await renderBoot(selectBootSequence);
  controller.setFault('boot_write', { kind: 'delay', delayMs: 500 });

  await confirmWrite('Write');
  expect(getButton('Writing')).toBeBusy();

  await advanceApp(500);
  expectText('Written to the controller');
});

it('retries a failed write after another safety notice', async () => {
  const { controller } = await renderBoot(selectBootSequence);
  controller.setFault('boot_write', { kind: 'error', code: 'storage_failed', count: 1 });
  await confirmWrite('Write');
  expectText('Write failed');

  await confirmWrite('Retry');

  expectText('Written to the controller');
});

it('removes the sequence after a confirmation', async () => {
  const { controller } = await renderBoot(writeBootSequence);
  await pressButton('Remove');
  expectText(/^Front grille will start with its last used lights/);

  await pressButton('Remove');

  expect(controller.getBootSequence()).toBeNull();
  expectText('0 of 4 slots');
});

it('flags a selection that has become ineligible', async () => {
  await renderBoot(async (harness) => {
    selectBootSequence(harness, (await saveCombo(harness)).id);
    await harness.services.settings.setVehicle(createVehicle({ underglow: 40 }));
  });

  expect(getButton('Night, Segment 1 uses a zone that isn’t installed')).toBeOnTheScreen();
  expect(getButton('Write')).toBeDisabled();
});

it('replaces the summary on Device with "Write again to update" after a layout change', async () => {
  const { services } = await renderConnectedDevice(writeBootSequence);
  expectText('Welcome, then Aurora · 2 of 4 slots');

  await runInApp(() => services.settings.setVehicle(createVehicle()));

  expectText('Write again to update');
});

describe('"Use at start-up"', () => {
  it('selects the animation while disconnected', async () => {
    await renderConnectedApp(({ services }) => services.connection.disconnectController());

    await chooseWelcomeInLibrary();

    expect(getButton(/^Welcome, Plays first/)).toBeOnTheScreen();
    expect(getButton('Write')).toBeDisabled();
  });

  it('keeps the animation until a first controller is connected', async () => {
    const harness = await renderApp();
    await chooseWelcomeInLibrary();
    expectText('Connect a controller to play Welcome at start-up.');

    await runInApp(() => connectController(harness));

    expect(getButton(/^Welcome, Plays first/)).toBeOnTheScreen();
  });

  it('does not replace a later choice on reconnection', async () => {
    const { link } = await renderConnectedApp();
    await chooseWelcomeInLibrary();
    await pickItem(/^Welcome,/, 'Ignition');

    await runInApp(link.dropLink);
    await advanceApp(1_000);

    expect(getButton('Write')).toBeEnabled();
    expect(getButton(/^Ignition, Plays first/)).toBeOnTheScreen();
  });
});
