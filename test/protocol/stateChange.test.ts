import { getStateChange } from '../../src/protocol/stateChange';
import { createApplyCommand, createWireLight } from '../support/simulator';

const OK_ACK = { op: 'ack', seq: 1, status: 'ok' };
const COMBO_COMMAND = { op: 'apply', id: 'c_test', segments: [createWireLight()] };

it.each([
  ['an effect', createApplyCommand({ bri: 30 }), { on: true, itemId: 'e_test', brightness: 30 }],
  ['a combo', COMBO_COMMAND, { on: true, itemId: 'c_test' }],
  ['a combo step', { ...COMBO_COMMAND, merge: true }, null],
  ['a preview', { ...createApplyCommand(), previewSec: 10 }, null],
  ['power', { op: 'power', on: false }, { on: false }],
  ['brightness', { op: 'bri', bri: 0 }, { brightness: 0 }],
  ['a state request that lacks its fields', { op: 'state' }, null],
])('derives the state change from the ack of %s', (_, command, expectedChange) => {
  expect(getStateChange(command, OK_ACK)).toEqual(expectedChange);
});
