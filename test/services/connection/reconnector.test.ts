import {
  getFrames,
  restartServices,
  startConnectedServices,
  startServices,
} from '../../support/services';
import { advanceTimers, captureError } from '../../support/timers';

function getConnectionState({ stores }) {
  return stores.connection.getState().state;
}

it('neither reads nor requests Bluetooth access at a first launch', async () => {
  const bluetoothAccess = { getStatus: jest.fn(), requestAccess: jest.fn(), onStatusChange() {} };

  await startServices({ bluetoothAccess });

  expect(bluetoothAccess.getStatus).not.toHaveBeenCalled();
  expect(bluetoothAccess.requestAccess).not.toHaveBeenCalled();
});

it('reconnects at launch without a permission request', async () => {
  const harness = await restartServices(await startConnectedServices());

  expect(getConnectionState(harness)).toBe('connected');
  expect(harness.bluetoothAccess.getRequestCount()).toBe(0);
});

it('backs off from 1 s to 8 s', async () => {
  const { controller, link } = await startConnectedServices();
  controller.setFault('caps', { kind: 'error', code: 'busy' });
  const startedAtMs = Date.now();
  const attemptTimesMs = [];
  const connect = link.connect;
  link.connect = (controllerId) => {
    attemptTimesMs.push(Date.now() - startedAtMs);
    return connect(controllerId);
  };

  link.dropLink();
  await advanceTimers(25_000);

  expect(attemptTimesMs).toEqual([1_000, 3_000, 7_000, 15_000, 23_000]);
});

it('shows neither a state change nor a toast for failed attempts', async () => {
  const { controller, stores, notifier } = await startConnectedServices();
  const states = [];
  stores.connection.subscribe(({ state }) => states.push(state));

  controller.powerOff();
  await advanceTimers(60_000);
  controller.powerOn();
  await advanceTimers(9_000);

  expect(states).toEqual(['disconnected', 'connected']);
  expect(notifier.notices).toEqual([]);
});

it('makes no attempt in the background', async () => {
  const harness = await startConnectedServices();

  harness.lifecycle.setForeground(false);
  harness.link.dropLink();
  await advanceTimers(60_000);

  expect(getConnectionState(harness)).toBe('disconnected');
});

it('reconnects on return to the foreground', async () => {
  const harness = await startConnectedServices();
  harness.lifecycle.setForeground(false);
  harness.link.dropLink();

  harness.lifecycle.setForeground(true);
  await advanceTimers();

  expect(getConnectionState(harness)).toBe('connected');
});

it('reconnects as soon as Bluetooth comes on', async () => {
  const harness = await startConnectedServices();
  harness.bluetoothAccess.setStatus('bluetooth_off');
  await advanceTimers(20_000);

  harness.bluetoothAccess.setStatus('ready');
  await advanceTimers();

  expect(getConnectionState(harness)).toBe('connected');
});

it.each(['disconnectController', 'forgetController', 'cancelConnection'])(
  'stops after %s',
  async (method) => {
    const harness = await startConnectedServices();

    await harness.services.connection[method](harness.controller.id);
    await advanceTimers(60_000);

    expect(getConnectionState(harness)).toBe('disconnected');
  },
);

it('stays in the error state after a timeout until a connection succeeds', async () => {
  const { services, stores, controller } = await startConnectedServices();
  const states = [];
  stores.connection.subscribe(({ state }) => states.push(state));
  controller.setFault('power', { kind: 'dropAck' });
  controller.setFault('caps', { kind: 'dropAck', count: 4 });

  captureError(services.lighting.setPower(true));
  await advanceTimers(40_000);

  expect(states).toEqual(['error', 'connected']);
});

it('does not replay a command that the link loss interrupted', async () => {
  const { services, controller, link } = await startConnectedServices();
  controller.setFault('power', { kind: 'dropAck', count: 1 });
  captureError(services.lighting.setPower(true));

  link.dropLink();
  await advanceTimers(10_000);

  expect(getFrames(controller, 'power')).toHaveLength(1);
});

it('returns to the current controller when the code prompt of a new one is cancelled', async () => {
  const harness = await startConnectedServices();
  await harness.services.connection.connectController(harness.controllers.coded);

  harness.services.connection.cancelConnection();
  await advanceTimers(1_000);

  expect(getConnectionState(harness)).toBe('connected');
});

it('returns to the current controller when the error of a new one is dismissed', async () => {
  const harness = await startConnectedServices();
  harness.controllers.old.setFault('caps', { kind: 'error', code: 'busy' });
  await captureError(harness.services.connection.connectController(harness.controllers.old));

  harness.services.connection.dismissError();
  await advanceTimers(1_000);

  expect(getConnectionState(harness)).toBe('connected');
});
