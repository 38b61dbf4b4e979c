import { z } from 'zod';
import { MAX_ZONE_COUNT } from '../limits';
import { zoneSchema, type ZoneId } from './zone';

export const layoutIdSchema = z.enum(['sedan', 'suv', 'pickup', 'electric']);
export type LayoutId = z.infer<typeof layoutIdSchema>;

export const vehicleProfileSchema = z.object({
  model: z.string().min(1).max(64),
  layoutId: layoutIdSchema,
  /** The installed zones, in wiring order. */
  zones: z
    .array(zoneSchema)
    .min(1)
    .max(MAX_ZONE_COUNT)
    .refine((zones) => new Set(zones.map(({ id }) => id)).size === zones.length),
});
export type VehicleProfile = z.infer<typeof vehicleProfileSchema>;

export const namedVehicleSchema = z.object({
  name: z.string().min(1).max(64),
  profile: vehicleProfileSchema,
});

/** A profile from a backup, which the vehicle picker offers by name. */
export type NamedVehicle = z.infer<typeof namedVehicleSchema>;

export function getZoneIds(vehicle: VehicleProfile): ZoneId[] {
  return vehicle.zones.map(({ id }) => id);
}

export function getMissingZones(vehicle: VehicleProfile, zoneIds: readonly ZoneId[]): ZoneId[] {
  return zoneIds.filter((zoneId) => !vehicle.zones.some(({ id }) => id === zoneId));
}
