import { getCurrentSegments } from '../../domain/combos/playback';
import { getNextStepMs } from '../../domain/combos/timeline';
import type { ComboItem } from '../../domain/library/libraryItem';
import type { VehicleProfile } from '../../domain/vehicle/vehicleProfile';
import { createSegmentsCommand } from '../../protocol/lightCommands';
import type { ControllerClient } from '../connection/controllerClient';

interface StepperOptions {
  combo: ComboItem;
  runId: string;
  vehicle: VehicleProfile;
  /** The position whose lights the controller already shows. */
  elapsedMs: number;
  isSuspended: () => boolean;
  onError: (error: unknown) => void;
}

export type ComboStepper = ReturnType<typeof startComboStepper>;

/**
 * Sends each segment of `combo` when it starts. The steps that become due during a suspension, or
 * while an earlier step awaits its ack, are sent as one frame, so they never fill the queue.
 */
export function startComboStepper(
  client: ControllerClient,
  { combo, runId, vehicle, elapsedMs, isSuspended, onError }: StepperOptions,
) {
  const startedAtMs = performance.now() - elapsedMs;
  let sentStepMs = Math.floor(elapsedMs);
  let dueStepMs = sentStepMs;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isAwaitingAck = false;
  let isStopped = false;

  function sendDueSteps(): void {
    if (isStopped || isAwaitingAck || dueStepMs === sentStepMs || isSuspended()) return;
    // Only the segments that started after the last sent step.
    const maxAgeMs = dueStepMs - sentStepMs - 1;
    const segments = getCurrentSegments(combo.segments, dueStepMs, maxAgeMs);
    sentStepMs = dueStepMs;
    isAwaitingAck = true;
    client.sendCommand({ ...createSegmentsCommand(runId, segments, vehicle), merge: true }).then(
      () => {
        isAwaitingAck = false;
        sendDueSteps();
      },
      (error: unknown) => {
        if (!isStopped) onError(error);
      },
    );
  }

  function scheduleStep(): void {
    const nextStepMs = getNextStepMs(combo.segments, dueStepMs);
    // Each delay is measured from the start, so a late timer does not delay the following steps.
    const delayMs = Math.max(0, startedAtMs + nextStepMs - performance.now());
    timer = setTimeout(() => {
      dueStepMs = nextStepMs;
      scheduleStep();
      sendDueSteps();
    }, delayMs);
  }

  scheduleStep();

  return {
    vehicle,
    startedAtMs,
    sendDueSteps,
    /** The position of the lights on the car, which stops short of the first unsent step. */
    getElapsedMs: () =>
      Math.min(performance.now() - startedAtMs, getNextStepMs(combo.segments, sentStepMs) - 1),
    stopSteps(): void {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}
