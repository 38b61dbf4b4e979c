import { z } from 'zod';
import { comboSchema, type Combo } from '../combos/combo';
import {
  effectRecordSchema,
  effectRefSchema,
  type EffectRecord,
  type EffectRef,
} from '../effects/effect';
import { adjustmentSchema, type Adjustment } from '../library/adjustment';
import { carSlotSchema } from '../library/carSlot';
import { idSchema } from '../schemas';
import { namedVehicleSchema, type NamedVehicle } from '../vehicle/vehicleProfile';

export interface BackupRecords {
  customEffects: EffectRecord;
  adjustments: Adjustment;
  combos: Combo;
  /** In grid order. */
  favorites: EffectRef;
  /** Only the filled slots. */
  carSlots: { index: number; ref: EffectRef };
  vehicles: NamedVehicle;
}

export type ListName = keyof BackupRecords;
export type BackupContent = { [Name in ListName]: readonly BackupRecords[Name][] };

interface ListFormat<T> {
  /** The owner's word for one record. */
  noun: string;
  schema: z.ZodType<T>;
  /** Two records with the same key are versions of one record. */
  getKey(record: T): string;
}

/** Tools that parse dates write them back with an offset, or with a space for the `T`. */
const timestampSchema = z
  .string()
  .overwrite((text) => text.replace(' ', 'T'))
  .pipe(z.iso.datetime({ offset: true }))
  .transform((text) => new Date(text).toISOString())
  .pipe(z.iso.datetime());

// The id prefixes keep a file's ids apart from each other and from all built-in effects,
// including those of later releases.
export const LIST_FORMATS: { [Name in ListName]: ListFormat<BackupRecords[Name]> } = {
  customEffects: {
    noun: 'custom effect',
    schema: effectRecordSchema.extend({ id: idSchema.regex(/^u_[\w-]+$/) }),
    getKey: ({ id }) => id,
  },
  adjustments: { noun: 'adjustment', schema: adjustmentSchema, getKey: ({ effectId }) => effectId },
  combos: {
    noun: 'combo',
    schema: comboSchema.extend({
      id: idSchema.regex(/^c_[\w-]+$/),
      createdAt: timestampSchema,
      updatedAt: timestampSchema,
    }),
    getKey: ({ id }) => id,
  },
  favorites: { noun: 'favorite', schema: effectRefSchema, getKey: ({ id }) => id },
  carSlots: {
    noun: 'car slot',
    schema: carSlotSchema.extend({ ref: effectRefSchema }),
    getKey: ({ index }) => String(index),
  },
  vehicles: { noun: 'vehicle', schema: namedVehicleSchema, getKey: ({ name }) => name },
};

export const LIST_NAMES: readonly ListName[] = [
  'combos',
  'customEffects',
  'adjustments',
  'favorites',
  'carSlots',
  'vehicles',
];

export function createContent(
  createList: <Name extends ListName>(name: Name) => readonly BackupRecords[Name][],
): BackupContent {
  return {
    customEffects: createList('customEffects'),
    adjustments: createList('adjustments'),
    combos: createList('combos'),
    favorites: createList('favorites'),
    carSlots: createList('carSlots'),
    vehicles: createList('vehicles'),
  };
}

export function countRecords(content: BackupContent): number {
  return LIST_NAMES.reduce((count, name) => count + content[name].length, 0);
}

/** A record replaces an earlier one with the same key, and keeps its position. */
export function indexRecords<Name extends ListName>(
  name: Name,
  records: readonly BackupRecords[Name][],
): Map<string, BackupRecords[Name]> {
  return new Map(records.map((record) => [LIST_FORMATS[name].getKey(record), record]));
}
