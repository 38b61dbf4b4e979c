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
import type { Catalog, ComboItem } from '../../domain/library/libraryItem';
import { createSegmentsCommand } from '../../protocol/lightCommands';
import { createRunId } from '../../protocol/runId';
import type { CommandContext } from '../commandContext';
import { startComboStepper, type ComboStepper } from './comboStepper';
import { holdWakeLockWhilePlaying, notifyOfBackgroundPause } from './playbackObservers';
import type { Previewer } from './previewer';

/** A combo whose first frame awaits its ack. */
interface PendingStart {
  comboId: string;
  isStopped: boolean;
  isDiscarded: boolean;
}

export type ComboPlayer = ReturnType<typeof createComboPlayer>;

/** Plays combos, and is the source of the `playback` store, which holds a phone-timed one. */
export function createComboPlayer(context: CommandContext, previewer: Previewer) {
  const { ports, stores, client, connection, reportError } = context;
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

  function startPlayback(
    combo: ComboItem,
    runId: string,
    { id, vehicle }: Controller,
    elapsedMs: number,
  ): void {
    const nextStepper = startComboStepper(client, {
      combo,
      runId,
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
    const { vehicle } = controller;
    const command = needsSteps
      ? createSegmentsCommand(
          createRunId(combo.id),
          getCurrentSegments(combo.segments, elapsedMs),
          vehicle,
        )
      : createSegmentsCommand(combo.id, combo.segments, vehicle);
    const start = { comboId: combo.id, isStopped: false, isDiscarded: false };
    pendingStarts.add(start);
    try {
      await previewer.replacePreview(client.sendCommand(command));
      stores.lastApply.set({ item: combo, startedAtMs: performance.now() });
      if (needsSteps && !start.isDiscarded) startPlayback(combo, command.id, controller, elapsedMs);
      else setPlayback(null);
      if (start.isStopped) haltPlayback({ status: 'stopped' });
    } finally {
      pendingStarts.delete(start);
      updatePlayback();
    }
  }

  async function resumePlayback(): Promise<void> {
    const playback = stores.playback.getState();
    if (playback?.status === 'paused') await playCombo(playback.combo, playback.elapsedMs);
  }

  /** After the owner saves an edit, Resume and "Play again" play the saved combo. */
  function followSavedEdit(catalog: Catalog, previousCatalog: Catalog): void {
    const playback = stores.playback.getState();
    if (!playback) return;
    const combo = catalog.get(playback.combo.id);
    if (combo?.kind === 'combo' && combo !== previousCatalog.get(combo.id)) {
      stores.playback.set({ ...playback, combo });
    }
  }

  stores.catalog.subscribe(followSavedEdit);
  stores.lights.subscribe(updatePlayback);
  stores.connection.subscribe(updatePlayback);
  stores.vehicle.subscribe(updatePlayback);
  stores.preview.subscribe(updatePlayback);
  stores.firmwareJob.subscribe(updatePlayback);
  ports.lifecycle.onForegroundChange(updatePlayback);
  holdWakeLockWhilePlaying(context);
  notifyOfBackgroundPause(context, resumePlayback);

  return {
    playCombo,
    resumePlayback,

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
