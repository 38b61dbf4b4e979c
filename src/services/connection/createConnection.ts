import type { Controller, ControllerIdentity } from '../../domain/controller/controller';
import { AppError } from '../../domain/errors/appError';
import { assertNoRunningJob, isJobRunning } from '../../domain/firmware/firmwareJob';
import type { ServiceContext } from '../serviceContext';
import type { Bluetooth } from './bluetooth';
import type { ControllerClient } from './controllerClient';
import { createControllerRecords } from './controllerRecords';
import { startLightStateSync } from './lightStateSync';
import { startReconnector } from './reconnector';
import type { Scanner } from './scanner';
import { createSessionManager, type SessionInfo } from './sessionManager';

interface Dependencies {
  client: ControllerClient;
  bluetooth: Bluetooth;
  scanner: Scanner;
}

export type ConnectionService = ReturnType<typeof createConnection>;

export function createConnection(
  context: ServiceContext,
  { client, bluetooth, scanner }: Dependencies,
) {
  const { ports, stores } = context;
  const records = createControllerRecords(context);
  const sessions = createSessionManager(context, { client, bluetooth, records });
  startLightStateSync(context, { client, sessions });

  function assertNoUpdate(): void {
    assertNoRunningJob(stores.firmwareJob.getState());
  }

  function closeWithoutReconnect(): void {
    stores.lastController.update((last) => ({ ...last, shouldReconnect: false }));
    sessions.closeSession();
  }

  return {
    /** Connects at the owner's request. The `connection` store also holds the failure. */
    async connectController(target: ControllerIdentity): Promise<void> {
      assertNoUpdate();
      scanner.stopScan();
      const knownController = records.findController(target.id);
      const handshake = sessions.openSession(knownController ?? target, 'owner');
      if (knownController) records.selectController(target.id);
      await handshake;
    },

    /**
     * Connects without showing progress, or joins the existing connection. It also resolves when
     * the controller asks for its pairing code, with the state `authenticating`.
     */
    ensureConnection: (controller: Controller): Promise<SessionInfo> =>
      sessions.openSession(controller, 'automatic'),

    async disconnectController(): Promise<void> {
      assertNoUpdate();
      closeWithoutReconnect();
    },

    async forgetController(controllerId: string): Promise<void> {
      assertNoUpdate();
      const activeControllerId = sessions.getControllerId() ?? stores.controller.getState()?.id;
      if (activeControllerId === controllerId) closeWithoutReconnect();
      await records.deleteController(controllerId);
    },

    /** Every command but a firmware job's starts here. Throws unless the controller can take one. */
    requireController(): Controller {
      assertNoUpdate();
      const { state } = stores.connection.getState();
      const controller = stores.controller.getState();
      if (state === 'connected' && controller) return controller;
      throw new AppError('not_connected', `Cannot send a command in state=${state}`);
    },

    canSendCommand: () =>
      stores.connection.getState().state === 'connected' &&
      !isJobRunning(stores.firmwareJob.getState()),

    /** Cancelling a new controller leaves the current one to reconnect. */
    cancelConnection(): void {
      if (sessions.getControllerId() === stores.controller.getState()?.id) closeWithoutReconnect();
      else sessions.closeSession();
    },

    dismissError(): void {
      if (stores.connection.getState().state === 'error') sessions.closeSession();
    },

    submitPairingCode: sessions.submitPairingCode,
    renameController: records.renameController,
    bindController: records.bindController,
    dismissBindOffer: records.dismissBindOffer,
    readRssi: () => ports.link.readRssi(),
    startReconnecting: () => startReconnector(context, { sessions, bluetooth }),
  };
}
