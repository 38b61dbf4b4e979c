import {
  getCurrentSegments,
  getPlaybackElapsedMs,
  type PauseReason,
  type Playback,
} from '../../domain/combos/playback';
import type { Controller } from '../../domain/controller/controller';
import { hasErrorCode, throwIfRejected } from '../../domain/errors/appError';
import {
  getApplyRejectionReason,
  getInstallation,
  isPhoneTimed,
} from '../../domain/library/eligibility';
import type { ComboItem } from '../../domain/library/libraryItem';
import { createSegmentsCommand } from '../../protocol/lightCommands';
import type { CommandContext } from '../commandContext';
import { startComboStepper, type ComboStepper } from './comboStepper';
import type { Previewer } from './previewer';

/** A combo whose first frame awaits its ack. */
interface PendingStart {
  comboId: string;
  isStopped: boolean;
  isDiscarded: boolean;
}

export type ComboPlayer = ReturnType<typeof createComboPlayer>;

/** Plays combos, and is the source of the `playback` store, which holds a phone-timed one. */
export function createComboPlayer(
  { ports, stores, client, connection, reportError }: CommandContext,
  previewer: Previewer,
) {
  const pendingStarts = new Set<PendingStart>();
  let stepper: ComboStepper | undefined;

  function setPlayback(playback: Playback | null, nextStepper?: ComboStepper): void {
    stepper?.stopSteps();
    stepper = nextStepper;
    stores.playback.set(playback);
  }

  function haltPlayback(halt: { status: 'paused'; reason: PauseReason } | { status: 'stopped' }) {
    const playback = stores.playback.getState();
    if (!playback) return;
    const elapsedMs = stepper?.getElapsedMs() ?? getPlaybackElapsedMs(playback, performance.now());
    setPlayback({ combo: playback.combo, controllerId: playback.controllerId, elapsedMs, ...halt });
  }

  function getPauseReason({ vehicle }: ComboStepper): PauseReason | null {
    if (!ports.lifecycle.isForeground()) return 'background';
    if (stores.connection.getState().state !== 'connected') return 'disconnected';
    // The lights on the car still have the previous LED ranges. Resume sends every zone again.
    if (stores.vehicle.getState() !== vehicle) return 'interrupted';
    return connection.canSendCommand() ? null : 'interrupted';
  }

  /** Ends, pauses or continues the playback after a change in one of its conditions. */
  function updatePlayback(): void {
    const playback = stores.playback.getState();
    if (!playback) return;
    const lights = stores.lights.getState();
    const isShowing =
      lights?.controllerId === playback.controllerId &&
      lights.on &&
      lights.itemId === playback.combo.id;
    const reason = stepper && getPauseReason(stepper);
    if (!isShowing) setPlayback(null);
    else if (reason) haltPlayback({ status: 'paused', reason });
    else stepper?.sendDueSteps();
  }

  function handleStepError(error: unknown): void {
    if (hasErrorCode(error, 'conflict')) return setPlayback(null);
    haltPlayback({ status: 'paused', reason: 'interrupted' });
    reportError(error);
  }

  function startPlayback(combo: ComboItem, { id, vehicle }: Controller, elapsedMs: number): void {
    const nextStepper = startComboStepper(client, {
      combo,
      vehicle,
      elapsedMs,
      // A step queued behind a new start of the same combo would merge into it.
      isSuspended: () => stores.preview.getState() !== null || pendingStarts.size > 0,
      onError: handleStepError,
    });
    const { startedAtMs } = nextStepper;
    setPlayback({ combo, controllerId: id, status: 'playing', startedAtMs }, nextStepper);
  }

  async function playCombo(combo: ComboItem, elapsedMs = 0): Promise<void> {
    const controller = connection.requireController();
    const reason = getApplyRejectionReason(combo, getInstallation(controller));
    throwIfRejected(reason, `Playback of id=${combo.id}`);
    const needsSteps = isPhoneTimed(combo, controller);
    const segments = needsSteps ? getCurrentSegments(combo.segments, elapsedMs) : combo.segments;
    const command = createSegmentsCommand(combo.id, segments, controller.vehicle);
    const start = { comboId: combo.id, isStopped: false, isDiscarded: false };
    pendingStarts.add(start);
    try {
      await previewer.replacePreview(client.sendCommand(command));
      if (needsSteps && !start.isDiscarded) startPlayback(combo, controller, elapsedMs);
      else setPlayback(null);
      if (start.isStopped) haltPlayback({ status: 'stopped' });
    } finally {
      pendingStarts.delete(start);
      updatePlayback();
    }
  }

  stores.lights.subscribe(updatePlayback);
  stores.connection.subscribe(updatePlayback);
  stores.vehicle.subscribe(updatePlayback);
  stores.preview.subscribe(updatePlayback);
  stores.firmwareJob.subscribe(updatePlayback);
  ports.lifecycle.onForegroundChange(updatePlayback);
  stores.playback.subscribe((playback, previousPlayback) => {
    const isPlaying = playback?.status === 'playing';
    if (isPlaying === (previousPlayback?.status === 'playing')) return;
    if (isPlaying) ports.wakeLock.acquire('combo').catch(reportError);
    else ports.wakeLock.release('combo').catch(reportError);
  });

  return {
    playCombo,

    async resumePlayback(): Promise<void> {
      const playback = stores.playback.getState();
      if (playback?.status === 'paused') await playCombo(playback.combo, playback.elapsedMs);
    },

    /** The lights hold the current step. */
    stopPlayback(): void {
      for (const start of pendingStarts) start.isStopped = true;
      haltPlayback({ status: 'stopped' });
    },

    /** Ends the playback of `comboId`, also when it is about to start. */
    discardPlayback(comboId: string): void {
      for (const start of pendingStarts) start.isDiscarded ||= start.comboId === comboId;
      if (stores.playback.getState()?.combo.id === comboId) setPlayback(null);
    },
  };
}
