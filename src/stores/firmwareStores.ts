import { firmwareJobSchema } from '../domain/firmware/firmwareJob';
import { manifestSchema } from '../domain/firmware/manifest';
import { createPersistedStore, type Persistence } from './persistedStore';
import { defineListFormat, defineRecordFormat } from './storedFormat';

export function createFirmwareStores(persistence: Persistence) {
  return {
    firmwareJob: createPersistedStore(
      persistence,
      defineRecordFormat('firmwareJob', firmwareJobSchema.nullable(), null),
    ),
    /** The last fetched manifest of each hardware id. */
    firmwareManifests: createPersistedStore(
      persistence,
      defineListFormat('firmwareManifests', manifestSchema),
    ),
  };
}
