import { screen } from '@testing-library/react-native';
import { enterText, getButton, pressButton, renderApp, resizeApp } from '../support/app';
import { addSegment, openNewCombo } from '../support/editor';

async function editComboUnfolded() {
  await renderApp();
  await resizeApp(840);
  await openNewCombo();
  await enterText('Name', 'Night');
  await addSegment('Ember');
}

it('shows Home beside the editor while unfolded', async () => {
  await editComboUnfolded();

  expect(screen.getByText('Applied effect')).toBeOnTheScreen();
  expect(screen.getByText('Segments')).toBeOnTheScreen();
});

it('shows the editor alone, with its unsaved edits, after a fold', async () => {
  await editComboUnfolded();

  await resizeApp(390);

  expect(screen.queryByText('Applied effect')).toBeNull();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Night');
  expect(getButton('Ember, All zones')).toBeOnTheScreen();
});

it('keeps the open segment sheet and its values through a fold', async () => {
  await editComboUnfolded();
  await pressButton('Ember, All zones');
  await enterText('Duration', '42');

  await resizeApp(390);

  expect(screen.getByLabelText('Duration')).toHaveDisplayValue('42');
});
