export const VEHICLE_SCENES = {};
