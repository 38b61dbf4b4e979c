import { createBleControllerLink } from '../../../src/adapters/bluetooth/bleControllerLink';
import type { SimulatedControllers } from '../controllers';
import { FakeBleManager } from './fakeBleManager';
import type { LinkProfile } from './linkProfiles';

/** The production Bluetooth adapter over a simulated radio. */
export function createSimulatedBleLink(controllers: SimulatedControllers, profile: LinkProfile) {
  const manager = new FakeBleManager(controllers, profile);
  return { manager, link: createBleControllerLink(() => manager) };
}
