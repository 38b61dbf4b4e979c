import { getLedLimitReason, type Installation } from '../library/eligibility';
import { getTotalLedCount } from './ledRange';
import { getMissingZones, type VehicleProfile } from './vehicleProfile';
import type { Zone, ZoneId } from './zone';

/** Installed zones keep their settings and order. A new one is appended from `defaultZones`. */
export function setInstalledZones(
  vehicle: VehicleProfile,
  zoneIds: readonly ZoneId[],
  defaultZones: readonly Zone[],
): VehicleProfile {
  const addedIds = getMissingZones(vehicle, zoneIds);
  const zones = [
    ...vehicle.zones.filter(({ id }) => zoneIds.includes(id)),
    ...defaultZones.filter(({ id }) => addedIds.includes(id)),
  ];
  return { ...vehicle, zones };
}

export function replaceZone(vehicle: VehicleProfile, zone: Zone): VehicleProfile {
  const zones = vehicle.zones.map((existing) => (existing.id === zone.id ? zone : existing));
  return { ...vehicle, zones };
}

function isSameZone(zone: Zone, other: Zone | undefined): boolean {
  return (
    zone.id === other?.id && zone.ledCount === other.ledCount && zone.reversed === other.reversed
  );
}

export function areZonesEqual(first: readonly Zone[], second: readonly Zone[]): boolean {
  return (
    first.length === second.length && first.every((zone, index) => isSameZone(zone, second[index]))
  );
}

/** An edit that adds no LEDs is accepted, so a profile above `maxLedCount` can be cut in steps. */
export function getEditRejectionReason(
  { controller, vehicle }: Installation,
  editedVehicle: VehicleProfile,
): string | null {
  if (editedVehicle.zones.length === 0) return 'Keep at least one zone';
  if (getTotalLedCount(editedVehicle) <= getTotalLedCount(vehicle)) return null;
  return getLedLimitReason({ controller, vehicle: editedVehicle });
}
