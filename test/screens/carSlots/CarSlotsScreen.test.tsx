import { screen } from '@testing-library/react-native';
import { getButton, pressButton, pressControl, renderApp, runInApp } from '../../support/app';
import { connectController, getItem } from '../../support/services';

async function openSlotsWithAurora() {
  const harness = await renderApp((arranged) =>
    arranged.services.carSlots.assignSlot(0, getItem(arranged, 'e_aurora')),
  );
  await pressButton('Slots');
  return harness;
}

it('replaces a slot', async () => {
  await openSlotsWithAurora();

  await pressButton(/^Aurora, Slot 1/);
  await pressControl('radio', /^Ember,/);

  expect(getButton(/^Ember, Slot 1/)).toBeOnTheScreen();
});

it('clears a slot', async () => {
  await openSlotsWithAurora();

  await pressButton(/^Aurora, Slot 1/);
  await pressButton('Clear slot');

  expect(screen.getAllByText('Empty')).toHaveLength(6);
});

it('moves a slot', async () => {
  await openSlotsWithAurora();

  await pressButton('Reorder slot 1');
  await pressButton('Move down');
  await pressButton('Move down');

  expect(getButton(/^Aurora, Slot 3/)).toBeOnTheScreen();
});

it('flags a slot that has become ineligible', async () => {
  const harness = await openSlotsWithAurora();

  await runInApp(() => connectController(harness, harness.controllers.old));

  expect(getButton('Aurora, Slot 1 · Needs firmware 2.0.0')).toBeOnTheScreen();
});
