import { throwIfRejected } from '../errors/appError';

export const PAIRING_CODE_LENGTH = 6;

export function isValidPairingCode(code: string): boolean {
  return /^\d{6}$/.test(code);
}

/** The error never contains the code. */
export function assertPairingCode(code: string): void {
  throwIfRejected(isValidPairingCode(code) ? null : 'Enter exactly six digits', 'Pairing code');
}

/** Returns the digits of typed or pasted `text`, or null when it has more than a code does. */
export function parseCodeInput(text: string): string | null {
  const digits = text.replace(/\D/g, '');
  return digits.length > PAIRING_CODE_LENGTH ? null : digits;
}

/** `unconfirmed` means that no ack arrived, so the controller may or may not have made the change. */
export type CodeChangeOutcome = 'confirmed' | 'unconfirmed';

export function formatCodeStatus(hasPairingCode: boolean): string {
  return hasPairingCode ? 'Code set' : 'No code';
}
