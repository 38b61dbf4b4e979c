import { createSegment } from '../../support/factories';
import { saveCombo, startConnectedServices } from '../../support/services';

export const EFFECT_IDS = ['e_static_blue', 'e_static_red', 'e_crimson_pulse'];
const ZONE_IDS = ['grille', 'underglow'];
/** Every controller times 2 segments, all but the old one time 5, and none times 9 or 10. */
const SEGMENT_COUNTS = [9, 10, 5, 2];

export const COMBO_COUNT = SEGMENT_COUNTS.length;

function createVariedSegments(segmentCount) {
  return Array.from({ length: segmentCount }, (_, index) =>
    createSegment({
      effectId: EFFECT_IDS[index % EFFECT_IDS.length],
      zones: [ZONE_IDS[index % ZONE_IDS.length]],
      durationSec: (index % 3) + 1,
      overrides: { brightness: index + 1 },
    }),
  );
}

function recordTraffic(link) {
  const traffic = {
    /** The frames that were sent without a link, or on a new link before `caps`. */
    staleFrames: [],
    unacknowledgedSeq: null,
    lastPreviewAtMs: -Infinity,
  };
  const { connect, send } = link;
  let hasSentCaps = true;
  link.connect = (controllerId) => {
    hasSentCaps = false;
    return connect(controllerId);
  };
  link.send = (frame) => {
    traffic.unacknowledgedSeq = frame.seq;
    if (frame.previewSec) traffic.lastPreviewAtMs = performance.now();
    hasSentCaps ||= frame.op === 'caps';
    if (!hasSentCaps) traffic.staleFrames.push(frame);
    const write = send(frame);
    write.catch(() => traffic.staleFrames.push(frame));
    return write;
  };
  link.onNotify(({ seq }) => {
    if (seq === traffic.unacknowledgedSeq) traffic.unacknowledgedSeq = null;
  });
  return traffic;
}

/** Returns the subscriptions that are made from now on and not yet cancelled. */
function trackSubscriptions({ stores, link, lifecycle, bluetoothAccess, controllers }) {
  const subscriptions = new Set();
  const eventSources = [
    ...Object.values(stores).map((store) => [store, 'subscribe']),
    ...Object.values(controllers).map((controller) => [controller, 'onChange']),
    [link, 'onNotify'],
    [link, 'onLinkLoss'],
    [lifecycle, 'onForegroundChange'],
    [bluetoothAccess, 'onStatusChange'],
  ];
  for (const [source, method] of eventSources) {
    const subscribe = source[method].bind(source);
    source[method] = (listener) => {
      const subscription = { method, listener };
      const unsubscribe = subscribe(listener);
      subscriptions.add(subscription);
      return () => {
        subscriptions.delete(subscription);
        unsubscribe();
      };
    };
  }
  return subscriptions;
}

/** Starts connected services with saved combos, and records what the invariants inspect. */
export async function startSystem() {
  const harness = await startConnectedServices();
  const comboItems = [];
  for (const segmentCount of SEGMENT_COUNTS) {
    comboItems.push(await saveCombo(harness, { segments: createVariedSegments(segmentCount) }));
  }
  return {
    ...harness,
    comboItems,
    traffic: recordTraffic(harness.link),
    subscriptions: trackSubscriptions(harness),
    pendingCalls: new Set(),
    rejections: [],
  };
}

/** The expected state, which depends on the commands and not on the faults. */
export function createModel(system) {
  return {
    /** Null after Disconnect and Forget. */
    controllerId: system.controller.id,
    deletedComboIds: new Set(),
    hasRevokedAuthorization: false,
  };
}

export function isRemembered({ stores }, controllerId) {
  return stores.controllers.getState().some(({ id }) => id === controllerId);
}
