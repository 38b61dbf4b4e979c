import { throwIfRejected } from '../errors/appError';

export const PAIRING_CODE_LENGTH = 6;

export function isValidPairingCode(code: string): boolean {
  return /^\d{6}$/.test(code);
}

/** The error never contains the code. */
export function assertPairingCode(code: string): void {
  throwIfRejected(isValidPairingCode(code) ? null : 'Enter exactly six digits', 'Pairing code');
}
