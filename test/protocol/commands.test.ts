import { getNextSeq } from '../../src/protocol/commands';

it('wraps seq from 65535 to 1', () => {
  expect([65_534, 65_535].map(getNextSeq)).toEqual([65_535, 1]);
});
