import { z } from 'zod';
import { versionSchema } from '../schemas';
import { vehicleProfileSchema } from '../vehicle/vehicleProfile';

export const capabilitiesSchema = z.object({
  bootSequence: z.boolean(),
  maxBootSlots: z.int().nonnegative(),
  maxSegments: z.int().nonnegative(),
  maxSegmentSec: z.int().nonnegative(),
  maxLedCount: z.int().positive(),
  /** Newer firmware can list patterns that this app does not know. */
  supportedPatterns: z.array(z.string()),
  supportsFirmwareUpdate: z.boolean(),
});
export type Capabilities = z.infer<typeof capabilitiesSchema>;

export const controllerSchema = z.object({
  id: z.string().min(1),
  name: z.string().min(1),
  hardwareId: z.string().min(1),
  firmware: versionSchema,
  capabilities: capabilitiesSchema,
  bound: z.boolean(),
  hasPairingCode: z.boolean(),
  lastSeenAt: z.iso.datetime(),
  vehicle: vehicleProfileSchema,
});

/** A controller that this phone has connected to and remembers. */
export type Controller = z.infer<typeof controllerSchema>;

export type ControllerIdentity = Pick<Controller, 'id' | 'name'>;

/** A controller as its advertisement describes it. */
export interface DiscoveredController extends ControllerIdentity {
  /** Signal strength in dBm. */
  rssi: number;
  /** Null when the advertisement has no manufacturer data. */
  firmware: string | null;
}

export function patchController(
  controllers: readonly Controller[],
  controllerId: string,
  patch: Partial<Controller>,
): Controller[] {
  return controllers.map((controller) =>
    controller.id === controllerId ? { ...controller, ...patch } : controller,
  );
}

export function findBoundController(controllers: readonly Controller[]): Controller | null {
  return controllers.find(({ bound }) => bound) ?? null;
}
