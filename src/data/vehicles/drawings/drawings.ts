import type { LayoutId } from '../../../domain/vehicle/vehicleProfile';
import type { Drawing } from './drawing';
import { ELECTRIC_DRAWING } from './electric';
import { PICKUP_DRAWING } from './pickup';
import { SEDAN_DRAWING } from './sedan';
import { SUV_DRAWING } from './suv';

export const DRAWINGS: Record<LayoutId, Drawing> = {
  sedan: SEDAN_DRAWING,
  suv: SUV_DRAWING,
  pickup: PICKUP_DRAWING,
  electric: ELECTRIC_DRAWING,
};
