import { colord } from 'colord';
import { z } from 'zod';

export const BLACK = '#000000';

export const hexColourSchema = z
  .string()
  .regex(/^#[0-9a-f]{6}$/i)
  .toUpperCase();

export const COLOUR_FAMILIES = [
  'red',
  'orange',
  'yellow',
  'green',
  'cyan',
  'blue',
  'purple',
  'white',
  'multi',
] as const;
export type ColourFamily = (typeof COLOUR_FAMILIES)[number];

/** Each family spans the hues from the previous entry's `endHue` up to its own, in degrees. */
const HUE_FAMILIES: { endHue: number; family: ColourFamily }[] = [
  { endHue: 14, family: 'red' },
  { endHue: 43, family: 'orange' },
  { endHue: 70, family: 'yellow' },
  { endHue: 165, family: 'green' },
  { endHue: 202, family: 'cyan' },
  { endHue: 252, family: 'blue' },
  { endHue: 335, family: 'purple' },
];
const MAX_WHITE_SATURATION = 25;

function getSingleColourFamily(colour: string): ColourFamily {
  const { h: hue, s: saturation } = colord(colour).toHsv();
  if (saturation <= MAX_WHITE_SATURATION) return 'white';
  return HUE_FAMILIES.find(({ endHue }) => hue < endHue)?.family ?? 'red';
}

/** White and black are neutral: next to one other family, they do not make an effect `multi`. */
export function getColourFamily(colours: readonly string[]): ColourFamily {
  const families = new Set(colours.map(getSingleColourFamily));
  families.delete('white');
  if (families.size > 1) return 'multi';
  return [...families][0] ?? 'white';
}

/** Accepts 3 or 6 hex digits, with or without `#` and surrounding spaces. */
export function parseHexColour(text: string): string | null {
  const digits = /^#?([0-9a-f]{3}|[0-9a-f]{6})$/i.exec(text.trim())?.[1];
  return digits ? colord(`#${digits}`).toHex().toUpperCase() : null;
}
