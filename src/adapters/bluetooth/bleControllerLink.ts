import { createEmitter } from '../../domain/emitter';
import { AppError } from '../../domain/errors/appError';
import type { ControllerLink } from '../../ports/controllerLink';
import type { ResponseFrame } from '../../protocol/responses';
import type { BleCentral } from './bleCentral';
import type { GattChannel } from './gattChannel';
import { GattConnection } from './gattConnection';
import { createScanner } from './scanner';

/** Only `scan` and `connect` call `getManager`, so nothing else can show the iOS prompt. */
export function createBleControllerLink(getManager: () => BleCentral): ControllerLink {
  const notifications = createEmitter<ResponseFrame>();
  const linkLosses = createEmitter<Error>();
  const listeners = { onNotify: notifications.emit, onLinkLoss: linkLosses.emit };
  let connection: GattConnection | undefined;

  function getChannel(): GattChannel {
    if (!connection?.channel) throw new AppError('not_connected', 'No link is open');
    return connection.channel;
  }

  async function closeConnection() {
    await connection?.close();
  }

  return {
    scan: createScanner(getManager),
    async connect(controllerId) {
      connection = new GattConnection(getManager(), controllerId, listeners, closeConnection());
      return connection.open();
    },
    disconnect: closeConnection,
    send: async (frame) => getChannel().send(frame),
    readRssi: async () => getChannel().readRssi(),
    setHighPriority: async (isHighPriority) => getChannel().setHighPriority(isHighPriority),
    onNotify: notifications.subscribe,
    onLinkLoss: linkLosses.subscribe,
  };
}
