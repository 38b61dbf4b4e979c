import type { CommandContext } from '../commandContext';

export function createBoot(_context: CommandContext) {
  return {};
}
