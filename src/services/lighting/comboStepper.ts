import { getCurrentSegments } from '../../domain/combos/playback';
import { getNextStepMs } from '../../domain/combos/timeline';
import type { ComboItem } from '../../domain/library/libraryItem';
import { createSegmentsCommand } from '../../protocol/lightCommands';
import type { CommandContext } from '../commandContext';

interface StepperOptions {
  combo: ComboItem;
  /** The position whose lights the controller already shows. */
  elapsedMs: number;
  startedAtMs: number;
  onError: (error: unknown) => void;
}

/** Sends each segment of `combo` when it starts, until the returned function is called. */
export function startComboStepper(
  { stores, client }: CommandContext,
  { combo, elapsedMs, startedAtMs, onError }: StepperOptions,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let stepMs = elapsedMs;
  let hasSkippedStep = false;
  let isStopped = false;

  function sendStep(): void {
    const segments = getCurrentSegments(combo.segments, stepMs, hasSkippedStep ? Infinity : 0);
    const command = createSegmentsCommand(combo.id, segments, stores.vehicle.getState());
    hasSkippedStep = false;
    client.sendCommand({ ...command, merge: true }).catch((error: unknown) => {
      if (!isStopped) onError(error);
    });
  }

  function scheduleStep(): void {
    const nextStepMs = getNextStepMs(combo.segments, stepMs);
    // Each delay is measured from the start, so a late timer does not delay the following steps.
    const delayMs = Math.max(0, startedAtMs + nextStepMs - performance.now());
    timer = setTimeout(() => {
      stepMs = nextStepMs;
      scheduleStep();
      if (stores.preview.getState()) hasSkippedStep = true;
      else sendStep();
    }, delayMs);
  }

  const unsubscribe = stores.preview.subscribe((preview) => {
    if (!preview && hasSkippedStep) sendStep();
  });
  scheduleStep();

  return () => {
    isStopped = true;
    clearTimeout(timer);
    unsubscribe();
  };
}
