import { patternSchema } from '../../../src/domain/patterns/pattern';
import { createInstants, createLight, renderPixels } from './harness';

const STEP_MS = 10;
const INSTANTS_MS = createInstants(8000, STEP_MS);
/** WCAG 2.3.1: a flash is a pair of opposing changes of at least 10% of the maximum luminance. */
const MIN_CHANGE = 0.1;

const [WHITE, BLACK] = ['#FFFFFF', '#000000'];
/** Alternating white and black gives the most luminance changes that a list of colours can. */
const WORST_CASE_COLOURS = [
  [WHITE],
  [WHITE, BLACK],
  [WHITE, BLACK, WHITE, BLACK, WHITE],
  [WHITE, BLACK, WHITE, BLACK, WHITE, BLACK],
  [BLACK, WHITE, BLACK, WHITE, BLACK, WHITE],
];

/** Returns the time of each change that opposes the previous one. */
function findChangesMs(luminances) {
  const changesMs = [];
  let direction = 0;
  let [low, high] = [luminances[0], luminances[0]];
  luminances.forEach((luminance, index) => {
    if (luminance < low) low = luminance;
    if (luminance > high) high = luminance;
    const isRise = direction <= 0 && luminance - low >= MIN_CHANGE;
    const isFall = direction >= 0 && high - luminance >= MIN_CHANGE;
    if (!isRise && !isFall) return;
    changesMs.push(index * STEP_MS);
    direction = isRise ? 1 : -1;
    [low, high] = [luminance, luminance];
  });
  return changesMs;
}

function getMaxFlashesPerSecond(luminances) {
  const changesMs = findChangesMs(luminances);
  const countFlashes = (startMs) =>
    changesMs.filter((timeMs) => timeMs >= startMs && timeMs < startMs + 1000).length / 2;
  return Math.max(0, ...changesMs.map(countFlashes));
}

/** Measures each LED twice: with a screen's gamma, and as a strip without gamma correction. */
function measureFlashRates(light, count) {
  const sequence = INSTANTS_MS.map((elapsedMs) => renderPixels(light, { count, elapsedMs }));
  return sequence[0].flatMap((_, index) =>
    [1, 2.2].map((gamma) =>
      getMaxFlashesPerSecond(sequence.map((leds) => (leds[index][0] / 255) ** gamma)),
    ),
  );
}

describe('the flash rate', () => {
  it('is measured as 4 for a 4 Hz square wave', () => {
    expect(getMaxFlashesPerSecond(INSTANTS_MS.map((timeMs) => Number(timeMs % 250 < 120)))).toBe(4);
  });

  it.each(patternSchema.options)(
    'of %s is at most 3 a second on every LED at speed 10',
    (pattern) => {
      const rates = WORST_CASE_COLOURS.flatMap((colours) =>
        [1, 2, 61].flatMap((count) =>
          measureFlashRates(createLight(pattern, { colours, speed: 10 }), count),
        ),
      );
      expect(Math.max(...rates)).toBeLessThanOrEqual(3);
    },
  );
});
