import type { Pattern } from '../../domain/patterns/pattern';

/** A released `id` never changes: favorites, combos, backups and controllers refer to it. */
export type EffectRow = [
  id: string,
  name: string,
  pattern: Pattern,
  speed: number,
  colours: string[],
];

export const SPECTRUM_COLOURS = ['#FF2D55', '#FFB020', '#19D96C', '#2D7CFF', '#B026FF'];
export const PASTEL_COLOURS = ['#FF8FB8', '#FFD580', '#8CF5B5', '#80C8FF', '#C79BFF'];
