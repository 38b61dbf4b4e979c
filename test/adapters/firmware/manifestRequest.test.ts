import { fetch } from 'expo/fetch';
import { NativeModules } from 'react-native';
import { createFirmwareSource } from '../../../src/adapters/firmwareSource';
import { getErrorMessage } from '../../../src/domain/errors/appError';
import { expectErrorCode } from '../../support/link';
import { advanceTimers, captureError } from '../../support/timers';

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));

function fetchManifest({
  baseUrl = 'https://firmware.example/v1/',
  signal = new AbortController().signal,
} = {}) {
  return createFirmwareSource(baseUrl).fetchManifest('pl 200', signal);
}

function respondWithParts(parts) {
  function writeChunks(stream) {
    parts.forEach((part) => stream.enqueue(part));
    stream.close();
  }
  fetch.mockResolvedValue({ ok: true, body: new ReadableStream({ start: writeChunks }) });
}

/** Sends the headers, and then no body until the request is aborted. */
function respondWithStall() {
  fetch.mockImplementation(async (_url, { signal }) => {
    const start = (stream) =>
      signal.addEventListener('abort', () => stream.error(new Error('Aborted')));
    return { ok: true, body: new ReadableStream({ start }) };
  });
}

beforeEach(() => {
  fetch.mockReset();
  globalThis.fetch = jest.fn();
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ isConnected: true });
});

it.each([
  [undefined, false],
  ['', false],
  ['https://firmware.example', true],
])('with baseUrl=%p reports isConfigured=%p', (baseUrl, isConfigured) => {
  expect(createFirmwareSource(baseUrl).isConfigured()).toBe(isConfigured);
});

it('requests the manifest of the hardware id, without cookies or identifiers', async () => {
  fetch.mockResolvedValue(new Response('{}'));

  await fetchManifest();

  expect(fetch).toHaveBeenCalledWith('https://firmware.example/v1/pl%20200/manifest.json', {
    credentials: 'omit',
    headers: { 'Cache-Control': 'no-cache' },
    signal: expect.any(AbortSignal),
  });
});

it('decodes a character that is split across two parts', async () => {
  const bytes = new TextEncoder().encode('Café');
  respondWithParts([bytes.slice(0, 4), bytes.slice(4)]);

  expect(await fetchManifest()).toBe('Café');
});

it('accepts a body of exactly 64 KiB', async () => {
  fetch.mockResolvedValue(new Response(' '.repeat(65_536)));

  expect(await fetchManifest()).toHaveLength(65_536);
});

it('aborts a body above 64 KiB', async () => {
  respondWithParts([new Uint8Array(65_536), new Uint8Array(1)]);

  await expect(fetchManifest()).rejects.toMatchObject({ code: 'manifest_too_large' });
  expect(fetch.mock.lastCall[1].signal.aborted).toBe(true);
});

it('sends no request to an http address', async () => {
  await expectErrorCode(fetchManifest({ baseUrl: 'http://firmware.example' }), 'insecure_url');

  expect(fetch).not.toHaveBeenCalled();
});

it.each([
  [404, 'manifest_missing'],
  [503, 'server_failed'],
])('maps status=%i to %s', async (status, code) => {
  fetch.mockResolvedValue(new Response('Error', { status }));

  await expect(fetchManifest()).rejects.toMatchObject({ code });
});

it('says "No internet; try later" without a network', async () => {
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ isConnected: false });
  fetch.mockRejectedValue(new Error('fetch failed'));

  expect(getErrorMessage(await captureError(fetchManifest()))).toBe('No internet; try later');
});

it('keeps NetInfo from polling a third-party server', async () => {
  fetch.mockRejectedValue(new Error('fetch failed'));

  await expectErrorCode(fetchManifest(), 'server_failed');
  await advanceTimers(120_000);

  expect(globalThis.fetch).not.toHaveBeenCalled();
});

it('times out when the body stalls', async () => {
  respondWithStall();

  await expectErrorCode(fetchManifest(), 'request_timeout');
});

it('rejects with cancelled when the caller aborts', async () => {
  respondWithStall();
  const abortController = new AbortController();
  const request = fetchManifest({ signal: abortController.signal });

  abortController.abort();

  await expectErrorCode(request, 'cancelled');
});
