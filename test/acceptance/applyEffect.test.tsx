import { screen } from '@testing-library/react-native';
import {
  advanceApp,
  closeSheet,
  dragSlider,
  expectText,
  openFromMenu,
  pressButton,
} from '../support/app';
import { renderDevice } from '../support/device';
import { createBleLinkFixture } from '../support/link';
import { getFrames } from '../support/services';

/** Longer than a scan result, a connection or a command takes on the simulated radio. */
const RADIO_DELAY_MS = 1_000;

it.each([
  ['the fake link', () => ({})],
  ['the production adapter', createBleLinkFixture],
])('applies an effect at brightness 40 and updates Home, over %s', async (_, createOverrides) => {
  const { controller } = await renderDevice(undefined, createOverrides());
  await pressButton('Scan for controllers');
  await advanceApp(RADIO_DELAY_MS);
  await pressButton(/^Front grille,/);
  await advanceApp(RADIO_DELAY_MS);
  await pressButton('Not now');
  await pressButton('Back');

  await openFromMenu('Library');
  await pressButton(/^Aurora,/);
  await dragSlider('Brightness', 40);
  await pressButton('Apply');
  await advanceApp(RADIO_DELAY_MS);
  await closeSheet();
  await pressButton('Back');

  expect(getFrames(controller, 'apply')).toMatchObject([{ id: 'e_aurora', bri: 40 }]);
  expectText('Applied effect');
  expect(screen.getByRole('heading', { name: 'Aurora' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Grille brightness')).toHaveAccessibilityValue({ now: 40 });
});
