import type { Capabilities } from '../../../src/domain/controller/controller';
import type { Command } from '../../../src/protocol/commands';
import { CommandError } from './commandError';
import { validateSegment } from './segments';

export type BootSequence = Omit<Extract<Command, { op: 'boot_write' }>, 'op'>;

/** Returns the sequence to store, or null when the command removes it. */
export function parseBootSequence(
  { animation, postBoot }: BootSequence,
  capabilities: Capabilities,
): BootSequence | null {
  if (!capabilities.bootSequence) throw new CommandError('unsupported');
  const slots = postBoot ? [...animation, postBoot] : animation;
  if (slots.length > capabilities.maxBootSlots) throw new CommandError('limit_exceeded');
  slots.forEach((segment) => validateSegment(segment, capabilities));
  return slots.length === 0 ? null : { animation, postBoot };
}
