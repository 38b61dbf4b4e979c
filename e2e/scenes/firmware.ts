export const FIRMWARE_SCENES = {};
