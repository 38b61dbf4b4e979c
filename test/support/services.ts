import { createStandIns } from '../../dev/standIns/createStandIns';
import { createFakeStorage } from '../../dev/standIns/fakeStorage';
import { createComboDraft } from '../../src/domain/combos/comboDraft';
import { createServices } from '../../src/services/createServices';
import { createSegment } from './factories';
import { advanceTimers } from './timers';

/** Returns a harness: the real `services`, their `stores`, and every stand-in behind them. */
export function createHarness(overrides = {}) {
  const standIns = { ...createStandIns(overrides.controllers), ...overrides };
  const services = createServices(standIns);
  return { ...standIns, services, stores: services.stores, controller: standIns.controllers.full };
}

/** Resolves with a harness whose stores have loaded. */
export async function startServices(overrides) {
  const harness = createHarness(overrides);
  await advanceTimers();
  return harness;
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

/** Ends the process of `harness`, and resolves with a copy of its storage. */
export async function stopServices(harness) {
  await advanceTimers();
  const storage = createFakeStorage(harness.storage.values);
  harness.lifecycle.setForeground(false);
  harness.link.dropLink();
  return storage;
}

/** Starts another process with the stored values and the controllers of `harness`. */
export async function restartServices(harness, overrides = {}) {
  const storage = await stopServices(harness);
  return startServices({ storage, controllers: harness.controllers, ...overrides });
}

export function getItem(harness, itemId) {
  return harness.stores.catalog.getState().get(itemId);
}

export function addFavorites(harness, itemIds) {
  for (const itemId of itemIds) harness.services.favorites.addFavorite(getItem(harness, itemId));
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

export function getOps(controller) {
  return controller.receivedFrames.map(({ op }) => op);
}
