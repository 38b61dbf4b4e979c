import { createVehicle } from '../../support/factories';
import { getFrames, getItem } from '../../support/services';
import { createApplyCommand } from '../../support/simulator';
import { advanceTimers, captureError } from '../../support/timers';
import { BUSY_FAULT, getSegmentNumbers, savePhoneTimedCombo, startLighting } from './harness';

/** Applies blue and previews red. */
async function startPreview() {
  const harness = await startLighting();
  await harness.lighting.applyItem(harness.blue);
  await harness.previewer.previewEffect(harness.red, harness.red.light);
  return harness;
}

function expectEffect(controller, item) {
  expect(controller.getLightAt(0).colours).toEqual(item.light.colours);
}

it('shows the effect without changing the applied one', async () => {
  const { controller, stores, blue, red } = await startPreview();

  expectEffect(controller, red);
  expect(controller.receivedFrames.at(-1)).toMatchObject({ id: red.id, previewSec: 10 });
  expect(stores.lights.getState().itemId).toBe(blue.id);
});

it('reverts after 10 s', async () => {
  const { controller, stores, blue, red } = await startPreview();

  await advanceTimers(9_999);
  expectEffect(controller, red);

  await advanceTimers(1);
  expectEffect(controller, blue);
  expect(stores.preview.getState()).toBeNull();
});

it.each([
  ['close', ({ previewer, red }) => previewer.endPreview(red.id)],
  ['Disconnect', ({ services }) => services.connection.disconnectController()],
  ['link loss', ({ link }) => link.dropLink()],
])('reverts on %s', async (_, endPreview) => {
  const harness = await startPreview();

  await endPreview(harness);

  expectEffect(harness.controller, harness.blue);
  expect(harness.stores.preview.getState()).toBeNull();
});

it('continues when the sheet of another item closes', async () => {
  const { previewer, controller, blue, red } = await startPreview();

  previewer.endPreview(blue.id);

  expectEffect(controller, red);
});

it('keeps an effect that is applied during the preview', async () => {
  const { lighting, previewer, controller, red } = await startPreview();

  await lighting.applyItem(red);
  previewer.endPreview(red.id);
  await advanceTimers(20_000);

  expectEffect(controller, red);
  expect(getFrames(controller, 'preview_end')).toEqual([]);
});

it('reverts when an apply during the preview fails', async () => {
  const { lighting, controller, blue, red } = await startPreview();
  controller.setFault('apply', BUSY_FAULT);

  await captureError(lighting.applyItem(red));

  expectEffect(controller, blue);
});

it('ends on power off', async () => {
  const { lighting, controller, stores } = await startPreview();

  await lighting.setPower(false);

  expect(controller.getLightAt(0)).toBeNull();
  expect(stores.preview.getState()).toBeNull();
});

it.each([createApplyCommand(), { op: 'power', on: false }])(
  'ends when another phone sends $op',
  async (command) => {
    const { controller, stores } = await startPreview();

    controller.receiveFromOtherPhone(command);
    await advanceTimers();

    expect(stores.preview.getState()).toBeNull();
  },
);

it('continues when another phone changes the brightness', async () => {
  const { controller, red } = await startPreview();

  controller.receiveFromOtherPhone({ op: 'bri', bri: 20 });
  await advanceTimers();

  expectEffect(controller, red);
});

it('continues after the ack of an earlier apply', async () => {
  const { lighting, previewer, controller, blue, red } = await startLighting();

  await Promise.all([lighting.applyItem(blue), previewer.previewEffect(red, red.light)]);
  await advanceTimers();

  expectEffect(controller, red);
});

it('gives a further preview its own 10 s', async () => {
  const { previewer, controller, red } = await startPreview();
  await advanceTimers(8_000);

  await previewer.previewEffect(red, red.light);
  await advanceTimers(9_999);

  expectEffect(controller, red);
});

it('ends the countdown when the controller rejects the preview', async () => {
  const { previewer, controller, stores, red } = await startLighting();
  controller.setFault('apply', BUSY_FAULT);

  await expect(previewer.previewEffect(red, red.light)).rejects.toMatchObject({ code: 'busy' });
  expect(stores.preview.getState()).toBeNull();
});

it('sends the remaining previewSec with a drag', async () => {
  const { lighting, controller, red } = await startPreview();
  await advanceTimers(4_000);

  await lighting.followAdjustment(red, { speed: 9 }, 'speed');

  expect(controller.receivedFrames.at(-1)).toMatchObject({ spd: 9, previewSec: 6 });
});

it('does not save a drag as the adjustment', async () => {
  const harness = await startPreview();

  await harness.lighting.followAdjustment(harness.red, { speed: 9 }, 'speed');

  expect(getItem(harness, harness.red.id).adjustment).toEqual({});
});

it('shows a boot-only effect', async () => {
  const harness = await startLighting();
  const welcome = getItem(harness, 'e_welcome');

  await harness.previewer.previewEffect(welcome, welcome.light);

  expectEffect(harness.controller, welcome);
});

it('lets the controller time the first 10 s of a phone-timed combo', async () => {
  const harness = await startLighting();

  await harness.previewer.previewCombo(await savePhoneTimedCombo(harness));
  await advanceTimers(5_000);

  expect(getSegmentNumbers(harness)).toEqual([1, 2]);
  expect(getFrames(harness.controller, 'apply')).toHaveLength(1);
});

describe('zone test', () => {
  it.each([
    [1, ['#FF0000']],
    [2, ['#00FF00', '#FF0000']],
    [300, ['#00FF00', ...Array(298).fill('#202020'), '#FF0000']],
  ])('marks the ends of a zone of %i LEDs', async (ledCount, expectedColours) => {
    const { previewer, controller } = await startLighting();

    await previewer.testZone(createVehicle({ grille: 1, underglow: ledCount }), 'underglow');

    const colours = Array.from(
      { length: ledCount + 2 },
      (_, ledIndex) => controller.getLightAt(ledIndex)?.colours[0] ?? null,
    );
    expect(colours).toEqual([null, ...expectedColours, null]);
  });

  it('moves the red marker to the last of several quick edits', async () => {
    const { previewer, controller } = await startLighting();

    await Promise.all(
      [10, 11, 12, 13].map((grille) => previewer.testZone(createVehicle({ grille }), 'grille')),
    );

    expect(controller.getLightAt(12).colours).toEqual(['#FF0000']);
    expect(getFrames(controller, 'apply')).toHaveLength(2);
  });
});

it('previews as many short segments as the controller can time', async () => {
  const harness = await startLighting();

  await harness.previewer.previewCombo(await savePhoneTimedCombo(harness, { durationSec: 1 }));

  expect(getFrames(harness.controller, 'apply')[0].segments).toHaveLength(8);
});
