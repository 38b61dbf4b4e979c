import { z } from 'zod';
import { AppError } from '../errors/appError';
import { parseJson } from '../json';
import { nameSchema } from '../schemas';
import {
  LIST_FORMATS,
  createContent,
  type BackupContent,
  type BackupRecords,
  type ListName,
} from './backupContent';
import { MAX_BACKUP_SIZE_BYTES } from './backupLimits';

const FORMAT_NAME = 'prowlight-backup';
const FORMAT_VERSION = 1;

const fileSchema = z.looseObject({ format: z.literal(FORMAT_NAME) });
const namedRecordSchema = z.object({ name: nameSchema });

/** `reason` is in the owner's words. */
function createInvalidError(path: string, reason: string, cause?: unknown): AppError {
  return new AppError('backup_invalid', `Invalid backup value at path=${path}`, {
    cause,
    details: { reason },
  });
}

function describeRecord(listName: ListName, index: number, data: unknown): string {
  const { noun } = LIST_FORMATS[listName];
  const name = namedRecordSchema.safeParse(data).data?.name;
  return name ? `the ${noun} “${name}”` : `entry ${index + 1} of its ${noun}s`;
}

/** Stops at the first invalid or repeated record. */
function parseList<Name extends ListName>(name: Name, list: unknown): BackupRecords[Name][] {
  const { noun, schema, getKey } = LIST_FORMATS[name];
  if (!Array.isArray(list)) throw createInvalidError(name, `its list of ${noun}s is missing`);
  const keys = new Set<string>();
  return list.map((data: unknown, index) => {
    const path = `${name}[${index}]`;
    const result = schema.safeParse(data);
    if (!result.success) {
      const field = String(result.error.issues[0]?.path[0] ?? 'value');
      const reason = `${describeRecord(name, index, data)} has no valid “${field}”`;
      throw createInvalidError(path, reason, result.error);
    }
    const key = getKey(result.data);
    if (keys.has(key)) {
      throw createInvalidError(path, `${describeRecord(name, index, data)} appears twice`);
    }
    keys.add(key);
    return result.data;
  });
}

function decodeText(bytes: Uint8Array): string {
  try {
    // With `stream`, a file that ends inside a character is reported as truncated JSON.
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes, { stream: true });
  } catch (cause) {
    throw new AppError('backup_not_utf8', 'The file is not valid UTF-8', { cause });
  }
}

export function assertBackupSize(sizeBytes: number): void {
  if (sizeBytes > MAX_BACKUP_SIZE_BYTES) {
    const message = `sizeBytes=${sizeBytes} is above ${MAX_BACKUP_SIZE_BYTES}`;
    throw new AppError('backup_too_large', message);
  }
}

export function parseBackup(bytes: Uint8Array): BackupContent {
  const text = decodeText(bytes).trim();
  const json = parseJson(text);
  if (json === undefined && (text === '' || text.startsWith('{'))) {
    throw new AppError('backup_malformed', `Malformed JSON object of length=${text.length}`);
  }
  const file = fileSchema.safeParse(json).data;
  if (!file) throw new AppError('backup_format_unknown', `The file lacks format=${FORMAT_NAME}`);

  const version = z.int().positive().safeParse(file.version).data;
  if (version === undefined) throw createInvalidError('version', 'it has no valid “version”');
  if (version > FORMAT_VERSION) {
    throw new AppError('backup_version_newer', `version=${version} is above ${FORMAT_VERSION}`);
  }
  return createContent((name) => parseList(name, file[name]));
}

/** Parses `content` too, so that a file holds only valid records and only the format's fields. */
export function serializeBackup(content: BackupContent): string {
  const lists = createContent((name) => parseList(name, content[name]));
  return `${JSON.stringify({ format: FORMAT_NAME, version: FORMAT_VERSION, ...lists }, null, 2)}\n`;
}
