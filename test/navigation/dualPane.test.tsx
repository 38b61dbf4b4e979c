import { screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import {
  dragSlider,
  getButton,
  pressButton,
  pressControl,
  pressHardwareBack,
  renderApp,
  resizeApp,
} from '../support/app';
import { openDetail } from '../support/library';
import { addFavorites } from '../support/services';

it('shows one pane at 600 pt', async () => {
  await renderApp();

  await resizeApp(600);

  expect(screen.queryByRole('tab', { name: 'Official' })).toBeNull();
});

it('opens the Library beside Home, without a back button, above 600 pt', async () => {
  await renderApp();

  await resizeApp(601);

  expect(screen.getByRole('tab', { name: 'Official' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
});

it.each([
  [true, 500],
  [false, 440],
])('with hasHinge=%s, gives Home %i pt of 1000', async (hasHinge, expectedWidth) => {
  await renderApp(undefined, { deviceInfo: { hasHinge: async () => hasHinge } });

  await resizeApp(1000);

  expect(screen.getByTestId('left-pane')).toHaveStyle({ width: expectedWidth });
});

it('keeps the Library filter through a fold and an unfold', async () => {
  await renderApp();
  await resizeApp(840);
  await pressControl('radio', 'Red');

  await resizeApp(390);
  await resizeApp(840);

  expect(screen.getByRole('radio', { name: 'Red' })).toBeChecked();
});

it('keeps a sheet of Home and its values through a fold', async () => {
  await renderApp((harness) => addFavorites(harness, ['e_static_blue']));
  await resizeApp(840);
  await pressButton('Static Blue');
  await dragSlider('Brightness', 35);

  await resizeApp(390);

  expect(screen.getByLabelText('Brightness')).toHaveAccessibilityValue({ text: '35%' });
});

it('keeps Home usable under a sheet of the right pane', async () => {
  await renderApp();
  await resizeApp(840);

  await pressButton(/^Aurora,/);

  expect(getButton('Menu')).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'Official' })).toBeNull();
});

describe('the back button', () => {
  it('closes only the top sheet', async () => {
    await renderApp();
    await openDetail('Aurora');
    await pressButton(/^Add to car slot/);

    await pressHardwareBack();

    expect(screen.queryByText('Choose a slot')).toBeNull();
    expect(getButton('Apply')).toBeOnTheScreen();
  });

  it('closes the sheet of Home first when a fold stacks it on a later one', async () => {
    await renderApp((harness) => addFavorites(harness, ['e_static_blue']));
    await resizeApp(840);
    await pressButton('Edit favorites');
    await pressButton(/^Aurora,/);
    await resizeApp(390);

    await pressHardwareBack();

    expect(getButton('Apply')).toBeOnTheScreen();
  });

  it('closes the menu', async () => {
    await renderApp();
    await pressButton('Menu');

    await pressHardwareBack();

    expect(screen.queryByRole('menuitem', { name: 'Library' })).toBeNull();
  });

  it('leaves the app from the Library beside Home', async () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp');
    await renderApp();
    await resizeApp(840);

    await pressHardwareBack();

    expect(exitApp).toHaveBeenCalledTimes(1);
  });
});
