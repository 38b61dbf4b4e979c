import { SEGMENT_DURATION_SEC_RANGE, parseInteger } from '../../src/domain/limits';

it.each([
  ['1', 1],
  [' 600 ', 600],
  ['007', 7],
  ['0', null],
  ['601', null],
  ['', null],
  ['1.5', null],
  ['1e2', null],
  ['-5', null],
])('parses the duration %j as %j', (text, expectedValue) => {
  expect(parseInteger(text, SEGMENT_DURATION_SEC_RANGE)).toBe(expectedValue);
});
