import { z } from 'zod';
import { isOneShotPattern } from '../patterns/pattern';
import { idSchema, nameSchema, versionSchema } from '../schemas';
import { getColourFamily, type ColourFamily } from './colour';
import { lightSchema } from './light';

/** The built-in effect that darkens a zone. */
export const LIGHTS_OFF_EFFECT_ID = 'e_lights_off';

export const EFFECT_CATEGORIES = [
  'official',
  'boot',
  'static',
  'single',
  'multi',
  'custom',
] as const;
export type EffectCategory = (typeof EFFECT_CATEGORIES)[number];

export const CATEGORY_LABELS: Record<EffectCategory, string> = {
  official: 'Official',
  boot: 'Boot',
  static: 'Static',
  single: 'Single',
  multi: 'Multi',
  custom: 'Custom',
};

export const effectRecordSchema = lightSchema.extend({
  id: idSchema,
  name: nameSchema,
  minFirmware: versionSchema,
});

/** The fields of an effect that are stored. `createEffect` derives the others. */
export type EffectRecord = z.infer<typeof effectRecordSchema>;

export interface Effect extends EffectRecord {
  category: EffectCategory;
  colourFamily: ColourFamily;
  bootOnly: boolean;
  builtIn: boolean;
}

export function createEffect(record: EffectRecord, category: EffectCategory): Effect {
  return {
    ...record,
    category,
    colourFamily: getColourFamily(record.colours),
    bootOnly: isOneShotPattern(record.pattern),
    builtIn: category !== 'custom',
  };
}

export const effectRefSchema = z.object({ kind: z.enum(['effect', 'combo']), id: idSchema });

/** An id is unique across both kinds, because the controller reports an id without a kind. */
export type EffectRef = z.infer<typeof effectRefSchema>;

/** Drops every other field of a library item, so that only the reference is stored. */
export function createEffectRef({ kind, id }: EffectRef): EffectRef {
  return { kind, id };
}
