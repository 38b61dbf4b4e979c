import { validateStrict } from 'compare-versions';
import { z } from 'zod';
import type { IntegerRange } from './limits';
import { getNameError } from './text';

export const idSchema = z.string().min(1).max(64);

export const nameSchema = z
  .string()
  .trim()
  .refine((name) => getNameError(name) === null);

export const versionSchema = z.string().refine(validateStrict);

export function createIntegerSchema({ min, max }: IntegerRange) {
  return z.int().min(min).max(max);
}
