import type { ResolvedSegment } from '../domain/combos/timeline';
import { getZoneTestId } from '../domain/controller/preview';
import { createStaticLight, type Light } from '../domain/effects/light';
import { getLedRanges, getZoneRanges, type LedRange } from '../domain/vehicle/ledRange';
import type { VehicleProfile } from '../domain/vehicle/vehicleProfile';
import type { ZoneId } from '../domain/vehicle/zone';
import type {
  ApplyEffectCommand,
  ApplySegmentsCommand,
  Command,
  WireLight,
  WireSegment,
} from './commands';

export function createWireLight(light: Light, ranges: readonly LedRange[]): WireLight {
  return {
    pattern: light.pattern,
    colours: light.colours,
    bri: light.brightness,
    spd: light.speed,
    ...(light.runTimeSec !== null && { run: light.runTimeSec }),
    ranges: ranges.map(({ offset, count, reversed }) => [offset, count, reversed]),
  };
}

export function createWireSegments(
  segments: readonly ResolvedSegment[],
  vehicle: VehicleProfile,
): WireSegment[] {
  return segments.map(({ light, zones, durationSec }) => ({
    ...createWireLight(light, getLedRanges(vehicle, zones)),
    ...(durationSec !== Infinity && { durationSec }),
  }));
}

export function createBrightnessCommand(brightness: number): Command {
  return { op: 'bri', bri: brightness };
}

export function createEffectCommand(
  id: string,
  light: Light,
  vehicle: VehicleProfile,
): ApplyEffectCommand {
  return { op: 'apply', id, ...createWireLight(light, getZoneRanges(vehicle)) };
}

export function createSegmentsCommand(
  id: string,
  segments: readonly ResolvedSegment[],
  vehicle: VehicleProfile,
): ApplySegmentsCommand {
  return { op: 'apply', id, segments: createWireSegments(segments, vehicle) };
}

/**
 * Lights the first LED of the zone green, the last red, and those between dimly. It ignores the
 * zone's direction, so that red is always the end that moves with the LED count.
 */
export function createZoneTestCommand(
  vehicle: VehicleProfile,
  zoneId: ZoneId,
): ApplySegmentsCommand {
  const segments = getLedRanges(vehicle, [zoneId])
    .flatMap(({ offset, count }) => [
      { colour: '#00FF00', offset, count: Math.min(1, count - 1) },
      { colour: '#202020', offset: offset + 1, count: count - 2 },
      { colour: '#FF0000', offset: offset + count - 1, count: 1 },
    ])
    .filter(({ count }) => count > 0)
    .map(({ colour, ...range }) =>
      createWireLight(createStaticLight(colour), [{ ...range, reversed: false }]),
    );
  return { op: 'apply', id: getZoneTestId(zoneId), segments };
}
