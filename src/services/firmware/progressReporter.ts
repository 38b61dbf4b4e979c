import type { FirmwareJob } from '../../domain/firmware/firmwareJob';

/** The rate over a shorter period is mostly latency. */
const MIN_SAMPLE_MS = 1_000;

/** Returns a function that takes a byte count, and calls `onChange` at most once a percent. */
export function createProgressReporter(
  totalBytes: number,
  onChange: (change: Pick<FirmwareJob, 'progress' | 'remainingSec'>) => void,
): (completedBytes: number) => void {
  const startedAtMs = performance.now();
  let reportedPercent = 0;

  return (completedBytes) => {
    const percent = Math.floor((100 * completedBytes) / totalBytes);
    if (percent <= reportedPercent) return;
    reportedPercent = percent;
    const elapsedMs = performance.now() - startedAtMs;
    const remainingMs = (elapsedMs * (totalBytes - completedBytes)) / completedBytes;
    const hasEstimate = elapsedMs >= MIN_SAMPLE_MS && remainingMs > 0;
    onChange({
      progress: percent / 100,
      remainingSec: hasEstimate ? Math.ceil(remainingMs / 1000) : null,
    });
  };
}
