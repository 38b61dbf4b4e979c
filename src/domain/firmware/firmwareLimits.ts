import { KIB, MIB } from '../limits';

export const MAX_MANIFEST_BYTES = 64 * KIB;
export const MAX_IMAGE_BYTES = 8 * MIB;
export const MIN_BATTERY_PERCENT = 30;
