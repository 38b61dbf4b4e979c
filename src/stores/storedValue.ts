import { z } from 'zod';
import { AppError } from '../domain/errors/appError';
import { parseJson } from '../domain/json';
import type { KeyValueStorage } from '../ports/keyValueStorage';
import type { StoredFormat } from './storedFormat';

const KEY_PREFIX = 'prowlight/';

/** Never fails. A null `version` marks a damaged envelope, whose `data` may still be readable. */
const envelopeSchema = z
  .object({ version: z.int().positive().nullable().catch(null), data: z.unknown().optional() })
  .catch({ version: null });

/** After `protected`, the stored text may be the only copy of the data and must not be replaced. */
type LoadResult<T> =
  { status: 'intact'; value: T } | { status: 'repaired' | 'protected'; value: T; error: AppError };

export async function saveStoredValue<T>(
  storage: KeyValueStorage,
  { key, version }: StoredFormat<T>,
  value: T,
): Promise<void> {
  try {
    await storage.setItem(KEY_PREFIX + key, JSON.stringify({ version, data: value }));
  } catch (cause) {
    throw new AppError('save_failed', `Cannot write key=${key}`, { cause });
  }
}

export async function loadStoredValue<T>(
  storage: KeyValueStorage,
  format: StoredFormat<T>,
): Promise<LoadResult<T>> {
  const { key, version } = format;
  let value = format.salvage(undefined);
  try {
    const text = await storage.getItem(KEY_PREFIX + key);
    if (text === null) return { status: 'intact', value };

    const envelope = envelopeSchema.parse(parseJson(text));
    const parsed = format.schema.safeParse(envelope.data);
    value = parsed.success ? parsed.data : format.salvage(envelope.data);
    if (envelope.version !== null && envelope.version > version) {
      const message = `key=${key} has version=${envelope.version}, above the supported ${version}`;
      return { status: 'protected', value, error: new AppError('stored_version_newer', message) };
    }
    if (envelope.version !== null && parsed.success) return { status: 'intact', value };

    const recoveryKey = `${KEY_PREFIX}recovery/${key}/${Date.now()}`;
    await storage.setItem(recoveryKey, text);
    await saveStoredValue(storage, format, value);
    const message = `Invalid value of key=${key} copied to ${recoveryKey}`;
    const error = new AppError('stored_value_damaged', message, { cause: parsed.error });
    return { status: 'repaired', value, error };
  } catch (cause) {
    const error = new AppError('load_failed', `Cannot read or recover key=${key}`, { cause });
    return { status: 'protected', value, error };
  }
}
