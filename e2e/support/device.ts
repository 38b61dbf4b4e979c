import { connectController, openApp, openFromMenu, pressButton, runInApp } from './app';

export async function openDevice(page) {
  await openApp(page);
  await openFromMenu(page, 'Device');
}

export async function openConnectedDevice(page, controllerKey = 'full') {
  await openDevice(page);
  await connectController(page, controllerKey);
}

export async function connectFromScan(page, name) {
  await pressButton(page, 'Scan for controllers');
  await pressButton(page, new RegExp(`^${name},`));
}

export function setFault(page, op, fault) {
  return runInApp(
    page,
    ({ controllers }, options) => controllers.full.setFault(options.op, options.fault),
    { op, fault },
  );
}

export function enterCode(page, label, code) {
  return page.getByRole('textbox', { name: label }).fill(code);
}

/** Sets the code 123456 and stays on the Pairing code screen. */
export async function setPairingCode(page) {
  await openConnectedDevice(page);
  await pressButton(page, /^Pairing code/);
  await enterCode(page, 'New code', '123456');
  await pressButton(page, 'Save');
}

export async function openBoot(page, controllerKey = 'full') {
  await openConnectedDevice(page, controllerKey);
  await pressButton(page, /^Boot sequence/);
}

/** Selects Welcome, then Aurora. */
export async function selectBootSequence(page) {
  await openBoot(page);
  await pressButton(page, /^Choose an animation/);
  await page.getByRole('radio', { name: /^Welcome,/ }).click();
  await pressButton(page, /^Last used/);
  await page.getByRole('radio', { name: /^Aurora,/ }).click();
}

export async function writeBootSequence(page, buttonName = 'Write') {
  await pressButton(page, buttonName);
  await pressButton(page, 'I’m parked');
}
