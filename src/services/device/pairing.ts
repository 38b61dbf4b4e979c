import type { CommandContext } from '../commandContext';

export function createPairing(_context: CommandContext) {
  return {};
}
