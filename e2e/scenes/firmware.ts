import { expect } from '@playwright/test';
import { FIRMWARE_ERROR_MESSAGES } from '../../src/domain/errors/firmwareErrors';
import { LINK_ERROR_MESSAGES } from '../../src/domain/errors/linkErrors';
import {
  connectController,
  getButton,
  openApp,
  openFromMenu,
  pressButton,
  runInApp,
} from '../support/app';

const HOLD_MS = 600_000;

function configureHost(page, changes) {
  return runInApp(
    page,
    ({ firmwareSource }, value) => firmwareSource.configureHost(value),
    changes,
  );
}

function patchJob(page, fields) {
  return runInApp(
    page,
    ({ services }, patch) => services.stores.firmwareJob.update((job) => ({ ...job, ...patch })),
    fields,
  );
}

export function waitForHeading(page, name) {
  return expect(page.getByRole('heading', { name })).toBeVisible({ timeout: 90_000 });
}

async function openDevice(page) {
  await openApp(page);
  await connectController(page);
  await openFromMenu(page, 'Device');
}

export async function openFirmware(page, hostConfig = {}, expectedHeading = 'Update available') {
  await openDevice(page);
  await configureHost(page, hostConfig);
  await pressButton(page, /^Firmware, Version/);
  await waitForHeading(page, expectedHeading);
}

export async function startUpdate(page, buttonName = 'Update now') {
  await pressButton(page, buttonName);
  await pressButton(page, 'I’m parked');
}

/** `arrange` runs in the page before the update starts. */
async function openResult(page, expectedHeading, arrange = () => {}) {
  await openFirmware(page, { imageSizeBytes: 64 * 1024 });
  await runInApp(page, arrange);
  await startUpdate(page);
  await waitForHeading(page, expectedHeading);
}

/** Holds a job in its first request and overwrites its fields, since a real step would time out. */
async function openHeldJob(page, fields) {
  await openFirmware(page);
  await configureHost(page, { latencyMs: HOLD_MS });
  await startUpdate(page);
  await expect(getButton(page, 'Cancel update')).toBeVisible();
  await patchJob(page, fields);
}

function openTransfer(page) {
  return openHeldJob(page, { state: 'transferring', progress: 0.62, remainingSec: 12 });
}

async function openHomeDuringTransfer(page) {
  await openTransfer(page);
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
}

export const FIRMWARE_SCENES = {
  'firmware-disconnected': async (page) => {
    await openFirmware(page);
    await runInApp(page, ({ services }) => services.connection.disconnectController());
  },
  'firmware-unsupported': async (page) => {
    await openFirmware(page);
    await runInApp(page, ({ services }) =>
      services.stores.controllers.update(([controller]) => [
        {
          ...controller,
          capabilities: { ...controller.capabilities, supportsFirmwareUpdate: false },
        },
      ]),
    );
  },
  'firmware-no-address': (page) =>
    openFirmware(page, { isConfigured: false }, 'Updates are unavailable'),
  'firmware-checking': (page) => openFirmware(page, { latencyMs: HOLD_MS }, 'Checking for updates'),
  'firmware-offline': (page) =>
    openFirmware(page, { isOnline: false }, 'Couldn’t check for updates'),
  'firmware-up-to-date': (page) =>
    openFirmware(page, { manifestOverrides: { version: '2.1.0' } }, 'Up to date'),
  'firmware-available': (page) => openFirmware(page),
  'firmware-low-battery': async (page) => {
    await openFirmware(page);
    await runInApp(page, ({ battery }) => battery.setLevelPercent(20));
    await pressButton(page, 'Update now');
  },
  'firmware-parked': async (page) => {
    await openFirmware(page);
    await pressButton(page, 'Update now');
  },
  'firmware-download': (page) => openHeldJob(page, { progress: 0.25 }),
  'firmware-verify': (page) => openHeldJob(page, { state: 'verifying' }),
  'firmware-transfer': openTransfer,
  'firmware-restart': (page) => openHeldJob(page, { state: 'restarting' }),
  'firmware-cancelled': async (page) => {
    await openTransfer(page);
    await pressButton(page, 'Cancel update');
    await waitForHeading(page, 'Update cancelled');
  },
  'firmware-bad-file': (page) =>
    openResult(page, 'Update stopped at Verify', ({ firmwareSource }) =>
      firmwareSource.configureHost({ imageFault: 'corrupted' }),
    ),
  'firmware-no-return': async (page) => {
    const error = FIRMWARE_ERROR_MESSAGES.restart_timeout;
    await openHeldJob(page, { state: 'failed', stoppedStep: 'restarting', error });
    await runInApp(page, ({ controllers }) => controllers.full.powerOff());
  },
  'firmware-rollback': (page) =>
    openResult(page, 'Update stopped at Confirm version', ({ controllers }) =>
      controllers.full.setRestartOutcome('rollback'),
    ),
  'firmware-done': (page) => openResult(page, 'Update complete'),
  'firmware-home-progress': openHomeDuringTransfer,
  'firmware-home-failed': async (page) => {
    await openHomeDuringTransfer(page);
    const error = LINK_ERROR_MESSAGES.link_lost;
    await patchJob(page, { state: 'failed', stoppedStep: 'transferring', error });
  },
};
