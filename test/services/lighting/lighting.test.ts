import { createSegment } from '../../support/factories';
import { connectController, getFrames, getItem, saveCombo } from '../../support/services';
import { advanceTimers, captureError } from '../../support/timers';
import { BUSY_FAULT, LOST_ACK_FAULT, startLighting } from './harness';

describe('applying an effect', () => {
  it('sends its light with a range for each zone', async () => {
    const { lighting, controller, blue } = await startLighting();

    await lighting.applyItem(blue);

    expect(getFrames(controller, 'apply')).toEqual([
      {
        op: 'apply',
        seq: 3,
        id: blue.id,
        pattern: 'static',
        colours: blue.light.colours,
        bri: 80,
        spd: blue.light.speed,
        ranges: [
          [0, 60, false],
          [60, 40, false],
        ],
      },
    ]);
  });

  it('changes the light state only after the ack', async () => {
    const { lighting, controller, stores, blue } = await startLighting();
    controller.setFault('apply', LOST_ACK_FAULT);

    lighting.applyItem(blue);
    await advanceTimers(2_999);
    expect(stores.lights.getState()).toMatchObject({ on: false, itemId: null });

    await advanceTimers(1);
    expect(stores.lights.getState()).toMatchObject({ on: true, itemId: blue.id });
  });

  it('keeps the start time of an animation that already runs', async () => {
    const { lighting, stores, blue } = await startLighting();
    await lighting.applyItem(blue);
    const { startedAtMs } = stores.lastApply.getState();
    await advanceTimers(1_000);

    await lighting.applyItem(blue);

    expect(stores.lastApply.getState().startedAtMs).toBe(startedAtMs);
  });

  it('records the restart of an effect that is queued behind another', async () => {
    const { lighting, stores, blue, red } = await startLighting();
    await lighting.applyItem(blue);

    await Promise.all([lighting.applyItem(red), lighting.applyItem(blue)]);

    expect(stores.lastApply.getState().item.id).toBe(blue.id);
  });

  it('rejects a boot-only effect', async () => {
    const harness = await startLighting();

    const result = harness.lighting.applyItem(getItem(harness, 'e_welcome'));

    await expect(result).rejects.toMatchObject({ code: 'rejected' });
    expect(getFrames(harness.controller, 'apply')).toEqual([]);
  });

  it('rejects a pattern that the controller lacks', async () => {
    const harness = await startLighting();
    await connectController(harness, harness.controllers.old);

    const result = harness.lighting.applyItem(getItem(harness, 'e_blue_comet'));

    await expect(result).rejects.toMatchObject({ code: 'rejected' });
  });

  it('rejects without a connection', async () => {
    const { lighting, link, blue } = await startLighting();
    link.dropLink();

    await expect(lighting.applyItem(blue)).rejects.toMatchObject({ code: 'not_connected' });
  });
});

describe.each([
  ['an effect', async ({ blue }) => blue],
  ['a combo', saveCombo],
])('output brightness under %s', (_, createItem) => {
  it.each([
    [35, 35],
    [0, 10],
  ])('goes from %i to %i', async (brightness, expectedBrightness) => {
    const harness = await startLighting();
    const item = await createItem(harness);

    harness.lighting.setBrightness(brightness);
    await harness.lighting.applyItem(item);

    expect(harness.controller.getState()).toEqual({
      on: true,
      bri: expectedBrightness,
      id: item.id,
    });
  });

  it('keeps a drag from 0 that starts before the ack', async () => {
    const harness = await startLighting();
    const { lighting, controller } = harness;
    const item = await createItem(harness);
    await lighting.setBrightness(0);
    controller.setFault('bri', { kind: 'delay', delayMs: 60 });

    lighting.applyItem(item);
    lighting.setBrightness(40);
    lighting.setBrightness(50);
    await advanceTimers(1_000);

    expect(controller.getState().bri).toBe(50);
  });
});

describe('brightness and power', () => {
  it('uses the brightness that was applied with an effect next time', async () => {
    const harness = await startLighting();
    await harness.lighting.applyAdjustedEffect(harness.blue, { brightness: 25 });
    await harness.lighting.setBrightness(90);

    await harness.lighting.applyItem(getItem(harness, harness.blue.id));

    expect(harness.controller.getState().bri).toBe(25);
  });

  it('keeps the output brightness under a segment’s brightness', async () => {
    const harness = await startLighting();
    const segments = [createSegment({ overrides: { brightness: 50 } })];

    await harness.lighting.applyItem(await saveCombo(harness, { segments }));

    expect(harness.controller.getLightAt(0).bri).toBe(50);
    expect(harness.stores.lights.getState().brightness).toBe(80);
  });

  it('restores the effect after power off and on', async () => {
    const { lighting, controller, blue } = await startLighting();
    await lighting.applyItem(blue);

    await lighting.setPower(false);
    expect(controller.getLightAt(0)).toBeNull();

    await lighting.setPower(true);
    expect(controller.getLightAt(0).colours).toEqual(blue.light.colours);
  });
});

describe('dragging a control of the detail sheet', () => {
  function dragSpeed({ lighting }, item, speeds = [9]) {
    return Promise.all(speeds.map((speed) => lighting.followAdjustment(item, { speed }, 'speed')));
  }

  async function startWithBlue() {
    const harness = await startLighting();
    await harness.lighting.applyAdjustedEffect(harness.blue, { speed: 1 });
    return harness;
  }

  it('sends the first and the last value', async () => {
    const harness = await startWithBlue();

    await dragSpeed(harness, harness.blue, [2, 3, 4, 5]);

    expect(getFrames(harness.controller, 'apply').map(({ spd }) => spd)).toEqual([1, 2, 5]);
  });

  it('saves the acknowledged value as the adjustment', async () => {
    const harness = await startWithBlue();

    await dragSpeed(harness, harness.blue, [2, 3, 4]);
    await advanceTimers(200);

    expect(getItem(harness, harness.blue.id).adjustment).toEqual({ speed: 4 });
  });

  it('does not save a rejected value', async () => {
    const harness = await startWithBlue();
    harness.controller.setFault('apply', BUSY_FAULT);

    await captureError(dragSpeed(harness, harness.blue));
    await advanceTimers(200);

    expect(getItem(harness, harness.blue.id).adjustment).toEqual({ speed: 1 });
  });

  it('sends nothing for an effect that is not applied', async () => {
    const harness = await startWithBlue();

    await dragSpeed(harness, harness.red);

    expect(getFrames(harness.controller, 'apply')).toHaveLength(1);
  });

  it('follows an effect whose apply awaits its ack', async () => {
    const harness = await startWithBlue();

    await Promise.all([harness.lighting.applyItem(harness.red), dragSpeed(harness, harness.red)]);

    expect(harness.controller.getLightAt(0).spd).toBe(9);
  });

  it('does not undo an apply that awaits its ack', async () => {
    const harness = await startWithBlue();

    await Promise.all([harness.lighting.applyItem(harness.red), dragSpeed(harness, harness.blue)]);

    expect(harness.controller.getState().id).toBe(harness.red.id);
  });

  it('does not undo a power off that awaits its ack', async () => {
    const harness = await startWithBlue();

    await Promise.all([harness.lighting.setPower(false), dragSpeed(harness, harness.blue)]);

    expect(harness.controller.getState().on).toBe(false);
  });
});

it('changes the pattern to restart the run time of the current effect', async () => {
  const harness = await startLighting();
  const strobe = getItem(harness, 'e_white_strobe');
  await harness.lighting.applyItem(strobe);

  await harness.lighting.applyItem(strobe);

  const patterns = getFrames(harness.controller, 'apply').map(({ pattern }) => pattern);
  expect(patterns).toEqual(['strobe', 'static', 'strobe']);
});

it('keeps the output brightness during a drag of another control', async () => {
  const { lighting, controller, blue } = await startLighting();
  await lighting.applyAdjustedEffect(blue, { brightness: 100 });
  await lighting.setBrightness(15);

  await lighting.followAdjustment(blue, { brightness: 100, speed: 9 }, 'speed');

  expect(controller.getState().bri).toBe(15);
});
