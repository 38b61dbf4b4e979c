import { KIB, MIB } from '../limits';
import { formatDuration } from '../text';

function convertToUnitOf(totalBytes: number, byteCount: number): number {
  return totalBytes < MIB ? Math.ceil(byteCount / KIB) : Number((byteCount / MIB).toFixed(1));
}

export function formatSize(sizeBytes: number): string {
  return `${convertToUnitOf(sizeBytes, sizeBytes)} ${sizeBytes < MIB ? 'KB' : 'MB'}`;
}

/** `progress` is from 0 to 1. */
export function formatPartialSize(progress: number, sizeBytes: number): string {
  return `${convertToUnitOf(sizeBytes, progress * sizeBytes)} of ${formatSize(sizeBytes)}`;
}

/** Rounds an estimate above a minute to whole minutes, since it is not accurate to a second. */
export function formatRemainingTime(remainingSec: number): string {
  const roundedSec = remainingSec < 60 ? remainingSec : Math.round(remainingSec / 60) * 60;
  return `About ${formatDuration(roundedSec)} left`;
}
