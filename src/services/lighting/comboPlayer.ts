import {
  getCurrentSegments,
  getPlaybackElapsedMs,
  type PauseReason,
  type Playback,
} from '../../domain/combos/playback';
import { hasErrorCode, throwIfRejected } from '../../domain/errors/appError';
import { getApplyRejectionReason, getInstallation } from '../../domain/library/eligibility';
import type { ComboItem } from '../../domain/library/libraryItem';
import { createSegmentsCommand } from '../../protocol/lightCommands';
import type { CommandContext } from '../commandContext';
import { startComboStepper } from './comboStepper';
import type { Previewer } from './previewer';

export type ComboPlayer = ReturnType<typeof createComboPlayer>;

/** Plays, pauses and stops a phone-timed combo, and is the source of the `playback` store. */
export function createComboPlayer(context: CommandContext, previewer: Previewer) {
  const { ports, stores, client, connection, reportError } = context;
  let stopStepper: (() => void) | undefined;
  /** The start whose first frame awaits its ack. */
  let pendingStart: { comboId: string } | null = null;

  function setPlayback(playback: Playback | null): void {
    stopStepper?.();
    stores.playback.set(playback);
  }

  function haltPlayback(halt: { status: 'paused'; reason: PauseReason } | { status: 'stopped' }) {
    const playback = stores.playback.getState();
    if (!playback) return;
    const elapsedMs = getPlaybackElapsedMs(playback, performance.now());
    setPlayback({ combo: playback.combo, controllerId: playback.controllerId, elapsedMs, ...halt });
  }

  function getPauseReason(): PauseReason | null {
    if (!ports.lifecycle.isForeground()) return 'background';
    if (stores.connection.getState().state !== 'connected') return 'disconnected';
    return connection.canSendCommand() ? null : 'interrupted';
  }

  /** Ends or pauses the playback if one of its conditions no longer holds. */
  function checkPlayback(): void {
    const playback = stores.playback.getState();
    if (!playback) return;
    const lights = stores.lights.getState();
    const isShowing =
      lights?.controllerId === playback.controllerId &&
      lights.on &&
      lights.itemId === playback.combo.id;
    const reason = playback.status === 'playing' ? getPauseReason() : null;
    if (!isShowing) setPlayback(null);
    else if (reason) haltPlayback({ status: 'paused', reason });
  }

  function handleStepError(error: unknown): void {
    if (hasErrorCode(error, 'conflict')) return setPlayback(null);
    haltPlayback({ status: 'paused', reason: 'interrupted' });
    reportError(error);
  }

  async function playCombo(combo: ComboItem, elapsedMs = 0): Promise<void> {
    const controller = connection.requireController();
    const reason = getApplyRejectionReason(combo, getInstallation(controller));
    throwIfRejected(reason, `Playback of id=${combo.id}`);
    const start = { comboId: combo.id };
    pendingStart = start;
    const segments = getCurrentSegments(combo.segments, elapsedMs);
    const command = createSegmentsCommand(combo.id, segments, controller.vehicle);
    await previewer.replacePreview(client.sendCommand(command));
    if (pendingStart !== start) return;

    const startedAtMs = performance.now() - elapsedMs;
    setPlayback({ combo, controllerId: controller.id, status: 'playing', startedAtMs });
    const options = { combo, elapsedMs, startedAtMs, onError: handleStepError };
    stopStepper = startComboStepper(context, options);
    checkPlayback();
  }

  stores.lights.subscribe(checkPlayback);
  stores.connection.subscribe(checkPlayback);
  stores.firmwareJob.subscribe(checkPlayback);
  ports.lifecycle.onForegroundChange(checkPlayback);
  // The lights on the car still have the previous LED ranges. Resume sends every zone again.
  stores.vehicle.subscribe(() => {
    if (stores.playback.getState()?.status !== 'playing') return;
    haltPlayback({ status: 'paused', reason: 'interrupted' });
  });
  stores.playback.subscribe((playback, previousPlayback) => {
    const isPlaying = playback?.status === 'playing';
    if (isPlaying === (previousPlayback?.status === 'playing')) return;
    const { wakeLock } = ports;
    (isPlaying ? wakeLock.acquire('combo') : wakeLock.release('combo')).catch(reportError);
  });

  return {
    playCombo,

    async resumePlayback(): Promise<void> {
      const playback = stores.playback.getState();
      if (playback?.status === 'paused') await playCombo(playback.combo, playback.elapsedMs);
    },

    /** The lights hold the current step. */
    stopPlayback(): void {
      pendingStart = null;
      haltPlayback({ status: 'stopped' });
    },

    /** Ends the playback of `comboId`, also when it is about to start. */
    discardPlayback(comboId: string): void {
      if (pendingStart?.comboId === comboId) pendingStart = null;
      if (stores.playback.getState()?.combo.id === comboId) setPlayback(null);
    },
  };
}
