import type { ErrorMessage } from './errorDetails';

export const BACKUP_ERROR_MESSAGES = {
  backup_too_large: 'This file is larger than 4 MB, the limit for a backup',
} satisfies Record<string, ErrorMessage>;
