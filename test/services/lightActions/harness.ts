import { createFakeAppLifecycle } from '../../../dev/standIns/fakeAppLifecycle';
import { advanceUntilSettled } from '../../support/link';
import { createHarness, startConnectedServices, stopServices } from '../../support/services';

export async function startBoundServices() {
  const harness = await startConnectedServices();
  harness.services.connection.bindController(harness.controller.id);
  return harness;
}

/** Ends the process of `harness`, and starts one in the background. Its storage has not loaded. */
export async function launchInBackground(harness) {
  const storage = await stopServices(harness);
  harness.controller.receivedFrames.length = 0;

  const { getItem: readValue } = storage;
  let finishLoading;
  const loading = new Promise((resolve) => (finishLoading = resolve));
  storage.getItem = (key) => loading.then(() => readValue(key));
  const lifecycle = createFakeAppLifecycle();
  lifecycle.setForeground(false);
  return {
    ...createHarness({ controllers: harness.controllers, storage, lifecycle }),
    finishLoading,
  };
}

export async function startColdServices(previousHarness) {
  const harness = await launchInBackground(previousHarness ?? (await startBoundServices()));
  harness.finishLoading();
  return harness;
}

/** Advances the clock until the action has its result. */
export function runAction(harness, action, options = {}) {
  return advanceUntilSettled(harness.lightActionHost.requestAction(action, options));
}

export function getSnapshot(harness) {
  return harness.lightActionHost.snapshots.at(-1);
}
