export const KIB = 1024;
export const MIB = 1024 * KIB;

export const MAX_NAME_LENGTH = 24;
export const MAX_COLOUR_COUNT = 6;
export const MAX_SEGMENT_COUNT = 24;
export const MAX_COMBO_COUNT = 200;
export const MAX_CUSTOM_EFFECT_COUNT = 200;
export const MAX_ZONE_COUNT = 6;
export const CAR_SLOT_COUNT = 6;

export interface IntegerRange {
  min: number;
  max: number;
}

export const BRIGHTNESS_RANGE: IntegerRange = { min: 0, max: 100 };
export const SPEED_RANGE: IntegerRange = { min: 1, max: 10 };
export const RUN_TIME_SEC_RANGE: IntegerRange = { min: 1, max: 60 };
export const SEGMENT_DURATION_SEC_RANGE: IntegerRange = { min: 1, max: 600 };
export const LED_COUNT_RANGE: IntegerRange = { min: 1, max: 300 };

export function clampToRange(value: number, { min, max }: IntegerRange): number {
  return Math.min(max, Math.max(min, value));
}

/** Returns null unless `text` is a whole number within `range`, with any surrounding spaces. */
export function parseInteger(text: string, range: IntegerRange): number | null {
  if (!/^\d+$/.test(text.trim())) return null;
  const value = Number(text);
  return value >= range.min && value <= range.max ? value : null;
}
