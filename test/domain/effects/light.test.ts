import { applyOverrides, createStaticLight } from '../../../src/domain/effects/light';

it.each([
  ['breathe', 90, 60],
  ['breathe', 0, 1],
  ['breathe', null, null],
  ['strobe', null, 10],
  ['chase', 20, null],
])('turns the run time of %s from %j into %j', (pattern, runTimeSec, expectedRunTimeSec) => {
  const light = { ...createStaticLight('#FFFFFF'), pattern, runTimeSec: 5 };

  expect(applyOverrides(light, { runTimeSec }).runTimeSec).toBe(expectedRunTimeSec);
});
