import type { VehicleProfile } from '../../domain/vehicle/vehicleProfile';
import { createVehicleProfile } from './layouts';
import { GENERIC_MODEL_NAMES } from './vehicleModels';

export const DEFAULT_VEHICLE: VehicleProfile = createVehicleProfile(
  GENERIC_MODEL_NAMES.sedan,
  'sedan',
);
