import { LINK_PROFILES } from '../../../dev/simulator/ble/linkProfiles';
import { TEST_PAIRING_CODE } from '../../../dev/simulator/controllers';
import { advanceTimers } from '../../support/timers';
import {
  getJob,
  runUpdate,
  runUpdateUntil,
  startFirmwareServices,
  startRadioServices,
} from './harness';

const VERSION_MISMATCH = {
  state: 'failed',
  stoppedStep: 'confirming',
  error: 'The new version didn’t start.',
};

it('ignores the session from before the restart while it still seems open', async () => {
  const harness = await startRadioServices(LINK_PROFILES.typical);
  await runUpdateUntil(harness, 'restarting');

  await advanceTimers(3_000);
  expect(harness.stores.connection.getState().state).toBe('connected');
  expect(getJob(harness).state).toBe('restarting');

  await advanceTimers(3_000);
  expect(getJob(harness).state).toBe('done');
});

it('succeeds when the ack of fw_end is lost', async () => {
  const harness = await startRadioServices(LINK_PROFILES.typical);
  harness.controller.setFault('fw_end', { kind: 'dropAck' });

  expect(await runUpdate(harness)).toMatchObject({ state: 'done', error: null });
});

it('fails when fw_end itself is lost', async () => {
  const harness = await startFirmwareServices();
  harness.controller.setFault('fw_end', { kind: 'dropFrame' });

  expect(await runUpdate(harness)).toMatchObject(VERSION_MISMATCH);
});

it('fails when the controller returns with the old version', async () => {
  const harness = await startFirmwareServices();
  harness.controller.setRestartOutcome('rollback');

  expect(await runUpdate(harness)).toMatchObject(VERSION_MISMATCH);
});

it('fails the transfer step when the controller refuses the image', async () => {
  const harness = await startFirmwareServices();
  harness.controller.setFault('fw_end', { kind: 'error', code: 'image_rejected' });

  expect(await runUpdate(harness)).toMatchObject({
    stoppedStep: 'transferring',
    error: 'The controller refused the update file',
  });
});

it('confirms the version of a controller that asks for its pairing code', async () => {
  const harness = await startFirmwareServices();
  await runUpdateUntil(harness, 'restarting');
  harness.controller.powerOff();
  harness.controller.powerOn();
  harness.controller.receiveFromOtherPhone({ op: 'pin_set', pin: TEST_PAIRING_CODE });

  await advanceTimers(2_000);

  expect(harness.stores.connection.getState().state).toBe('authenticating');
  expect(harness.stores.controller.getState().firmware).toBe('2.2.0');
  expect(getJob(harness).state).toBe('done');
});

it('reconnects in the background, where the reconnector is idle', async () => {
  const harness = await startFirmwareServices();
  harness.lifecycle.setForeground(false);

  expect(await runUpdate(harness)).toMatchObject({ state: 'done' });
});

describe('a controller that does not return', () => {
  async function startEndlessRestart() {
    const harness = await startFirmwareServices();
    harness.controller.setRestartOutcome('noReturn');
    await runUpdateUntil(harness, 'restarting');
    return harness;
  }

  it('fails the job with the first attempt that ends after 60 s', async () => {
    const harness = await startEndlessRestart();

    await advanceTimers(59_999);
    expect(getJob(harness).state).toBe('restarting');

    await advanceTimers(9_000);
    expect(getJob(harness)).toMatchObject({
      stoppedStep: 'restarting',
      error: 'The controller didn’t come back within a minute.',
    });
  });

  it.each([
    ['success', { state: 'done', error: null }],
    ['rollback', VERSION_MISMATCH],
  ])('corrects the result when it returns later with outcome=%s', async (outcome, expectedJob) => {
    const harness = await startEndlessRestart();
    await advanceTimers(120_000);

    harness.controller.setRestartOutcome(outcome);
    harness.controller.powerOn();
    await advanceTimers(10_000);

    expect(getJob(harness)).toMatchObject(expectedJob);
  });
});
