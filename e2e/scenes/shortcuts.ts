export const SHORTCUTS_SCENES = {};
