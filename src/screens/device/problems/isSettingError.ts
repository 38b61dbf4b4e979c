import { hasErrorCode } from '../../../domain/errors/appError';

/** Whether a setting of the phone caused `error`, which is then obsolete once that changes. */
export function isSettingError(error: unknown): boolean {
  return hasErrorCode(error, 'bluetooth_off', 'permission_denied', 'location_off');
}
