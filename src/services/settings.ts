import { patchController } from '../domain/controller/controller';
import type { Settings } from '../domain/settings';
import { vehicleProfileSchema, type VehicleProfile } from '../domain/vehicle/vehicleProfile';
import type { ServiceContext } from './serviceContext';

export function createSettings({ stores }: ServiceContext) {
  return {
    updateSettings(patch: Partial<Settings>): void {
      stores.settings.update((settings) => ({ ...settings, ...patch }));
    },

    dismissLoadErrors: () => stores.loadErrors.set([]),

    /** Sets the vehicle of `controllerId`, or the default one when there is no controller. */
    setVehicle(profile: VehicleProfile, controllerId = stores.controller.getState()?.id): void {
      const vehicle = vehicleProfileSchema.parse(profile);
      if (controllerId === undefined) {
        stores.defaultVehicle.update(() => vehicle);
      } else {
        stores.controllers.update((controllers) =>
          patchController(controllers, controllerId, { vehicle }),
        );
      }
    },
  };
}
