import { execSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

export const TEST_TEAM_ID = 'ABCDE12345';

const REPOSITORY_ROOT = resolve(__dirname, '../..');
const COPIED_PATHS = [
  'package.json',
  'app.config.js',
  'assets',
  'modules',
  'plugins',
  'src',
  'targets',
];

/** `prebuild --clean` deletes android/ and ios/, so it runs on a copy of the repository. */
const projectRoot = mkdtempSync(join(tmpdir(), 'prowlight-prebuild-'));

export function getProjectPath(path: string): string {
  return join(projectRoot, path);
}

export function readProjectFile(path: string): string {
  return readFileSync(getProjectPath(path), 'utf8');
}

/** Returns the paths under `directory` that match `pattern`, relative to the project root. */
export function findProjectFiles(directory: string, pattern: RegExp): string[] {
  const paths = readdirSync(getProjectPath(directory), { recursive: true, encoding: 'utf8' });
  const matchingPaths = paths.filter((path) => pattern.test(path));
  if (matchingPaths.length === 0) throw new Error(`No file in ${directory} matches ${pattern}`);
  return matchingPaths.map((path) => join(directory, path));
}

export function runCommand(command: string): string {
  const env = { ...process.env, APPLE_TEAM_ID: TEST_TEAM_ID, CI: '1', EXPO_OFFLINE: '1' };
  return execSync(command, { cwd: projectRoot, env, encoding: 'utf8', stdio: 'pipe' });
}

export function generateProject(): void {
  for (const path of COPIED_PATHS) {
    cpSync(join(REPOSITORY_ROOT, path), getProjectPath(path), { recursive: true });
  }
  symlinkSync(join(REPOSITORY_ROOT, 'node_modules'), getProjectPath('node_modules'), 'junction');
  runCommand('npx expo prebuild --clean --no-install');
}

export function deleteProject(): void {
  rmSync(projectRoot, { recursive: true });
}
