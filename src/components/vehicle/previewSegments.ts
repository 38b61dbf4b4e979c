import type { ResolvedSegment } from '../../domain/combos/timeline';
import { getOneShotDurationSec, isOneShotPattern } from '../../domain/patterns/pattern';

const MIN_VISIBLE_BRIGHTNESS = 25;
const REPLAY_DELAY_SEC = 2;

/** An LED at 10% is clearly lit at night, while a pixel at 10% looks black. */
function getPerceivedBrightness(brightness: number): number {
  if (brightness === 0) return 0;
  return MIN_VISIBLE_BRIGHTNESS + (100 - MIN_VISIBLE_BRIGHTNESS) * Math.sqrt(brightness / 100);
}

/**
 * Adapts `segments` to a screen: `outputBrightness` (0–100) is applied on a perceptual curve, and
 * a one-shot effect replays instead of holding its last frame without end.
 */
export function getPreviewSegments(
  segments: readonly ResolvedSegment[],
  outputBrightness: number,
): ResolvedSegment[] {
  return segments.map(({ light, zones, durationSec }) => {
    const brightness = getPerceivedBrightness((light.brightness * outputBrightness) / 100);
    const isReplayed = durationSec === Infinity && isOneShotPattern(light.pattern);
    return {
      light: { ...light, brightness },
      zones,
      durationSec: isReplayed ? getOneShotDurationSec(light.speed) + REPLAY_DELAY_SEC : durationSec,
    };
  });
}
