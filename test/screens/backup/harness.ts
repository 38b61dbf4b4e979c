import { openFromMenu, pressButton } from '../../support/app';

export async function openBackupScreen() {
  await openFromMenu('Settings');
  await pressButton(/^Backup/);
}
