import type { Light } from '../effects/light';
import type { ZoneId } from '../vehicle/zone';

/** A segment whose effect and overrides are resolved to a light. */
export interface ResolvedSegment {
  light: Light;
  zones: readonly ZoneId[];
  /** Segments of `Infinity` start together and run until they are replaced. */
  durationSec: number;
}

interface ZoneLight {
  light: Light;
  /** The segment that last changed the zone. */
  segmentIndex: number;
  /** The time since that segment started. */
  elapsedMs: number;
}

export function getTotalDurationSec(segments: readonly { durationSec: number }[]): number {
  'worklet';
  return segments.reduce((total, { durationSec }) => total + durationSec, 0);
}

/**
 * Returns the light of each zone at `elapsedMs` after the start of the looping `segments`.
 * A zone keeps its last light, across the end of a loop too. An absent zone is dark.
 */
export function getZoneLights(
  segments: readonly ResolvedSegment[],
  elapsedMs: number,
): Partial<Record<ZoneId, ZoneLight>> {
  'worklet';
  const loopMs = getTotalDurationSec(segments) * 1000;
  const zoneLights: Partial<Record<ZoneId, ZoneLight>> = {};
  let startMs = 0;
  segments.forEach(({ light, zones, durationSec }, segmentIndex) => {
    if (startMs <= elapsedMs) {
      const segmentElapsedMs = (elapsedMs - startMs) % loopMs;
      for (const zoneId of zones) {
        if (segmentElapsedMs < (zoneLights[zoneId]?.elapsedMs ?? Infinity)) {
          zoneLights[zoneId] = { light, segmentIndex, elapsedMs: segmentElapsedMs };
        }
      }
    }
    if (durationSec !== Infinity) startMs += durationSec * 1000;
  });
  return zoneLights;
}

/** Returns the first time after `elapsedMs` at which one of the looping `segments` starts. */
export function getNextStepMs(segments: readonly ResolvedSegment[], elapsedMs: number): number {
  const loopMs = getTotalDurationSec(segments) * 1000;
  let stepMs = Math.floor(elapsedMs / loopMs) * loopMs;
  for (const { durationSec } of segments) {
    stepMs += durationSec * 1000;
    if (stepMs > elapsedMs) break;
  }
  return stepMs;
}
