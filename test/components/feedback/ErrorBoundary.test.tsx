import { screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { getButton, openFromMenu, pressButton, renderApp } from '../../support/app';
import { saveCombo } from '../../support/services';

jest.mock('expo-constants', () => ({
  get expoConfig() {
    return {};
  },
}));

it('leads from a rendering error back to Home, with the owner’s data', async () => {
  await renderApp(saveCombo);
  jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(Constants, 'expoConfig', 'get').mockImplementation(() => {
    throw new Error('Simulated rendering error');
  });

  await openFromMenu('Settings');
  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
  await pressButton('Back to Home');

  expect(getButton(/^Night/)).toBeOnTheScreen();
});
