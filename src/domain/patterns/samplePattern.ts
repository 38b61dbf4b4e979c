import type { Light } from '../effects/light';
import type { Pattern } from './pattern';
import { BYTES_PER_PIXEL, createPixelBuffer } from './pixelBuffer';
import { getCycleMs, parseLight, renderLight } from './renderLight';

/** The phase at which a pattern is easiest to recognize, where that is not 0. */
const SAMPLE_PHASES: Partial<Record<Pattern, number>> = {
  sweep: 0.04,
  ripple: 0.6,
  fill: 0.62,
  unfold: 0.55,
  converge: 0.3,
  dissolve: 0.6,
};

/** These patterns light all LEDs alike, so their samples span this range of phases instead. */
const SAMPLE_PHASE_SPANS: Partial<Record<Pattern, number>> = { breathe: 1.6, strobe: 1.4, fade: 2 };

/** Returns the instant that stands for `light` in a still picture. */
export function getSampleElapsedMs(light: Light): number {
  return (SAMPLE_PHASES[light.pattern] ?? 0) * getCycleMs(light);
}

/** Returns `count` levels from 0 to 1 that characterize `light`, ignoring its brightness. */
export function samplePatternLevels(light: Light, count: number): number[] {
  const parsedLight = parseLight({ ...light, brightness: 100, runTimeSec: null });
  const pixels = createPixelBuffer(count);
  const stepMs = ((SAMPLE_PHASE_SPANS[light.pattern] ?? 0) * getCycleMs(light)) / count;
  const startMs = getSampleElapsedMs(light) - (stepMs * (count - 1)) / 2;
  return Array.from({ length: count }, (_, index) => {
    // The added millisecond keeps a sample off the edge of a strobe's flash.
    renderLight(
      pixels,
      { offset: 0, count, reversed: false },
      parsedLight,
      startMs + index * stepMs + 1,
    );
    const offset = index * BYTES_PER_PIXEL;
    return Math.max(...pixels.subarray(offset, offset + 3)) / 0xff;
  });
}
