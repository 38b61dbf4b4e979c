import { screen } from '@testing-library/react-native';
import { enterText, getButton, pressButton, pressControl, renderApp } from '../../support/app';
import { createPhoneTimedSegments } from '../../support/factories';
import { getCardNames, openLibrary } from '../../support/library';
import { connectController, saveCombo } from '../../support/services';

it('searches across categories', async () => {
  await renderApp();
  await openLibrary('Boot');

  await pressButton('Search');
  await enterText('Search all effects', 'STÁTIC blue');

  expect(getCardNames()).toEqual(['Static Blue']);
});

it('shows the whole tab again after "Clear filter"', async () => {
  await renderApp();
  await openLibrary('Boot');
  await pressControl('radio', 'Yellow');

  await pressButton('Clear filter');

  expect(getButton('Welcome, Fill, Boot-only')).toBeOnTheScreen();
});

it('lists a phone-timed combo with its badge in the Custom tab', async () => {
  await renderApp((harness) => saveCombo(harness, { segments: createPhoneTimedSegments() }));

  await openLibrary('Custom');

  expect(getButton('Night, 9 segments · 45 s, Phone-timed')).toBeOnTheScreen();
});

it('gives the reason on an effect that the controller lacks', async () => {
  await renderApp((harness) => connectController(harness, harness.controllers.old));

  await openLibrary();

  expect(getButton('Aurora, Needs firmware 2.0.0')).toBeOnTheScreen();
});

it('re-renders one card when an effect is favorited', async () => {
  await renderApp();
  await openLibrary();
  // A re-render gives an element a new props object.
  const getControlProps = () => screen.getAllByLabelText(/./).map(({ props }) => props);
  const previousProps = new Set(getControlProps());

  await pressControl('checkbox', 'Favorite Ember');

  const renderedProps = getControlProps().filter((props) => !previousProps.has(props));
  expect(renderedProps.map((props) => props.accessibilityLabel)).toEqual(['Favorite Ember']);
});
