import { defineConfig } from '@playwright/test';
import { execSync } from 'node:child_process';

const port = Number(process.env.E2E_PORT ?? 8090);
const executablePath =
  process.env.CHROMIUM_PATH ??
  execSync('command -v chromium || command -v chromium-browser', { encoding: 'utf8' }).trim();

export default defineConfig({
  testDir: 'e2e',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    // Still previews leave the CPU to the test. A test of motion overrides this.
    contextOptions: { reducedMotion: 'reduce' },
    permissions: ['screen-wake-lock'],
    launchOptions: { executablePath },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'profile', testMatch: 'profile.ts', workers: 1 },
    { name: 'screenshots', testMatch: 'screenshots.ts', use: { deviceScaleFactor: 2 } },
  ],
  webServer: {
    command: `npm run export --workspace dev && npx expo serve dev/dist --port ${port}`,
    port,
    timeout: 600_000,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  },
});
