import { screen } from '@testing-library/react-native';
import { openFromMenu, pressButton, pressControl } from './app';

export async function openLibrary(tabName = 'Official') {
  await openFromMenu('Library');
  await pressControl('tab', tabName);
}

export async function openDetail(itemName, tabName) {
  await openLibrary(tabName);
  await pressButton(new RegExp(`^${itemName},`));
}

export function getCardNames() {
  return screen
    .queryAllByLabelText(/^Favorite /)
    .map(({ props }) => props.accessibilityLabel.replace('Favorite ', ''));
}
