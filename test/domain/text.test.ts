import { createCopyName, formatDuration, getNameError, matchesQuery } from '../../src/domain/text';

it.each([
  ['', 'Enter a name'],
  [' \t', 'Enter a name'],
  ['a', null],
  [` ${'a'.repeat(24)} `, null],
  ['🌙'.repeat(24), null],
  ['🌙'.repeat(25), 'Use at most 24 characters'],
])('gives the name %j the error %j', (name, expectedError) => {
  expect(getNameError(name)).toBe(expectedError);
});

it('truncates a copy name at a code point to stay within 24', () => {
  expect(createCopyName('🌙'.repeat(24), [])).toBe(`${'🌙'.repeat(22)} 2`);
});

it.each([
  ['Crème Brûlée', 'creme BRULEE', true],
  ['Rose', 'rosé', true],
  ['Static Blue', '  blue  static ', true],
  ['Driver’s Choice', "driver's", true],
  ['Static Blue', '.*', false],
  ['Static Blue', 'static red', false],
])('matches %j against the query %j: %j', (text, query, expectedMatch) => {
  expect(matchesQuery(text, query)).toBe(expectedMatch);
});

it.each([
  [45, '45 s'],
  [120, '2 min'],
  [135, '2 min 15 s'],
])('formats %i seconds as %j', (durationSec, expectedText) => {
  expect(formatDuration(durationSec)).toBe(expectedText);
});
