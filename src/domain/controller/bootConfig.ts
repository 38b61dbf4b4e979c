import { z } from 'zod';
import { effectRefSchema, type EffectRef } from '../effects/effect';

export const bootConfigSchema = z.object({
  controllerId: z.string().min(1),
  animationRef: effectRefSchema.nullable(),
  /** Null stands for "Last used". */
  postBootRef: effectRefSchema.nullable(),
  writtenAt: z.iso.datetime().nullable(),
  /** Identifies the lights and LED ranges that were written, to detect a later change of either. */
  writtenFingerprint: z.string().nullable(),
  state: z.enum(['draft', 'writing', 'written', 'failed']),
});
export type BootConfig = z.infer<typeof bootConfigSchema>;

export function isUsedAtBoot(config: BootConfig, itemId: string): boolean {
  return config.animationRef?.id === itemId || config.postBootRef?.id === itemId;
}

export function removeFromBootConfigs(
  configs: readonly BootConfig[],
  itemId: string,
): BootConfig[] {
  const clearRef = (ref: EffectRef | null) => (ref?.id === itemId ? null : ref);
  return configs.map((config) =>
    isUsedAtBoot(config, itemId)
      ? {
          ...config,
          animationRef: clearRef(config.animationRef),
          postBootRef: clearRef(config.postBootRef),
          state: 'draft',
        }
      : config,
  );
}

/** Returns an empty draft for a controller that has no stored configuration. */
export function getBootConfig(configs: readonly BootConfig[], controllerId: string): BootConfig {
  return (
    configs.find((config) => config.controllerId === controllerId) ?? {
      controllerId,
      animationRef: null,
      postBootRef: null,
      writtenAt: null,
      writtenFingerprint: null,
      state: 'draft',
    }
  );
}

export function patchBootConfig(
  configs: readonly BootConfig[],
  controllerId: string,
  patch: Partial<BootConfig>,
): BootConfig[] {
  return [
    ...configs.filter((config) => config.controllerId !== controllerId),
    { ...getBootConfig(configs, controllerId), ...patch },
  ];
}
