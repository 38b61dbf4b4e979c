import type { ZoneId } from '../../domain/vehicle/zone';

/** Links a zone's row to its strip in the drawing. */
export const ZONE_COLOURS: Record<ZoneId, string> = {
  grille: '#22D3EE',
  lightBar: '#4D8DFF',
  roofBar: '#C5D3E8',
  leftIntake: '#2EE88A',
  rightIntake: '#FFB020',
  dashboard: '#FF5CB8',
  underglow: '#AE6BFF',
};
