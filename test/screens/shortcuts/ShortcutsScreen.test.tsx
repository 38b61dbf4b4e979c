import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { captureAll, SWIFT_SOURCE } from '../../native/nativeSources';
import { getSnapshot } from '../../services/lightActions/harness';
import {
  advanceApp,
  getButton,
  openFromMenu,
  pressButton,
  pressControl,
  renderApp,
  runInApp,
} from '../../support/app';
import { addFavorites, connectController, getFrames, getItem } from '../../support/services';

async function renderShortcuts(arrange) {
  const harness = await renderApp(arrange);
  await openFromMenu('Settings');
  await pressButton(/^Shortcuts and widgets/);
  return harness;
}

function renderBoundShortcuts() {
  return renderShortcuts(async (harness) => {
    await connectController(harness);
    harness.services.connection.bindController(harness.controller.id);
    addFavorites(harness, ['e_aurora']);
    await harness.services.carSlots.assignSlot(0, getItem(harness, 'e_ember'));
    await harness.services.lighting.setPower(true);
    await harness.services.lighting.setBrightness(50);
  });
}

/** The phrases that Siri accepts, or the names of the published Android shortcuts. */
function listSystemPhrases(harness) {
  if (Platform.OS === 'android') return getSnapshot(harness).shortcuts.map(({ name }) => name);
  return captureAll(SWIFT_SOURCE, /"([^"\n]*applicationName[^"\n]*)"/).map((phrase) =>
    phrase
      .replace('\\(.applicationName)', 'Prowlight')
      .replace('\\(\\.$favorite)', 'Aurora')
      .replace('\\(\\.$number)', '1'),
  );
}

describe('Try', () => {
  it.each([
    ['Brighter', 'Brightness 60%', { bri: 60 }],
    ['Aurora', 'Aurora applied', { id: 'e_aurora' }],
    ['Ember', 'Ember applied', { id: 'e_ember' }],
  ])('runs %s and shows "%s"', async (title, message, expectedState) => {
    const { controller } = await renderBoundShortcuts();

    await pressButton(new RegExp(`^Try ${title}`));

    expect(controller.getState()).toMatchObject(expectedState);
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('is busy until it shows that the controller is not reachable', async () => {
    const { controller } = await renderBoundShortcuts();
    controller.setFault('power', { kind: 'dropFrame' });

    await pressButton(/^Try Lights on/);
    expect(getButton(/^Try Lights on/)).toBeBusy();
    await advanceApp(6_000);

    expect(screen.getByText('Controller not reachable')).toBeOnTheScreen();
    expect(getButton(/^Try Lights on/)).not.toBeBusy();
  });

  it('ignores a second press while it is busy', async () => {
    const { controller } = await renderBoundShortcuts();
    controller.setFault('power', { kind: 'delay', delayMs: 100 });

    await pressButton(/^Try Lights off/);
    await pressButton(/^Try Lights off/);
    await advanceApp(300);

    expect(getFrames(controller, 'power').filter(({ on }) => !on)).toHaveLength(1);
  });
});

describe('requirements', () => {
  it('requests the Bluetooth permission only when asked to', async () => {
    const { bluetoothAccess } = await renderShortcuts();
    expect(bluetoothAccess.getRequestCount()).toBe(0);

    await pressButton('Allow Bluetooth');

    expect(screen.getByText('Bluetooth is on and allowed')).toBeOnTheScreen();
  });

  it('opens Settings when the permission is denied', async () => {
    const { bluetoothAccess } = await renderBoundShortcuts();
    await runInApp(() => bluetoothAccess.setStatus('permission_denied'));

    await pressButton('Open Settings');

    expect(bluetoothAccess.openedSettings).toEqual(['permission_denied']);
  });

  it('binds the current controller', async () => {
    await renderShortcuts(connectController);

    await pressButton('Bind Front grille');

    expect(screen.getByText('Bound to Front grille')).toBeOnTheScreen();
  });

  it('leads to Device when there is no controller to bind', async () => {
    await renderShortcuts();

    await pressButton('Connect controller');

    expect(screen.getByRole('heading', { name: 'Device' })).toBeOnTheScreen();
  });
});

it('quotes only phrases that the system knows', async () => {
  const harness = await renderBoundShortcuts();
  await advanceApp(1_000);

  const quotedPhrases = screen
    .getAllByText(/”$/)
    .flatMap((text) => captureAll(text.props.children, /“(.*?)”/));

  expect(listSystemPhrases(harness)).toEqual(expect.arrayContaining(quotedPhrases));
});

it('shows the car steps of this platform', async () => {
  await renderShortcuts();

  await pressControl('radio', 'Car');

  const expectedStep = Platform.select({ ios: /then CarPlay/, android: /open Android Auto/ });
  expect(screen.getByText(expectedStep)).toBeOnTheScreen();
});

it('gives the reason in place of the phrase of a favorite that cannot run', async () => {
  await renderShortcuts((harness) => {
    const items = [...harness.stores.catalog.getState().values()];
    addFavorites(harness, [items.find(({ bootOnly }) => bootOnly).id]);
  });

  expect(getButton(/^Try .*Boot-only effects play only at start-up$/)).toBeOnTheScreen();
});
