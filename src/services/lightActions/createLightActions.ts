import type { CommandContext } from '../commandContext';
import type { Lighting } from '../lighting/lighting';

export function createLightActions(_context: CommandContext, _lighting: Lighting) {
  return {};
}
