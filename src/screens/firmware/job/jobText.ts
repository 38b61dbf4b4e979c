import type { Controller } from '../../../domain/controller/controller';
import {
  getLastStep,
  getProgressPercent,
  getStepStatus,
  type FirmwareJob,
  type FirmwareStep,
} from '../../../domain/firmware/firmwareJob';
import {
  formatPartialSize,
  formatRemainingTime,
  formatSize,
} from '../../../domain/firmware/progressText';

export const STEP_LABELS: Record<FirmwareStep, { title: string; activity: string }> = {
  downloading: { title: 'Download', activity: 'Downloading' },
  verifying: { title: 'Verify', activity: 'Verifying' },
  transferring: { title: 'Transfer', activity: 'Transferring' },
  restarting: { title: 'Controller restart', activity: 'Restarting' },
  confirming: { title: 'Confirm version', activity: 'Confirming' },
};

export function getStepDetail(job: FirmwareJob, step: FirmwareStep): string {
  const status = getStepStatus(job, step);
  if (status === 'failed') return 'Failed';
  if (status === 'cancelled') return 'Cancelled';
  const size = formatSize(job.sizeBytes);
  const partialSize = formatPartialSize(job.progress, job.sizeBytes);
  const expectedVersion = `Expecting ${job.targetVersion}`;
  const details = {
    downloading: { pending: size, running: partialSize, done: size },
    verifying: {
      pending: 'Checks that the file is intact',
      running: 'Checking the file',
      done: 'File check passed',
    },
    transferring: { pending: 'Over Bluetooth', running: partialSize, done: `${size} sent` },
    restarting: {
      pending: 'The lights go off briefly',
      running: 'This can take up to a minute',
      done: 'Reconnected',
    },
    confirming: {
      pending: expectedVersion,
      running: expectedVersion,
      done: `Running ${job.targetVersion}`,
    },
  };
  return details[step][status];
}

export function getProgressSummary(job: FirmwareJob): string {
  const percent = getProgressPercent(job);
  const parts = [
    STEP_LABELS[getLastStep(job)].activity,
    percent !== null && `${percent}%`,
    job.remainingSec !== null && formatRemainingTime(job.remainingSec),
  ];
  return parts.filter(Boolean).join(' · ');
}

export function getResultTitle(job: FirmwareJob): string {
  if (job.state === 'done') return 'Update complete';
  if (job.state === 'cancelled') return 'Update cancelled';
  return `Update stopped at ${STEP_LABELS[getLastStep(job)].title}`;
}

/** Says which version an ended job has left. After a failed restart, that is unknown. */
export function getInstalledText(job: FirmwareJob, { name, firmware }: Controller): string {
  if (job.stoppedStep === 'restarting') {
    return `Prowlight will check the version when ${name} reconnects.`;
  }
  return `${name} ${firmware === job.previousVersion ? 'still' : 'now'} runs version ${firmware}.`;
}
