import type { ZoneId } from '../../domain/vehicle/zone';

/** Links a zone's row to its strip in the drawing. No body style has both kinds of bar. */
export const ZONE_COLOURS: Record<ZoneId, string> = {
  grille: '#22D3EE',
  lightBar: '#4D8DFF',
  roofBar: '#4D8DFF',
  leftIntake: '#2EE88A',
  rightIntake: '#FFB020',
  dashboard: '#FF5CB8',
  underglow: '#AE6BFF',
};
