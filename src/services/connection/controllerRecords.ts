import { patchController, type ControllerIdentity } from '../../domain/controller/controller';
import { throwIfRejected } from '../../domain/errors/appError';
import { upsertRecord } from '../../domain/lists';
import { createSerialQueue } from '../../domain/serialQueue';
import { getNameError } from '../../domain/text';
import type { ControllerInfo } from '../../protocol/acks';
import type { ServiceContext } from '../serviceContext';

export type ControllerRecords = ReturnType<typeof createControllerRecords>;

/** Keeps the list of remembered controllers, and which of them is current. */
export function createControllerRecords({ stores }: ServiceContext) {
  const enqueueDeletion = createSerialQueue();

  function findController(controllerId: string) {
    return stores.controllers.getState().find(({ id }) => id === controllerId);
  }

  function selectController(controllerId: string): void {
    stores.lastController.update(() => ({ controllerId, shouldReconnect: true }));
  }

  async function deleteRecords(controllerId: string): Promise<void> {
    if (stores.bindOffer.getState()?.id === controllerId) stores.bindOffer.set(null);
    const currentController = stores.controller.getState();
    if (currentController?.id === controllerId) {
      await stores.defaultVehicle.save(() => currentController.vehicle);
    }
    await stores.bootConfigs.save((configs) =>
      configs.filter((config) => config.controllerId !== controllerId),
    );
    await stores.lastLights.save((states) =>
      states.filter((state) => state.controllerId !== controllerId),
    );
    await stores.lastController.save((last) =>
      last.controllerId === controllerId ? { controllerId: null, shouldReconnect: false } : last,
    );
    await stores.controllers.save((controllers) =>
      controllers.filter(({ id }) => id !== controllerId),
    );
  }

  return {
    findController,
    selectController,

    recordConnection({ id, name }: ControllerIdentity, info: ControllerInfo): void {
      const { hardwareId, firmware, capabilities, hasPairingCode } = info;
      const knownController = findController(id);
      const controller = {
        ...(knownController ?? { id, name, bound: false, vehicle: stores.vehicle.getState() }),
        hardwareId,
        firmware,
        capabilities,
        hasPairingCode,
        lastSeenAt: new Date().toISOString(),
      };
      stores.controllers.update((controllers) => upsertRecord(controllers, controller));
      selectController(id);
      if (!knownController) stores.bindOffer.set({ id, name });
    },

    renameController(controllerId: string, name: string): Promise<void> {
      return stores.controllers.save((controllers) => {
        throwIfRejected(getNameError(name), `Rename of controllerId=${controllerId}`);
        return patchController(controllers, controllerId, { name: name.trim() });
      });
    },

    /** At most one controller is bound. Null unbinds it. */
    bindController(controllerId: string | null): void {
      stores.controllers.update((controllers) =>
        controllers.map((controller) => ({ ...controller, bound: controller.id === controllerId })),
      );
    },

    dismissBindOffer: () => stores.bindOffer.set(null),

    deleteController: (controllerId: string) => enqueueDeletion(() => deleteRecords(controllerId)),
    waitForDeletions: () => enqueueDeletion(() => Promise.resolve()),
  };
}
