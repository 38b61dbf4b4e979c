import * as fc from 'fast-check';
import { advanceTimers, captureError } from '../../support/timers';
import { commandSequences } from './commands';
import { assertConvergence, assertNoLeaks, recoverFromFaults } from './invariants';
import { createModel, startSystem } from './system';

const SEQUENCE_COUNT = Number(process.env.MODEL_SEQUENCE_COUNT ?? 200);
const TIMEOUT_MS = 60_000 + SEQUENCE_COUNT * 200;

if (!Number.isInteger(SEQUENCE_COUNT) || SEQUENCE_COUNT < 1) {
  throw new Error(
    `MODEL_SEQUENCE_COUNT=${process.env.MODEL_SEQUENCE_COUNT} is not a positive integer`,
  );
}

async function runSequence(commands) {
  // A sequence that failed leaves its timers behind, and shrinking runs further ones.
  jest.clearAllTimers();
  const system = await startSystem();
  const model = createModel(system);

  await fc.asyncModelRun(() => ({ model, real: system }), commands);
  await recoverFromFaults(model, system);
  assertConvergence(model, system);

  // Resume is rejected without a connection, or when a zone of the combo was removed.
  await captureError(system.services.comboPlayer.resumePlayback());
  assertConvergence(model, system);

  system.services.comboPlayer.stopPlayback();
  // The widget snapshot is published after a debounce.
  await advanceTimers(1_000);
  assertNoLeaks(system);
}

it(
  `converges with the controller and leaks nothing in ${SEQUENCE_COUNT} command sequences`,
  () =>
    fc.assert(fc.asyncProperty(commandSequences, runSequence), {
      numRuns: SEQUENCE_COUNT,
      includeErrorInReport: true,
    }),
  TIMEOUT_MS,
);
