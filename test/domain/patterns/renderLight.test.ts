import {
  getOneShotDurationSec,
  isOneShotPattern,
  patternSchema,
} from '../../../src/domain/patterns/pattern';
import { createPixelBuffer } from '../../../src/domain/patterns/pixelBuffer';
import { parseLight, renderLight } from '../../../src/domain/patterns/renderLight';
import { createInstants, createLight, renderPixels } from './harness';

const PATTERNS = patternSchema.options;
const INSTANTS_MS = createInstants(4000, 230);

function renderSequence(light, options) {
  return INSTANTS_MS.map((elapsedMs) => renderPixels(light, { ...options, elapsedMs }));
}

describe.each(PATTERNS)('the %s pattern', (pattern) => {
  const light = createLight(pattern);

  describe.each([1, 2, 300])('on %i LEDs', (count) => {
    it('lights every LED at some instant', () => {
      const sequence = renderSequence(light, { count });
      const isEverLit = (_, index) => sequence.some((leds) => Math.max(...leds[index]) > 40);
      expect(sequence[0].filter(isEverLit)).toHaveLength(count);
    });

    it(pattern === 'static' ? 'is constant over time' : 'changes over time', () => {
      const distinctImages = new Set(renderSequence(light, { count }).map(String));
      expect(distinctImages.size > 1).toBe(pattern !== 'static');
    });

    it('is mirrored on a reversed strip', () => {
      const expected = renderSequence(light, { count }).map((leds) => String(leds.reverse()));
      expect(renderSequence(light, { count, reversed: true }).map(String)).toEqual(expected);
    });

    it.each([false, true])('writes exactly the LEDs of its range when reversed=%s', (reversed) => {
      const pixels = createPixelBuffer(count + 2);
      renderLight(pixels, { offset: 1, count, reversed }, parseLight(light), 700);
      const alphas = [...pixels.filter((_, index) => index % 4 === 3)];
      expect(alphas).toEqual([0, ...Array(count).fill(255), 0]);
    });
  });

  it('draws only with the colours of the light', () => {
    const leds = renderSequence({ ...light, colours: ['#00FF00'] }, { count: 30 }).flat();
    const peaks = [0, 1, 2].map((channel) => Math.max(...leds.map((led) => led[channel])));
    expect(peaks.map((peak) => Math.round(peak / 255))).toEqual([0, 1, 0]);
  });

  it('scales with brightness', () => {
    const fullValues = renderSequence(light, { count: 30 }).flat(2);
    const halfValues = renderSequence({ ...light, brightness: 50 }, { count: 30 }).flat(2);
    const errors = halfValues.map((value, index) => Math.abs(value - fullValues[index] / 2));
    expect(Math.max(...errors)).toBeLessThanOrEqual(1);
  });

  it('differs from every other pattern by a mean of at least 5% of full scale', () => {
    const values = renderSequence(light, { count: 30 }).flat(2);
    const getMeanDifference = (otherPattern) =>
      renderSequence(createLight(otherPattern), { count: 30 })
        .flat(2)
        .reduce((total, value, index) => total + Math.abs(value - values[index]), 0) /
      values.length;
    expect(PATTERNS.filter((other) => getMeanDifference(other) < 0.05 * 255)).toEqual([pattern]);
  });
});

describe.each(PATTERNS.filter(isOneShotPattern))('the one-shot %s pattern', (pattern) => {
  const light = createLight(pattern);

  it('starts dark', () => {
    expect(new Set(renderPixels(light, { count: 30 }).flat())).toEqual(new Set([0]));
  });

  it.each([0, 60_000])('holds the full gradient %i ms after its duration', (delayMs) => {
    const elapsedMs = getOneShotDurationSec(light.speed) * 1000 + delayMs;
    expect(renderPixels(light, { count: 30, elapsedMs })).toEqual(
      renderPixels(createLight('static'), { count: 30 }),
    );
  });
});

describe('renderLight', () => {
  it('spreads the colours of a static light as a gradient', () => {
    expect(renderPixels(createLight('static'), { count: 2 })).toEqual([
      [191, 0, 63],
      [63, 0, 191],
    ]);
  });

  it.each(['breathe', 'strobe'])('holds the first colour after the run time of %s', (pattern) => {
    const light = createLight(pattern, { runTimeSec: 3 });
    const red = [255, 0, 0];
    expect(renderPixels(light, { count: 2, elapsedMs: 2999 })).not.toEqual([red, red]);
    expect(renderPixels(light, { count: 2, elapsedMs: 3000 })).toEqual([red, red]);
  });

  it('runs twice as fast at twice the speed', () => {
    expect(renderPixels(createLight('comet', { speed: 8 }), { count: 30, elapsedMs: 400 })).toEqual(
      renderPixels(createLight('comet', { speed: 4 }), { count: 30, elapsedMs: 800 }),
    );
  });
});
