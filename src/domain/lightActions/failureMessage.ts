import { AppError, getErrorMessage, toAppError, type ErrorCode } from '../errors/appError';

/** Outside the app no prompt can open, and every link failure has the same remedy. */
const REPLACEMENT_CODES: Partial<Record<ErrorCode, ErrorCode>> = {
  unauthorized: 'pairing_code_required',
  bluetooth_off: 'unreachable',
  bluetooth_unsupported: 'unreachable',
  permission_denied: 'unreachable',
  not_connected: 'unreachable',
  link_lost: 'unreachable',
  write_failed: 'unreachable',
  ack_timeout: 'unreachable',
  cancelled: 'unreachable',
};

export function getFailureMessage(error: unknown): string {
  const { code, message, details } = toAppError(error);
  return getErrorMessage(new AppError(REPLACEMENT_CODES[code] ?? code, message, { details }));
}
