import { LINK_PROFILES } from '../../dev/simulator/ble/linkProfiles';
import { createSimulatedBleLink } from '../../dev/simulator/ble/simulatedBleLink';
import { createSimulatedControllers } from '../../dev/simulator/controllers';
import { advanceTimers } from './timers';

/** Advances the fake timers one at a time until `promise` settles. */
export async function advanceUntilSettled(promise) {
  let isSettled = false;
  void Promise.allSettled([promise]).then(() => (isSettled = true));
  await advanceTimers();
  while (!isSettled) {
    if (jest.getTimerCount() === 0) throw new Error('The promise is pending and no timer remains');
    await jest.advanceTimersToNextTimerAsync();
  }
  return promise;
}

export async function expectErrorCode(promise, code) {
  await expect(advanceUntilSettled(promise)).rejects.toMatchObject({ name: 'AppError', code });
}

export function recordEvents(subscribe) {
  const events = [];
  subscribe((event) => events.push(event));
  return events;
}

export function startScan(link) {
  const discovered = [];
  const abortController = new AbortController();
  const result = link.scan((controller) => discovered.push(controller), abortController.signal);
  return { discovered, result, abortScan: () => abortController.abort() };
}

export function createBleLinkFixture(mtu = LINK_PROFILES.typical.mtu) {
  const controllers = createSimulatedControllers();
  const { manager, link } = createSimulatedBleLink(controllers, { ...LINK_PROFILES.typical, mtu });
  return { controllers, controller: controllers.full, manager, link };
}

export async function connectBleLinkFixture(mtu) {
  const fixture = createBleLinkFixture(mtu);
  await advanceUntilSettled(fixture.link.connect(fixture.controller.id));
  return fixture;
}
