import { fireEvent, screen } from '@testing-library/react-native';
import { BUILT_IN_EFFECTS } from '../../../src/data/effects/builtInEffects';
import {
  advanceApp,
  dragSlider,
  getButton,
  getNativeSlider,
  pressButton,
  pressControl,
  renderApp,
  renderConnectedApp,
  restartApp,
  runInApp,
} from '../../support/app';
import { createPhoneTimedSegments } from '../../support/factories';
import { addFavorites, getFrames, getItem, saveCombo } from '../../support/services';

const addThreeFavorites = (harness) => addFavorites(harness, ['e_aurora', 'e_ember', 'e_welcome']);
const applyEmber = (harness) => harness.services.lighting.applyItem(getItem(harness, 'e_ember'));

function getFavoriteIds({ stores }) {
  return stores.favorites.getState().map(({ effectRef }) => effectRef.id);
}

describe('favorites', () => {
  it('leads from the empty state to the Library', async () => {
    await renderApp();

    await pressButton('Browse effects');

    expect(screen.getByRole('tab', { name: 'Official' })).toBeOnTheScreen();
  });

  it('applies on a tap while connected', async () => {
    const { controller } = await renderConnectedApp(addThreeFavorites);

    await pressButton('Ember');

    expect(controller.getState()).toMatchObject({ on: true, id: 'e_ember' });
  });

  it('opens the detail on a tap while disconnected', async () => {
    await renderApp(addThreeFavorites);

    await pressButton('Ember');

    expect(screen.getByText('Official · Flicker')).toBeOnTheScreen();
  });

  it('opens the detail on a long press', async () => {
    await renderConnectedApp(addThreeFavorites);

    await runInApp(() => fireEvent(getButton('Ember'), 'longPress'));

    expect(screen.getByText('Official · Flicker')).toBeOnTheScreen();
  });

  it('opens the detail of a boot-only effect while connected', async () => {
    await renderConnectedApp(addThreeFavorites);

    await pressButton('Welcome');

    expect(getButton('Use at start-up')).toBeOnTheScreen();
  });

  it('shows a 24th favorite after "Show all"', async () => {
    const effects = BUILT_IN_EFFECTS.slice(0, 24);
    await renderApp((harness) =>
      addFavorites(
        harness,
        effects.map(({ id }) => id),
      ),
    );
    expect(screen.queryByText(effects[23].name)).toBeNull();

    await pressButton('Show all 24');

    expect(getButton(effects[23].name)).toBeOnTheScreen();
  });

  it('moves a favorite without a drag', async () => {
    const harness = await renderApp(addThreeFavorites);
    await pressButton('Edit favorites');

    await pressButton('Reorder Aurora');
    await pressButton('Move down');

    expect(getFavoriteIds(harness)).toEqual(['e_ember', 'e_aurora', 'e_welcome']);
  });

  it('restores a removed favorite to its position on Undo', async () => {
    const harness = await renderApp(addThreeFavorites);
    await pressButton('Edit favorites');
    await pressButton('Remove Ember');
    expect(getFavoriteIds(harness)).toEqual(['e_aurora', 'e_welcome']);

    await pressButton('Undo');

    expect(getFavoriteIds(harness)).toEqual(['e_aurora', 'e_ember', 'e_welcome']);
  });
});

describe('the applied effect card', () => {
  it('does not show an effect before its ack', async () => {
    const { controller } = await renderConnectedApp(addThreeFavorites);
    controller.setFault('apply', { kind: 'dropAck' });

    await pressButton('Ember');

    expect(screen.getByRole('heading', { name: 'None yet' })).toBeOnTheScreen();
  });

  it('says "Last applied" while disconnected', async () => {
    const { controller } = await renderConnectedApp(applyEmber);

    await runInApp(() => controller.powerOff());

    expect(screen.getByText('Last applied')).toBeOnTheScreen();
  });

  it('says "Set from another phone" for an unknown id', async () => {
    const { controller } = await renderConnectedApp(applyEmber);
    const [frame] = getFrames(controller, 'apply');

    await runInApp(() => controller.receiveFromOtherPhone({ ...frame, id: 'u_unknown' }));

    expect(screen.getByText('Set from another phone')).toBeOnTheScreen();
  });

  it('sends the brightness before the slider is released', async () => {
    const { controller } = await renderConnectedApp(applyEmber);

    await runInApp(() => fireEvent(getNativeSlider('Grille brightness'), 'valueChange', 30));

    expect(controller.getState().bri).toBe(30);
  });

  it('returns the slider to the acknowledged brightness after a failure', async () => {
    const { controller } = await renderConnectedApp(applyEmber);
    controller.setFault('bri', { kind: 'error', code: 'busy' });

    await dragSlider('Grille brightness', 30);

    expect(screen.getByLabelText('Grille brightness')).toHaveAccessibilityValue({ text: '80%' });
  });

  it('offers to play a phone-timed combo again after a relaunch', async () => {
    const harness = await renderConnectedApp((arranged) =>
      saveCombo(arranged, { segments: createPhoneTimedSegments() }),
    );
    await pressButton('Play Night');

    await restartApp(harness);

    expect(getButton('Play again')).toBeEnabled();
  });

  it('sends no further step after Stop', async () => {
    const { controller } = await renderConnectedApp((harness) =>
      saveCombo(harness, { segments: createPhoneTimedSegments() }),
    );
    await pressButton('Play Night');

    await pressButton('Stop');
    await advanceApp(6_000);

    expect(getFrames(controller, 'apply')).toHaveLength(1);
  });
});

describe('the connection pill', () => {
  it('turns the lights off', async () => {
    const { controller } = await renderConnectedApp(applyEmber);

    await pressControl('switch', 'Lights');

    expect(controller.getState().on).toBe(false);
  });

  it('says Error after the second timeout of a command', async () => {
    const { controller } = await renderConnectedApp();
    controller.setFault('power', { kind: 'dropAck' });

    await pressControl('switch', 'Lights');
    await advanceApp(6_000);

    expect(getButton('Front grille, Error')).toBeOnTheScreen();
  });
});
