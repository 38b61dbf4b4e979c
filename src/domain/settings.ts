import { z } from 'zod';

export const settingsSchema = z.object({
  theme: z.enum(['system', 'dark', 'light']),
  isCarDisplayEnabled: z.boolean(),
  hasCompletedFirstRun: z.boolean(),
  /** Until this is true, reading the Bluetooth status would show the iOS permission prompt. */
  hasRequestedBluetooth: z.boolean(),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  isCarDisplayEnabled: true,
  hasCompletedFirstRun: false,
  hasRequestedBluetooth: false,
};
