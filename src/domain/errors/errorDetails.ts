/** The values that an owner's message can include. Each error code uses at most a few. */
export interface ErrorDetails {
  /** Text that is already in the owner's words: a rejection reason or a lockout message. */
  reason?: string;
  remainingAttemptCount?: number;
  retryAfterSec?: number;
}

export type ErrorMessage = string | ((details: ErrorDetails) => string);
