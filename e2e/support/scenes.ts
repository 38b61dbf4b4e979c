import { CAR_SLOTS_SCENES } from '../scenes/carSlots';
import { COMBOS_SCENES } from '../scenes/combos';
import { DEVICE_SCENES } from '../scenes/device';
import { FIRMWARE_SCENES } from '../scenes/firmware';
import { HOME_SCENES } from '../scenes/home';
import { LIBRARY_SCENES } from '../scenes/library';
import { SETTINGS_SCENES } from '../scenes/settings';
import { SHORTCUTS_SCENES } from '../scenes/shortcuts';
import { VEHICLE_SCENES } from '../scenes/vehicle';

/** Every screen and state, by name. Each function drives a blank page to its state. */
export const SCENES = {
  ...HOME_SCENES,
  ...LIBRARY_SCENES,
  ...COMBOS_SCENES,
  ...CAR_SLOTS_SCENES,
  ...VEHICLE_SCENES,
  ...DEVICE_SCENES,
  ...FIRMWARE_SCENES,
  ...SHORTCUTS_SCENES,
  ...SETTINGS_SCENES,
};
