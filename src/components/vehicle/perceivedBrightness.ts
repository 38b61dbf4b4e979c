import type { ResolvedSegment } from '../../domain/combos/timeline';

const MIN_VISIBLE_BRIGHTNESS = 25;

/** An LED at 10% is clearly lit at night, while a pixel at 10% looks black. */
function getPerceivedBrightness(brightness: number): number {
  if (brightness === 0) return 0;
  return MIN_VISIBLE_BRIGHTNESS + (100 - MIN_VISIBLE_BRIGHTNESS) * Math.sqrt(brightness / 100);
}

/** Scales each light by `outputBrightness` (0–100), on a perceptual curve. */
export function applyPerceivedBrightness(
  segments: readonly ResolvedSegment[],
  outputBrightness: number,
): ResolvedSegment[] {
  return segments.map((segment) => {
    const brightness = getPerceivedBrightness((segment.light.brightness * outputBrightness) / 100);
    return { ...segment, light: { ...segment.light, brightness } };
  });
}
