import { getNextStepMs, getZoneLights } from '../../../src/domain/combos/timeline';
import { createStaticLight } from '../../../src/domain/effects/light';

const BLUE = createStaticLight('#0000FF');
const RED = createStaticLight('#FF0000');
const SEGMENTS = [
  { light: BLUE, zones: ['grille'], durationSec: 2 },
  { light: RED, zones: ['underglow'], durationSec: 3 },
];

it('leaves a zone dark until its first segment', () => {
  expect(Object.keys(getZoneLights(SEGMENTS, 1_999))).toEqual(['grille']);
});

it('keeps a zone running while a segment changes another', () => {
  expect(getZoneLights(SEGMENTS, 2_000)).toEqual({
    grille: { light: BLUE, segmentIndex: 0, elapsedMs: 2_000 },
    underglow: { light: RED, segmentIndex: 1, elapsedMs: 0 },
  });
});

it('keeps a zone running across the end of the loop', () => {
  expect(getZoneLights(SEGMENTS, 5_500)).toMatchObject({
    grille: { elapsedMs: 500 },
    underglow: { elapsedMs: 3_500 },
  });
});

it('starts endless segments together', () => {
  const segments = SEGMENTS.map((segment) => ({ ...segment, durationSec: Infinity }));

  expect(Object.keys(getZoneLights(segments, 0))).toEqual(['grille', 'underglow']);
});

it.each([
  [0, 2_000],
  [2_000, 5_000],
  [4_999.5, 5_000],
  [5_000, 7_000],
])('finds the step after %d ms at %d ms', (elapsedMs, expectedStepMs) => {
  expect(getNextStepMs(SEGMENTS, elapsedMs)).toBe(expectedStepMs);
});
