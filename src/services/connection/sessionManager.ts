import { assertCanConnect } from '../../domain/controller/bluetoothStatus';
import {
  getConnectionAfterFailure,
  isPermanentFailure,
  type Connection,
} from '../../domain/controller/connection';
import type { ControllerIdentity } from '../../domain/controller/controller';
import { assertPairingCode } from '../../domain/controller/pairingCode';
import { createEmitter } from '../../domain/emitter';
import { AppError, toAppError } from '../../domain/errors/appError';
import { parseAckFields, parseCapsAck, type ControllerInfo } from '../../protocol/acks';
import { stateFieldsSchema } from '../../protocol/responses';
import type { ServiceContext } from '../serviceContext';
import type { Bluetooth } from './bluetooth';
import type { ControllerClient } from './controllerClient';
import type { ControllerRecords } from './controllerRecords';
import { ACK_TIMEOUT_MS } from './transmission';

/** How long the system's bonding dialog may delay the first reply of a new controller. */
const BONDING_TIMEOUT_MS = 30_000;

export interface SessionInfo extends ControllerInfo {
  mtu: number;
}

/** One attempt to connect, and the link that results from it. */
interface Session {
  target: ControllerIdentity;
  /** The owner did not ask for an automatic attempt, so it shows neither progress nor failure. */
  trigger: 'owner' | 'automatic';
}

interface Dependencies {
  client: ControllerClient;
  bluetooth: Bluetooth;
  records: ControllerRecords;
}

export type SessionManager = ReturnType<typeof createSessionManager>;

/** Opens and closes the one link, and is the source of the `connection` store. */
export function createSessionManager(
  { ports: { link }, stores, reportError }: ServiceContext,
  { client, bluetooth, records }: Dependencies,
) {
  const closeEvents = createEmitter();
  let current: { session: Session; handshake: Promise<SessionInfo> } | null = null;

  function assertCurrent(session: Session): void {
    if (current?.session === session) return;
    throw new AppError('cancelled', `Session of controllerId=${session.target.id} is closed`);
  }

  function closeSession(
    nextConnection: Connection = { state: 'disconnected' },
    reason = new AppError('cancelled', 'The app closed the session'),
  ): void {
    const wasOpen = current !== null;
    current = null;
    client.rejectPendingRequests(reason);
    if (wasOpen) link.disconnect().catch(reportError);
    stores.connection.set(nextConnection);
    closeEvents.emit();
  }

  function failSession(cause: unknown): void {
    if (!current) return;
    const error = toAppError(cause);
    const connection = stores.connection.getState();
    closeSession(getConnectionAfterFailure(connection, current.session.target, error), error);
  }

  /** A failure of `step` closes `session`, unless another session has already replaced it. */
  async function guardStep<T>(session: Session, step: Promise<T>): Promise<T> {
    try {
      return await step;
    } catch (error) {
      if (current?.session === session) failSession(error);
      throw error;
    }
  }

  async function finishHandshake(session: Session, info: ControllerInfo): Promise<void> {
    assertCurrent(session);
    // This only validates the ack. `lightStateSync` has already stored its fields.
    parseAckFields('state', stateFieldsSchema, await client.sendCommand({ op: 'state' }));
    assertCurrent(session);
    records.recordConnection(session.target, info);
    stores.connection.set({ state: 'connected', target: session.target });
  }

  async function runHandshake(session: Session): Promise<SessionInfo> {
    const { target, trigger } = session;
    // A Forget that is still being stored would delete what this connection records.
    await records.waitForDeletions();
    const status =
      trigger === 'owner' ? await bluetooth.requestAccess() : await bluetooth.refreshStatus();
    assertCurrent(session);
    assertCanConnect(status);
    const { mtu } = await link.connect(target.id);
    assertCurrent(session);
    const mayBond = trigger === 'owner' && !records.findController(target.id);
    const maxAttemptCount = mayBond ? BONDING_TIMEOUT_MS / ACK_TIMEOUT_MS : undefined;
    const info = parseCapsAck(await client.sendCommand({ op: 'caps' }, { maxAttemptCount }));
    assertCurrent(session);
    if (info.authRequired) stores.connection.set({ state: 'authenticating', target });
    else await finishHandshake(session, info);
    return { ...info, mtu };
  }

  link.onLinkLoss((cause) => {
    const error = new AppError('link_lost', `The link was lost: ${cause.message}`, { cause });
    failSession(isPermanentFailure(cause) ? cause : error);
  });

  client.onFailure((error) => {
    if (error.code === 'ack_timeout') failSession(error);
    if (error.code === 'unauthorized' && current) {
      stores.connection.set({ state: 'authenticating', target: current.session.target });
    }
  });

  // The owner can rename the controller during its session.
  stores.controller.subscribe((controller) => {
    if (!current || current.session.target.id !== controller?.id) return;
    if (current.session.target.name === controller.name) return;
    const target = { id: controller.id, name: controller.name };
    current.session.target = target;
    const { state } = stores.connection.getState();
    if (state === 'connected') stores.connection.set({ state, target });
  });

  return {
    /** Joins the session of `target` if there is one. Resolves as connected or authenticating. */
    openSession(target: ControllerIdentity, trigger: Session['trigger']): Promise<SessionInfo> {
      if (current && current.session.target.id !== target.id) closeSession();
      if (!current) {
        const session = { target: { id: target.id, name: target.name }, trigger };
        current = { session, handshake: guardStep(session, runHandshake(session)) };
      }
      const { session, handshake } = current;
      const { state } = stores.connection.getState();
      if (trigger === 'owner' && (state === 'disconnected' || state === 'error')) {
        stores.connection.set({ state: 'connecting', target: session.target });
      }
      return handshake;
    },

    async submitPairingCode(pin: string): Promise<void> {
      assertPairingCode(pin);
      if (!current) throw new AppError('not_connected', 'No session awaits a pairing code');
      const { session, handshake } = current;
      const info = await handshake;
      assertCurrent(session);
      await client.sendCommand({ op: 'auth', pin });
      await guardStep(session, finishHandshake(session, { ...info, hasPairingCode: true }));
    },

    closeSession: () => closeSession(),
    failSession,
    /** The controller of the open link or the pending attempt. */
    getControllerId: () => current?.session.target.id ?? null,
    onClose: closeEvents.subscribe,
  };
}
