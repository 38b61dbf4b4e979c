import { getColourFamily, parseHexColour } from '../../../src/domain/effects/colour';

it.each([
  ['ff0040', '#FF0040'],
  ['#F04', '#FF0044'],
  ['  #ff0040\n', '#FF0040'],
  ['#ff00', null],
  ['#ff004080', null],
  ['red', null],
  ['', null],
])('parses the hex entry %j as %j', (text, expectedColour) => {
  expect(parseHexColour(text)).toBe(expectedColour);
});

it.each([
  [['#FF0000'], 'red'],
  [['#FF0040'], 'red'],
  [['#FF8000'], 'orange'],
  [['#FFFF00'], 'yellow'],
  [['#00FF00'], 'green'],
  [['#00FFFF'], 'cyan'],
  [['#0000FF'], 'blue'],
  [['#8000FF'], 'purple'],
  [['#FFF4E5'], 'white'],
  [['#FFFFFF', '#0000FF', '#000000'], 'blue'],
  [['#FF0000', '#00FF00'], 'multi'],
])('puts %j in the family %s', (colours, expectedFamily) => {
  expect(getColourFamily(colours)).toBe(expectedFamily);
});
