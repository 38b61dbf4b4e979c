import { restartServices } from '../../support/services';
import {
  getFirmwareOps,
  getJob,
  refreshManifest,
  runUpdate,
  startFirmwareServices,
} from './harness';

describe('the stored manifest', () => {
  it('survives a relaunch without a new request', async () => {
    const harness = await startFirmwareServices();
    const manifest = await refreshManifest(harness);

    const { stores, firmwareSource } = await restartServices(harness);

    expect(stores.firmwareManifests.getState()).toEqual([manifest]);
    expect(firmwareSource.getManifestRequestCount()).toBe(0);
  });

  it.each([
    ['is deleted after a 404', { manifestOverrides: null }, 'manifest_missing', 0],
    ['is kept while offline', { isOnline: false }, 'no_internet', 1],
  ])('%s', async (_name, hostConfig, errorCode, expectedCount) => {
    const harness = await startFirmwareServices();
    await refreshManifest(harness);
    harness.firmwareSource.configureHost(hostConfig);

    await expect(refreshManifest(harness)).rejects.toMatchObject({ code: errorCode });

    expect(harness.stores.firmwareManifests.getState()).toHaveLength(expectedCount);
  });
});

describe('the battery check', () => {
  it('refuses at 29% and creates no job', async () => {
    const harness = await startFirmwareServices();
    harness.battery.setLevelPercent(29);

    await expect(runUpdate(harness)).rejects.toMatchObject({ code: 'battery_low' });

    expect(getJob(harness)).toBeNull();
  });

  it.each([30, null])('passes at levelPercent=%s', async (levelPercent) => {
    const harness = await startFirmwareServices();
    harness.battery.setLevelPercent(levelPercent);

    expect(await runUpdate(harness)).toMatchObject({ state: 'done' });
  });
});

it.each([
  ['no network', { isOnline: false }, 'downloading', 'No internet; try later'],
  [
    'a truncated download',
    { imageFault: 'truncated' },
    'downloading',
    'The file didn’t download correctly.',
  ],
  [
    'a replaced release',
    { manifestOverrides: { version: '2.3.0' } },
    'downloading',
    'This update is no longer offered.',
  ],
  ['a wrong hash', { imageFault: 'corrupted' }, 'verifying', 'File check failed'],
])('sends no frame after %s', async (_name, hostConfig, stoppedStep, error) => {
  const harness = await startFirmwareServices();
  const manifest = await refreshManifest(harness);
  harness.firmwareSource.configureHost(hostConfig);

  const job = await runUpdate(harness, manifest);

  expect(job).toMatchObject({ state: 'failed', stoppedStep, error });
  expect(getFirmwareOps(harness)).toEqual([]);
});

it('accepts an upper-case hash', async () => {
  const harness = await startFirmwareServices();
  const { sha256 } = await refreshManifest(harness);
  harness.firmwareSource.configureHost({ manifestOverrides: { sha256: sha256.toUpperCase() } });

  expect(await runUpdate(harness)).toMatchObject({ state: 'done' });
});

it('uses a hash that the maker corrected after the offer', async () => {
  const harness = await startFirmwareServices({ manifestOverrides: { sha256: '0'.repeat(64) } });
  const faultyManifest = await refreshManifest(harness);
  harness.firmwareSource.configureHost({ manifestOverrides: {} });

  expect(await runUpdate(harness, faultyManifest)).toMatchObject({ state: 'done' });
});

it('hashes the image again on a retry', async () => {
  const harness = await startFirmwareServices();
  harness.controller.setFault('fw_begin', { kind: 'error', code: 'busy', count: 1 });
  await runUpdate(harness);
  harness.firmwareSource.configureHost({ imageFault: 'corrupted' });

  expect(await runUpdate(harness)).toMatchObject({ error: 'File check failed' });
});
