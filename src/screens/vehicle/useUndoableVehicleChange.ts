import type { VehicleProfile } from '../../domain/vehicle/vehicleProfile';
import { useInstallation } from '../../hooks/selectors';
import { useServices } from '../../hooks/useServices';

/** For a change that discards LED counts, which the owner may have measured on the car. */
export function useUndoableVehicleChange() {
  const { settings, notifier } = useServices();
  const { controller, vehicle: previousVehicle } = useInstallation();

  return (vehicle: VehicleProfile, message: string) => {
    settings.setVehicle(vehicle);
    const action = {
      label: 'Undo',
      onPress: () => settings.setVehicle(previousVehicle, controller?.id),
    };
    notifier.showNotice({ kind: 'info', message, action });
  };
}
