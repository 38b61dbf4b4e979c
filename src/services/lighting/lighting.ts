import { getVisibleBrightness } from '../../domain/controller/lightState';
import type { Overrides } from '../../domain/effects/light';
import { throwIfRejected } from '../../domain/errors/appError';
import { getLightToApply } from '../../domain/library/effectItem';
import { getApplyRejectionReason, getInstallation } from '../../domain/library/eligibility';
import type { ComboItem, EffectItem, LibraryItem } from '../../domain/library/libraryItem';
import { createBrightnessCommand, createEffectCommand } from '../../protocol/lightCommands';
import type { StateChange } from '../../protocol/stateChange';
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
  const pendingChanges = new Set<StateChange>();

  async function trackChange(change: StateChange, request: Promise<void>): Promise<void> {
    pendingChanges.add(change);
    await request.finally(() => pendingChanges.delete(change));
  }

  /** A drag is queued behind the pending commands, so their result decides whether it is sent. */
  function willShowItem({ id }: EffectItem): boolean {
    const { on, itemId } = [...pendingChanges].reduce(
      (lights, change) => ({ ...lights, ...change }),
      stores.lights.getState() ?? {},
    );
    return on === true && itemId === id;
  }

  function getLight({ effect }: EffectItem, overrides: Overrides) {
    return getLightToApply(effect, overrides, stores.lights.getState()?.brightness);
  }

  function recordApply(item: LibraryItem): void {
    stores.lastApply.set({ item, startedAtMs: performance.now() });
  }

  async function sendEffect(item: EffectItem, overrides: Overrides, coalesceKey?: string) {
    const controller = connection.requireController();
    const reason = getApplyRejectionReason(item, getInstallation(controller));
    throwIfRejected(reason, `Apply of id=${item.id}`);
    let restartsAnimation = false;
    function createCommand() {
      // The controller does not restart the animation of the effect that it already shows.
      restartsAnimation = stores.lights.getState()?.itemId !== item.id;
      return createEffectCommand(item.id, getLight(item, overrides), controller.vehicle);
    }
    const request = client.sendCommand(createCommand, { coalesceKey });
    await trackChange({ on: true, itemId: item.id }, previewer.replacePreview(request));
    if (restartsAnimation) recordApply(item);
  }

  async function applyCombo(item: ComboItem): Promise<void> {
    await trackChange({ on: true, itemId: item.id }, comboPlayer.playCombo(item));
    recordApply(item);
    // A combo's frame has no output brightness, so raising it takes a command of its own.
    if (stores.lights.getState()?.brightness === 0) await raiseBrightness();
  }

  /** Keeps a brightness that a command ahead in the queue sets. */
  async function raiseBrightness(): Promise<void> {
    connection.requireController();
    await client.sendCommand(() =>
      createBrightnessCommand(getVisibleBrightness(stores.lights.getState()?.brightness ?? 0)),
    );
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
      const coalesceKey = `${item.id}/${control}`;
      if (stores.preview.getState()?.id === item.id) {
        await previewer.adjustPreview(getLight(item, overrides), coalesceKey);
      } else if (connection.canSendCommand() && willShowItem(item)) {
        await applyEffect(item, overrides, coalesceKey);
      }
    },

    async setPower(on: boolean): Promise<void> {
      connection.requireController();
      await trackChange({ on }, previewer.replacePreview(client.sendCommand({ op: 'power', on })));
    },

    setBrightness,
  };
}
