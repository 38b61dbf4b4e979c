import { AppError } from '../../domain/errors/appError';
import {
  confirmJob,
  failJob,
  hasReachedRestart,
  isJobRunning,
} from '../../domain/firmware/firmwareJob';
import type { ServiceContext } from '../serviceContext';

/** Ends a job that the last process left running, and corrects a result that was not final. */
export function startJobRecovery({ ports, stores, storesLoaded, reportError }: ServiceContext) {
  async function failInterruptedJob(): Promise<void> {
    const job = stores.firmwareJob.getState();
    if (!job || !isJobRunning(job)) return;
    const error = new AppError('update_interrupted', `Job has state=${job.state} at launch`);
    stores.firmwareJob.update(() => failJob(job, error));
    await ports.firmwareSource.deleteImage(job.fileUri);
  }

  /** A controller can return with the new version after the job has timed out or was interrupted. */
  function confirmFailedJob(): void {
    const job = stores.firmwareJob.getState();
    const controller = stores.controller.getState();
    if (job?.state !== 'failed' || job.controllerId !== controller?.id) return;
    if (!hasReachedRestart(job)) return;
    stores.firmwareJob.update(() => confirmJob(job, controller.firmware));
  }

  storesLoaded.then(failInterruptedJob).catch(reportError);
  stores.connection.subscribe(({ state }) => {
    if (state === 'connected') confirmFailedJob();
  });
}
