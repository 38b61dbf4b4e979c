import { enterText, openFromMenu, pressButton, renderApp, renderConnectedApp } from './app';

export async function renderDevice(arrange = async () => {}, overrides = {}) {
  const harness = await renderApp(arrange, overrides);
  await openFromMenu('Device');
  return harness;
}

export async function renderConnectedDevice(arrange = async () => {}) {
  const harness = await renderConnectedApp(arrange);
  await openFromMenu('Device');
  return harness;
}

export async function connectFromScan(name) {
  await pressButton('Scan for controllers');
  await pressButton(new RegExp(`^${name},`));
}

export async function submitCode(label, code, buttonName) {
  await enterText(label, code);
  await pressButton(buttonName);
}
