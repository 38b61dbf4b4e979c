import { createSegment, createSegments, createVehicle } from '../../support/factories';
import { getItem, restartServices, saveCombo, startServices } from '../../support/services';
import { createComboDraft } from '../../../src/domain/combos/comboDraft';
import { advanceTimers } from '../../support/timers';

it('trims the name', async () => {
  const combo = await saveCombo(await startServices(), { name: ' 夜 🌙 ' });

  expect(combo.name).toBe('夜 🌙');
});

it('keeps createdAt and advances updatedAt on a later save', async () => {
  const harness = await startServices();
  const { combo } = await saveCombo(harness);
  await advanceTimers(1_000);

  await harness.services.combos.saveCombo(createComboDraft(combo.id, combo));

  expect(harness.stores.combos.getState()).toMatchObject([
    { createdAt: '2027-01-08T12:00:00.000Z', updatedAt: '2027-01-08T12:00:01.000Z' },
  ]);
});

it('duplicates a combo under the next free name', async () => {
  const harness = await startServices();
  const { combo } = await saveCombo(harness);

  await harness.services.combos.duplicateCombo(combo);
  await harness.services.combos.duplicateCombo(combo);

  expect(harness.stores.combos.getState().map(({ name }) => name)).toEqual([
    'Night',
    'Night 2',
    'Night 3',
  ]);
});

it('saves a combo with a zone that is not installed', async () => {
  const harness = await startServices();
  harness.services.settings.setVehicle(createVehicle({ grille: 60 }));

  const { combo } = await saveCombo(harness, {
    segments: [createSegment({ zones: ['underglow'] })],
  });

  expect(combo.segments[0].zones).toEqual(['underglow']);
});

it('refuses a 201st combo', async () => {
  const harness = await startServices();
  for (let count = 0; count < 200; count++) await saveCombo(harness);

  await expect(saveCombo(harness)).rejects.toMatchObject({ code: 'combo_limit' });
});

it('refuses a duplicate as the 201st combo', async () => {
  const harness = await startServices();
  const { combos } = harness.services;
  const { combo } = await saveCombo(harness);
  for (let count = 1; count < 200; count++) await saveCombo(harness);

  await expect(combos.duplicateCombo(combo)).rejects.toMatchObject({ code: 'combo_limit' });
});

it('refuses a draft of 25 segments', async () => {
  const { services } = await startServices();

  expect(() => services.combos.startCombo({ name: 'Long', segments: createSegments(25) })).toThrow(
    expect.objectContaining({ code: 'segment_limit' }),
  );
});

it('does not change a saved combo when its effect is adjusted', async () => {
  const harness = await startServices();
  const { id, segments } = await saveCombo(harness);

  harness.services.effects.saveAdjustment('e_static_blue', { colours: ['#FF0000'] });

  expect(getItem(await restartServices(harness), id).segments).toEqual(segments);
});
