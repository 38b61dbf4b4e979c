import { MAX_COMBO_COUNT, MAX_CUSTOM_EFFECT_COUNT, MAX_SEGMENT_COUNT } from '../limits';
import type { ErrorMessage } from './errorDetails';

export const STORAGE_ERROR_MESSAGES = {
  save_failed: 'Couldn’t save. Check your phone’s free space and try again.',
  load_failed:
    'Some saved data couldn’t be read, so changes to it aren’t saved. Restart Prowlight.',
  stored_version_newer:
    'Some saved data is from a newer Prowlight, so changes to it aren’t saved. Update the app.',
  stored_value_damaged: 'Some saved data was damaged. Everything readable was kept.',
  segment_limit: `A combo can have up to ${MAX_SEGMENT_COUNT} segments`,
  combo_limit: `You can keep up to ${MAX_COMBO_COUNT} combos. Delete one first.`,
  custom_effect_limit: `You can keep up to ${MAX_CUSTOM_EFFECT_COUNT} custom effects. Delete one first.`,
} satisfies Record<string, ErrorMessage>;
