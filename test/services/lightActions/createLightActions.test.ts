import { patchController } from '../../../src/domain/controller/controller';
import { ACTION_TIMEOUT_MS } from '../../../src/domain/lightActions/lightAction';
import { createVehicle } from '../../support/factories';
import { addFavorites, connectController, getFrames, getOps } from '../../support/services';
import { advanceTimers } from '../../support/timers';
import { launchInBackground, runAction, startBoundServices, startColdServices } from './harness';

const ON = { kind: 'on' };

it('runs an action that arrives before storage has loaded', async () => {
  const previousHarness = await startBoundServices();
  addFavorites(previousHarness, ['e_static_blue']);
  const harness = await launchInBackground(previousHarness);
  setTimeout(harness.finishLoading, 2_000);

  const result = await runAction(harness, { kind: 'favorite', index: 0 });

  expect(result).toEqual({ status: 'success', message: 'Static Blue applied' });
  expect(getOps(harness.controller)).toEqual(['caps', 'state', 'apply']);
});

it('makes five steps over one connection for five rapid brighter taps', async () => {
  const { controller, lightActionHost } = await startColdServices();
  controller.receiveFromOtherPhone({ op: 'bri', bri: 20 });
  controller.setFault('bri', { kind: 'delay', delayMs: 200 });

  for (let tapIndex = 0; tapIndex < 5; tapIndex++)
    lightActionHost.requestAction({ kind: 'brighter' });
  await advanceTimers(1_000);

  expect(getFrames(controller, 'bri').map(({ bri }) => bri)).toEqual([30, 40, 50, 60, 70]);
  expect(getFrames(controller, 'caps')).toHaveLength(1);
});

it('steps from the brightness of an app command that is still in flight', async () => {
  const harness = await startBoundServices();
  harness.controller.setFault('bri', { kind: 'delay', delayMs: 500, count: 1 });
  harness.services.lighting.setBrightness(20);

  await runAction(harness, { kind: 'brighter' });

  expect(harness.controller.getState().bri).toBe(30);
});

it('switches to the bound controller and uses its vehicle profile', async () => {
  const harness = await startBoundServices();
  addFavorites(harness, ['e_static_blue']);
  await connectController(harness, harness.controllers.old);
  harness.stores.controllers.update((controllers) =>
    patchController(controllers, harness.controller.id, { vehicle: createVehicle({ grille: 17 }) }),
  );

  await runAction(harness, { kind: 'favorite', index: 0 });

  expect(getFrames(harness.controller, 'apply')).toMatchObject([{ ranges: [[0, 17, false]] }]);
  expect(getFrames(harness.controllers.old, 'apply')).toEqual([]);
});

it('sends nothing to a controller that the owner connects while the action waits', async () => {
  const harness = await startBoundServices();
  harness.controller.powerOff();
  setTimeout(() => connectController(harness, harness.controllers.old), 500);

  const result = await runAction(harness, ON);

  expect(result.message).toBe('Controller not reachable');
  expect(getOps(harness.controllers.old)).toEqual(['caps', 'state']);
});

describe('expiry', () => {
  it('drops a request that the system delivers late', async () => {
    const harness = await startBoundServices();

    const result = await runAction(harness, ON, { requestedAtMs: Date.now() - ACTION_TIMEOUT_MS });
    await advanceTimers(60_000);

    expect(result).toEqual({ status: 'failure', message: 'That took too long. Try again.' });
    expect(getFrames(harness.controller, 'power')).toEqual([]);
  });

  it('does not send when the connection succeeds after the request has expired', async () => {
    const harness = await startColdServices();
    harness.controller.powerOff();
    const result = await runAction(harness, ON, { requestedAtMs: Date.now() - 10_000 });

    harness.controller.powerOn();
    await advanceTimers(60_000);

    expect(result.message).toBe('Controller not reachable');
    expect(getOps(harness.controller)).toEqual(['caps', 'state']);
  });

  it('does not send when the request expires behind an app command', async () => {
    const harness = await startBoundServices();
    harness.controller.setFault('bri', { kind: 'delay', delayMs: 2_500 });
    harness.services.lighting.setBrightness(20);

    await runAction(harness, ON, { requestedAtMs: Date.now() - 10_000 });
    await advanceTimers(60_000);

    expect(getFrames(harness.controller, 'power')).toEqual([]);
  });

  it('does not run when the app opens after the request has expired', async () => {
    const harness = await startColdServices();
    await runAction(harness, ON, { opensApp: true });

    harness.lifecycle.setForeground(true);
    await advanceTimers(60_000);

    expect(getFrames(harness.controller, 'power')).toEqual([]);
  });

  it('answers every queued request within 15 s while the controller has no power', async () => {
    const { controller, lightActionHost } = await startColdServices();
    controller.powerOff();
    const messages = [];

    for (let tapIndex = 0; tapIndex < 5; tapIndex++) {
      lightActionHost.requestAction(ON).then(({ message }) => messages.push(message));
    }
    await advanceTimers(ACTION_TIMEOUT_MS);

    expect(messages).toEqual(Array(5).fill('Controller not reachable'));
  });
});
