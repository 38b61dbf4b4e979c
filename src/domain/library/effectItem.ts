import type { ResolvedSegment } from '../combos/timeline';
import { getVisibleBrightness } from '../controller/lightState';
import { getColourFamily } from '../effects/colour';
import type { Effect } from '../effects/effect';
import { applyOverrides, type Light, type Overrides } from '../effects/light';
import { getOneShotDurationSec, isOneShotPattern } from '../patterns/pattern';
import type { ZoneId } from '../vehicle/zone';
import type { Catalog, EffectItem } from './libraryItem';

const REPLAY_DELAY_SEC = 2;

export function createEffectItem(effect: Effect, adjustment: Overrides): EffectItem {
  const { id, name, category, bootOnly, minFirmware } = effect;
  return {
    kind: 'effect',
    id,
    name,
    category,
    bootOnly,
    minFirmware,
    colourFamily: adjustment.colours ? getColourFamily(adjustment.colours) : effect.colourFamily,
    light: applyOverrides(effect, adjustment),
    effect,
    adjustment,
  };
}

export function findEffectItem(catalog: Catalog, effectId: string): EffectItem | null {
  const item = catalog.get(effectId);
  return item?.kind === 'effect' ? item : null;
}

/** Applying keeps `outputBrightness`, when it is known, unless `overrides` has a brightness. */
export function getLightToApply(
  effect: Effect,
  overrides: Overrides,
  outputBrightness: number | undefined,
): Light {
  const brightness =
    overrides.brightness ?? getVisibleBrightness(outputBrightness ?? effect.brightness);
  return applyOverrides(effect, { ...overrides, brightness });
}

/** Describes one light for the vehicle preview. An animation that ends is repeated there. */
export function createPreviewSegments(light: Light, zones: readonly ZoneId[]): ResolvedSegment[] {
  const animationSec = isOneShotPattern(light.pattern)
    ? getOneShotDurationSec(light.speed)
    : (light.runTimeSec ?? Infinity);
  return [{ light, zones, durationSec: animationSec + REPLAY_DELAY_SEC }];
}
