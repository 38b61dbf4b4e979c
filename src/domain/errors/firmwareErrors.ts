import {
  MAX_IMAGE_BYTES,
  MAX_MANIFEST_BYTES,
  MIN_BATTERY_PERCENT,
} from '../firmware/firmwareLimits';
import { formatSize } from '../firmware/progressText';
import type { ErrorMessage } from './errorDetails';

export const FIRMWARE_ERROR_MESSAGES = {
  update_in_progress: 'Update in progress',
  battery_low: `Your phone needs at least ${MIN_BATTERY_PERCENT}% battery for an update.`,
  no_internet: 'No internet; try later',
  server_failed: 'The update server isn’t available. Try again later.',
  request_timeout: 'The update server stopped responding. Check your signal.',
  insecure_url: 'The update’s address isn’t secure, so Prowlight won’t use it.',
  manifest_missing: 'No firmware is published for this controller.',
  manifest_invalid:
    'The update details couldn’t be read. If this Wi-Fi has a sign-in page, sign in first.',
  manifest_too_large: `The update details are over the ${formatSize(MAX_MANIFEST_BYTES)} limit.`,
  image_too_large: `The update is over the ${formatSize(MAX_IMAGE_BYTES)} limit.`,
  hardware_mismatch: 'The published update is for a different controller model.',
  update_obsolete: 'This update is no longer offered.',
  size_mismatch: 'The file didn’t download correctly.',
  hash_mismatch: 'File check failed',
  restart_timeout: 'The controller didn’t come back within a minute.',
  version_mismatch: 'The new version didn’t start.',
  update_interrupted: 'Prowlight was closed during the update.',
} satisfies Record<string, ErrorMessage>;
