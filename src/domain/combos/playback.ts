import type { ComboItem } from '../library/libraryItem';
import { getZoneLights, type ResolvedSegment } from './timeline';

export const BACKGROUND_PAUSE_MESSAGE = 'Combo paused; app must stay open';

export type PauseReason = 'background' | 'disconnected' | 'interrupted';

/** A combo that the phone steps. `startedAtMs` is on the `performance.now()` clock. */
export type Playback = { combo: ComboItem; controllerId: string } & (
  | { status: 'playing'; startedAtMs: number }
  | { status: 'paused'; elapsedMs: number; reason: PauseReason }
  | { status: 'stopped'; elapsedMs: number }
);

export function getPlaybackElapsedMs(playback: Playback, nowMs: number): number {
  return playback.status === 'playing' ? nowMs - playback.startedAtMs : playback.elapsedMs;
}

/**
 * Returns the segments that show at `elapsedMs`, each without end and limited to the zones that it
 * still lights. With `maxAgeMs` of 0, that is the one segment that starts at `elapsedMs`.
 */
export function getCurrentSegments(
  segments: readonly ResolvedSegment[],
  elapsedMs: number,
  maxAgeMs = Infinity,
): ResolvedSegment[] {
  const zoneLights = getZoneLights(segments, elapsedMs);
  return segments.flatMap((segment, segmentIndex) => {
    const zones = segment.zones.filter((zoneId) => {
      const zoneLight = zoneLights[zoneId];
      return zoneLight?.segmentIndex === segmentIndex && zoneLight.elapsedMs <= maxAgeMs;
    });
    return zones.length > 0 ? { ...segment, zones, durationSec: Infinity } : [];
  });
}
