import { readdirSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

const REPOSITORY_ROOT = resolve(__dirname, '../..');

export const ANDROID_DIRECTORY = 'modules/light-actions/android/src/main';

export function readSource(path) {
  return readFileSync(join(REPOSITORY_ROOT, path), 'utf8');
}

export function findSources(directories, extension) {
  return directories.flatMap((directory) =>
    readdirSync(join(REPOSITORY_ROOT, directory), { recursive: true })
      .filter((path) => path.endsWith(extension))
      .map((path) => join(directory, path)),
  );
}

export const SWIFT_PATHS = findSources(
  ['modules/light-actions/ios', 'plugins', 'targets'],
  '.swift',
);
export const KOTLIN_PATHS = findSources([ANDROID_DIRECTORY], '.kt');
export const SWIFT_SOURCE = SWIFT_PATHS.map(readSource).join('\n');
export const KOTLIN_SOURCE = KOTLIN_PATHS.map(readSource).join('\n');

/** Returns the first group of each match. Throws without a match, so no comparison is vacuous. */
export function captureAll(text, pattern) {
  const captures = [...text.matchAll(new RegExp(pattern, 'gs'))].map((match) => match[1]);
  if (captures.length === 0) throw new Error(`No match for pattern=${pattern}`);
  return captures;
}

/** Returns the body of the top-level declaration that starts with `declaration`. */
export function getDeclarationBody(source, declaration) {
  return captureAll(source, `${declaration}\\b[^{]*\\{(.*?)\\n\\}`)[0];
}
