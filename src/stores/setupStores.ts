import { z } from 'zod';
import { DEFAULT_VEHICLE } from '../data/vehicles/defaultVehicle';
import { bootConfigSchema } from '../domain/controller/bootConfig';
import { controllerSchema } from '../domain/controller/controller';
import { lightStateSchema } from '../domain/controller/lightState';
import { DEFAULT_SETTINGS, settingsSchema } from '../domain/settings';
import { namedVehicleSchema, vehicleProfileSchema } from '../domain/vehicle/vehicleProfile';
import { createPersistedStore, type Persistence } from './persistedStore';
import {
  defineFieldsFormat,
  defineListFormat,
  defineRecordFormat,
  type StoredFormat,
} from './storedFormat';

const lastControllerFormat = defineFieldsFormat(
  'lastController',
  z.object({ controllerId: z.string().nullable(), shouldReconnect: z.boolean() }),
  { controllerId: null, shouldReconnect: false },
);

/** The settings, the controllers and the vehicles. */
export function createSetupStores(persistence: Persistence) {
  const createStore = <T>(format: StoredFormat<T>) => createPersistedStore(persistence, format);
  return {
    settings: createStore(defineFieldsFormat('settings', settingsSchema, DEFAULT_SETTINGS)),
    controllers: createStore(defineListFormat('controllers', controllerSchema)),
    lastController: createStore(lastControllerFormat),
    lastLights: createStore(defineListFormat('lastLights', lightStateSchema)),
    bootConfigs: createStore(defineListFormat('bootConfigs', bootConfigSchema)),
    /** The vehicle while there is no current controller. */
    defaultVehicle: createStore(
      defineRecordFormat('defaultVehicle', vehicleProfileSchema, DEFAULT_VEHICLE),
    ),
    importedVehicles: createStore(defineListFormat('importedVehicles', namedVehicleSchema)),
  };
}
