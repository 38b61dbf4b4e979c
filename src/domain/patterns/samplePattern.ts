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

/** These patterns change all LEDs at once, so their samples are taken at successive phases. */
const PHASE_SERIES: Partial<Record<Pattern, { start: number; step: number }>> = {
  breathe: { start: 1, step: 0.22 },
  strobe: { start: 0.05, step: 0.2 },
  fade: { start: 0, step: 0.35 },
};

/** Returns the instant that stands for `light` in a still picture. */
export function getSampleElapsedMs(light: Light): number {
  return (SAMPLE_PHASES[light.pattern] ?? 0) * getCycleMs(light);
}

/** Returns `count` levels from 0 to 1 that characterize `light`, ignoring its brightness. */
export function samplePatternLevels(light: Light, count: number): number[] {
  const parsedLight = parseLight({ ...light, brightness: 100, runTimeSec: null });
  const pixels = createPixelBuffer(count);
  const range = { offset: 0, count, reversed: false };
  const { start = SAMPLE_PHASES[light.pattern] ?? 0, step = 0 } = PHASE_SERIES[light.pattern] ?? {};
  return Array.from({ length: count }, (_, index) => {
    renderLight(pixels, range, parsedLight, (start + index * step) * getCycleMs(light));
    const offset = index * BYTES_PER_PIXEL;
    return Math.max(...pixels.subarray(offset, offset + 3)) / 0xff;
  });
}
