import type { ErrorMessage } from './errorDetails';

export const FIRMWARE_ERROR_MESSAGES = {
  update_in_progress: 'Update in progress',
  no_internet: 'No internet; try later',
  hash_mismatch: 'File check failed',
} satisfies Record<string, ErrorMessage>;
