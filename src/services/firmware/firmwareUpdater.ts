import type { CommandContext } from '../commandContext';

export function createFirmwareUpdater(_context: CommandContext) {
  return {};
}
