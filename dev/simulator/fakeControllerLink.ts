import { createOperation, type Operation } from '../../src/adapters/bluetooth/operation';
import {
  assertCanConnect,
  assertCanScan,
  createStatusError,
} from '../../src/domain/controller/bluetoothStatus';
import { createEmitter } from '../../src/domain/emitter';
import { AppError } from '../../src/domain/errors/appError';
import {
  CONNECT_TIMEOUT_MS,
  SCAN_TIMEOUT_MS,
  type ControllerLink,
} from '../../src/ports/controllerLink';
import { createFrameDecoder, encodeFrame } from '../../src/protocol/framing';
import type { ResponseFrame } from '../../src/protocol/responses';
import { onAdvertisement } from './advertising';
import { envelopeSchema } from './controller/commandSchemas';
import type { FakeBluetoothAccess } from './fakeBluetoothAccess';
import type { ControllerEndpoint, SimulatedController } from './simulatedController';

const MTU = 185;

interface FakeControllerLink extends ControllerLink {
  /** Loses the open link, as when the phone moves out of range. */
  dropLink(): void;
}

interface OpenLink {
  controller: SimulatedController;
  endpoint: ControllerEndpoint;
}

/** Delivers whole frames through microtasks. Only a scan and a pending connect hold a timer. */
export function createFakeControllerLink(
  controllers: Record<string, SimulatedController>,
  bluetoothAccess: FakeBluetoothAccess,
): FakeControllerLink {
  const notifications = createEmitter<ResponseFrame>();
  const linkLosses = createEmitter<Error>();
  const decodeFrames = createFrameDecoder(envelopeSchema);
  let scanOperation: Operation<void> | undefined;
  let connectOperation: Operation<{ mtu: number }> | undefined;
  let openLink: OpenLink | null = null;

  function getOpenLink(): OpenLink {
    if (!openLink) throw new AppError('not_connected', 'No link is open');
    return openLink;
  }

  function closeLink() {
    connectOperation?.reject(new AppError('cancelled', 'The connection attempt was cancelled'));
    openLink?.endpoint.close();
    openLink = null;
  }

  function reportLinkLoss(error = new AppError('link_lost', 'The simulated link was lost')) {
    if (!openLink) return;
    closeLink();
    linkLosses.emit(error);
  }

  function createLink(controller: SimulatedController): OpenLink {
    const endpoint = controller.acceptConnection({
      id: 'this-phone',
      onNotify(frame) {
        void Promise.resolve().then(() => {
          if (openLink?.endpoint === endpoint) notifications.emit(frame);
        });
      },
      onLinkLoss: reportLinkLoss,
    });
    return { controller, endpoint };
  }

  bluetoothAccess.onStatusChange((status) => {
    if (status === 'ready') return;
    const error = createStatusError(status);
    scanOperation?.reject(error);
    // Android needs location services to scan, not to connect.
    if (status === 'location_off') return;
    connectOperation?.reject(error);
    reportLinkLoss(error);
  });

  return {
    async scan(onDiscover, signal) {
      scanOperation?.resolve();
      assertCanScan(bluetoothAccess.getStatusSync());
      const operation = createOperation<void>();
      scanOperation = operation;
      operation.onTimeout(SCAN_TIMEOUT_MS, operation.resolve);
      operation.onAbort(signal, operation.resolve);
      for (const controller of Object.values(controllers)) {
        const { id, name, rssi } = controller;
        operation.addCleanup(
          onAdvertisement(controller, () =>
            onDiscover({ id, name, rssi, firmware: controller.getFirmwareVersion() }),
          ),
        );
      }
      return operation.promise;
    },
    async connect(controllerId) {
      closeLink();
      assertCanConnect(bluetoothAccess.getStatusSync());
      const operation = createOperation<{ mtu: number }>();
      connectOperation = operation;
      operation.onTimeout(CONNECT_TIMEOUT_MS, () =>
        operation.reject(new AppError('unreachable', `No advertisement from id=${controllerId}`)),
      );
      const controller = Object.values(controllers).find(({ id }) => id === controllerId);
      if (controller) {
        operation.addCleanup(
          onAdvertisement(controller, () => {
            openLink = createLink(controller);
            operation.resolve({ mtu: MTU });
          }),
        );
      }
      return operation.promise;
    },
    async send(frame) {
      const { endpoint } = getOpenLink();
      decodeFrames(encodeFrame(frame)).forEach(endpoint.receiveFrame);
    },
    onNotify: notifications.subscribe,
    onLinkLoss: linkLosses.subscribe,
    disconnect: async () => closeLink(),
    readRssi: async () => getOpenLink().controller.rssi,
    async setHighPriority() {
      getOpenLink();
    },
    dropLink: () => reportLinkLoss(),
  };
}
