import { firmwareJobSchema } from '../domain/firmware/firmwareJob';
import { createPersistedStore, type Persistence } from './persistedStore';
import { defineRecordFormat } from './storedFormat';

export function createFirmwareStores(persistence: Persistence) {
  return {
    firmwareJob: createPersistedStore(
      persistence,
      defineRecordFormat('firmwareJob', firmwareJobSchema.nullable(), null),
    ),
  };
}
