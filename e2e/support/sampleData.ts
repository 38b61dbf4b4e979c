import { runInApp } from './app';

const NIGHT_SEGMENTS = [
  { effectId: 'e_glacier', zones: ['grille', 'lightBar'], durationSec: 10, overrides: {} },
  {
    effectId: 'e_orchid',
    zones: ['leftIntake', 'rightIntake', 'underglow'],
    durationSec: 20,
    overrides: {},
  },
  { effectId: 'e_ember', zones: ['lightBar', 'dashboard'], durationSec: 15, overrides: {} },
];

export const NIGHT_COMBO = { id: 'c_night', name: 'Night', segments: NIGHT_SEGMENTS };

/** Its name has the greatest length allowed. */
export const PHONE_TIMED_COMBO = {
  id: 'c_long',
  name: 'Midsummer Wonderland Mix',
  segments: [...NIGHT_SEGMENTS, ...NIGHT_SEGMENTS, ...NIGHT_SEGMENTS].reverse(),
};

export function saveCombo(page, combo) {
  return runInApp(page, ({ services }, draft) => services.combos.saveCombo(draft), combo);
}

export function applyItem(page, itemId) {
  return runInApp(
    page,
    ({ services }, id) => services.lighting.applyItem(services.stores.catalog.getState().get(id)),
    itemId,
  );
}

/** Adds the combo Night, seven favorites and four car slots. */
export async function addSampleLibrary(page) {
  await saveCombo(page, NIGHT_COMBO);
  await runInApp(page, ({ services: { stores, favorites } }) => {
    const ids = [
      'e_aurora',
      'e_static_blue',
      'e_ember',
      'c_night',
      'e_scanner',
      'e_spectrum',
      'e_glacier',
    ];
    const items = ids.map((id) => stores.catalog.getState().get(id));
    items.forEach((item) => favorites.addFavorite(item));
    const refs = items.slice(0, 4).map(({ kind, id }) => ({ kind, id }));
    stores.carSlots.update((slots) =>
      slots.map(({ index }) => ({ index, ref: refs[index] ?? null })),
    );
  });
}
