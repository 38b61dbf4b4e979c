import { z } from 'zod';

/** How one value is kept under one storage key. */
export interface StoredFormat<T> {
  key: string;
  version: number;
  schema: z.ZodType<T>;
  /** Builds a value from the valid parts of `data`. `undefined` gives the default value. */
  salvage(data: unknown): T;
}

const INITIAL_VERSION = 1;

/** A list that keeps its valid records when others are invalid. */
export function defineListFormat<T>(key: string, record: z.ZodType<T>): StoredFormat<readonly T[]> {
  return {
    key,
    version: INITIAL_VERSION,
    schema: z.array(record),
    salvage: (data) =>
      Array.isArray(data) ? data.flatMap((item) => record.safeParse(item).data ?? []) : [],
  };
}

/** An object whose invalid fields return to their `defaults` one by one. */
export function defineFieldsFormat<T extends object>(
  key: string,
  schema: z.ZodType<T>,
  defaults: T,
): StoredFormat<T> {
  return {
    key,
    version: INITIAL_VERSION,
    schema,
    salvage(data) {
      let value = defaults;
      for (const [name, field] of Object.entries(data ?? {})) {
        value = schema.safeParse({ ...value, [name]: field }).data ?? value;
      }
      return value;
    },
  };
}

/** One record, which is valid or invalid as a whole. */
export function defineRecordFormat<T>(
  key: string,
  schema: z.ZodType<T>,
  defaultValue: T,
): StoredFormat<T> {
  return { key, version: INITIAL_VERSION, schema, salvage: () => defaultValue };
}
