import { hasErrorCode, type AppError } from '../errors/appError';
import type { ControllerIdentity, DiscoveredController } from './controller';

/** `authenticating` means that the controller waits for its pairing code. */
export type Connection =
  | { state: 'disconnected' }
  | { state: 'connecting' | 'authenticating' | 'connected'; target: ControllerIdentity }
  | { state: 'error'; target: ControllerIdentity; error: AppError };

export interface Scan {
  status: 'idle' | 'scanning' | 'finished';
  /** In order of discovery. */
  controllers: readonly DiscoveredController[];
  error: AppError | null;
}

export const IDLE_SCAN: Scan = { status: 'idle', controllers: [], error: null };

export type ConnectionState = Connection['state'] | 'scanning';

/** A scan for a second controller does not hide the state of the first. */
export function getConnectionState(connection: Connection, isScanning: boolean): ConnectionState {
  return connection.state === 'disconnected' && isScanning ? 'scanning' : connection.state;
}

/** Whether connecting will keep failing until the owner acts. */
export function isPermanentFailure(error: unknown): boolean {
  return hasErrorCode(error, 'incompatible', 'app_outdated', 'stale_bond');
}

/** Whether a command failed without an ack, so that the controller may still have executed it. */
export function isUnacknowledged(error: unknown): boolean {
  return hasErrorCode(error, 'ack_timeout', 'link_lost', 'cancelled');
}

export function getConnectionAfterFailure(
  connection: Connection,
  target: ControllerIdentity,
  error: AppError,
): Connection {
  // An automatic attempt never sets `connecting`, and only its permanent failure is shown.
  const isAutomaticAttempt = connection.state === 'disconnected' || connection.state === 'error';
  if (isAutomaticAttempt && !isPermanentFailure(error)) return connection;
  if (error.code === 'link_lost' && connection.state !== 'connecting') {
    return { state: 'disconnected' };
  }
  return { state: 'error', target, error };
}
