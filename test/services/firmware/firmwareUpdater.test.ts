import { createFakeStorage } from '../../../dev/standIns/fakeStorage';
import { recordEvents } from '../../support/link';
import { startServices } from '../../support/services';
import { advanceTimers } from '../../support/timers';
import {
  CHUNK_COUNT,
  getFirmwareOps,
  getJob,
  onFirmwareFrame,
  runUpdate,
  runUpdateUntil,
  startFirmwareServices,
} from './harness';

function cancelInStep({ services, stores }, step) {
  stores.firmwareJob.subscribe(async (job) => {
    if (job.state !== step) return;
    // A tap never arrives from inside a store listener.
    await Promise.resolve();
    await services.firmware.cancelUpdate();
  });
}

async function startSlowTransfer() {
  const harness = await startFirmwareServices();
  harness.controller.setFault('fw_chunk', { kind: 'delay', delayMs: 1_000 });
  await runUpdateUntil(harness, 'transferring');
  return harness;
}

it('runs the five steps in order', async () => {
  const harness = await startFirmwareServices();
  const jobs = recordEvents(harness.stores.firmwareJob.subscribe);

  await runUpdate(harness);

  expect([...new Set(jobs.map(({ state }) => state))]).toEqual([
    'downloading',
    'verifying',
    'transferring',
    'restarting',
    'confirming',
    'done',
  ]);
});

describe('cancelling', () => {
  it.each(['downloading', 'verifying', 'transferring'])('stops the job while %s', async (step) => {
    const harness = await startFirmwareServices();
    cancelInStep(harness, step);

    expect(await runUpdate(harness)).toMatchObject({ state: 'cancelled', stoppedStep: step });
  });

  it('sends fw_abort instead of fw_end after the last chunk', async () => {
    const harness = await startFirmwareServices();
    onFirmwareFrame(harness, CHUNK_COUNT, harness.services.firmware.cancelUpdate);

    await runUpdate(harness);

    expect(getFirmwareOps(harness).slice(CHUNK_COUNT)).toEqual(['fw_chunk', 'fw_abort']);
  });

  it('has no effect from the restart on', async () => {
    const harness = await startFirmwareServices();
    harness.controller.setRestartOutcome('noReturn');
    cancelInStep(harness, 'restarting');

    expect(await runUpdate(harness)).toMatchObject({ state: 'failed', stoppedStep: 'restarting' });
  });
});

describe('during the transfer', () => {
  it('keeps the screen awake', async () => {
    const { wakeLock } = await startSlowTransfer();

    expect([...wakeLock.heldTags]).toEqual(['firmware']);
  });

  it('refuses a second job', async () => {
    const harness = await startSlowTransfer();

    await expect(runUpdate(harness)).rejects.toMatchObject({ code: 'update_in_progress' });
  });

  it('does not dismiss the job', async () => {
    const harness = await startSlowTransfer();

    harness.services.firmware.dismissJob();

    expect(getJob(harness).state).toBe('transferring');
  });
});

it.each([
  ['success', () => {}],
  [
    'a truncated download',
    ({ firmwareSource }) => firmwareSource.configureHost({ imageFault: 'truncated' }),
  ],
  [
    'a wrong hash',
    ({ firmwareSource }) => firmwareSource.configureHost({ imageFault: 'corrupted' }),
  ],
  ['a dropped link', (harness) => onFirmwareFrame(harness, 3, harness.link.dropLink)],
  ['a cancellation', (harness) => cancelInStep(harness, 'transferring')],
  ['a restart timeout', ({ controller }) => controller.setRestartOutcome('noReturn')],
])('releases the wake lock and deletes the file after %s', async (_name, arrange) => {
  const harness = await startFirmwareServices();
  arrange(harness);

  await runUpdate(harness);

  expect(harness.wakeLock.heldTags.size).toBe(0);
  expect(harness.firmwareSource.files.size).toBe(0);
});

it('fails a job that is unfinished at launch, and deletes its file', async () => {
  const harness = await startSlowTransfer();
  const { firmwareSource } = harness;
  await advanceTimers();
  expect(firmwareSource.files.size).toBe(1);

  const relaunchedHarness = await startServices({
    storage: createFakeStorage(harness.storage.values),
    firmwareSource,
  });

  expect(getJob(relaunchedHarness)).toMatchObject({
    state: 'failed',
    stoppedStep: 'transferring',
    error: 'Prowlight was closed during the update.',
  });
  expect(firmwareSource.files.size).toBe(0);
});
