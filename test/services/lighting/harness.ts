import { getZoneRanges } from '../../../src/domain/vehicle/ledRange';
import { createSegment, createVehicle } from '../../support/factories';
import { getFrames, getItem, saveCombo, startConnectedServices } from '../../support/services';

export const BUSY_FAULT = { kind: 'error', code: 'busy', count: 1 };
export const LOST_ACK_FAULT = { kind: 'dropAck', count: 1 };

/** Connected services with the grille on LEDs 0–59 and the underglow on 60–99. */
export async function startLighting(overrides = {}) {
  const harness = await startConnectedServices(overrides);
  harness.services.settings.setVehicle(createVehicle({ grille: 60, underglow: 40 }));
  const { lighting, previewer, comboPlayer } = harness.services;
  return {
    ...harness,
    lighting,
    previewer,
    comboPlayer,
    blue: getItem(harness, 'e_static_blue'),
    red: getItem(harness, 'e_static_red'),
  };
}

/** Segments of 5 s, alternately on the grille and the underglow. Segment n has brightness n. */
export function createNumberedSegments(segmentCount, fields = {}) {
  return Array.from({ length: segmentCount }, (_, index) =>
    createSegment({
      zones: [index % 2 === 0 ? 'grille' : 'underglow'],
      overrides: { brightness: index + 1 },
      ...fields,
    }),
  );
}

/** The controller times at most 8 segments. */
export function savePhoneTimedCombo(harness, fields = {}) {
  return saveCombo(harness, { segments: createNumberedSegments(9, fields) });
}

export async function startPlayback(segmentFields = {}) {
  const harness = await startLighting();
  const combo = await savePhoneTimedCombo(harness, segmentFields);
  await harness.lighting.applyItem(combo);
  return { ...harness, combo };
}

/** The light on the first LED of each zone, in wiring order. */
export function getControllerLights({ controller, stores }) {
  return getZoneRanges(stores.vehicle.getState()).map(({ offset }) =>
    controller.getLightAt(offset),
  );
}

/** The numbered segment that each zone shows, or null if it is dark. */
export function getSegmentNumbers(harness) {
  return getControllerLights(harness).map((light) => light?.bri ?? null);
}

export function getStepFrames({ controller }) {
  return getFrames(controller, 'apply').filter(({ merge }) => merge);
}
