import { BUILT_IN_EFFECTS } from '../../../src/data/effects/builtInEffects';
import { COLOUR_FAMILIES, getColourFamily } from '../../../src/domain/effects/colour';
import { LIGHTS_OFF_EFFECT_ID, effectRecordSchema } from '../../../src/domain/effects/effect';
import { patternSchema } from '../../../src/domain/patterns/pattern';

const getNames = (predicate) => BUILT_IN_EFFECTS.filter(predicate).map(({ name }) => name);
const getFamilies = ({ colours }) => colours.map((colour) => getColourFamily([colour]));

describe('BUILT_IN_EFFECTS', () => {
  it('has at least 120 effects, of which 24 are official and 12 are boot effects', () => {
    expect(BUILT_IN_EFFECTS.length).toBeGreaterThanOrEqual(120);
    expect(getNames(({ category }) => category === 'official').length).toBeGreaterThanOrEqual(24);
    expect(getNames(({ category }) => category === 'boot').length).toBeGreaterThanOrEqual(12);
  });

  it('contains only records that pass the effect schema', () => {
    expect(getNames((effect) => !effectRecordSchema.safeParse(effect).success)).toEqual([]);
  });

  it.each([
    ['id', ({ id }) => id],
    ['name', ({ name }) => name],
    ['pattern and colours', ({ pattern, colours }) => `${pattern} ${colours}`],
  ])('has no duplicate %s', (_, getKey) => {
    expect(new Set(BUILT_IN_EFFECTS.map(getKey)).size).toBe(BUILT_IN_EFFECTS.length);
  });

  it('covers every colour family', () => {
    const families = new Set(BUILT_IN_EFFECTS.map(({ colourFamily }) => colourFamily));
    expect(families).toEqual(new Set(COLOUR_FAMILIES));
  });

  it('covers every pattern', () => {
    const patterns = new Set(BUILT_IN_EFFECTS.map(({ pattern }) => pattern));
    expect(patterns).toEqual(new Set(patternSchema.options));
  });

  it('marks exactly the boot category as boot-only', () => {
    expect(getNames(({ category, bootOnly }) => bootOnly !== (category === 'boot'))).toEqual([]);
  });

  it('gives every strobe a run time', () => {
    expect(getNames(({ pattern, runTimeSec }) => pattern === 'strobe' && !runTimeSec)).toEqual([]);
  });

  it('has a black effect for darkening a zone', () => {
    expect(BUILT_IN_EFFECTS).toContainEqual(
      expect.objectContaining({
        id: LIGHTS_OFF_EFFECT_ID,
        pattern: 'static',
        colours: ['#000000'],
      }),
    );
  });

  it('has no strobe in an emergency colour', () => {
    const emergencyFamilies = ['red', 'blue', 'cyan', 'orange', 'yellow'];
    const isEmergencyStrobe = (effect) =>
      effect.pattern === 'strobe' &&
      getFamilies(effect).some((family) => emergencyFamilies.includes(family));
    expect(getNames(isEmergencyStrobe)).toEqual([]);
  });

  it('combines red with blue only within a spectrum of at least 4 colours', () => {
    const isRedAndBlue = (effect) => {
      const families = getFamilies(effect);
      return families.includes('red') && families.includes('blue') && families.length < 4;
    };
    expect(getNames(isRedAndBlue)).toEqual([]);
  });
});
