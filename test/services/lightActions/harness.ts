import { createStandIns } from '../../../dev/standIns/createStandIns';
import { createFakeStorage } from '../../../dev/standIns/fakeStorage';
import { createServices } from '../../../src/services/createServices';
import { getItem, startConnectedServices } from '../../support/services';
import { advanceTimers } from '../../support/timers';

export async function startBoundServices() {
  const harness = await startConnectedServices();
  harness.services.connection.bindController(harness.controller.id);
  return harness;
}

/** Ends the process of `harness`, and starts one in the background. Its storage has not loaded. */
export async function launchInBackground(harness) {
  harness.lifecycle.setForeground(false);
  harness.link.dropLink();
  await advanceTimers();
  harness.controller.receivedFrames.length = 0;
  const storage = createFakeStorage(harness.storage.values);
  const { getItem: readValue } = storage;
  let finishLoading;
  const loading = new Promise((resolve) => (finishLoading = resolve));
  storage.getItem = (key) => loading.then(() => readValue(key));
  const standIns = { ...createStandIns(harness.controllers), storage };
  standIns.lifecycle.setForeground(false);
  const services = createServices(standIns);
  return { ...harness, ...standIns, services, stores: services.stores, finishLoading };
}

export async function startColdServices(previousHarness) {
  const harness = await launchInBackground(previousHarness ?? (await startBoundServices()));
  harness.finishLoading();
  return harness;
}

/** Advances the clock until the action has its result. */
export async function runAction(harness, action, options = {}) {
  let result;
  harness.lightActionHost.requestAction(action, options).then((value) => (result = value));
  await advanceTimers();
  while (!result) await advanceTimers(100);
  return result;
}

export function addFavorites(harness, ...itemIds) {
  for (const itemId of itemIds) harness.services.favorites.addFavorite(getItem(harness, itemId));
}

export function getSnapshot(harness) {
  return harness.lightActionHost.snapshots.at(-1);
}
