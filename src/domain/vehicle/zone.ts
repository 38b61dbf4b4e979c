import { z } from 'zod';
import { LED_COUNT_RANGE } from '../limits';
import { createIntegerSchema } from '../schemas';

export const zoneIdSchema = z.enum([
  'grille',
  'lightBar',
  'roofBar',
  'leftIntake',
  'rightIntake',
  'dashboard',
  'underglow',
]);
export type ZoneId = z.infer<typeof zoneIdSchema>;

export const ZONE_LABELS: Record<ZoneId, string> = {
  grille: 'Grille',
  lightBar: 'Light bar',
  roofBar: 'Roof bar',
  leftIntake: 'Left intake',
  rightIntake: 'Right intake',
  dashboard: 'Dashboard',
  underglow: 'Underglow',
};

export const zoneSchema = z.object({
  id: zoneIdSchema,
  ledCount: createIntegerSchema(LED_COUNT_RANGE),
  reversed: z.boolean(),
});
export type Zone = z.infer<typeof zoneSchema>;

export function formatZones(zoneIds: readonly ZoneId[]): string {
  return zoneIds.map((zoneId) => ZONE_LABELS[zoneId]).join(', ');
}
