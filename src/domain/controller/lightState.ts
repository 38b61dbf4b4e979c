import { z } from 'zod';
import { BRIGHTNESS_RANGE } from '../limits';
import { createIntegerSchema } from '../schemas';

export const MIN_VISIBLE_BRIGHTNESS = 10;

export const lightStateSchema = z.object({
  controllerId: z.string(),
  on: z.boolean(),
  brightness: createIntegerSchema(BRIGHTNESS_RANGE),
  /** The applied effect or combo. It can be one that only another phone has. */
  itemId: z.string().nullable(),
});

/** What a controller last acknowledged or reported, never what the phone only sent. */
export type LightState = z.infer<typeof lightStateSchema>;

export function getVisibleBrightness(brightness: number): number {
  return brightness === 0 ? MIN_VISIBLE_BRIGHTNESS : brightness;
}

export function findLightState(
  states: readonly LightState[],
  controllerId: string | null | undefined,
): LightState | null {
  return states.find((state) => state.controllerId === controllerId) ?? null;
}
