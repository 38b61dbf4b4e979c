import type { ErrorMessage } from './errorDetails';

export const LINK_ERROR_MESSAGES = {
  bluetooth_off: 'Bluetooth is off',
  bluetooth_unsupported: 'This phone has no Bluetooth Low Energy',
  permission_denied: 'Prowlight needs permission to use Bluetooth',
  location_off: 'Turn on Location to search for controllers',
  scan_failed: 'Couldn’t search for controllers. Try again in a moment.',
  unreachable: 'Controller not reachable',
  incompatible: 'This controller doesn’t work with Prowlight',
  app_outdated: 'Update Prowlight to use this controller',
  stale_bond:
    'This controller was reset. Remove it in your phone’s Bluetooth settings, then connect again.',
  not_connected: 'Connect controller',
  link_lost: 'The connection to the controller was lost',
  write_failed: 'Couldn’t send to the controller',
  ack_timeout: 'The controller isn’t responding',
} satisfies Record<string, ErrorMessage>;
