import { BACKUP_ERROR_MESSAGES } from './backupErrors';
import { CONTROLLER_ERROR_MESSAGES } from './controllerErrors';
import type { ErrorDetails, ErrorMessage } from './errorDetails';
import { FIRMWARE_ERROR_MESSAGES } from './firmwareErrors';
import { LIGHT_ACTION_ERROR_MESSAGES } from './lightActionErrors';
import { LINK_ERROR_MESSAGES } from './linkErrors';
import { STORAGE_ERROR_MESSAGES } from './storageErrors';

/** The one table that turns an error code into the owner's words. */
const ERROR_MESSAGES = {
  ...LINK_ERROR_MESSAGES,
  ...CONTROLLER_ERROR_MESSAGES,
  ...STORAGE_ERROR_MESSAGES,
  ...FIRMWARE_ERROR_MESSAGES,
  ...BACKUP_ERROR_MESSAGES,
  ...LIGHT_ACTION_ERROR_MESSAGES,
  rejected: ({ reason }) => reason ?? 'That isn’t possible right now',
  cancelled: 'Cancelled',
  unexpected: 'Something went wrong. Try again.',
} satisfies Record<string, ErrorMessage>;

export type ErrorCode = keyof typeof ERROR_MESSAGES;

/** `message` is technical and names the values. `getErrorMessage` gives the owner's words. */
export class AppError extends Error {
  readonly code: ErrorCode;
  readonly details: ErrorDetails;

  constructor(
    code: ErrorCode,
    message: string,
    { cause, details = {} }: { cause?: unknown; details?: ErrorDetails } = {},
  ) {
    super(message, { cause });
    this.name = 'AppError';
    this.code = code;
    this.details = details;
  }
}

export function toAppError(error: unknown): AppError {
  return error instanceof AppError
    ? error
    : new AppError('unexpected', `Unexpected error: ${String(error)}`, { cause: error });
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return error instanceof AppError && codes.includes(error.code);
}

export function getErrorMessage(error: unknown): string {
  const { code, details } = toAppError(error);
  const message: ErrorMessage = ERROR_MESSAGES[code];
  return typeof message === 'string' ? message : message(details);
}

/** Throws `rejected` if a rule returned a `reason` against `operation`. */
export function throwIfRejected(reason: string | null, operation: string): void {
  if (reason !== null) {
    throw new AppError('rejected', `${operation} rejected: ${reason}`, { details: { reason } });
  }
}
