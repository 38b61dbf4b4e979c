import { z } from 'zod';
import {
  BRIGHTNESS_RANGE,
  MAX_COLOUR_COUNT,
  RUN_TIME_SEC_RANGE,
  SPEED_RANGE,
} from '../../../src/domain/limits';
import { createIntegerSchema, idSchema, versionSchema } from '../../../src/domain/schemas';
import type { Command } from '../../../src/protocol/commands';

/** The least that a frame needs to be acknowledged. Any other line is skipped. */
export const envelopeSchema = z.looseObject({ op: z.string(), seq: z.int().min(1).max(65_535) });
export type Envelope = Pick<z.infer<typeof envelopeSchema>, 'op' | 'seq'>;

const pinSchema = z.string().regex(/^\d{6}$/);

const lightSchema = z
  .object({
    pattern: z.string(),
    colours: z
      .array(z.string().regex(/^#[0-9a-f]{6}$/i))
      .min(1)
      .max(MAX_COLOUR_COUNT),
    bri: createIntegerSchema(BRIGHTNESS_RANGE),
    spd: createIntegerSchema(SPEED_RANGE),
    run: createIntegerSchema(RUN_TIME_SEC_RANGE).optional(),
    ranges: z.array(z.tuple([z.int().nonnegative(), z.int().positive(), z.boolean()])).min(1),
  })
  .refine(({ pattern, run }) => run === undefined || ['breathe', 'strobe'].includes(pattern));

const timedSegmentsSchema = z.array(lightSchema.safeExtend({ durationSec: z.int().positive() }));
const untimedSegmentsSchema = z.array(
  lightSchema.safeExtend({ durationSec: z.never().optional() }),
);

const applyFields = {
  op: z.literal('apply'),
  id: idSchema,
  previewSec: z.int().positive().optional(),
};

const COMMAND_SCHEMAS: { [Op in Command['op']]: z.ZodType<Extract<Command, { op: Op }>> } = {
  caps: z.object({ op: z.literal('caps') }),
  auth: z.object({ op: z.literal('auth'), pin: pinSchema }),
  state: z.object({ op: z.literal('state') }),
  power: z.object({ op: z.literal('power'), on: z.boolean() }),
  bri: z.object({ op: z.literal('bri'), bri: createIntegerSchema(BRIGHTNESS_RANGE) }),
  apply: z.union([
    lightSchema.safeExtend(applyFields),
    z.object({
      ...applyFields,
      segments: untimedSegmentsSchema.min(1),
      merge: z.boolean().optional(),
    }),
    z.object({
      ...applyFields,
      segments: timedSegmentsSchema.min(1),
      merge: z.literal(false).optional(),
    }),
  ]),
  preview_end: z.object({ op: z.literal('preview_end') }),
  boot_write: z.object({
    op: z.literal('boot_write'),
    animation: timedSegmentsSchema,
    postBoot: lightSchema.safeExtend({ id: idSchema }).nullable(),
  }),
  pin_set: z.object({ op: z.literal('pin_set'), pin: pinSchema, currentPin: pinSchema.optional() }),
  pin_clear: z.object({ op: z.literal('pin_clear'), currentPin: pinSchema }),
  fw_begin: z.object({
    op: z.literal('fw_begin'),
    hardwareId: z.string(),
    version: versionSchema,
    sizeBytes: z.int().positive(),
    sha256: z.hash('sha256'),
  }),
  fw_chunk: z.object({
    op: z.literal('fw_chunk'),
    offset: z.int().nonnegative(),
    data: z.base64().min(1),
  }),
  fw_end: z.object({ op: z.literal('fw_end') }),
  fw_abort: z.object({ op: z.literal('fw_abort') }),
};

export function isKnownOp(op: string): op is Command['op'] {
  return Object.hasOwn(COMMAND_SCHEMAS, op);
}

/** Returns null for an unknown op or invalid fields. Unknown keys are dropped. */
export function parseCommand(frame: { op: string }): Command | null {
  return isKnownOp(frame.op) ? (COMMAND_SCHEMAS[frame.op].safeParse(frame).data ?? null) : null;
}
