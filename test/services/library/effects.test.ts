import { getItem, restartServices, startServices } from '../../support/services';

function saveBlueAs(harness, name, overrides = {}) {
  return harness.services.effects.saveAsNewEffect(
    getItem(harness, 'e_static_blue'),
    overrides,
    name,
  );
}

it('computes the colour family of a custom effect from its colours', async () => {
  const harness = await startServices();

  const effectId = await saveBlueAs(harness, 'Mine', { colours: ['#00FF00'] });

  expect(getItem(await restartServices(harness), effectId)).toMatchObject({
    category: 'custom',
    colourFamily: 'green',
  });
});

it('renames a custom effect', async () => {
  const harness = await startServices();
  const effectId = await saveBlueAs(harness, 'Mine');

  await harness.services.effects.renameEffect(effectId, ' Ours ');

  expect(getItem(harness, effectId).name).toBe('Ours');
});

it('refuses a blank name', async () => {
  await expect(saveBlueAs(await startServices(), '  ')).rejects.toMatchObject({
    details: { reason: 'Enter a name' },
  });
});

it('refuses a 201st custom effect', async () => {
  const harness = await startServices();
  for (let count = 0; count < 200; count++) await saveBlueAs(harness, 'Mine');

  await expect(saveBlueAs(harness, 'Mine')).rejects.toMatchObject({ code: 'custom_effect_limit' });
});

it('keeps the other catalog items when one effect is adjusted', async () => {
  const harness = await startServices();
  const ember = getItem(harness, 'e_ember');

  harness.services.effects.saveAdjustment('e_aurora', { speed: 9 });

  expect(getItem(harness, 'e_ember')).toBe(ember);
});
