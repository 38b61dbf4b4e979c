import { screen } from '@testing-library/react-native';
import { BUILT_IN_EFFECTS } from '../../src/data/effects/builtInEffects';
import { pressControl, renderApp } from '../support/app';
import { getCardNames, openLibrary } from '../support/library';

it('shows only red effects with the Red filter', async () => {
  const redEffects = BUILT_IN_EFFECTS.filter(
    ({ category, colourFamily }) => category === 'official' && colourFamily === 'red',
  );
  await renderApp();
  await openLibrary();

  await pressControl('radio', 'Red');

  expect(getCardNames()).toContain('Scanner');
  expect(getCardNames().sort()).toEqual(redEffects.map(({ name }) => name).sort());
});

it('shows "No effects match" for a filter without matches', async () => {
  await renderApp();
  await openLibrary('Boot');

  await pressControl('radio', 'Yellow');

  expect(screen.getByText('No effects match')).toBeOnTheScreen();
});
