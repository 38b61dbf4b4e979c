import { screen } from '@testing-library/react-native';
import { getButton, openFromMenu, pressButton, renderApp } from '../support/app';

it('disables Apply and Preview, with the connect hint, while disconnected', async () => {
  await renderApp();

  await openFromMenu('Library');
  await pressButton(/^Aurora,/);

  expect(getButton('Apply')).toBeDisabled();
  expect(getButton('Preview')).toBeDisabled();
  expect(screen.getByText('Connect controller')).toBeOnTheScreen();
});
