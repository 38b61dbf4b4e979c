import { createHash } from 'node:crypto';
import { createSimulatedController } from '../../../../dev/simulator/controllers';
import { connectPhone } from '../../../support/simulator';

const IMAGE = Uint8Array.from({ length: 2_500 }, (_, index) => index % 251);
const BEGIN_COMMAND = {
  op: 'fw_begin',
  hardwareId: 'pl-200',
  version: '2.2.0',
  sizeBytes: IMAGE.length,
  sha256: createHash('sha256').update(IMAGE).digest('hex'),
};

let controller, phone;

function sendChunk(offset, sizeBytes = 1_024) {
  const data = Buffer.from(IMAGE.subarray(offset, offset + sizeBytes)).toString('base64');
  return phone.sendCommand({ op: 'fw_chunk', offset, data });
}

const sendAllChunks = () => [2_048, 0, 1_024].forEach((offset) => sendChunk(offset));

beforeEach(() => {
  controller = createSimulatedController();
  phone = connectPhone(controller);
  phone.sendCommand(BEGIN_COMMAND);
});

it('installs an image whose chunks arrive out of order', () => {
  sendAllChunks();
  expect(phone.sendCommand({ op: 'fw_end' }).status).toBe('ok');
  jest.runAllTimers();
  expect(controller.getInstalledImage()).toEqual(IMAGE);
});

it.each([
  ['success', '2.2.0', true],
  ['rollback', '2.1.0', true],
  ['noReturn', '2.1.0', false],
])('restarts with outcome=%s into version %s', (outcome, expectedVersion, isAdvertising) => {
  controller.setRestartOutcome(outcome);
  sendAllChunks();
  phone.sendCommand({ op: 'fw_end' });
  jest.runAllTimers();
  expect(phone.onLinkLoss).toHaveBeenCalledTimes(1);
  expect(controller.getFirmwareVersion()).toBe(expectedVersion);
  expect(controller.isAdvertising()).toBe(isAdvertising);
});

it('accepts no command or connection between fw_end and the restart', () => {
  sendAllChunks();
  phone.sendCommand({ op: 'fw_end' });
  expect(phone.sendCommand({ op: 'caps' }).code).toBe('busy');
  expect(controller.isAdvertising()).toBe(false);
});

it('rejects an image with a missing chunk and does not restart', () => {
  [0, 2_048].forEach((offset) => sendChunk(offset));
  expect(phone.sendCommand({ op: 'fw_end' }).code).toBe('image_rejected');
  expect(jest.getTimerCount()).toBe(0);
});

it.each([
  [{ hardwareId: 'pl-100' }, 'image_rejected'],
  [{ sizeBytes: 8 * 1024 * 1024 + 1 }, 'limit_exceeded'],
  [{ sha256: 'abc' }, 'invalid_request'],
])('rejects fw_begin with %j as %s', (fields, expectedCode) => {
  expect(phone.sendCommand({ ...BEGIN_COMMAND, ...fields }).code).toBe(expectedCode);
});

it('rejects a chunk above chunkSizeBytes', () => {
  expect(sendChunk(0, 1_025).code).toBe('limit_exceeded');
});

it.each([BEGIN_COMMAND, { op: 'fw_abort' }])('discards the chunks on $op', (command) => {
  sendAllChunks();
  phone.sendCommand(command);
  expect(phone.sendCommand({ op: 'fw_end' }).status).toBe('err');
});

it('discards the chunks on disconnect', () => {
  sendAllChunks();
  phone.disconnect();
  expect(connectPhone(controller).sendCommand({ op: 'fw_end' }).code).toBe('invalid_request');
});
