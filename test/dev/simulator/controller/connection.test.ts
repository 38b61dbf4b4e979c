import { createSimulatedController } from '../../../../dev/simulator/controllers';
import { connectPhone, createApplyCommand } from '../../../support/simulator';

let controller, phone;

const sendBrightness = (bri, fields = {}) => phone.sendCommand({ op: 'bri', bri, ...fields });

beforeEach(() => {
  controller = createSimulatedController();
  phone = connectPhone(controller);
});

it('stops advertising while two phones are connected', () => {
  connectPhone(controller, 'phone-2');
  expect(controller.isAdvertising()).toBe(false);
});

it('notifies a state change to the other phone only', () => {
  const otherPhone = connectPhone(controller, 'phone-2');
  sendBrightness(30);
  expect(otherPhone.frames).toEqual([{ op: 'state', on: false, bri: 30, id: null }]);
  expect(phone.frames).toEqual([{ op: 'ack', seq: 1, status: 'ok' }]);
});

it('replies unsupported to an unknown op', () => {
  expect(phone.sendCommand({ op: 'toString' }).code).toBe('unsupported');
});

it('ignores unknown keys', () => {
  expect(sendBrightness(30, { fadeMs: 100 }).status).toBe('ok');
});

it('holds no timer during a preview', () => {
  phone.sendCommand(createApplyCommand({ previewSec: 10 }));
  expect(jest.getTimerCount()).toBe(0);
});

it('records only the latest 2000 frames', () => {
  for (let index = 0; index < 2_001; index++) sendBrightness(30);
  expect(controller.receivedFrames).toHaveLength(2_000);
  expect(controller.receivedFrames[0].seq).toBe(2);
});

describe('ack replay', () => {
  it.each([
    [15, 50],
    [16, 10],
  ])('after %i newer frames a repeated seq leaves bri=%i', (frameCount, expectedBrightness) => {
    sendBrightness(10);
    for (let index = 0; index < frameCount; index++) sendBrightness(50);
    expect(sendBrightness(10, { seq: 1 })).toEqual({ op: 'ack', seq: 1, status: 'ok' });
    expect(controller.getState().bri).toBe(expectedBrightness);
  });

  it('starts empty on a new connection', () => {
    sendBrightness(10);
    phone.disconnect();
    connectPhone(controller).sendCommand({ op: 'bri', bri: 20 });
    expect(controller.getState().bri).toBe(20);
  });
});

describe('faults', () => {
  it.each([
    [{ kind: 'dropFrame' }, undefined, 80],
    [{ kind: 'dropAck' }, undefined, 10],
    [{ kind: 'error', code: 'busy' }, { op: 'ack', seq: 1, status: 'err', code: 'busy' }, 80],
  ])('%j replies %j and leaves bri=%i', (fault, expectedAck, expectedBrightness) => {
    controller.setFault('bri', fault);
    expect(sendBrightness(10)).toEqual(expectedAck);
    expect(controller.getState().bri).toBe(expectedBrightness);
  });

  it('ends a fault after count frames', () => {
    controller.setFault('bri', { kind: 'error', code: 'busy', count: 2 });
    expect([1, 2, 3].map((bri) => sendBrightness(bri).status)).toEqual(['err', 'err', 'ok']);
  });

  it('keeps the order of frames behind a delayed frame', () => {
    controller.setFault('bri', { kind: 'delay', delayMs: 500 });
    sendBrightness(10);
    phone.sendCommand({ op: 'state' });
    jest.advanceTimersByTime(499);
    expect(phone.frames).toEqual([]);
    jest.advanceTimersByTime(1);
    expect(phone.frames).toMatchObject([{ seq: 1 }, { seq: 2, bri: 10 }]);
  });

  it('discards a delayed frame on power loss', () => {
    controller.setFault('bri', { kind: 'delay', delayMs: 500 });
    sendBrightness(10);
    controller.powerOff();
    expect(jest.getTimerCount()).toBe(0);
    expect(controller.getState().bri).toBe(80);
  });
});
