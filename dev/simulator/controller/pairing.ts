import { CommandError } from './commandError';

const MAX_ATTEMPT_COUNT = 5;
const LOCKOUT_MS = 300_000;

/** Everything here survives disconnection and power loss. */
export class Pairing {
  private authorizedPhoneIds = new Set<string>();
  private failedAttemptCount = 0;
  private lockedUntilMs = 0;

  constructor(private code: string | null) {}

  hasCode(): boolean {
    return this.code !== null;
  }

  isAuthorized(phoneId: string): boolean {
    return this.code === null || this.authorizedPhoneIds.has(phoneId);
  }

  authorizePhone(phoneId: string, pin: string): void {
    this.verifyCode(pin);
    this.authorizedPhoneIds.add(phoneId);
  }

  /** A `pin` of null deletes the code. */
  setCode(phoneId: string, pin: string | null, currentPin: string | undefined): void {
    this.verifyCode(currentPin);
    this.code = pin;
    this.authorizedPhoneIds = new Set([phoneId]);
  }

  private verifyCode(pin: string | undefined): void {
    if (this.code === null) return;
    if (pin === undefined) throw new CommandError('invalid_request');
    this.throwIfLocked();
    if (pin === this.code) {
      this.failedAttemptCount = 0;
      return;
    }
    this.failedAttemptCount++;
    const remainingAttemptCount = MAX_ATTEMPT_COUNT - this.failedAttemptCount;
    if (remainingAttemptCount > 0) throw new CommandError('wrong_code', { remainingAttemptCount });
    this.failedAttemptCount = 0;
    this.lockedUntilMs = Date.now() + LOCKOUT_MS;
    this.throwIfLocked();
  }

  private throwIfLocked(): void {
    const retryAfterSec = Math.ceil((this.lockedUntilMs - Date.now()) / 1000);
    if (retryAfterSec > 0) {
      const message = 'Too many wrong codes. Code entry is locked.';
      throw new CommandError('locked', { message, retryAfterSec });
    }
  }
}
