import { z } from 'zod';

export const patternSchema = z.enum([
  'static',
  'breathe',
  'strobe',
  'chase',
  'rainbow',
  'wave',
  'comet',
  'sweep',
  'flicker',
  'twinkle',
  'fade',
  'ripple',
  'wipe',
  'crossover',
  'fill',
  'unfold',
  'converge',
  'dissolve',
]);
export type Pattern = z.infer<typeof patternSchema>;

export const PATTERN_LABELS: Record<Pattern, string> = {
  static: 'Steady',
  breathe: 'Breathing',
  strobe: 'Strobe',
  chase: 'Chase',
  rainbow: 'Rainbow',
  wave: 'Wave',
  comet: 'Comet',
  sweep: 'Sweep',
  flicker: 'Flicker',
  twinkle: 'Twinkle',
  fade: 'Fade',
  ripple: 'Ripple',
  wipe: 'Wipe',
  crossover: 'Crossover',
  fill: 'Fill',
  unfold: 'Unfold',
  converge: 'Converge',
  dissolve: 'Dissolve',
};

const ONE_SHOT_PATTERNS: readonly Pattern[] = ['fill', 'unfold', 'converge', 'dissolve'];

/** A one-shot pattern is a welcome animation: it plays once and holds its last frame. */
export function isOneShotPattern(pattern: Pattern): boolean {
  'worklet';
  return ONE_SHOT_PATTERNS.includes(pattern);
}

/** 6 s at speed 1, down to 2 s at speed 10. */
export function getOneShotDurationSec(speed: number): number {
  'worklet';
  return 7 - Math.ceil(speed / 2);
}

export function hasRunTime(pattern: Pattern): boolean {
  return pattern === 'breathe' || pattern === 'strobe';
}
