import { MAX_NAME_LENGTH } from './limits';

/** Counts Unicode code points after trimming, so an emoji is not counted as two characters. */
export function getNameLength(name: string): number {
  return [...name.trim()].length;
}

export function getNameError(name: string): string | null {
  const length = getNameLength(name);
  if (length === 0) return 'Enter a name';
  if (length > MAX_NAME_LENGTH) return `Use at most ${MAX_NAME_LENGTH} characters`;
  return null;
}

/** `maxLength` is in Unicode code points, so no surrogate pair is split. */
export function truncateText(text: string, maxLength: number): string {
  return [...text].slice(0, maxLength).join('');
}

/** Appends the lowest unused number from 2, and truncates `name` to keep within the limit. */
export function createCopyName(name: string, existingNames: readonly string[]): string {
  for (let copyNumber = 2; ; copyNumber++) {
    const suffix = ` ${copyNumber}`;
    const prefix = truncateText(name, MAX_NAME_LENGTH - suffix.length);
    const copyName = prefix.trimEnd() + suffix;
    if (!existingNames.includes(copyName)) return copyName;
  }
}

const COMBINING_MARKS = /[\u0300-\u036f]/g;

function normalizeForSearch(text: string): string {
  return text.normalize('NFD').replace(COMBINING_MARKS, '').replaceAll('’', "'").toLowerCase();
}

/** Whether `text` contains every word of `query`, ignoring case and accents. */
export function matchesQuery(text: string, query: string): boolean {
  const normalizedText = normalizeForSearch(text);
  return normalizeForSearch(query)
    .split(/\s+/)
    .every((term) => normalizedText.includes(term));
}

export function formatCount(count: number, singularNoun: string): string {
  return `${count} ${singularNoun}${count === 1 ? '' : 's'}`;
}

export function formatDuration(durationSec: number): string {
  const minutes = Math.floor(durationSec / 60);
  const seconds = durationSec % 60;
  if (minutes === 0) return `${seconds} s`;
  return seconds === 0 ? `${minutes} min` : `${minutes} min ${seconds} s`;
}

export function formatClockTime(totalSec: number): string {
  return `${Math.floor(totalSec / 60)}:${String(totalSec % 60).padStart(2, '0')}`;
}

export function formatPercent(percent: number): string {
  return `${percent}%`;
}
