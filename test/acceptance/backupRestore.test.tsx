import { screen } from '@testing-library/react-native';
import { openBackupScreen } from '../screens/backup/harness';
import { getLibrary, getSharedFile } from '../services/backup/harness';
import { getButton, pressButton, pressControl, renderApp, restartApp } from '../support/app';
import { createSegment, createVehicle } from '../support/factories';
import { connectController, getItem, saveCombo } from '../support/services';

const VEHICLE = createVehicle({ underglow: 120, grille: 44 });

async function createLibrary(harness) {
  const { effects, favorites, carSlots, settings } = harness.services;
  await connectController(harness);
  settings.setVehicle(VEHICLE);
  const effectId = await effects.saveAsNewEffect(getItem(harness, 'e_aurora'), {}, 'Dusk');
  const combo = await saveCombo(harness, { segments: [createSegment({ effectId })] });
  effects.saveAdjustment('e_ember', { speed: 9 });
  favorites.addFavorite(getItem(harness, effectId));
  await carSlots.assignSlot(1, combo);
}

it('brings everything back after an export, a fresh install and an import', async () => {
  const source = await renderApp(createLibrary);
  await openBackupScreen();
  await pressButton('Export backup');
  screen.unmount();

  const target = await renderApp();
  target.backupFiles.selectFile(getSharedFile(source));
  await openBackupScreen();
  await pressButton('Import a file');
  await pressButton('Import');
  await pressButton('Choose now');
  await pressControl('radio', /^Front grille/);
  const restarted = await restartApp(target);

  expect(getLibrary(restarted)).toEqual(getLibrary(source));
  expect(restarted.stores.vehicle.getState()).toEqual(VEHICLE);
  expect(getButton('Dusk')).toBeOnTheScreen();
  expect(getButton(/^Night/)).toBeOnTheScreen();
});
