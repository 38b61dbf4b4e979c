import { createStandIns } from '../../dev/standIns/createStandIns';
import { createFakeStorage } from '../../dev/standIns/fakeStorage';
import { createComboDraft } from '../../src/domain/combos/comboDraft';
import { createServices } from '../../src/services/createServices';
import { createSegment } from './factories';
import { advanceTimers } from './timers';

/** Returns a harness: the real `services`, their `stores`, and every stand-in behind them. */
export async function startServices(overrides = {}) {
  const standIns = { ...createStandIns(overrides.controllers), ...overrides };
  const services = createServices(standIns);
  await advanceTimers();
  return { ...standIns, services, stores: services.stores, controller: standIns.controllers.full };
}

export async function connectController(harness, controller = harness.controller) {
  await harness.services.connection.connectController(controller);
  harness.services.connection.dismissBindOffer();
}

export async function startConnectedServices(overrides = {}) {
  const harness = await startServices(overrides);
  await connectController(harness);
  return harness;
}

/** Ends the process of `harness` and starts another with its stored values and its controllers. */
export async function restartServices(harness, overrides = {}) {
  await advanceTimers();
  const storage = createFakeStorage(harness.storage.values);
  harness.lifecycle.setForeground(false);
  harness.link.dropLink();
  return startServices({ storage, controllers: harness.controllers, ...overrides });
}

export function getItem(harness, itemId) {
  return harness.stores.catalog.getState().get(itemId);
}

/** Saves a combo and returns its library item. */
export async function saveCombo(harness, { name = 'Night', segments = [createSegment()] } = {}) {
  const { combos } = harness.services;
  const comboId = combos.startCombo();
  await combos.saveCombo(createComboDraft(comboId, { name, segments }));
  return getItem(harness, comboId);
}

export function getFrames(controller, op) {
  return controller.receivedFrames.filter((frame) => frame.op === op);
}
