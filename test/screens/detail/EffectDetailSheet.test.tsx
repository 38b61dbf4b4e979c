import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceApp,
  closeSheet,
  dragSlider,
  enterText,
  getButton,
  pressButton,
  pressControl,
  renderApp,
  renderConnectedApp,
  runInApp,
} from '../../support/app';
import { getCardNames, openDetail } from '../../support/library';
import { getFrames, getItem } from '../../support/services';

async function openConnectedDetail(itemName = 'Aurora', tabName) {
  const harness = await renderConnectedApp();
  await openDetail(itemName, tabName);
  return harness;
}

async function startFirstPreview() {
  await pressButton('Preview');
  await pressButton('I’m parked');
}

describe('controls', () => {
  it('has no run time for a wave', async () => {
    await openConnectedDetail();

    expect(screen.queryByLabelText('Run time')).toBeNull();
  });

  it('applies the run time of a breathing effect', async () => {
    const { controller } = await openConnectedDetail('Orchid');

    await dragSlider('Run time', 20);
    await pressButton('Apply');

    expect(getFrames(controller, 'apply')).toMatchObject([{ pattern: 'breathe', run: 20 }]);
  });

  it('applies a typed hex colour', async () => {
    const { controller } = await openConnectedDetail('Static Blue', 'Static');

    await enterText('Hex colour', ' #f04 ');
    await pressButton('Apply');

    expect(controller.getLightAt(0).colours).toEqual(['#FF0044']);
  });

  it('keeps the hue through a saturation of 0', async () => {
    await openConnectedDetail();
    await enterText('Hex colour', '00ff00');

    await dragSlider('Saturation', 0);
    await dragSlider('Saturation', 100);

    expect(screen.getByLabelText('Hex colour')).toHaveDisplayValue('#00FF00');
  });

  it('shows an error for an invalid hex colour when the field loses focus', async () => {
    await openConnectedDetail();

    await enterText('Hex colour', 'pink');
    await runInApp(() => fireEvent(screen.getByLabelText('Hex colour'), 'blur'));

    expect(screen.getByText('Enter a hex colour, such as #FF0040')).toBeOnTheScreen();
  });

  it('does not keep the colour of the first three digits of an unfinished entry', async () => {
    const harness = await openConnectedDetail('Static Blue', 'Static');
    const { colours } = getItem(harness, 'e_static_blue').light;

    await enterText('Hex colour', 'ff0');
    await enterText('Hex colour', 'ff00');
    await pressButton('Apply');

    expect(harness.controller.getLightAt(0).colours).toEqual(colours);
  });

  it('refuses a seventh colour', async () => {
    await openConnectedDetail('Spectrum');

    await pressButton('Add colour');
    await pressButton('Add colour');

    expect(screen.getAllByLabelText(/^Colour \d/)).toHaveLength(6);
    expect(screen.getByText('An effect can have up to 6 colours')).toBeOnTheScreen();
  });

  it('sends nothing during a drag before the effect is applied', async () => {
    const { controller } = await openConnectedDetail();

    await dragSlider('Speed', 9);

    expect(getFrames(controller, 'apply')).toEqual([]);
  });

  it('makes the applied lights follow a drag', async () => {
    const { controller } = await openConnectedDetail();
    await pressButton('Apply');

    await dragSlider('Speed', 9);

    expect(controller.getLightAt(0).spd).toBe(9);
  });

  it('returns a slider to the acknowledged value after a failure', async () => {
    const { controller } = await openConnectedDetail();
    await pressButton('Apply');
    await dragSlider('Speed', 7);
    await advanceApp(200);
    controller.setFault('apply', { kind: 'error', code: 'busy' });

    await dragSlider('Speed', 9);

    expect(screen.getByLabelText('Speed')).toHaveAccessibilityValue({ text: '7' });
  });
});

describe('preview', () => {
  it('sends nothing before the safety notice is accepted', async () => {
    const { controller } = await openConnectedDetail();

    await pressButton('Preview');

    expect(screen.getByText('Is the car parked?')).toBeOnTheScreen();
    expect(getFrames(controller, 'apply')).toEqual([]);
  });

  it('shows the safety notice once per launch', async () => {
    const { controller } = await openConnectedDetail();
    await startFirstPreview();
    await pressButton(/^Stop/);

    await pressButton('Preview');

    expect(getFrames(controller, 'apply')).toHaveLength(2);
  });

  it('counts down', async () => {
    await openConnectedDetail();
    await startFirstPreview();

    await advanceApp(3_200);

    expect(getButton('Stop · 7 s')).toBeOnTheScreen();
  });

  it('reverts when the sheet closes', async () => {
    const { controller } = await openConnectedDetail();
    await startFirstPreview();
    expect(controller.getLightAt(0)).toMatchObject({ pattern: 'wave' });

    await closeSheet();

    expect(controller.getLightAt(0)).toBeNull();
  });
});

describe('adjustments', () => {
  async function adjustAurora() {
    const harness = await renderApp();
    await openDetail('Aurora');
    await dragSlider('Speed', 9);
    return harness;
  }

  it('discards an unapplied adjustment when the sheet closes', async () => {
    const harness = await adjustAurora();

    await closeSheet();

    expect(getItem(harness, 'e_aurora').adjustment).toEqual({});
  });

  it('remembers an adjustment on favoriting', async () => {
    const harness = await adjustAurora();

    await pressControl('checkbox', 'Favorite Aurora');

    expect(getItem(harness, 'e_aurora').adjustment).toEqual({ speed: 9 });
  });

  it('remembers an adjustment on adding to a car slot', async () => {
    const harness = await adjustAurora();

    await pressButton(/^Add to car slot/);
    await pressButton(/Slot 3/);

    expect(getItem(harness, 'e_aurora').adjustment).toEqual({ speed: 9 });
  });

  it('restores the original on Reset', async () => {
    const harness = await adjustAurora();
    await pressButton(/^Keep changes/);

    await pressButton('Reset');

    expect(getItem(harness, 'e_aurora').adjustment).toEqual({});
  });

  it('lists an effect saved as new in the Custom tab', async () => {
    await adjustAurora();

    await pressButton(/^Save as new/);
    await enterText('Name', '  Fast Aurora ');
    await pressButton('Save');
    await closeSheet();
    await pressControl('tab', 'Custom');

    expect(getCardNames()).toEqual(['Fast Aurora']);
  });

  it('keeps the name on screen when saving as new fails', async () => {
    const { storage } = await adjustAurora();
    storage.setFault('write', /customEffects/);

    await pressButton(/^Save as new/);
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn’t save/);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Aurora 2');
  });
});
