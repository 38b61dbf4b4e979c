import { parseItemId } from '../../../src/protocol/runId';
import { TEST_PAIRING_CODE } from '../../../dev/simulator/controllers';
import { getPlaybackElapsedMs } from '../../../src/domain/combos/playback';
import { getZoneLights } from '../../../src/domain/combos/timeline';
import { toAppError } from '../../../src/domain/errors/appError';
import { getTotalLedCount, getZoneRanges } from '../../../src/domain/vehicle/ledRange';
import { advanceTimers, captureError } from '../../support/timers';
import { isRemembered } from './system';

/** Covers the frames that are still delayed, two ack timeouts and the longest back-off. */
const RECOVERY_MS = 25_000;
/** A delayed preview whose `preview_end` failed has expired by then. */
const PREVIEW_EXPIRY_MS = 17_000;

/** Holds after every command, during faults too. */
export function assertInvariants(model, { stores, lifecycle, wakeLock, traffic }) {
  const playback = stores.playback.getState();
  const isPlaying = playback?.status === 'playing';
  const isConnected = stores.connection.getState().state === 'connected';
  const violations = Object.entries({
    wakeLockMismatch: wakeLock.heldTags.has('combo') !== isPlaying,
    playbackInBackground: isPlaying && !lifecycle.isForeground(),
    playbackWithoutConnection: isPlaying && !isConnected,
    playbackOfDeletedCombo: model.deletedComboIds.has(playback?.combo.id),
    previewWithoutConnection: stores.preview.getState() !== null && !isConnected,
    staleFrame: traffic.staleFrames[0],
  }).filter(([, violation]) => violation);
  if (violations.length > 0) throw new Error(`Violated invariants: ${JSON.stringify(violations)}`);
}

/** Ends every fault, and enters the pairing code if the app asks for it. */
export async function recoverFromFaults(model, system) {
  const { services, stores } = system;
  for (const controller of Object.values(system.controllers)) {
    controller.clearFaults();
    controller.powerOn();
  }
  system.bluetoothAccess.setStatus('ready');
  system.lifecycle.setForeground(true);
  await advanceTimers(RECOVERY_MS);
  // The protocol reports a revocation only in the reply to a command.
  if (model.hasRevokedAuthorization) await captureError(services.lighting.setBrightness(70));
  if (stores.connection.getState().state === 'authenticating') {
    await services.connection.submitPairingCode(TEST_PAIRING_CODE);
  }
}

function assertCallsSettled({ pendingCalls, rejections }) {
  expect([...pendingCalls]).toEqual([]);
  expect(rejections.filter((error) => toAppError(error).code === 'unexpected')).toEqual([]);
}

function assertConnection({ controllerId }, system) {
  const connection = system.stores.connection.getState();
  if (controllerId === null) expect(connection).toEqual({ state: 'disconnected' });
  // A first connection that failed is not retried.
  if (isRemembered(system, controllerId)) {
    expect(connection).toMatchObject({ state: 'connected', target: { id: controllerId } });
  }
}

function assertPlaybackLights({ stores, traffic }, controller) {
  if (performance.now() - traffic.lastPreviewAtMs < PREVIEW_EXPIRY_MS) return;
  const playback = stores.playback.getState();
  if (playback?.status !== 'playing') return;
  const vehicle = stores.vehicle.getState();
  const elapsedMs = getPlaybackElapsedMs(playback, performance.now());
  const zoneLights = getZoneLights(playback.combo.segments, elapsedMs);
  for (const { zoneId, offset } of getZoneRanges(vehicle)) {
    // Each segment of a combo has its own brightness.
    expect(controller.getLightAt(offset)?.bri).toBe(zoneLights[zoneId]?.light.brightness);
  }
  expect(controller.getLightAt(getTotalLedCount(vehicle))).toBeNull();
}

function assertLights(system) {
  const { stores, controllers } = system;
  const { state, target } = stores.connection.getState();
  if (state !== 'connected') return;
  const controller = Object.values(controllers).find(({ id }) => id === target.id);
  const { on, bri, id } = controller.getState();
  const expectedLights = {
    controllerId: target.id,
    on,
    brightness: bri,
    itemId: id && parseItemId(id),
  };
  expect(stores.lights.getState()).toEqual(expectedLights);
  assertPlaybackLights(system, controller);
}

/** Holds during faults too, whenever no microtask is queued. */
export function assertLightsIfIdle(model, system) {
  const isIdle = system.traffic.unacknowledgedSeq === null;
  if (isIdle && !model.hasRevokedAuthorization) assertLights(system);
}

/** Holds after `recoverFromFaults`. */
export function assertConvergence(model, system) {
  assertInvariants(model, system);
  assertCallsSettled(system);
  assertConnection(model, system);
  assertLights(system);
  expect(system.stores.preview.getState()).toBeNull();
}

export function assertNoLeaks({ subscriptions, wakeLock }) {
  expect(jest.getTimerCount()).toBe(0);
  expect([...subscriptions]).toEqual([]);
  expect([...wakeLock.heldTags]).toEqual([]);
}
