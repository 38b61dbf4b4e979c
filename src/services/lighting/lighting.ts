import { MIN_VISIBLE_BRIGHTNESS } from '../../domain/controller/lightState';
import type { Overrides } from '../../domain/effects/light';
import { throwIfRejected } from '../../domain/errors/appError';
import { getLightToApply } from '../../domain/library/effectItem';
import {
  getApplyRejectionReason,
  getInstallation,
  isPhoneTimed,
} from '../../domain/library/eligibility';
import type { ComboItem, EffectItem, LibraryItem } from '../../domain/library/libraryItem';
import {
  createBrightnessCommand,
  createEffectCommand,
  createSegmentsCommand,
} from '../../protocol/lightCommands';
import type { CommandContext } from '../commandContext';
import type { Effects } from '../library/effects';
import type { ComboPlayer } from './comboPlayer';
import type { Previewer } from './previewer';

interface Dependencies {
  previewer: Previewer;
  comboPlayer: ComboPlayer;
  effects: Effects;
}

export type Lighting = ReturnType<typeof createLighting>;

/** Applies lights, power and brightness. Each promise resolves when the controller has acknowledged. */
export function createLighting(
  { stores, client, connection }: CommandContext,
  { previewer, comboPlayer, effects }: Dependencies,
) {
  function requireController(item: LibraryItem) {
    const controller = connection.requireController();
    const reason = getApplyRejectionReason(item, getInstallation(controller));
    throwIfRejected(reason, `Apply of id=${item.id}`);
    return controller;
  }

  function getLight({ effect }: EffectItem, overrides: Overrides) {
    return getLightToApply(effect, overrides, stores.lights.getState()?.brightness);
  }

  function recordApply(item: LibraryItem): void {
    stores.lastApply.set({ item, startedAtMs: performance.now() });
  }

  async function sendEffect(item: EffectItem, overrides: Overrides, coalesceKey?: string) {
    const { vehicle } = requireController(item);
    // The controller does not restart the animation of the effect that it already shows.
    const restartsAnimation = stores.lights.getState()?.itemId !== item.id;
    const createCommand = () => createEffectCommand(item.id, getLight(item, overrides), vehicle);
    await previewer.replacePreview(client.sendCommand(createCommand, { coalesceKey }));
    if (restartsAnimation) recordApply(item);
  }

  async function applyCombo(item: ComboItem): Promise<void> {
    const controller = requireController(item);
    comboPlayer.discardPlayback(item.id);
    if (isPhoneTimed(item, controller)) {
      await comboPlayer.playCombo(item);
    } else {
      const command = createSegmentsCommand(item.id, item.segments, controller.vehicle);
      await previewer.replacePreview(client.sendCommand(command));
    }
    recordApply(item);
    // A combo's frame has no output brightness, so raising it takes a command of its own.
    if (stores.lights.getState()?.brightness === 0) await setBrightness(MIN_VISIBLE_BRIGHTNESS);
  }

  async function applyEffect(item: EffectItem, overrides: Overrides, coalesceKey?: string) {
    await sendEffect(item, overrides, coalesceKey);
    effects.saveAdjustment(item.id, overrides);
  }

  async function setBrightness(brightness: number): Promise<void> {
    connection.requireController();
    await client.sendCommand(createBrightnessCommand(brightness), { coalesceKey: 'brightness' });
  }

  return {
    /** Applies an item as it is saved, as a tile, a slot or a voice action does. */
    applyItem: (item: LibraryItem): Promise<void> =>
      item.kind === 'effect' ? sendEffect(item, item.adjustment) : applyCombo(item),

    /** Applies an effect with `overrides`, and remembers them as its adjustment. */
    applyAdjustedEffect: (item: EffectItem, overrides: Overrides): Promise<void> =>
      applyEffect(item, overrides),

    /** Makes the lights follow a drag of `control`, if they are showing `item`. */
    async followAdjustment(item: EffectItem, overrides: Overrides, control: string): Promise<void> {
      const preview = stores.preview.getState();
      const lights = stores.lights.getState();
      const coalesceKey = `${item.id}/${control}`;
      if (preview?.id === item.id) {
        await previewer.adjustPreview(getLight(item, overrides), coalesceKey);
      } else if (connection.canSendCommand() && lights?.on && lights.itemId === item.id) {
        await applyEffect(item, overrides, coalesceKey);
      }
    },

    async setPower(on: boolean): Promise<void> {
      connection.requireController();
      await previewer.replacePreview(client.sendCommand({ op: 'power', on }));
    },

    setBrightness,
  };
}
