import { screen } from '@testing-library/react-native';
import { advanceApp, openFromMenu, pressButton, renderConnectedApp } from '../../support/app';

export const CHECK_MS = 250;
/** Covers a whole update of the 16 KiB image, also with delayed chunks. */
export const UPDATE_MS = 10_000;

export async function openFirmware(hostConfig = {}, overrides = {}) {
  const harness = await renderConnectedApp(
    ({ firmwareSource }) =>
      firmwareSource.configureHost({ imageSizeBytes: 16 * 1024, ...hostConfig }),
    overrides,
  );
  await openFromMenu('Device');
  await pressButton(/^Firmware, Version/);
  await advanceApp(CHECK_MS);
  return harness;
}

export async function startUpdate(buttonName = 'Update now') {
  await pressButton(buttonName);
  await pressButton('I’m parked');
}

export async function openHalfTransfer() {
  const harness = await openFirmware();
  harness.controller.setFault('fw_chunk', { kind: 'delay', delayMs: 1_000 });
  await startUpdate();
  await advanceApp(3_500);
  return harness;
}

export function getStepLabels() {
  return screen.getAllByRole('listitem').map(({ props }) => props['aria-label']);
}
