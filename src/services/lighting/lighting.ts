import { getVisibleBrightness } from '../../domain/controller/lightState';
import type { Light, Overrides } from '../../domain/effects/light';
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

  function recordApply(item: EffectItem): void {
    stores.lastApply.set({ item, startedAtMs: performance.now() });
  }

  /** `createLight` is called when the command reaches the head of the queue. */
  async function sendEffect(item: EffectItem, createLight: () => Light, coalesceKey?: string) {
    const controller = connection.requireController();
    const reason = getApplyRejectionReason(item, getInstallation(controller));
    throwIfRejected(reason, `Apply of id=${item.id}`);
    let restartsAnimation = false;
    function createCommand() {
      // The controller does not restart the animation of the effect that it already shows.
      restartsAnimation = stores.lights.getState()?.itemId !== item.id;
      return createEffectCommand(item.id, createLight(), controller.vehicle);
    }
    const request = client.sendCommand(createCommand, { coalesceKey });
    await trackChange({ on: true, itemId: item.id }, previewer.replacePreview(request));
    if (restartsAnimation) recordApply(item);
  }

  async function applyEffect(item: EffectItem, overrides: Overrides): Promise<void> {
    const light = getLight(item, overrides);
    // Only a change of pattern restarts the current effect, and with it the run time.
    const needsRestart = light.runTimeSec !== null && stores.lights.getState()?.itemId === item.id;
    await Promise.all([
      needsRestart && sendEffect(item, () => ({ ...light, pattern: 'static', runTimeSec: null })),
      sendEffect(item, () => getLight(item, overrides)),
    ]);
    if (needsRestart) recordApply(item);
  }

  async function applyCombo(item: ComboItem): Promise<void> {
    await trackChange({ on: true, itemId: item.id }, comboPlayer.playCombo(item));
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

  async function setBrightness(brightness: number): Promise<void> {
    connection.requireController();
    await client.sendCommand(createBrightnessCommand(brightness), { coalesceKey: 'brightness' });
  }

  return {
    /** Applies an item as it is saved, as a tile, a slot or a voice action does. */
    applyItem: (item: LibraryItem): Promise<void> =>
      item.kind === 'effect' ? applyEffect(item, item.adjustment) : applyCombo(item),

    /** Applies an effect with `overrides`, and remembers them as its adjustment. */
    async applyAdjustedEffect(item: EffectItem, overrides: Overrides): Promise<void> {
      await applyEffect(item, overrides);
      effects.saveAdjustment(item.id, overrides);
    },

    /** Makes the lights follow a drag of `control`, if they are showing `item`. */
    async followAdjustment(item: EffectItem, overrides: Overrides, control: string): Promise<void> {
      const coalesceKey = `${item.id}/${control}`;
      if (stores.preview.getState()?.id === item.id) {
        await previewer.adjustPreview(getLight(item, overrides), coalesceKey);
      } else if (connection.canSendCommand() && willShowItem(item)) {
        // Another control must not bring back a saved brightness that the owner has since changed.
        const brightness = control === 'brightness' ? overrides.brightness : undefined;
        await sendEffect(item, () => getLight(item, { ...overrides, brightness }), coalesceKey);
        effects.saveDraggedAdjustment(item.id, overrides);
      }
    },

    async setPower(on: boolean): Promise<void> {
      connection.requireController();
      await trackChange({ on }, previewer.replacePreview(client.sendCommand({ op: 'power', on })));
    },

    setBrightness,
  };
}
