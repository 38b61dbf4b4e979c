import * as fc from 'fast-check';
import { LINK_PROFILES } from '../../../dev/simulator/ble/linkProfiles';
import { generateImage } from '../../../dev/standIns/fakeFirmwareSource';
import { recordEvents } from '../../support/link';
import { getFrames } from '../../support/services';
import { advanceTimers } from '../../support/timers';
import {
  CHUNK_COUNT,
  getFirmwareOps,
  getJob,
  IMAGE_BYTES,
  onFirmwareFrame,
  runUpdate,
  runUpdateUntil,
  startFirmwareServices,
  startRadioServices,
} from './harness';

function expectInstalledImage({ controller }, sizeBytes) {
  expect(Buffer.compare(controller.getInstalledImage(), generateImage(sizeBytes))).toBe(0);
}

it.each(Object.keys(LINK_PROFILES))('delivers each chunk once over the %s link', async (name) => {
  const harness = await startRadioServices(LINK_PROFILES[name]);

  await runUpdate(harness);

  expectInstalledImage(harness, IMAGE_BYTES);
  expect(getFrames(harness.controller, 'fw_chunk')).toHaveLength(CHUNK_COUNT);
});

it.each([
  ['typical', 4],
  ['slow', 2],
])('on the %s link keeps %i chunks unacknowledged', async (name, expectedCount) => {
  const harness = await startRadioServices(LINK_PROFILES[name]);
  harness.controller.setFault('fw_chunk', { kind: 'dropAck' });

  await runUpdateUntil(harness, 'transferring');
  await advanceTimers(2_900);

  expect(getFrames(harness.controller, 'fw_chunk')).toHaveLength(expectedCount);
});

it('resends only a lost chunk', async () => {
  const harness = await startFirmwareServices();
  harness.controller.setFault('fw_chunk', { kind: 'dropFrame', count: 1 });

  await runUpdate(harness);

  expectInstalledImage(harness, IMAGE_BYTES);
  expect(getFrames(harness.controller, 'fw_chunk')).toHaveLength(CHUNK_COUNT + 1);
});

it('aborts after the window in which a chunk is refused', async () => {
  const harness = await startFirmwareServices();
  harness.controller.setFault('fw_chunk', { kind: 'error', code: 'storage_failed', count: 1 });

  const job = await runUpdate(harness);

  expect(job).toMatchObject({ state: 'failed', error: 'The controller couldn’t save that' });
  expect(getFirmwareOps(harness)).toEqual(['fw_begin', ...Array(4).fill('fw_chunk'), 'fw_abort']);
});

it('fails when the controller stops acknowledging chunks', async () => {
  const harness = await startFirmwareServices();
  harness.controller.setFault('fw_chunk', { kind: 'dropAck' });

  expect(await runUpdate(harness)).toMatchObject({
    stoppedStep: 'transferring',
    error: 'The controller isn’t responding',
  });
});

it('sends no older version', async () => {
  const harness = await startFirmwareServices({ manifestOverrides: { version: '2.0.0' } });

  expect(await runUpdate(harness)).toMatchObject({ state: 'failed' });
  expect(getFirmwareOps(harness)).toEqual([]);
});

it('reconnects when the link dropped before the transfer', async () => {
  const harness = await startFirmwareServices();
  harness.stores.firmwareJob.subscribe(
    (job) => job.state === 'verifying' && harness.link.dropLink(),
  );

  expect(await runUpdate(harness)).toMatchObject({ state: 'done' });
});

it('requests high priority for the transfer only', async () => {
  const harness = await startFirmwareServices();
  const setHighPriority = jest.spyOn(harness.link, 'setHighPriority');

  await runUpdateUntil(harness, 'restarting');

  expect(setHighPriority.mock.calls).toEqual([[true], [false]]);
});

it('updates the job once a percent', async () => {
  const harness = await startFirmwareServices({ imageSizeBytes: 300 * 1024 });
  const jobs = recordEvents(harness.stores.firmwareJob.subscribe);

  await runUpdate(harness);

  const values = jobs.filter((job) => job.state === 'transferring').map((job) => job.progress);
  expect(values).toEqual(Array.from({ length: 101 }, (_, percent) => percent / 100));
});

it('estimates the remaining time from the acknowledged rate', async () => {
  const harness = await startFirmwareServices({ imageSizeBytes: 40 * 1024 });
  harness.controller.setFault('fw_chunk', { kind: 'delay', delayMs: 1_000 });

  await runUpdateUntil(harness, 'transferring');
  await advanceTimers(3_000);

  expect(getJob(harness)).toMatchObject({ progress: 0.3, remainingSec: 7 });
});

it('keeps the old firmware wherever the link drops, and a retry delivers identical bytes', async () => {
  const property = fc.asyncProperty(
    fc.integer({ min: 1, max: 12 * 1024 }),
    fc.nat(),
    async (imageSizeBytes, frameSeed) => {
      jest.clearAllTimers();
      const harness = await startFirmwareServices({ imageSizeBytes });
      const frameCountBeforeEnd = 1 + Math.ceil(imageSizeBytes / 1024);
      onFirmwareFrame(harness, frameSeed % frameCountBeforeEnd, harness.link.dropLink);

      const droppedJob = await runUpdate(harness);
      await advanceTimers(5_000);
      expect(droppedJob).toMatchObject({ state: 'failed', stoppedStep: 'transferring' });
      expect(harness.controller.getFirmwareVersion()).toBe('2.1.0');

      expect(await runUpdate(harness)).toMatchObject({ state: 'done' });
      expectInstalledImage(harness, imageSizeBytes);
    },
  );

  await fc.assert(property, { numRuns: 50 });
});
