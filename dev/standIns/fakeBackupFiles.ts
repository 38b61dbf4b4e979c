import type { BackupFiles } from '../../src/ports/backupFiles';

export function createFakeBackupFiles(): BackupFiles {
  return { shareFile: async () => {}, pickFile: async () => null };
}
