import { compare } from 'compare-versions';
import { z } from 'zod';
import type { Controller } from '../controller/controller';
import { AppError, getErrorMessage } from '../errors/appError';
import { versionSchema } from '../schemas';
import type { FirmwareManifest } from './manifest';

/** In execution order. Each is the `state` of a running job. */
export const FIRMWARE_STEPS = [
  'downloading',
  'verifying',
  'transferring',
  'restarting',
  'confirming',
] as const;
export type FirmwareStep = (typeof FIRMWARE_STEPS)[number];

export const firmwareJobSchema = z.object({
  controllerId: z.string().min(1),
  previousVersion: versionSchema,
  targetVersion: versionSchema,
  releaseNotes: z.string(),
  fileUri: z.string(),
  sha256: z.string(),
  sizeBytes: z.int().positive(),
  state: z.enum([...FIRMWARE_STEPS, 'done', 'failed', 'cancelled']),
  /** The progress of the current step. */
  progress: z.number().min(0).max(1),
  /** The estimate for the current step, or null without one. */
  remainingSec: z.int().nullable(),
  /** The step at which the job failed or was cancelled. */
  stoppedStep: z.enum(FIRMWARE_STEPS).nullable(),
  /** The cause of the failure, in the owner's words. */
  error: z.string().nullable(),
});
export type FirmwareJob = z.infer<typeof firmwareJobSchema>;

export type StepStatus = 'pending' | 'running' | 'done' | 'failed' | 'cancelled';

export function createJob(
  controller: Controller,
  { version, releaseNotes, sha256, sizeBytes }: FirmwareManifest,
  fileUri: string,
): FirmwareJob {
  return {
    controllerId: controller.id,
    previousVersion: controller.firmware,
    targetVersion: version,
    releaseNotes,
    fileUri,
    sha256,
    sizeBytes,
    state: 'downloading',
    progress: 0,
    remainingSec: null,
    stoppedStep: null,
    error: null,
  };
}

function getRunningStep(job: FirmwareJob | null): FirmwareStep | null {
  return FIRMWARE_STEPS.find((step) => step === job?.state) ?? null;
}

export function isJobRunning(job: FirmwareJob | null): boolean {
  return getRunningStep(job) !== null;
}

export function assertNoRunningJob(job: FirmwareJob | null): void {
  const step = getRunningStep(job);
  if (!step) return;
  throw new AppError('update_in_progress', `A firmware job is running with state=${step}`);
}

/** Returns the step that is running, or the one at which the job ended. */
export function getLastStep(job: FirmwareJob): FirmwareStep {
  return getRunningStep(job) ?? job.stoppedStep ?? 'confirming';
}

export function getStepStatus(job: FirmwareJob, step: FirmwareStep): StepStatus {
  const offset = FIRMWARE_STEPS.indexOf(step) - FIRMWARE_STEPS.indexOf(getLastStep(job));
  if (offset > 0) return 'pending';
  if (offset < 0 || job.state === 'done') return 'done';
  return job.state === 'failed' || job.state === 'cancelled' ? job.state : 'running';
}

/** Returns null in a step that cannot measure its progress. */
export function getProgressPercent({ state, progress }: FirmwareJob): number | null {
  return state === 'downloading' || state === 'transferring' ? Math.round(progress * 100) : null;
}

/** From the restart on, a job cannot be cancelled, and the installed firmware may have changed. */
export function hasReachedRestart(job: FirmwareJob): boolean {
  return getStepStatus(job, 'restarting') !== 'pending';
}

export function failJob(job: FirmwareJob, error: unknown): FirmwareJob {
  return { ...job, state: 'failed', stoppedStep: getLastStep(job), error: getErrorMessage(error) };
}

export function cancelJob(job: FirmwareJob): FirmwareJob {
  return { ...job, state: 'cancelled', stoppedStep: getLastStep(job) };
}

/** The only way to `done`. `reportedVersion` must come from a session opened after `fw_end`. */
export function confirmJob(job: FirmwareJob, reportedVersion: string): FirmwareJob {
  if (compare(reportedVersion, job.targetVersion, '=')) {
    return { ...job, state: 'done', progress: 1, stoppedStep: null, error: null };
  }
  const message = `Controller reports firmware=${reportedVersion}, expected ${job.targetVersion}`;
  return failJob({ ...job, state: 'confirming' }, new AppError('version_mismatch', message));
}
