import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { AppError } from '../domain/errors/appError';
import type { BackupFiles } from '../ports/backupFiles';

function throwReadError(cause: unknown): never {
  throw new AppError('backup_read_failed', 'Cannot pick or read the file', { cause });
}

export const backupFiles: BackupFiles = {
  async shareFile(fileName, text) {
    try {
      // The file stays in the cache: on Android, the receiving app can read it after the sheet closes.
      const file = new File(Paths.cache, fileName);
      file.write(text);
      await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
    } catch (cause) {
      throw new AppError('backup_share_failed', `Cannot share fileName=${fileName}`, { cause });
    }
  },

  async pickFile() {
    // No type filter, because mail and chat apps often store JSON under another MIME type.
    const asset = (await getDocumentAsync().catch(throwReadError)).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { sizeBytes: file.size, readBytes: () => file.bytes().catch(throwReadError) };
  },
};
