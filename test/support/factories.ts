export function createSegment(fields = {}) {
  return { effectId: 'e_static_blue', zones: ['grille'], durationSec: 5, overrides: {}, ...fields };
}

export function createSegments(segmentCount) {
  return Array.from({ length: segmentCount }, () => createSegment());
}

/** Nine segments of 5 s, alternately blue and red: one more than the full controller can time. */
export function createPhoneTimedSegments() {
  return Array.from({ length: 9 }, (_, index) =>
    createSegment({ effectId: index % 2 === 0 ? 'e_static_blue' : 'e_static_red' }),
  );
}

export function createVehicle(ledCounts = { grille: 60 }) {
  const zones = Object.entries(ledCounts).map(([id, ledCount]) => ({
    id,
    ledCount,
    reversed: false,
  }));
  return { model: 'Test sedan', layoutId: 'sedan', zones };
}
