import type { ErrorMessage } from './errorDetails';

export const LIGHT_ACTION_ERROR_MESSAGES = {
  no_controller_bound: 'No controller bound',
} satisfies Record<string, ErrorMessage>;
