import { createRunId } from '../../../src/protocol/runId';
import { createVehicle } from '../../support/factories';
import { connectController, getFrames } from '../../support/services';
import { createApplyCommand } from '../../support/simulator';
import { advanceTimers, captureError } from '../../support/timers';
import {
  BUSY_FAULT,
  LOST_ACK_FAULT,
  createNumberedSegments,
  getSegmentNumbers,
  getStepFrames,
  savePhoneTimedCombo,
  startLighting,
  startPlayback,
} from './harness';

const enterBackground = ({ lifecycle }) => lifecycle.setForeground(false);
const stopPlayback = ({ comboPlayer }) => comboPlayer.stopPlayback();
const deleteCombo = ({ services, combo }) => services.deletion.deleteItem(combo);
const changeLedCount = ({ services }) =>
  services.settings.setVehicle(createVehicle({ grille: 25, underglow: 40 }));

async function expectNoStepsOrWakeLock(harness) {
  const stepCount = getStepFrames(harness).length;
  await advanceTimers(60_000);
  expect(getStepFrames(harness)).toHaveLength(stepCount);
  expect([...harness.wakeLock.heldTags]).toEqual([]);
}

it('holds the wake lock while it plays', async () => {
  const { wakeLock } = await startPlayback();

  expect([...wakeLock.heldTags]).toEqual(['combo']);
});

describe('pausing', () => {
  it.each([
    ['backgrounding', 'background', enterBackground],
    ['link loss', 'disconnected', ({ link }) => link.dropLink()],
    ['Disconnect', 'disconnected', ({ services }) => services.connection.disconnectController()],
    ['an LED count change', 'interrupted', changeLedCount],
  ])('follows %s, with reason %s', async (_, reason, interruptPlayback) => {
    const harness = await startPlayback();
    await advanceTimers(7_000);

    await interruptPlayback(harness);

    await expectNoStepsOrWakeLock(harness);
    expect(harness.stores.playback.getState()).toMatchObject({
      status: 'paused',
      reason,
      elapsedMs: 7_000,
    });
  });

  it('follows a rejected step, with its error', async () => {
    const { controller, stores, notifier } = await startPlayback();
    controller.setFault('apply', BUSY_FAULT);

    await advanceTimers(5_000);

    expect(stores.playback.getState()).toMatchObject({ status: 'paused', reason: 'interrupted' });
    expect(notifier.notices).toMatchObject([{ message: expect.stringContaining('busy') }]);
  });

  it('lasts after the return to the foreground', async () => {
    const harness = await startPlayback();
    enterBackground(harness);

    harness.lifecycle.setForeground(true);

    await expectNoStepsOrWakeLock(harness);
  });
});

describe('Resume', () => {
  async function resumeAfterLedCountChange() {
    const harness = await startPlayback();
    await advanceTimers(12_000);
    changeLedCount(harness);
    await advanceTimers(60_000);
    await harness.comboPlayer.resumePlayback();
    return harness;
  }

  it('sends the light of every zone, remapped, without merge', async () => {
    const { controller } = await resumeAfterLedCountChange();

    const frame = controller.receivedFrames.at(-1);
    expect(frame).not.toHaveProperty('merge');
    expect(frame.segments).toMatchObject([
      { bri: 2, ranges: [[25, 40, false]] },
      { bri: 3, ranges: [[0, 25, false]] },
    ]);
  });

  it('continues from the paused position', async () => {
    const harness = await resumeAfterLedCountChange();

    await advanceTimers(2_999);
    expect(getSegmentNumbers(harness)).toEqual([3, 2]);

    await advanceTimers(1);
    expect(getSegmentNumbers(harness)).toEqual([3, 4]);
  });

  it('stays available after a failure', async () => {
    const harness = await startPlayback();
    changeLedCount(harness);
    harness.controller.setFault('apply', BUSY_FAULT);

    await expect(harness.comboPlayer.resumePlayback()).rejects.toMatchObject({ code: 'busy' });
    expect(harness.stores.playback.getState().status).toBe('paused');
  });
});

describe('stopping', () => {
  it('holds the current step after Stop', async () => {
    const harness = await startPlayback();
    await advanceTimers(12_000);

    stopPlayback(harness);

    await expectNoStepsOrWakeLock(harness);
    expect(getSegmentNumbers(harness)).toEqual([3, 2]);
  });

  it.each([
    ['another apply', ({ lighting, red }) => lighting.applyItem(red)],
    ['power off', ({ lighting }) => lighting.setPower(false)],
    [
      'an apply from another phone',
      ({ controller }) => controller.receiveFromOtherPhone(createApplyCommand()),
    ],
    [
      'power off from another phone',
      ({ controller }) => controller.receiveFromOtherPhone({ op: 'power', on: false }),
    ],
    ['switching controller', (harness) => connectController(harness, harness.controllers.old)],
    ['deleting the combo', deleteCombo],
    [
      'a controller-timed edit of the combo',
      ({ lighting, combo }) => lighting.applyItem({ ...combo, segments: combo.segments.slice(1) }),
    ],
  ])('follows %s', async (_, endPlayback) => {
    const harness = await startPlayback();

    await endPlayback(harness);

    await expectNoStepsOrWakeLock(harness);
    expect(harness.stores.playback.getState()).toBeNull();
  });

  it('follows a conflict reply, without an error', async () => {
    const { controller, stores, notifier } = await startPlayback();
    controller.setFault('apply', { kind: 'error', code: 'conflict' });

    await advanceTimers(5_000);

    expect(stores.playback.getState()).toBeNull();
    expect(notifier.notices).toEqual([]);
  });

  it('follows a reconnection that finds other lights', async () => {
    const { link, controller, stores } = await startPlayback();
    link.dropLink();
    controller.receiveFromOtherPhone(createApplyCommand());

    await advanceTimers(1_000);

    expect(stores.playback.getState()).toBeNull();
  });

  it('does not follow a brightness change', async () => {
    const harness = await startPlayback();

    await harness.lighting.setBrightness(20);
    await advanceTimers(5_000);

    expect(getSegmentNumbers(harness)).toEqual([1, 2]);
  });

  it.each([
    ['an effect', ({ red }) => red],
    ['the same combo', ({ combo }) => combo],
  ])('does not follow a rejected apply of %s', async (_, selectItem) => {
    const harness = await startPlayback();
    harness.controller.setFault('apply', BUSY_FAULT);

    await captureError(harness.lighting.applyItem(selectItem(harness)));
    await advanceTimers(5_000);

    expect(getSegmentNumbers(harness)).toEqual([1, 2]);
  });
});

describe('a start that awaits its ack', () => {
  it.each([
    ['is paused by backgrounding', enterBackground, 'paused'],
    ['is paused by an LED count change', changeLedCount, 'paused'],
    ['is stopped by Stop', stopPlayback, 'stopped'],
    ['is discarded with its combo', deleteCombo, undefined],
  ])('%s', async (_, interruptStart, expectedStatus) => {
    const harness = await startLighting();
    const combo = await savePhoneTimedCombo(harness);
    harness.controller.setFault('apply', LOST_ACK_FAULT);
    harness.lighting.applyItem(combo);

    await interruptStart({ ...harness, combo });

    await expectNoStepsOrWakeLock(harness);
    expect(harness.stores.playback.getState()?.status).toBe(expectedStatus);
  });

  it('plays when a later start is rejected', async () => {
    const harness = await startLighting();
    const [combo, laterCombo] = [
      await savePhoneTimedCombo(harness),
      await savePhoneTimedCombo(harness),
    ];

    harness.lighting.applyItem(combo);
    harness.controller.setFault('apply', BUSY_FAULT);
    await captureError(harness.lighting.applyItem(laterCombo));
    await advanceTimers(5_000);

    expect(getSegmentNumbers(harness)).toEqual([1, 2]);
  });

  it('receives no step from the previous playback of its combo', async () => {
    const harness = await startPlayback();
    await advanceTimers(4_000);
    harness.controller.setFault('apply', LOST_ACK_FAULT);

    harness.lighting.applyItem(harness.combo);
    await advanceTimers(3_000);

    expect(getSegmentNumbers(harness)).toEqual([1, null]);
  });
});

it('stops when another phone starts the same combo', async () => {
  const harness = await startPlayback();
  const [startFrame] = getFrames(harness.controller, 'apply');

  harness.controller.receiveFromOtherPhone({ ...startFrame, id: createRunId(harness.combo.id) });
  await advanceTimers(5_000);

  expect(harness.stores.playback.getState()).toBeNull();
});

it('resumes the saved edit of a paused combo', async () => {
  const harness = await startPlayback();
  changeLedCount(harness);
  const segments = createNumberedSegments(9).reverse();
  await harness.services.combos.saveCombo({ ...harness.combo.combo, segments });

  await harness.comboPlayer.resumePlayback();

  expect(getSegmentNumbers(harness)).toEqual([9, null]);
});
