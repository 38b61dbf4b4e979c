import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceApp,
  dragSlider,
  enterText,
  getButton,
  openFromMenu,
  pressButton,
  pressControl,
  renderApp,
  renderConnectedApp,
  restartApp,
  runInApp,
} from '../../support/app';
import { addSegment, openNewCombo } from '../../support/editor';
import { createSegment, createVehicle } from '../../support/factories';
import { getFrames, saveCombo } from '../../support/services';

const BLUE_THEN_RED = [
  createSegment(),
  createSegment({ effectId: 'e_static_red', zones: ['underglow'] }),
];

async function openNight(segments = BLUE_THEN_RED) {
  const harness = await renderConnectedApp((arranged) => saveCombo(arranged, { segments }));
  await pressButton(/^Night,/);
  return harness;
}

async function saveAndGetSegments({ stores }) {
  await pressButton('Save');
  return stores.combos.getState()[0].segments;
}

describe('errors', () => {
  it('shows both errors of an empty combo on Save', async () => {
    await renderApp();
    await openNewCombo();

    await pressButton('Save');

    expect(screen.getAllByRole('alert').map(({ children }) => children[0])).toEqual(
      expect.arrayContaining(['Enter a name', 'Add at least one segment']),
    );
  });

  it('refuses a name of 25 characters as it is typed', async () => {
    await openNight();

    await enterText('Name', 'a'.repeat(25));

    expect(screen.getByText('Use at most 24 characters')).toBeOnTheScreen();
  });

  it('refuses a duration of 601 s', async () => {
    await openNight();
    await pressButton(/^Static Blue,/);

    await enterText('Duration', '601');

    expect(screen.getByText('Enter a whole number from 1 to 600')).toBeOnTheScreen();
    expect(getButton('Done')).toBeDisabled();
  });

  it('refuses a 25th segment', async () => {
    await openNight(Array.from({ length: 24 }, () => createSegment()));

    await pressButton('Add segment');

    expect(screen.getByRole('alert')).toHaveTextContent('A combo can have up to 24 segments');
  });

  it('flags a segment whose zone is not installed, and disables Apply', async () => {
    const { services } = await openNight();

    await runInApp(() => services.settings.setVehicle(createVehicle({ grille: 60 })));

    expect(getButton('Static Red, Not installed: Underglow')).toBeOnTheScreen();
    expect(getButton('Apply')).toBeDisabled();
  });

  it('keeps the edits on screen when the save fails', async () => {
    const { storage } = await openNight();
    await enterText('Name', 'Dusk');
    storage.setFault('write', /combos/);

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn’t save/);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Dusk');
  });
});

describe('segments', () => {
  it('saves the zones, the duration and the overrides of the segment sheet', async () => {
    const harness = await openNight([createSegment()]);
    await pressButton(/^Static Blue,/);

    await pressControl('checkbox', 'Underglow');
    await enterText('Duration', ' 42 ');
    await dragSlider('Brightness', 50);
    await pressButton('Done');

    expect(await saveAndGetSegments(harness)).toEqual([
      createSegment({
        zones: ['grille', 'underglow'],
        durationSec: 42,
        overrides: { brightness: 50 },
      }),
    ]);
  });

  it('starts a segment with the adjusted colours of its effect', async () => {
    const harness = await openNight();
    const adjustment = { colours: ['#00FF00'], brightness: 30 };
    await runInApp(() => harness.services.effects.saveAdjustment('e_ember', adjustment));

    await addSegment('Ember');

    expect((await saveAndGetSegments(harness))[2].overrides).toEqual({ colours: ['#00FF00'] });
  });

  it('inserts a duplicate after its segment', async () => {
    const harness = await openNight();
    await pressButton(/^Static Blue,/);

    await pressButton('Duplicate segment');

    expect(await saveAndGetSegments(harness)).toEqual([createSegment(), ...BLUE_THEN_RED]);
  });

  it('restores a removed segment on Undo', async () => {
    const harness = await openNight();
    await pressButton(/^Static Blue,/);
    await pressButton('Remove segment');
    expect(screen.queryByText('Static Blue')).toBeNull();

    await pressButton('Undo');

    expect(await saveAndGetSegments(harness)).toEqual(BLUE_THEN_RED);
  });

  it('moves a segment with the screen reader action', async () => {
    const harness = await openNight();
    const event = { nativeEvent: { actionName: 'moveUp' } };

    await runInApp(() => fireEvent(getButton('Reorder segment 2'), 'accessibilityAction', event));

    expect(await saveAndGetSegments(harness)).toEqual([...BLUE_THEN_RED].reverse());
  });

  it('names the limit that makes a combo phone-timed', async () => {
    await openNight([createSegment({ durationSec: 61 })]);

    expect(screen.getByText('The controller runs segments of up to 60 s')).toBeOnTheScreen();
  });

  it('applies the unsaved edits', async () => {
    const { controller } = await openNight();
    await pressButton(/^Static Blue,/);
    await pressButton('Duplicate segment');

    await pressButton('Apply');

    expect(getFrames(controller, 'apply')[0].segments).toHaveLength(3);
  });
});

describe('timeline', () => {
  it('holds its position while paused', async () => {
    await openNight();
    await advanceApp(2_500);

    await pressButton('Pause timeline');
    await advanceApp(2_000);

    expect(screen.getByLabelText('Timeline')).toHaveAccessibilityValue({ text: '0:02 / 0:10' });
  });
});

describe('unsaved edits', () => {
  it('closes without a confirmation when nothing changed', async () => {
    await openNight();
    await pressButton(/^Static Blue,/);
    await pressButton('Done');

    await pressButton('Back');

    expect(getButton('Menu')).toBeOnTheScreen();
  });

  it('stays in the editor on "Keep editing"', async () => {
    await openNight();
    await enterText('Name', 'Dusk');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Dusk');
  });

  it('reopens the saved combo after Discard', async () => {
    await openNight();
    await enterText('Name', 'Dusk');

    await pressButton('Back');
    await pressButton('Discard');
    await pressButton(/^Night,/);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Night');
  });

  it('stores the edits of a segment sheet that is still open', async () => {
    const { stores } = await openNight();
    await pressButton(/^Static Blue,/);

    await enterText('Duration', '42');
    await advanceApp(300);

    expect(stores.comboDrafts.getState()[0].segments[0].durationSec).toBe(42);
  });

  it('ignores Undo after the edits were discarded', async () => {
    const { stores } = await openNight();
    for (const name of [/^Static Blue,/, 'Remove segment', 'Back', 'Discard'])
      await pressButton(name);

    await pressButton('Undo');

    expect(stores.comboDrafts.getState()).toEqual([]);
  });

  it('offers the draft in Creator after the process was killed', async () => {
    const harness = await renderApp();
    await openFromMenu('Creator');
    await pressButton(/^Fire and Ice/);

    await restartApp(harness);
    await openFromMenu('Creator');
    await pressButton('Fire and Ice, Continue editing');

    expect(getButton('Ember, All zones')).toBeOnTheScreen();
  });
});
