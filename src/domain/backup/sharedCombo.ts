import type { Combo } from '../combos/combo';
import type { EffectRecord } from '../effects/effect';
import { createContent, type BackupContent } from './backupContent';

export function createSharedCombo(
  combo: Combo,
  customEffects: readonly EffectRecord[],
): BackupContent {
  const effectIds = combo.segments.map(({ effectId }) => effectId);
  return {
    ...createContent(() => []),
    customEffects: customEffects.filter(({ id }) => effectIds.includes(id)),
    combos: [combo],
  };
}
