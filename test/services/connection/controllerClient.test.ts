import { createStandIns } from '../../../dev/standIns/createStandIns';
import { waitMs } from '../../../src/domain/waiting';
import { createControllerClient } from '../../../src/services/connection/controllerClient';
import { advanceTimers, captureError } from '../../support/timers';

const POWER_ON = { op: 'power', on: true };

async function connectClient(createLinkOverrides = () => ({})) {
  const { link, controllers } = createStandIns();
  await link.connect(controllers.full.id);
  const client = createControllerClient({ ...link, ...createLinkOverrides(link) });
  return { client, controller: controllers.full, frames: controllers.full.receivedFrames };
}

function sendDragUpdate(client, bri) {
  return client.sendCommand({ op: 'bri', bri }, { coalesceKey: 'brightness' });
}

it('numbers commands from 1', async () => {
  const { client, frames } = await connectClient();

  await Promise.all([client.sendCommand(POWER_ON), client.sendCommand(POWER_ON)]);

  expect(frames.map(({ seq }) => seq)).toEqual([1, 2]);
});

it('keeps one command in flight', async () => {
  const { client, controller, frames } = await connectClient();
  controller.setFault('power', { kind: 'delay', delayMs: 100 });

  client.sendCommand(POWER_ON);
  client.sendCommand({ op: 'state' });
  await advanceTimers(99);

  expect(frames.map(({ op }) => op)).toEqual(['power']);
});

it('does not retry before 3000 ms', async () => {
  const { client, controller, frames } = await connectClient();
  controller.setFault('power', { kind: 'dropAck' });

  client.sendCommand(POWER_ON);
  await advanceTimers(2_999);

  expect(frames).toHaveLength(1);
});

it('retries once with the same seq when no ack arrives within 3000 ms', async () => {
  const { client, controller, frames } = await connectClient();
  controller.setFault('power', { kind: 'dropAck', count: 1 });

  const ack = client.sendCommand(POWER_ON);
  await advanceTimers(3_000);

  expect(frames.map(({ seq }) => seq)).toEqual([1, 1]);
  await expect(ack).resolves.toMatchObject({ status: 'ok' });
});

it('rejects the command and the queue after the second timeout', async () => {
  const { client, controller, frames } = await connectClient();
  controller.setFault('power', { kind: 'dropAck' });

  const errors = [POWER_ON, { op: 'state' }].map((command) =>
    captureError(client.sendCommand(command)),
  );
  await advanceTimers(6_000);

  expect(frames.map(({ op }) => op)).toEqual(['power', 'power']);
  expect(await Promise.all(errors)).toMatchObject([
    { code: 'ack_timeout' },
    { code: 'ack_timeout' },
  ]);
});

it('starts the timeout when the write ends', async () => {
  const send = jest.fn(() => waitMs(2_000));
  const { client } = await connectClient(() => ({ send }));

  client.sendCommand(POWER_ON);
  await advanceTimers(4_999);

  expect(send).toHaveBeenCalledTimes(1);
});

it('retries a frame whose write failed', async () => {
  const { client } = await connectClient((link) => ({
    send: jest.fn(link.send).mockRejectedValueOnce(new Error('Write failed')),
  }));

  const ack = client.sendCommand(POWER_ON);
  await advanceTimers(3_000);

  await expect(ack).resolves.toMatchObject({ status: 'ok' });
});

it('does not retry an err ack', async () => {
  const { client, controller, frames } = await connectClient();
  controller.setFault('power', { kind: 'error', code: 'busy' });

  const error = captureError(client.sendCommand(POWER_ON));
  await advanceTimers(6_000);

  expect(await error).toMatchObject({ code: 'busy' });
  expect(frames).toHaveLength(1);
});

it('treats an unknown error code as a general failure', async () => {
  const { client, controller } = await connectClient();
  controller.setFault('power', { kind: 'error', code: 'overheated' });

  await expect(client.sendCommand(POWER_ON)).rejects.toMatchObject({ code: 'command_failed' });
});

it('replaces an unsent drag update with the newer one', async () => {
  const { client, frames } = await connectClient();

  await Promise.all([10, 20, 30, 40].map((bri) => sendDragUpdate(client, bri)));

  expect(frames.map(({ bri }) => bri)).toEqual([10, 40]);
});

it('does not coalesce drag updates across another command', async () => {
  const { client, frames } = await connectClient();

  await Promise.all([
    sendDragUpdate(client, 10),
    sendDragUpdate(client, 20),
    client.sendCommand(POWER_ON),
    sendDragUpdate(client, 30),
  ]);

  expect(frames.map(({ op, bri }) => bri ?? op)).toEqual([10, 20, 'power', 30]);
});
