import { formatCount } from '../text';
import type { ErrorMessage } from './errorDetails';

/** One entry for each `code` of an `err` ack. `command_failed` stands for unknown codes. */
export const CONTROLLER_ERROR_MESSAGES = {
  wrong_code: ({ remainingAttemptCount }) =>
    remainingAttemptCount === undefined
      ? 'Wrong code'
      : `Wrong code. ${formatCount(remainingAttemptCount, 'attempt')} left.`,
  locked: ({ reason }) => reason ?? 'Too many wrong codes. Try again later.',
  unauthorized: 'Enter the pairing code first',
  invalid_request: 'The controller didn’t accept that',
  unsupported: 'This controller can’t do that',
  limit_exceeded: 'That is more than this controller can hold',
  busy: 'The controller is busy. Try again in a moment.',
  conflict: 'The lights were changed from another phone',
  storage_failed: 'The controller couldn’t save that',
  image_rejected: 'The controller refused the update file',
  command_failed: 'The controller reported a problem',
} satisfies Record<string, ErrorMessage>;
