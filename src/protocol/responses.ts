import { z } from 'zod';
import { BRIGHTNESS_RANGE } from '../domain/limits';
import { createIntegerSchema } from '../domain/schemas';

/** Keeps unknown keys, because the fields of an ack depend on its command. acks.ts parses them. */
const ackSchema = z.looseObject({
  op: z.literal('ack'),
  seq: z.int(),
  status: z.enum(['ok', 'err']),
});
export type Ack = z.infer<typeof ackSchema>;

export const stateFieldsSchema = z.object({
  on: z.boolean(),
  bri: createIntegerSchema(BRIGHTNESS_RANGE),
  id: z.string().nullable(),
});

export const responseFrameSchema = z.discriminatedUnion('op', [
  ackSchema,
  stateFieldsSchema.extend({ op: z.literal('state') }),
]);

/** A frame that the controller notifies: an ack, or a state change that this phone did not cause. */
export type ResponseFrame = z.infer<typeof responseFrameSchema>;
