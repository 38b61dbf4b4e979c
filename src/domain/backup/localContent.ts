import type { Controller } from '../controller/controller';
import type { CarSlot } from '../library/carSlot';
import type { Favorite } from '../library/favorite';
import { MAX_NAME_LENGTH } from '../limits';
import { createCopyName, truncateText } from '../text';
import { areZonesEqual } from '../vehicle/vehicleEdits';
import type { NamedVehicle, VehicleProfile } from '../vehicle/vehicleProfile';
import type { BackupContent } from './backupContent';

/** The values of the stores with the same names. */
export interface LocalState extends Pick<
  BackupContent,
  'customEffects' | 'adjustments' | 'combos'
> {
  favorites: readonly Favorite[];
  carSlots: readonly CarSlot[];
  controllers: readonly Controller[];
  vehicle: VehicleProfile;
  importedVehicles: readonly NamedVehicle[];
}

function areProfilesEqual(first: VehicleProfile, second: VehicleProfile): boolean {
  return (
    first.model === second.model &&
    first.layoutId === second.layoutId &&
    areZonesEqual(first.zones, second.zones)
  );
}

/** Names a profile after its controller, or else its model, and numbers the names that repeat. */
function listVehicles({ controllers, vehicle, importedVehicles }: LocalState): NamedVehicle[] {
  const profiles = new Map<string, VehicleProfile>();

  function addProfile(fullName: string, profile: VehicleProfile): void {
    // An advertised name has no length limit of ours.
    const name = truncateText(fullName, MAX_NAME_LENGTH);
    const existingProfile = profiles.get(name);
    const isNameTaken = existingProfile && !areProfilesEqual(existingProfile, profile);
    profiles.set(isNameTaken ? createCopyName(name, [...profiles.keys()]) : name, profile);
  }

  for (const controller of controllers) addProfile(controller.name, controller.vehicle);
  for (const { name, profile } of importedVehicles) addProfile(name, profile);
  const isListed = [...profiles.values()].some((profile) => areProfilesEqual(profile, vehicle));
  if (!isListed) addProfile(vehicle.model, vehicle);
  return [...profiles].map(([name, profile]) => ({ name, profile }));
}

/** Everything on this phone that a backup holds. */
export function getLocalContent(state: LocalState): BackupContent {
  return {
    customEffects: state.customEffects,
    adjustments: state.adjustments,
    combos: state.combos,
    favorites: state.favorites.map(({ effectRef }) => effectRef),
    carSlots: state.carSlots.flatMap(({ index, ref }) => (ref ? { index, ref } : [])),
    vehicles: listVehicles(state),
  };
}
