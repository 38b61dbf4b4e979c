import { AppError, type ErrorCode } from '../../domain/errors/appError';
import { ACTION_TIMEOUT_MS, type LightActionRequest } from '../../domain/lightActions/lightAction';
import { ACK_TIMEOUT_MS } from '../connection/transmission';

/** A command that is sent by this age also sends its retry within `ACTION_TIMEOUT_MS`. */
const MAX_REQUEST_AGE_MS = ACTION_TIMEOUT_MS - ACK_TIMEOUT_MS;

export function assertNotExpired({ requestedAtMs }: LightActionRequest, code: ErrorCode): void {
  const ageMs = Date.now() - requestedAtMs;
  if (ageMs < MAX_REQUEST_AGE_MS) return;
  throw new AppError(code, `Request expired: ageMs=${ageMs}, limit ${MAX_REQUEST_AGE_MS} ms`);
}

/** Settles as `task` does, or rejects with `code` when the request's result is due. */
export function raceDeadline<T>(
  task: Promise<T>,
  { requestedAtMs }: LightActionRequest,
  code: ErrorCode,
): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new AppError(code, `No result within ${ACTION_TIMEOUT_MS} ms of the request`)),
      Math.max(0, requestedAtMs + ACTION_TIMEOUT_MS - Date.now()),
    );
    task.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
