import NetInfo from '@react-native-community/netinfo';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { fetch } from 'expo/fetch';
import { AppError } from '../domain/errors/appError';
import { MAX_MANIFEST_BYTES } from '../domain/firmware/firmwareLimits';
import { assertHttpsUrl, type FirmwareManifest } from '../domain/firmware/manifest';
import type { FirmwareSource, ProgressOptions } from '../ports/firmwareSource';
import { runRequest } from './firmwareRequest';

const HTTP_NOT_FOUND = 404;

/** Counts bytes as they arrive, because a response need not declare its length. */
async function readManifestBody(body: ReadableStream<Uint8Array>): Promise<string> {
  const reader = body.getReader();
  const decoder = new TextDecoder();
  let text = '';
  let byteCount = 0;
  for (let part = await reader.read(); !part.done; part = await reader.read()) {
    byteCount += part.value.length;
    if (byteCount > MAX_MANIFEST_BYTES) {
      throw new AppError('manifest_too_large', `Manifest exceeds ${MAX_MANIFEST_BYTES} bytes`);
    }
    text += decoder.decode(part.value, { stream: true });
  }
  return text;
}

async function fetchManifestText(url: string, callerSignal: AbortSignal): Promise<string> {
  assertHttpsUrl(url);
  return runRequest(url, callerSignal, async ({ signal }) => {
    // A cookie could identify the phone, and a cached manifest could offer a withdrawn release.
    const headers = { 'Cache-Control': 'no-cache' };
    const response = await fetch(url, { signal, headers, credentials: 'omit' });
    if (!response.ok) {
      const code = response.status === HTTP_NOT_FOUND ? 'manifest_missing' : 'server_failed';
      throw new AppError(code, `GET url=${url} returned status=${response.status}`);
    }
    return response.body ? readManifestBody(response.body) : '';
  });
}

async function downloadImage(
  { url, sizeBytes }: FirmwareManifest,
  fileUri: string,
  options: ProgressOptions,
): Promise<void> {
  await runRequest(url, options.signal, ({ signal, abortRequest, restartTimeout }) =>
    File.downloadFileAsync(url, new File(fileUri), {
      idempotent: true,
      signal,
      onProgress({ bytesWritten }) {
        restartTimeout();
        if (bytesWritten <= sizeBytes) return options.onProgress(bytesWritten);
        const message = `bytesWritten=${bytesWritten} exceeds sizeBytes=${sizeBytes}`;
        abortRequest(new AppError('size_mismatch', message));
      },
    }),
  );
}

export function createFirmwareSource(baseUrl = ''): FirmwareSource {
  // By default, NetInfo polls a Google server on iOS to test for internet access.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const rootUrl = baseUrl.replace(/\/+$/, '');

  return {
    isConfigured: () => baseUrl !== '',
    fetchManifest: (hardwareId, signal) =>
      fetchManifestText(`${rootUrl}/${encodeURIComponent(hardwareId)}/manifest.json`, signal),
    getImageUri: () => new File(Paths.cache, 'firmware.bin').uri,
    downloadImage,
    readImage: (fileUri) => new File(fileUri).bytes(),

    async computeSha256(bytes) {
      const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
      return Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('');
    },

    async deleteImage(fileUri) {
      const file = new File(fileUri);
      if (file.exists) file.delete();
    },
  };
}
