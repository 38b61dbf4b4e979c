import type { ResolvedSegment } from '../combos/timeline';
import type { ZoneId } from '../vehicle/zone';

export const PREVIEW_SEC = 10;

/** Lights shown on the car temporarily. `endsAtMs` is on the `performance.now()` clock. */
export interface Preview {
  id: string;
  endsAtMs: number;
}

export function getZoneTestId(zoneId: ZoneId): string {
  return `test_${zoneId}`;
}

export function getRemainingSec(endsAtMs: number, nowMs: number): number {
  return Math.max(0, Math.ceil((endsAtMs - nowMs) / 1000));
}

/** Cuts `segments` to the length of a preview, which lets the controller time a long combo too. */
export function trimToPreview(segments: readonly ResolvedSegment[]): ResolvedSegment[] {
  let remainingSec = PREVIEW_SEC;
  return segments.flatMap((segment) => {
    const durationSec = Math.min(segment.durationSec, remainingSec);
    remainingSec -= durationSec;
    return durationSec > 0 ? { ...segment, durationSec } : [];
  });
}
