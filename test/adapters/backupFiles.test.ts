import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { backupFiles } from '../../src/adapters/backupFiles';
import { parseBackup } from '../../src/domain/backup/backupFile';
import BACKUP_V1 from '../fixtures/backupV1.json';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function selectDocument(text) {
  const file = new File(Paths.cache, 'picked.json');
  file.write(text);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: file.uri }] });
  return file;
}

it('shares the text as a JSON file', async () => {
  await backupFiles.shareFile('Night.json', '{"name":"夜"}');
  const [uri, options] = shareAsync.mock.lastCall;
  expect(uri).toBe(`${Paths.cache.uri}Night.json`);
  expect(options.mimeType).toBe('application/json');
  expect(await new File(uri).text()).toBe('{"name":"夜"}');
});

it('maps a failure of the share sheet', async () => {
  shareAsync.mockRejectedValueOnce(new Error('No activity found'));
  await expect(backupFiles.shareFile('Night.json', '{}')).rejects.toMatchObject({
    code: 'backup_share_failed',
  });
});

it('resolves with null when the picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await backupFiles.pickFile()).toBeNull();
});

it('reports the size of a picked file in bytes', async () => {
  selectDocument('夜');
  expect((await backupFiles.pickFile()).sizeBytes).toBe(3);
});

it('reads a picked backup that has a byte-order mark', async () => {
  selectDocument(`\ufeff${JSON.stringify(BACKUP_V1)}`);
  const file = await backupFiles.pickFile();
  expect(parseBackup(await file.readBytes()).customEffects).toEqual(BACKUP_V1.customEffects);
});

it('maps a failure to read the picked file', async () => {
  const document = selectDocument('{}');
  const file = await backupFiles.pickFile();
  document.delete();
  await expect(file.readBytes()).rejects.toMatchObject({ code: 'backup_read_failed' });
});
