import { patternSchema } from '../../../src/domain/patterns/pattern';
import { samplePatternLevels } from '../../../src/domain/patterns/samplePattern';
import { createLight } from './harness';

const sampleWhiteLight = (pattern, fields) =>
  samplePatternLevels(createLight(pattern, { colours: ['#FFFFFF'], ...fields }), 7);

describe('samplePatternLevels', () => {
  it('returns full levels for a static light of any brightness', () => {
    expect(sampleWhiteLight('static', { brightness: 5 })).toEqual([1, 1, 1, 1, 1, 1, 1]);
  });

  it.each([1, 3, 7, 10])('alternates for a strobe at speed %i', (speed) => {
    expect(sampleWhiteLight('strobe', { speed, runTimeSec: 1 })).toEqual([1, 0, 1, 0, 1, 0, 1]);
  });

  it('returns a different row for each pattern', () => {
    const rows = patternSchema.options.map((pattern) =>
      samplePatternLevels(createLight(pattern), 7),
    );
    expect(new Set(rows.map(String)).size).toBe(rows.length);
  });

  it.each(patternSchema.options)('has a bright sample for %s', (pattern) => {
    expect(Math.max(...sampleWhiteLight(pattern))).toBeGreaterThan(0.8);
  });
});
