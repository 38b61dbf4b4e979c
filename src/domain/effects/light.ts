import { z } from 'zod';
import {
  BRIGHTNESS_RANGE,
  MAX_COLOUR_COUNT,
  RUN_TIME_SEC_RANGE,
  SPEED_RANGE,
  clampToRange,
} from '../limits';
import { hasRunTime, patternSchema, type Pattern } from '../patterns/pattern';
import { createIntegerSchema } from '../schemas';
import { hexColourSchema } from './colour';

export const DEFAULT_RUN_TIME_SEC = 10;

export const lightSchema = z.object({
  pattern: patternSchema,
  colours: z.array(hexColourSchema).min(1).max(MAX_COLOUR_COUNT),
  brightness: createIntegerSchema(BRIGHTNESS_RANGE),
  speed: createIntegerSchema(SPEED_RANGE),
  runTimeSec: createIntegerSchema(RUN_TIME_SEC_RANGE).nullable(),
});

/** A pattern with all of its parameters: what one strip shows. */
export type Light = z.infer<typeof lightSchema>;

export const overridesSchema = lightSchema.omit({ pattern: true }).partial();

/** The parameters that the owner changed. An absent key keeps the effect's value. */
export type Overrides = z.infer<typeof overridesSchema>;

function normalizeRunTime(pattern: Pattern, runTimeSec: number | null): number | null {
  if (!hasRunTime(pattern)) return null;
  if (runTimeSec === null) return pattern === 'strobe' ? DEFAULT_RUN_TIME_SEC : null;
  return clampToRange(runTimeSec, RUN_TIME_SEC_RANGE);
}

export function applyOverrides(light: Light, overrides: Overrides): Light {
  const { pattern } = light;
  const {
    colours = light.colours,
    brightness = light.brightness,
    speed = light.speed,
    runTimeSec = light.runTimeSec,
  } = overrides;
  return { pattern, colours, brightness, speed, runTimeSec: normalizeRunTime(pattern, runTimeSec) };
}

export function createStaticLight(colour: string): Light {
  return { pattern: 'static', colours: [colour], brightness: 100, speed: 1, runTimeSec: null };
}
