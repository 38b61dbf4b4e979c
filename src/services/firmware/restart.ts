import { isPermanentFailure, isUnacknowledged } from '../../domain/controller/connection';
import type { Controller } from '../../domain/controller/controller';
import { AppError } from '../../domain/errors/appError';
import { waitMs } from '../../domain/waiting';
import type { CommandContext } from '../commandContext';
import type { SessionInfo } from '../connection/sessionManager';

const RESTART_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 250;

/** Sends `fw_end`. Rejects only on an `err` ack, after which the controller does not restart. */
export async function commitImage({ client }: CommandContext): Promise<void> {
  try {
    await client.sendCommand({ op: 'fw_end' });
  } catch (error) {
    // Without an ack the result is unknown, and the version after the restart decides.
    if (!isUnacknowledged(error)) throw error;
  }
}

/**
 * Resolves with the first session after `previousSession`. The phone notices a restart only after
 * the supervision timeout, and until then `ensureConnection` resolves with the same object.
 */
export async function waitForNewSession(
  { connection }: CommandContext,
  controller: Controller,
  previousSession: SessionInfo,
): Promise<SessionInfo> {
  const deadlineMs = performance.now() + RESTART_TIMEOUT_MS;
  let lastError: unknown;
  while (performance.now() < deadlineMs) {
    try {
      const session = await connection.ensureConnection(controller);
      if (session !== previousSession) return session;
    } catch (error) {
      if (isPermanentFailure(error)) throw error;
      lastError = error;
    }
    await waitMs(POLL_INTERVAL_MS);
  }
  const message = `No new session with controllerId=${controller.id} in ${RESTART_TIMEOUT_MS} ms`;
  throw new AppError('restart_timeout', message, { cause: lastError });
}
