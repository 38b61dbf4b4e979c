import type { ErrorMessage } from './errorDetails';

export const LIGHT_ACTION_ERROR_MESSAGES = {
  no_controller_bound: 'No controller bound',
  car_display_disabled: 'Car display is turned off',
  pairing_code_required: 'Open Prowlight to enter the pairing code',
  action_expired: 'That took too long. Try again.',
} satisfies Record<string, ErrorMessage>;
