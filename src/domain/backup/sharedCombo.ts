import type { Combo } from '../combos/combo';
import type { EffectRecord } from '../effects/effect';
import { getSegmentLight } from '../library/comboItem';
import type { Catalog } from '../library/libraryItem';
import { createContent, type BackupContent } from './backupContent';

/** Copies each segment's light into its overrides, so that no phone's adjustments change it. */
export function inlineAdjustments(combo: Combo, catalog: Catalog): Combo {
  const segments = combo.segments.map((segment) => {
    const { colours, speed, runTimeSec } = getSegmentLight(segment, catalog);
    return { ...segment, overrides: { ...segment.overrides, colours, speed, runTimeSec } };
  });
  return { ...combo, segments };
}

export function createSharedCombo(
  combo: Combo,
  customEffects: readonly EffectRecord[],
  catalog: Catalog,
): BackupContent {
  const effectIds = combo.segments.map(({ effectId }) => effectId);
  return {
    ...createContent(() => []),
    customEffects: customEffects.filter(({ id }) => effectIds.includes(id)),
    combos: [inlineAdjustments(combo, catalog)],
  };
}
