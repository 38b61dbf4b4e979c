import {
  TEST_PAIRING_CODE,
  createSimulatedControllers,
} from '../../../../dev/simulator/controllers';
import { connectPhone } from '../../../support/simulator';

const WRONG_CODE = '999999';

let controller, phone;

const sendCode = (pin, sender = phone) => sender.sendCommand({ op: 'auth', pin });

function restartAndReconnect() {
  controller.powerOff();
  controller.powerOn();
  phone = connectPhone(controller);
}

beforeEach(() => {
  controller = createSimulatedControllers().coded;
  phone = connectPhone(controller);
});

it('answers only caps and auth before authorization', () => {
  expect(phone.sendCommand({ op: 'caps' })).toMatchObject({ authRequired: true });
  expect(phone.sendCommand({ op: 'state' }).code).toBe('unauthorized');
});

it('notifies no state to an unauthorized phone', () => {
  controller.receiveFromOtherPhone({ op: 'bri', bri: 10 });
  expect(phone.frames).toEqual([]);
});

it('keeps a phone authorized across power loss', () => {
  sendCode(TEST_PAIRING_CODE);
  restartAndReconnect();
  const ack = phone.sendCommand({ op: 'caps' });
  expect(ack).toMatchObject({ hasPairingCode: true, authRequired: false });
});

it('counts wrong codes across ops and connections', () => {
  sendCode(TEST_PAIRING_CODE);
  phone.sendCommand({ op: 'pin_clear', currentPin: WRONG_CODE });
  phone.sendCommand({ op: 'pin_set', pin: '111111', currentPin: WRONG_CODE });
  restartAndReconnect();
  expect(sendCode(WRONG_CODE)).toMatchObject({ code: 'wrong_code', remainingAttemptCount: 2 });
});

it('resets the count on a correct code', () => {
  [WRONG_CODE, TEST_PAIRING_CODE].forEach((pin) => sendCode(pin));
  expect(sendCode(WRONG_CODE).remainingAttemptCount).toBe(4);
});

it('locks code entry for 300 s at the fifth wrong code', () => {
  const acks = Array.from({ length: 5 }, () => sendCode(WRONG_CODE));
  expect(acks[4]).toMatchObject({ code: 'locked', retryAfterSec: 300 });
  jest.advanceTimersByTime(299_000);
  expect(sendCode(TEST_PAIRING_CODE)).toMatchObject({ code: 'locked', retryAfterSec: 1 });
  jest.advanceTimersByTime(1_000);
  expect(sendCode(TEST_PAIRING_CODE).status).toBe('ok');
});

it('revokes only the other phones on pin_set', () => {
  const otherPhone = connectPhone(controller, 'phone-2');
  [phone, otherPhone].forEach((sender) => sendCode(TEST_PAIRING_CODE, sender));
  phone.sendCommand({ op: 'pin_set', pin: '111111', currentPin: TEST_PAIRING_CODE });
  expect(phone.sendCommand({ op: 'state' }).status).toBe('ok');
  expect(otherPhone.sendCommand({ op: 'state' }).code).toBe('unauthorized');
});

it('requires currentPin to change a code', () => {
  sendCode(TEST_PAIRING_CODE);
  expect(phone.sendCommand({ op: 'pin_set', pin: '111111' }).code).toBe('invalid_request');
});

it('accepts every phone after pin_clear', () => {
  sendCode(TEST_PAIRING_CODE);
  phone.sendCommand({ op: 'pin_clear', currentPin: TEST_PAIRING_CODE });
  const ack = connectPhone(controller, 'phone-2').sendCommand({ op: 'caps' });
  expect(ack).toMatchObject({ hasPairingCode: false, authRequired: false });
});
