import { getZoneLights, type ResolvedSegment } from '../combos/timeline';
import { getTotalLedCount, getZoneRanges, type ZoneRange } from '../vehicle/ledRange';
import type { VehicleProfile } from '../vehicle/vehicleProfile';
import { createPixelBuffer, type PixelBuffer } from './pixelBuffer';
import { parseLight, renderLight, type ParsedLight } from './renderLight';

/** Segments on a vehicle, with everything that does not depend on time computed once. */
export interface Scene {
  segments: readonly ResolvedSegment[];
  /** The light of each segment, by segment index. */
  lights: readonly ParsedLight[];
  ranges: readonly ZoneRange[];
  pixels: PixelBuffer;
}

export function createScene(vehicle: VehicleProfile, segments: readonly ResolvedSegment[]): Scene {
  return {
    segments,
    lights: segments.map(({ light }) => parseLight(light)),
    ranges: getZoneRanges(vehicle),
    pixels: createPixelBuffer(getTotalLedCount(vehicle)),
  };
}

/** Overwrites `scene.pixels` with every zone's light at `elapsedMs`. */
export function renderScene({ segments, lights, ranges, pixels }: Scene, elapsedMs: number): void {
  'worklet';
  const zoneLights = getZoneLights(segments, elapsedMs);
  pixels.fill(0);
  for (const range of ranges) {
    const zoneLight = zoneLights[range.zoneId];
    const light = zoneLight && lights[zoneLight.segmentIndex];
    if (light) renderLight(pixels, range, light, zoneLight.elapsedMs);
  }
}
