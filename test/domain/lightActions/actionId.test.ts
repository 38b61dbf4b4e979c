import { formatActionId, parseActionId } from '../../../src/domain/lightActions/actionId';

it.each([
  ['on', { kind: 'on' }],
  ['dimmer', { kind: 'dimmer' }],
  ['favorite:12', { kind: 'favorite', index: 11 }],
  ['slot:1', { kind: 'slot', index: 0 }],
  ['namedFavorite:c_a:1', { kind: 'namedFavorite', id: 'c_a:1' }],
])('formats and parses %s', (actionId, action) => {
  expect(formatActionId(action)).toBe(actionId);
  expect(parseActionId(actionId)).toEqual(action);
});

it.each(['', 'ON', 'on:1', 'slot', 'slot:0', 'slot:-1', 'slot:1.5', 'namedFavorite:', 'boot:1'])(
  'rejects "%s"',
  (actionId) => {
    expect(parseActionId(actionId)).toBeNull();
  },
);
