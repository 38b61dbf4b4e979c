import { LAYOUTS, createVehicleProfile } from '../../data/vehicles/layouts';
import {
  GENERIC_MODELS,
  VEHICLE_MODELS,
  type VehicleModel,
} from '../../data/vehicles/vehicleModels';
import { formatCount } from '../../domain/text';
import { getTotalLedCount } from '../../domain/vehicle/ledRange';
import { areZonesEqual } from '../../domain/vehicle/vehicleEdits';
import type { NamedVehicle, VehicleProfile } from '../../domain/vehicle/vehicleProfile';

export interface VehicleOption extends NamedVehicle {
  key: string;
  description: string;
  isSelected: boolean;
}

/** A model of the current body style keeps the current zones. Any other starts from its layout. */
function createModelOption(
  { name, layoutId }: VehicleModel,
  description: string,
  vehicle: VehicleProfile,
): VehicleOption {
  const profile =
    layoutId === vehicle.layoutId
      ? { ...vehicle, model: name }
      : createVehicleProfile(name, layoutId);
  return { key: name, name, description, profile, isSelected: name === vehicle.model };
}

/** Lists the imported profiles, then the generic body styles, then the models by name. */
export function listVehicleOptions(
  vehicle: VehicleProfile,
  importedVehicles: readonly NamedVehicle[],
): VehicleOption[] {
  return [
    ...importedVehicles.map(({ name, profile }, index) => ({
      key: `imported/${index}`,
      name,
      description: `From a backup · ${profile.model} · ${formatCount(getTotalLedCount(profile), 'LED')}`,
      profile,
      isSelected: profile.model === vehicle.model && areZonesEqual(profile.zones, vehicle.zones),
    })),
    ...GENERIC_MODELS.map((model) =>
      createModelOption(model, LAYOUTS[model.layoutId].description, vehicle),
    ),
    ...VEHICLE_MODELS.map((model) =>
      createModelOption(model, LAYOUTS[model.layoutId].label, vehicle),
    ),
  ];
}
