import { screen } from '@testing-library/react-native';
import { DARK_COLORS, LIGHT_COLORS } from '../../../src/theme/tokens';
import { openFromMenu, pressButton, pressControl, renderApp, restartApp } from '../../support/app';

jest.mock('expo-constants', () => ({ expoConfig: { version: '3.1.4' } }));

async function openSettings() {
  const harness = await renderApp();
  await openFromMenu('Settings');
  return harness;
}

it.each(['Vehicle', 'Car display', 'Shortcuts and widgets', 'Backup', 'Help'])(
  'opens the %s screen',
  async (title) => {
    await openSettings();
    await pressButton(new RegExp(`^${title}`));
    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  },
);

it.each([
  ['Safety notice', 'Park first'],
  ['Privacy', 'Prowlight collects no data'],
])('opens the %s sheet', async (title, expectedText) => {
  await openSettings();
  await pressButton(new RegExp(`^${title}`));
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it.each([
  ['Dark', DARK_COLORS],
  ['Light', LIGHT_COLORS],
])('keeps the %s theme after a restart', async (name, colors) => {
  const harness = await openSettings();
  await pressControl('radio', name);
  await restartApp(harness);
  await openFromMenu('Settings');
  expect(screen.getByRole('radio', { name })).toBeChecked();
  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: colors.text });
});

it('turns the car display off', async () => {
  const { stores } = await openSettings();
  await pressControl('switch', /^Enable car display/);
  expect(stores.settings.getState().isCarDisplayEnabled).toBe(false);
});

it('shows the version of the build', async () => {
  await openSettings();
  expect(screen.getByText('Version 3.1.4')).toBeOnTheScreen();
});
