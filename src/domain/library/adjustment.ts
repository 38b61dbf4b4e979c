import { z } from 'zod';
import { overridesSchema, type Overrides } from '../effects/light';
import { idSchema } from '../schemas';

export const adjustmentSchema = z.object({ effectId: idSchema, overrides: overridesSchema });

/** The owner's remembered changes to one effect. */
export type Adjustment = z.infer<typeof adjustmentSchema>;

export const NO_OVERRIDES: Overrides = {};

export function hasOverrides(overrides: Overrides): boolean {
  return Object.keys(overrides).length > 0;
}

/** Empty `overrides` remove the adjustment of `effectId`. */
export function setAdjustment(
  adjustments: readonly Adjustment[],
  effectId: string,
  overrides: Overrides,
): Adjustment[] {
  const otherAdjustments = adjustments.filter((adjustment) => adjustment.effectId !== effectId);
  return hasOverrides(overrides)
    ? [...otherAdjustments, { effectId, overrides }]
    : otherAdjustments;
}
