import type { VehicleProfile } from '../../domain/vehicle/vehicleProfile';
import { useServices } from '../../hooks/useServices';
import { useStoreValue } from '../../hooks/useStoreValue';

/** For a change that discards LED counts, which the owner may have measured on the car. */
export function useUndoableVehicleChange() {
  const { settings, notifier } = useServices();
  const previousVehicle = useStoreValue('vehicle');

  return (vehicle: VehicleProfile, message: string) => {
    settings.setVehicle(vehicle);
    const action = { label: 'Undo', onPress: () => settings.setVehicle(previousVehicle) };
    notifier.showNotice({ kind: 'info', message, action });
  };
}
