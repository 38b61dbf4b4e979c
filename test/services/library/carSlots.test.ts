import { createPhoneTimedSegments, createSegment } from '../../support/factories';
import { connectController, getItem, saveCombo, startServices } from '../../support/services';

function assignSlot(harness, index, itemId) {
  return harness.services.carSlots.assignSlot(index, getItem(harness, itemId));
}

it('allows one effect in two slots', async () => {
  const harness = await startServices();

  await assignSlot(harness, 0, 'e_ember');
  await assignSlot(harness, 5, 'e_ember');

  const ref = { kind: 'effect', id: 'e_ember' };
  expect(harness.stores.carSlots.getState().map((slot) => slot.ref)).toEqual([
    ref,
    null,
    null,
    null,
    null,
    ref,
  ]);
});

it('rejects a boot-only effect', async () => {
  await expect(assignSlot(await startServices(), 0, 'e_welcome')).rejects.toMatchObject({
    details: { reason: 'Boot-only effects can’t go in a car slot' },
  });
});

it('rejects a combo that contains a boot-only effect', async () => {
  const harness = await startServices();
  const segments = [createSegment(), createSegment({ effectId: 'e_welcome' })];
  const combo = await saveCombo(harness, { segments });

  await expect(assignSlot(harness, 0, combo.id)).rejects.toMatchObject({
    details: { reason: 'Boot-only combos can’t go in a car slot' },
  });
});

it('rejects a phone-timed combo', async () => {
  const harness = await startServices();
  const combo = await saveCombo(harness, { segments: createPhoneTimedSegments() });

  await expect(assignSlot(harness, 0, combo.id)).rejects.toMatchObject({
    details: { reason: 'Phone-timed combos can’t go in a car slot' },
  });
});

it('checks the bound controller rather than the connected one', async () => {
  const harness = await startServices();
  await connectController(harness, harness.controllers.old);
  harness.services.connection.bindController(harness.controllers.old.id);
  await connectController(harness, harness.controllers.full);

  await expect(assignSlot(harness, 0, 'e_aurora')).rejects.toMatchObject({
    details: { reason: 'Needs firmware 2.0.0' },
  });
});

it('warns that a strobe is for a parked car', async () => {
  const harness = await startServices();

  await assignSlot(harness, 0, 'e_white_strobe');

  expect(harness.notifier.notices).toEqual([
    { kind: 'warning', message: 'White Strobe added to slot 1. Use strobes only in a parked car.' },
  ]);
});
