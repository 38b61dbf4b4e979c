import { AppError } from '../../domain/errors/appError';
import {
  cancelJob,
  createJob,
  failJob,
  hasReachedRestart,
  isJobRunning,
} from '../../domain/firmware/firmwareJob';
import { MIN_BATTERY_PERCENT } from '../../domain/firmware/firmwareLimits';
import type { FirmwareManifest } from '../../domain/firmware/manifest';
import type { CommandContext } from '../commandContext';
import { startJobRecovery } from './jobRecovery';
import { runJobSteps, type JobContext } from './jobSteps';
import { refreshManifest } from './refreshManifest';

/** Never rejects: the result is in the `firmwareJob` store. */
async function runJob(context: JobContext): Promise<void> {
  const { ports, stores, reportError, signal, fileUri } = context;
  await ports.wakeLock.acquire('firmware').catch(reportError);
  try {
    await runJobSteps(context);
  } catch (error) {
    stores.firmwareJob.update(
      (job) => job && (signal.aborted ? cancelJob(job) : failJob(job, error)),
    );
  }
  const cleanups = [ports.wakeLock.release('firmware'), ports.firmwareSource.deleteImage(fileUri)];
  await Promise.all(cleanups).catch(reportError);
}

export function createFirmwareUpdater(context: CommandContext) {
  const { ports, stores, connection } = context;
  let lastRun: { abortController: AbortController; completion: Promise<void> } | undefined;

  async function checkBattery(): Promise<void> {
    const levelPercent = await ports.battery.getLevelPercent();
    if (levelPercent === null || levelPercent >= MIN_BATTERY_PERCENT) return;
    const message = `levelPercent=${levelPercent} is below ${MIN_BATTERY_PERCENT}`;
    throw new AppError('battery_low', message);
  }

  startJobRecovery(context);

  return {
    isConfigured: () => ports.firmwareSource.isConfigured(),
    checkBattery,
    refreshManifest: (hardwareId: string, signal: AbortSignal) =>
      refreshManifest(context, hardwareId, signal),

    /** Rejects if the job cannot start. Otherwise resolves when it has ended, with any result. */
    async runUpdate(manifest: FirmwareManifest): Promise<void> {
      await checkBattery();
      const controller = connection.requireController();
      const job = createJob(controller, manifest, ports.firmwareSource.getImageUri());
      stores.firmwareJob.update(() => job);
      const abortController = new AbortController();
      const { signal } = abortController;
      const { targetVersion, fileUri } = job;
      const completion = runJob({ ...context, controller, targetVersion, fileUri, signal });
      lastRun = { abortController, completion };
      await completion;
    },

    /** Resolves when the job has stopped. Does nothing from the restart on. */
    async cancelUpdate(): Promise<void> {
      const job = stores.firmwareJob.getState();
      if (!job || !lastRun || hasReachedRestart(job)) return;
      lastRun.abortController.abort();
      await lastRun.completion;
    },

    /** Deletes a job that has ended. A running job stays. */
    dismissJob(): void {
      stores.firmwareJob.update((job) => (isJobRunning(job) ? job : null));
    },
  };
}
