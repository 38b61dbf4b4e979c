import * as fc from 'fast-check';
import { createSimulatedController } from '../../../dev/simulator/controllers';
import { createVehicle } from '../../support/factories';
import { connectController, getFrames, saveCombo } from '../../support/services';
import { advanceTimers } from '../../support/timers';
import {
  LOST_ACK_FAULT,
  createNumberedSegments,
  getControllerLights,
  getSegmentNumbers,
  getStepFrames,
  startLighting,
  startPlayback,
} from './harness';

describe('a controller-timed combo', () => {
  async function applyCombo() {
    const harness = await startLighting();
    const combo = await saveCombo(harness, { segments: createNumberedSegments(8) });
    await harness.lighting.applyItem(combo);
    return { ...harness, combo };
  }

  it('takes one frame and no wake lock', async () => {
    const harness = await applyCombo();

    await advanceTimers(15_000);

    expect(getSegmentNumbers(harness)).toEqual([3, 4]);
    expect(getFrames(harness.controller, 'apply')).toHaveLength(1);
    expect([...harness.wakeLock.heldTags]).toEqual([]);
  });

  it('is remapped after an LED count changes', async () => {
    const { services, lighting, controller, combo } = await applyCombo();

    services.settings.setVehicle(createVehicle({ grille: 25, underglow: 40 }));
    await lighting.applyItem(combo);

    expect(controller.receivedFrames.at(-1).segments[1].ranges).toEqual([[25, 40, false]]);
  });

  it('is rejected while one of its zones is not installed', async () => {
    const { services, lighting, combo } = await applyCombo();

    services.settings.setVehicle(createVehicle({ grille: 60 }));

    await expect(lighting.applyItem(combo)).rejects.toMatchObject({
      details: { reason: 'Segment 2 uses a zone that isn’t installed' },
    });
  });
});

describe('a phone-timed combo', () => {
  it('starts with the other zones dark', async () => {
    const harness = await startPlayback();
    await harness.lighting.applyItem(harness.red);

    await harness.lighting.applyItem(harness.combo);

    expect(getSegmentNumbers(harness)).toEqual([1, null]);
  });

  it('merges one segment at each step', async () => {
    const harness = await startPlayback();

    await advanceTimers(10_000);

    expect(getStepFrames(harness)).toMatchObject([
      { segments: [{ bri: 2, ranges: [[60, 40, false]] }] },
      { segments: [{ bri: 3, ranges: [[0, 60, false]] }] },
    ]);
  });

  it('loops, and a zone keeps its light across the end', async () => {
    const harness = await startPlayback();

    await advanceTimers(45_000);

    expect(getSegmentNumbers(harness)).toEqual([1, 8]);
  });

  it('does not drift when acks are late', async () => {
    const harness = await startPlayback();
    harness.controller.setFault('apply', { kind: 'delay', delayMs: 900 });

    await advanceTimers(100 * 5_000);

    expect(getStepFrames(harness)).toHaveLength(100);
  });

  it('queues no backlog of steps ahead of a command when acks are slower than steps', async () => {
    const { lighting, controller } = await startPlayback({ durationSec: 1 });
    controller.setFault('apply', { kind: 'delay', delayMs: 2_000 });
    await advanceTimers(60_000);

    lighting.setPower(false);
    await advanceTimers(2_000);

    expect(controller.getState().on).toBe(false);
  });

  it('sends the steps that a lost ack delayed as one frame', async () => {
    const harness = await startPlayback({ durationSec: 1 });
    harness.controller.setFault('apply', LOST_ACK_FAULT);

    await advanceTimers(4_000);

    expect(getStepFrames(harness)[2].segments).toHaveLength(2);
    expect(getSegmentNumbers(harness)).toEqual([5, 4]);
  });
});

describe('a preview during a phone-timed combo', () => {
  async function previewAcrossStep() {
    const harness = await startPlayback();
    await harness.previewer.previewEffect(harness.red, harness.red.light);
    await advanceTimers(6_000);
    return harness;
  }

  it('suspends the steps', async () => {
    expect(getStepFrames(await previewAcrossStep())).toEqual([]);
  });

  it('is followed by the zones that changed meanwhile, and no others', async () => {
    const harness = await previewAcrossStep();

    harness.previewer.endPreview(harness.red.id);
    await advanceTimers();

    expect(getSegmentNumbers(harness)).toEqual([1, 2]);
    expect(getStepFrames(harness)).toMatchObject([{ segments: [{ bri: 2 }] }]);
  });

  it('leaves Stop at the step that the controller holds', async () => {
    const { comboPlayer, stores } = await previewAcrossStep();

    comboPlayer.stopPlayback();

    expect(stores.playback.getState().elapsedMs).toBeLessThan(5_000);
  });

  it('sends no suspended step on the connection after a link loss', async () => {
    const harness = await previewAcrossStep();

    harness.link.dropLink();
    await advanceTimers(10_000);

    expect(getStepFrames(harness)).toEqual([]);
  });

  it('sends no suspended step to the next controller', async () => {
    const harness = await previewAcrossStep();

    connectController(harness, harness.controllers.old);
    await advanceTimers(10_000);

    expect(getFrames(harness.controllers.old, 'apply')).toEqual([]);
  });
});

it('shows the same lights whether the controller or the phone times a combo', async () => {
  const segmentArbitrary = fc.record({
    effectId: fc.constantFrom('e_static_blue', 'e_blue_comet', 'e_white_strobe', 'e_lights_off'),
    zones: fc.shuffledSubarray(['grille', 'lightBar', 'underglow'], { minLength: 1 }),
    durationSec: fc.integer({ min: 1, max: 60 }),
    overrides: fc.record(
      { brightness: fc.nat(100), speed: fc.integer({ min: 1, max: 10 }) },
      { requiredKeys: [] },
    ),
  });
  const ledCount = fc.integer({ min: 1, max: 300 });

  async function compareTimings(segments, ledCounts) {
    jest.clearAllTimers();
    const controllerTimed = await startLighting();
    const capabilities = {
      ...controllerTimed.stores.controller.getState().capabilities,
      maxSegments: 0,
    };
    const phoneTimed = await startLighting({
      controllers: { full: createSimulatedController({ capabilities }) },
    });
    for (const harness of [controllerTimed, phoneTimed]) {
      harness.services.settings.setVehicle(createVehicle(ledCounts));
      await harness.lighting.applyItem(await saveCombo(harness, { segments }));
    }

    // The first and the last millisecond of each segment, over two loops.
    for (const { durationSec } of [...segments, ...segments]) {
      for (const durationMs of [durationSec * 1000 - 1, 1]) {
        expect(getControllerLights(phoneTimed)).toEqual(getControllerLights(controllerTimed));
        await advanceTimers(durationMs);
      }
    }
    expect(getStepFrames(controllerTimed)).toEqual([]);
    expect(getStepFrames(phoneTimed)).toHaveLength(segments.length * 2);
  }

  await fc.assert(
    fc.asyncProperty(
      fc.array(segmentArbitrary, { minLength: 1, maxLength: 8 }),
      fc.record({ grille: ledCount, lightBar: ledCount, underglow: ledCount }),
      compareTimings,
    ),
    { numRuns: 50 },
  );
});
