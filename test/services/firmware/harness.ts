import { createSimulatedBleLink } from '../../../dev/simulator/ble/simulatedBleLink';
import { createSimulatedControllers } from '../../../dev/simulator/controllers';
import { onFrameReceived } from '../../../dev/simulator/firmwareLink';
import { advanceUntilSettled } from '../../support/link';
import { connectController, getOps, startServices } from '../../support/services';

/** Eleven chunks, the last of them partial. */
export const IMAGE_BYTES = 10_500;
export const CHUNK_COUNT = 11;

export async function startFirmwareServices(hostConfig = {}, overrides = {}) {
  const harness = await startServices(overrides);
  harness.firmwareSource.configureHost({ imageSizeBytes: IMAGE_BYTES, ...hostConfig });
  await advanceUntilSettled(connectController(harness));
  return harness;
}

/** Connects through the production adapter, where a restart is noticed only after 4 s. */
export function startRadioServices(profile) {
  const controllers = createSimulatedControllers();
  const { link } = createSimulatedBleLink(controllers, profile);
  return startFirmwareServices({}, { controllers, link });
}

export function refreshManifest({ services }) {
  return advanceUntilSettled(
    services.firmware.refreshManifest('pl-200', new AbortController().signal),
  );
}

export function getJob({ stores }) {
  return stores.firmwareJob.getState();
}

/** Resolves with the ended job. Without `manifest`, it fetches one first. */
export async function runUpdate(harness, manifest) {
  const offeredManifest = manifest ?? (await refreshManifest(harness));
  await advanceUntilSettled(harness.services.firmware.runUpdate(offeredManifest));
  return getJob(harness);
}

/** Starts an update, and advances the timers until its job has `expectedState`. */
export async function runUpdateUntil(harness, expectedState) {
  const manifest = await refreshManifest(harness);
  const stateReached = new Promise((resolve) =>
    harness.stores.firmwareJob.subscribe((job) => job?.state === expectedState && resolve()),
  );
  harness.services.firmware.runUpdate(manifest);
  await advanceUntilSettled(stateReached);
}

export function getFirmwareOps({ controller }) {
  return getOps(controller).filter((op) => op.startsWith('fw_'));
}

/** Calls `listener` when the controller receives its `fw_*` frame of `frameIndex`. */
export function onFirmwareFrame({ controller }, frameIndex, listener) {
  let frameCount = 0;
  onFrameReceived(controller, ({ op }) => {
    if (op.startsWith('fw_') && frameCount++ === frameIndex) listener();
  });
}
