import type { Light } from '../effects/light';
import type { LedRange } from '../vehicle/ledRange';
import { renderBreathe } from './looping/breathe';
import { renderChase } from './looping/chase';
import { renderComet } from './looping/comet';
import { renderCrossover } from './looping/crossover';
import { renderFade } from './looping/fade';
import { renderFlicker } from './looping/flicker';
import { renderRainbow } from './looping/rainbow';
import { renderRipple } from './looping/ripple';
import { renderStatic } from './looping/static';
import { renderStrobe } from './looping/strobe';
import { renderSweep } from './looping/sweep';
import { renderTwinkle } from './looping/twinkle';
import { renderWave } from './looping/wave';
import { renderWipe } from './looping/wipe';
import { renderConverge } from './oneShot/converge';
import { renderDissolve } from './oneShot/dissolve';
import { renderFill } from './oneShot/fill';
import { renderUnfold } from './oneShot/unfold';
import { getOneShotDurationSec, isOneShotPattern, type Pattern } from './pattern';
import { BYTES_PER_PIXEL, type PixelBuffer, type Strip } from './pixelBuffer';

/** The duration of one cycle of a looping pattern at speed 1. */
const SLOWEST_CYCLE_MS = 10_000;

const PATTERN_RENDERERS: Record<Pattern, (strip: Strip, phase: number) => void> = {
  static: renderStatic,
  breathe: renderBreathe,
  strobe: renderStrobe,
  chase: renderChase,
  rainbow: renderRainbow,
  wave: renderWave,
  comet: renderComet,
  sweep: renderSweep,
  flicker: renderFlicker,
  twinkle: renderTwinkle,
  fade: renderFade,
  ripple: renderRipple,
  wipe: renderWipe,
  crossover: renderCrossover,
  fill: renderFill,
  unfold: renderUnfold,
  converge: renderConverge,
  dissolve: renderDissolve,
};

/** A light whose colours are 0xRRGGBB numbers, so that rendering parses no text. */
export interface ParsedLight extends Omit<Light, 'colours'> {
  colours: readonly number[];
}

export function parseLight({
  pattern,
  colours,
  brightness,
  speed,
  runTimeSec,
}: Light): ParsedLight {
  const parsedColours = colours.map((colour) => Number.parseInt(colour.slice(1), 16));
  return { pattern, colours: parsedColours, brightness, speed, runTimeSec };
}

/** Returns the time in which the phase advances by 1. A one-shot pattern ends at phase 1. */
export function getCycleMs({ pattern, speed }: Pick<Light, 'pattern' | 'speed'>): number {
  'worklet';
  return isOneShotPattern(pattern) ? getOneShotDurationSec(speed) * 1000 : SLOWEST_CYCLE_MS / speed;
}

/** Fills `range` of `pixels` with `light` as it is `elapsedMs` after its start. */
export function renderLight(
  pixels: PixelBuffer,
  range: LedRange,
  light: ParsedLight,
  elapsedMs: number,
): void {
  'worklet';
  const hasEnded = light.runTimeSec !== null && elapsedMs >= light.runTimeSec * 1000;
  const strip: Strip = {
    pixels,
    byteOffset: (range.reversed ? range.offset + range.count - 1 : range.offset) * BYTES_PER_PIXEL,
    byteStride: range.reversed ? -BYTES_PER_PIXEL : BYTES_PER_PIXEL,
    ledCount: range.count,
    colours: hasEnded ? light.colours.slice(0, 1) : light.colours,
    gain: light.brightness / 100,
  };
  PATTERN_RENDERERS[hasEnded ? 'static' : light.pattern](strip, elapsedMs / getCycleMs(light));
}
