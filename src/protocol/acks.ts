import { z } from 'zod';
import { capabilitiesSchema } from '../domain/controller/controller';
import { AppError } from '../domain/errors/appError';
import { versionSchema } from '../domain/schemas';
import type { Command } from './commands';
import type { Ack } from './responses';

const PROTOCOL_VERSION = 1;

/** Parses the fields that the ok ack of `op` must have. */
export function parseAckFields<T>(op: Command['op'], schema: z.ZodType<T>, ack: Ack): T {
  const result = schema.safeParse(ack);
  if (result.success) return result.data;
  throw new AppError('incompatible', `Invalid ack for op=${op} seq=${ack.seq}`, {
    cause: result.error,
  });
}

const protocolVersionSchema = z.object({ protocolVersion: z.int().positive() });

const controllerInfoSchema = z.object({
  hardwareId: z.string().min(1),
  firmware: versionSchema,
  hasPairingCode: z.boolean(),
  authRequired: z.boolean(),
  capabilities: capabilitiesSchema,
});
export type ControllerInfo = z.infer<typeof controllerInfoSchema>;

export function parseCapsAck(ack: Ack): ControllerInfo {
  const { protocolVersion } = parseAckFields('caps', protocolVersionSchema, ack);
  if (protocolVersion > PROTOCOL_VERSION) {
    throw new AppError(
      'app_outdated',
      `protocolVersion=${protocolVersion} is above the supported ${PROTOCOL_VERSION}`,
    );
  }
  return parseAckFields('caps', controllerInfoSchema, ack);
}

/** An `err` ack is a failure whatever else it holds, so an invalid field falls back. */
const errorFieldsSchema = z.object({
  code: z
    .enum([
      'wrong_code',
      'locked',
      'unauthorized',
      'invalid_request',
      'unsupported',
      'limit_exceeded',
      'busy',
      'conflict',
      'storage_failed',
      'image_rejected',
      'command_failed',
    ])
    .catch('command_failed'),
  message: z.string().min(1).optional().catch(undefined),
  remainingAttemptCount: z.int().optional().catch(undefined),
  retryAfterSec: z.number().optional().catch(undefined),
});

export function parseErrorAck(op: Command['op'], ack: Ack): AppError {
  const { code, message, ...counts } = errorFieldsSchema.parse(ack);
  return new AppError(code, `op=${op} seq=${ack.seq} failed with code=${String(ack.code)}`, {
    details: { reason: message, ...counts },
  });
}
