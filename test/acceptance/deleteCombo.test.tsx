import { screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '../support/app';
import { saveCombo } from '../support/services';

async function openDeleteConfirmation() {
  const harness = await renderApp(async (startedHarness) => {
    const night = await saveCombo(startedHarness);
    startedHarness.services.favorites.addFavorite(night);
    await startedHarness.services.carSlots.assignSlot(1, night);
  });
  await pressButton(/^Night, 1 segment/);
  await pressButton('Delete');
  return harness;
}

it('lists the favorite and the slot in the confirmation', async () => {
  await openDeleteConfirmation();

  expect(screen.getByText('Favorites')).toBeOnTheScreen();
  expect(screen.getByText('Car slot 2')).toBeOnTheScreen();
});

it('removes the combo from favorites and from its slot after the confirmation', async () => {
  await openDeleteConfirmation();

  await pressButton('Delete');

  expect(screen.getByText('No favorites yet')).toBeOnTheScreen();
  expect(screen.getByText('0 of 6 slots used')).toBeOnTheScreen();
});

it('keeps the combo when the confirmation is cancelled', async () => {
  const { stores } = await openDeleteConfirmation();

  await pressButton('Cancel');

  expect(stores.combos.getState()).toHaveLength(1);
});
