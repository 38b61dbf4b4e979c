import type { Combo } from '../combos/combo';
import type { Effect } from '../effects/effect';
import { NO_OVERRIDES, type Adjustment } from './adjustment';
import { createComboItem } from './comboItem';
import { createEffectItem, findEffectItem } from './effectItem';
import type { Catalog, LibraryItem } from './libraryItem';

interface CatalogSources {
  effects: readonly Effect[];
  adjustments: readonly Adjustment[];
  combos: readonly Combo[];
}

/** Reuses each item of `previous` whose inputs are unchanged, so only changed tiles re-render. */
export function createCatalog(sources: CatalogSources, previous: Catalog = new Map()): Catalog {
  const catalog = new Map<string, LibraryItem>();
  const overridesById = new Map(
    sources.adjustments.map(({ effectId, overrides }) => [effectId, overrides]),
  );

  for (const effect of sources.effects) {
    const adjustment = overridesById.get(effect.id) ?? NO_OVERRIDES;
    const item = previous.get(effect.id);
    const isUnchanged =
      item?.kind === 'effect' && item.effect === effect && item.adjustment === adjustment;
    catalog.set(effect.id, isUnchanged ? item : createEffectItem(effect, adjustment));
  }

  for (const combo of sources.combos) {
    const item = previous.get(combo.id);
    const isUnchanged =
      item?.kind === 'combo' &&
      item.combo === combo &&
      combo.segments.every(
        ({ effectId }) =>
          findEffectItem(catalog, effectId)?.effect === findEffectItem(previous, effectId)?.effect,
      );
    catalog.set(combo.id, isUnchanged ? item : createComboItem(combo, catalog));
  }

  return catalog;
}
