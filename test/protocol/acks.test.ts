import { createSimulatedController } from '../../dev/simulator/controllers';
import { parseCapsAck, parseErrorAck } from '../../src/protocol/acks';

function createCapsAck(fields) {
  return { ...createSimulatedController().receiveFromOtherPhone({ op: 'caps' }), ...fields };
}

function parseAuthError(fields) {
  return parseErrorAck('auth', { op: 'ack', seq: 1, status: 'err', ...fields });
}

it('skips the unknown keys of a caps ack', () => {
  expect(parseCapsAck(createCapsAck({ voltage: 12 }))).toEqual(parseCapsAck(createCapsAck()));
});

it.each([
  [{ firmware: 'latest' }, 'incompatible'],
  [{ capabilities: {} }, 'incompatible'],
  [{ protocolVersion: 2, capabilities: {} }, 'app_outdated'],
])('rejects a caps ack with %j as %s', (fields, code) => {
  expect(() => parseCapsAck(createCapsAck(fields))).toThrow(expect.objectContaining({ code }));
});

it('reads the message and the delay of a lockout', () => {
  const error = parseAuthError({ code: 'locked', message: 'Locked', retryAfterSec: 300 });

  expect(error.details).toEqual({ reason: 'Locked', retryAfterSec: 300 });
});

it('keeps the code of an err ack that has an invalid field', () => {
  const { code, details } = parseAuthError({ code: 'wrong_code', remainingAttemptCount: 'two' });

  expect({ code, details }).toEqual({ code: 'wrong_code', details: {} });
});
