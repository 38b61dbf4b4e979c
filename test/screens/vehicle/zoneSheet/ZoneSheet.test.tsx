import { screen } from '@testing-library/react-native';
import {
  closeSheet,
  dragSlider,
  enterText,
  getButton,
  pressButton,
  pressControl,
} from '../../../support/app';
import { createVehicle } from '../../../support/factories';
import { getFrames } from '../../../support/services';
import { getVehicle, openVehicleScreen } from '../harness';

async function openUnderglow(options) {
  const vehicle = createVehicle({ grille: 60, underglow: 40 });
  const harness = await openVehicleScreen({ vehicle, ...options });
  await pressButton(/^Underglow, /);
  return harness;
}

async function startZoneTest() {
  const harness = await openUnderglow({ controllerKey: 'full' });
  await pressButton('Test zone');
  await pressButton('I’m parked');
  return harness;
}

function getMarkerOffsets({ controller }) {
  const { segments } = getFrames(controller, 'apply').at(-1);
  const getOffset = (colour) => segments.find(({ colours }) => colours[0] === colour).ranges[0][0];
  return { green: getOffset('#00FF00'), red: getOffset('#FF0000') };
}

describe('the zone sheet', () => {
  it('saves the LED count and the direction', async () => {
    await openUnderglow();
    await enterText('LED count', '300');
    await pressControl('switch', /^Reverse direction/);
    await pressButton('Done');
    expect(getButton('Underglow, 300 LEDs · Reversed')).toBeOnTheScreen();
  });

  it.each(['0', '301', '4.5'])('refuses an LED count of %s', async (text) => {
    await openUnderglow();
    await enterText('LED count', text);
    expect(screen.getByText('Enter a whole number from 1 to 300')).toBeOnTheScreen();
    expect(getButton('Done')).toBeDisabled();
  });

  it('keeps the direction and the saved count when closed with an invalid count', async () => {
    const harness = await openUnderglow();
    await pressControl('switch', /^Reverse direction/);
    await enterText('LED count', '');
    await closeSheet();
    expect(getVehicle(harness).zones[1]).toEqual({ id: 'underglow', ledCount: 40, reversed: true });
  });

  it('refuses an LED count that exceeds maxLedCount', async () => {
    const vehicle = createVehicle({ grille: 300, dashboard: 260, underglow: 40 });
    await openUnderglow({ vehicle, controllerKey: 'old' });
    await pressButton('Increase LED count');
    expect(screen.getByText(/601 LEDs; this controller drives up to 600/)).toBeOnTheScreen();
    expect(getButton('Done')).toBeDisabled();
  });

  it('accepts a lower LED count while the total still exceeds maxLedCount', async () => {
    const vehicle = createVehicle({ grille: 300, dashboard: 300, underglow: 40 });
    await openUnderglow({ vehicle, controllerKey: 'old' });
    await enterText('LED count', '20');
    await pressButton('Done');
    expect(getButton('Underglow, 20 LEDs')).toBeOnTheScreen();
  });
});

describe('Test zone', () => {
  it('is disabled with a hint while disconnected', async () => {
    await openUnderglow();
    expect(getButton('Test zone')).toBeDisabled();
    expect(getButton('Connect controller')).toBeOnTheScreen();
  });

  it('sends nothing for an edit before it is started', async () => {
    const { controller } = await openUnderglow({ controllerKey: 'full' });
    await pressButton('Increase LED count');
    expect(getFrames(controller, 'apply')).toEqual([]);
  });

  it('lights the first LED green and the last LED red', async () => {
    expect(getMarkerOffsets(await startZoneTest())).toEqual({ green: 60, red: 99 });
  });

  it.each([
    ['the step button', () => pressButton('Increase LED count'), 100],
    ['the text field', () => enterText('LED count', '25'), 84],
    ['the slider', () => dragSlider('Red marker', 200), 259],
  ])('moves the red marker with %s', async (_, editCount, expectedOffset) => {
    const harness = await startZoneTest();
    await editCount();
    expect(getMarkerOffsets(harness)).toEqual({ green: 60, red: expectedOffset });
  });

  it('restores the lights when the sheet closes', async () => {
    const { controller } = await startZoneTest();
    await pressButton('Done');
    expect(getFrames(controller, 'preview_end')).toHaveLength(1);
  });
});
