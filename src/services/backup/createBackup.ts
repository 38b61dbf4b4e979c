import type { ComboContent } from '../../domain/combos/combo';
import type { ServiceContext } from '../serviceContext';

export function createBackup({ ports }: ServiceContext) {
  return {
    shareCombo: (combo: ComboContent): Promise<void> =>
      ports.backupFiles.shareFile('combo.json', JSON.stringify(combo)),
  };
}
