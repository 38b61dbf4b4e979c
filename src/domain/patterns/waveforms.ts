const FULL_TURN = 2 * Math.PI;

/** Returns the fractional part, from 0 to 1, for a negative `value` too. */
export function getFraction(value: number): number {
  'worklet';
  return value - Math.floor(value);
}

export function clampLevel(level: number): number {
  'worklet';
  if (level < 0) return 0;
  return level > 1 ? 1 : level;
}

/** Returns 1 at each integer `phase` and 0 halfway between two integers. */
export function getRaisedCosine(phase: number): number {
  'worklet';
  return 0.5 + 0.5 * Math.cos(FULL_TURN * phase);
}

/** Hashes the integer `seed` to a value from 0 to 1, so that every device draws the same noise. */
export function getNoise(seed: number): number {
  'worklet';
  const product = Math.imul(seed + 1, 0x2c1b3c6d);
  return (Math.imul(product ^ (product >>> 15), 0x297a2d39) >>> 16) / 0x10000;
}
