import type { ZoneId } from '../vehicle/zone';
import { getZoneLights, type ResolvedSegment } from './timeline';

interface LaneSpan {
  startSec: number;
  durationSec: number;
  colours: readonly string[];
  /** The zone keeps an earlier segment's light here, while other zones change. */
  isCarriedOver: boolean;
}

/** Lists what `zoneId` shows during the first loop of `segments`. It is dark outside the spans. */
export function getLaneSpans(segments: readonly ResolvedSegment[], zoneId: ZoneId): LaneSpan[] {
  const spans: LaneSpan[] = [];
  let startSec = 0;
  for (const { durationSec } of segments) {
    const zoneLight = getZoneLights(segments, startSec * 1000)[zoneId];
    const previousSpan = spans.at(-1);
    if (zoneLight) {
      const isCarriedOver = zoneLight.elapsedMs > 0;
      if (isCarriedOver && previousSpan?.isCarriedOver) previousSpan.durationSec += durationSec;
      else spans.push({ startSec, durationSec, colours: zoneLight.light.colours, isCarriedOver });
    }
    startSec += durationSec;
  }
  return spans;
}
