import { getWriteRejectionReason } from '../../domain/boot/bootEligibility';
import { EMPTY_BOOT_SELECTION, resolveBootSelection } from '../../domain/boot/bootSelection';
import { getBootFingerprint } from '../../domain/boot/bootStatus';
import {
  getBootConfig,
  patchBootConfig,
  type BootConfig,
} from '../../domain/controller/bootConfig';
import { createEffectRef, type EffectRef } from '../../domain/effects/effect';
import { AppError, throwIfRejected } from '../../domain/errors/appError';
import { createBootCommand } from '../../protocol/bootCommand';
import type { CommandContext } from '../commandContext';

export function createBoot(context: CommandContext) {
  const { stores, storesLoaded, client, connection, reportError } = context;

  function getConfig(controllerId: string): BootConfig {
    return getBootConfig(stores.bootConfigs.getState(), controllerId);
  }

  function patchConfig(controllerId: string, patch: Partial<BootConfig>): void {
    stores.bootConfigs.update((configs) => patchBootConfig(configs, controllerId, patch));
  }

  function changeSelection(controllerId: string, refs: Partial<BootConfig>): void {
    const { state } = getConfig(controllerId);
    patchConfig(controllerId, { ...refs, state: state === 'failed' ? 'draft' : state });
  }

  function requireIdleController() {
    const controller = connection.requireController();
    if (getConfig(controller.id).state !== 'writing') return controller;
    throw new AppError('busy', `A boot write to controllerId=${controller.id} is pending`);
  }

  function failInterruptedWrites(): void {
    for (const { controllerId, state } of stores.bootConfigs.getState()) {
      if (state === 'writing') patchConfig(controllerId, { state: 'failed' });
    }
  }

  storesLoaded.then(failInterruptedWrites).catch(reportError);

  return {
    selectAnimation(controllerId: string, ref: EffectRef): void {
      changeSelection(controllerId, { animationRef: createEffectRef(ref) });
    },

    /** Null selects "Last used". */
    selectPostBoot(controllerId: string, ref: EffectRef | null): void {
      changeSelection(controllerId, { postBootRef: ref && createEffectRef(ref) });
    },

    /** Writes the connected controller's selection. Only an ok ack gives the state `written`. */
    async writeSequence(): Promise<void> {
      const controller = requireIdleController();
      const { id, vehicle } = controller;
      const selection = resolveBootSelection(getConfig(id), stores.catalog.getState());
      const reason = getWriteRejectionReason(selection, controller);
      throwIfRejected(reason, `Boot write to controllerId=${id}`);
      patchConfig(id, { state: 'writing' });
      try {
        const outputBrightness = stores.lights.getState()?.brightness;
        await client.sendCommand(createBootCommand(selection, vehicle, outputBrightness));
      } catch (error) {
        patchConfig(id, { state: 'failed' });
        throw error;
      }
      patchConfig(id, {
        state: 'written',
        writtenAt: new Date().toISOString(),
        writtenFingerprint: getBootFingerprint(selection, vehicle),
      });
    },

    async removeSequence(): Promise<void> {
      const { id, vehicle } = requireIdleController();
      // A removal whose ack is lost can still take effect, so `written` no longer holds.
      patchConfig(id, { state: 'draft' });
      await client.sendCommand(createBootCommand(EMPTY_BOOT_SELECTION, vehicle));
      stores.bootConfigs.update((configs) =>
        configs.filter(({ controllerId }) => controllerId !== id),
      );
    },
  };
}
