import type { VehicleProfile } from './vehicleProfile';
import type { ZoneId } from './zone';

export interface LedRange {
  offset: number;
  count: number;
  reversed: boolean;
}

export interface ZoneRange extends LedRange {
  zoneId: ZoneId;
}

/** The strips form one chain, so each zone starts where the previous one in wiring order ends. */
export function getZoneRanges(vehicle: VehicleProfile): ZoneRange[] {
  let offset = 0;
  return vehicle.zones.map(({ id, ledCount, reversed }) => {
    const range = { zoneId: id, offset, count: ledCount, reversed };
    offset += ledCount;
    return range;
  });
}

export function getLedRanges(vehicle: VehicleProfile, zoneIds: readonly ZoneId[]): LedRange[] {
  return getZoneRanges(vehicle).filter(({ zoneId }) => zoneIds.includes(zoneId));
}

export function getTotalLedCount(vehicle: VehicleProfile): number {
  return vehicle.zones.reduce((total, { ledCount }) => total + ledCount, 0);
}
