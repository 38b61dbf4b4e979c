import ExpoCrypto from 'expo-crypto/build/ExpoCrypto';
import { File } from 'expo-file-system';
import { createHash } from 'node:crypto';
import { NativeModules } from 'react-native';
// The package does not export its native module. Only that is faked, so its JavaScript runs.
import ExpoFileSystem from '../../../node_modules/expo-file-system/src/ExpoFileSystem';
import { createFirmwareSource } from '../../../src/adapters/firmwareSource';
import { advanceTimers, captureError } from '../../support/timers';

const MANIFEST = { url: 'https://firmware.example/2.2.0.bin', sizeBytes: 4 };
const IMAGE = Uint8Array.of(0, 255, 128, 10);

const source = createFirmwareSource('https://firmware.example');
const fileUri = source.getImageUri();

/** Starts a download, and returns the controls of its native side. */
function startDownload() {
  const download = { abortController: new AbortController(), onProgress: jest.fn() };
  ExpoFileSystem.downloadFileAsync.mockImplementation(
    (_url, file, _options, uuid) =>
      new Promise((resolve, reject) => {
        const [, emitEvent] = ExpoFileSystem.addListener.mock.lastCall;
        download.emitProgress = (bytesWritten) => emitEvent({ uuid, data: { bytesWritten } });
        download.fail = reject;
        download.complete = (bytes) => {
          file.write(bytes);
          resolve(file.uri);
        };
      }),
  );
  ExpoFileSystem.cancelDownloadAsync.mockImplementation(() =>
    download.fail(new Error('Cancelled')),
  );
  const options = { signal: download.abortController.signal, onProgress: download.onProgress };
  download.error = captureError(source.downloadImage(MANIFEST, fileUri, options));
  return download;
}

beforeEach(async () => {
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ isConnected: true });
  await source.deleteImage(fileUri);
});

describe('downloadImage', () => {
  it('stores the bytes that readImage returns', async () => {
    const download = startDownload();

    download.complete(IMAGE);

    expect(await download.error).toBeNull();
    expect(await source.readImage(fileUri)).toEqual(IMAGE);
  });

  it('reports the received byte count', () => {
    const download = startDownload();

    download.emitProgress(3);

    expect(download.onProgress.mock.calls).toEqual([[3]]);
  });

  it('times out after a stall of 15 s', async () => {
    const download = startDownload();
    download.emitProgress(1);

    await advanceTimers(15_000);

    expect(await download.error).toMatchObject({ code: 'request_timeout' });
  });

  it('continues past 15 s while bytes arrive', async () => {
    const download = startDownload();

    await advanceTimers(14_000);
    download.emitProgress(1);
    await advanceTimers(14_000);
    download.complete(IMAGE);

    expect(await download.error).toBeNull();
  });

  it('stops at the first byte beyond sizeBytes', async () => {
    const download = startDownload();

    download.emitProgress(5);

    expect(await download.error).toMatchObject({ code: 'size_mismatch' });
  });

  it('rejects with cancelled when the caller aborts', async () => {
    const download = startDownload();

    download.abortController.abort();

    expect(await download.error).toMatchObject({ code: 'cancelled' });
  });

  it.each([
    [true, 'server_failed'],
    [false, 'no_internet'],
  ])('maps a native failure with isConnected=%p to %s', async (isConnected, code) => {
    NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ isConnected });
    const download = startDownload();

    download.fail(new Error('Unable to download a file'));

    expect(await download.error).toMatchObject({ code });
  });
});

it('hashes the bytes of a view, as in the SHA-256 test vector "abc"', async () => {
  ExpoCrypto.digest.mockImplementation((algorithm, output, data) =>
    output.set(createHash(algorithm).update(data).digest()),
  );

  const sha256 = await source.computeSha256(Uint8Array.of(0, 97, 98, 99).subarray(1));

  expect(sha256).toBe('ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad');
});

describe('deleteImage', () => {
  it('deletes the file', async () => {
    new File(fileUri).write(IMAGE);

    await source.deleteImage(fileUri);

    expect(new File(fileUri).exists).toBe(false);
  });

  it('resolves when the file does not exist', async () => {
    await expect(source.deleteImage(fileUri)).resolves.toBeUndefined();
  });
});
