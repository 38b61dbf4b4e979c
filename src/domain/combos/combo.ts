import { z } from 'zod';
import { LIGHTS_OFF_EFFECT_ID } from '../effects/effect';
import { overridesSchema } from '../effects/light';
import { MAX_SEGMENT_COUNT, SEGMENT_DURATION_SEC_RANGE } from '../limits';
import { createIntegerSchema, idSchema, nameSchema } from '../schemas';
import { zoneIdSchema } from '../vehicle/zone';

export const segmentSchema = z.object({
  effectId: idSchema,
  zones: z.array(zoneIdSchema).min(1).max(zoneIdSchema.options.length),
  durationSec: createIntegerSchema(SEGMENT_DURATION_SEC_RANGE),
  overrides: overridesSchema,
});
export type Segment = z.infer<typeof segmentSchema>;

export const comboSchema = z.object({
  id: idSchema,
  name: nameSchema,
  segments: z.array(segmentSchema).min(1).max(MAX_SEGMENT_COUNT),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});
export type Combo = z.infer<typeof comboSchema>;

/** The fields that a saved combo and an unsaved draft have in common. */
export type ComboContent = Pick<Combo, 'id' | 'name' | 'segments'>;

/**
 * Substitutes Lights Off for each removed effect, so that the combo keeps its timing and is never
 * empty. Returns `combo` itself when it uses none.
 */
export function replaceRemovedEffects<T extends ComboContent>(
  combo: T,
  isRemoved: (effectId: string) => boolean,
): T {
  if (!combo.segments.some(({ effectId }) => isRemoved(effectId))) return combo;
  const segments = combo.segments.map((segment) =>
    isRemoved(segment.effectId)
      ? { ...segment, effectId: LIGHTS_OFF_EFFECT_ID, overrides: {} }
      : segment,
  );
  return { ...combo, segments };
}

export function removeFromCombos<T extends ComboContent>(
  combos: readonly T[],
  effectId: string,
): T[] {
  return combos.map((combo) => replaceRemovedEffects(combo, (id) => id === effectId));
}
