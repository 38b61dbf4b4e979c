import { createSegment } from '../../support/factories';
import { getItem, saveCombo, startServices } from '../../support/services';
import { advanceTimers, captureError } from '../../support/timers';

/** Creates a custom effect that every kind of record refers to. */
async function startWithUsedEffect() {
  const harness = await startServices();
  const { effects, favorites, carSlots, combos } = harness.services;
  const effectId = await effects.saveAsNewEffect(
    getItem(harness, 'e_ember'),
    { brightness: 40 },
    'Mine',
  );
  const effect = getItem(harness, effectId);
  const segments = [createSegment({ effectId, durationSec: 7 })];
  favorites.addFavorite(effect);
  await carSlots.assignSlot(2, effect);
  await saveCombo(harness, { segments });
  combos.startCombo({ name: 'Draft', segments });
  await harness.stores.bootConfigs.save(() => [
    {
      controllerId: 'any',
      animationRef: null,
      postBootRef: { kind: 'effect', id: effectId },
      writtenAt: null,
      writtenFingerprint: null,
      state: 'draft',
    },
  ]);
  await advanceTimers();
  return { ...harness, effect };
}

function getKeysContaining(storage, text) {
  return [...storage.values].filter(([, value]) => value.includes(text)).map(([key]) => key);
}

it('leaves no stored reference to a deleted effect', async () => {
  const { services, storage, effect } = await startWithUsedEffect();
  expect(getKeysContaining(storage, effect.id)).toHaveLength(7);

  await services.deletion.deleteItem(effect);

  expect(getKeysContaining(storage, effect.id)).toEqual([]);
});

it('keeps the timing of a combo that used the deleted effect', async () => {
  const { services, stores, effect } = await startWithUsedEffect();

  await services.deletion.deleteItem(effect);

  expect(stores.combos.getState()[0].segments).toEqual([
    createSegment({ effectId: 'e_lights_off', durationSec: 7 }),
  ]);
});

it('keeps the record when a reference cannot be deleted', async () => {
  const { services, storage, effect } = await startWithUsedEffect();
  storage.setFault('write', /carSlots/);

  await captureError(services.deletion.deleteItem(effect));

  expect(getKeysContaining(storage, effect.id)).toContain('prowlight/customEffects');
});
