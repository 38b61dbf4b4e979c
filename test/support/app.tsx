import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { App } from '../../App';
import { toastNotifier } from '../../src/adapters/toastNotifier';
import { connectController, restartServices, startServices } from './services';
import { advanceTimers } from './timers';

export const SHEET_ANIMATION_MS = 250;

export function advanceApp(durationMs = 0) {
  return act(() => advanceTimers(durationMs));
}

/** Runs a service call or a stand-in's event while the app is mounted. Resolves with its result. */
export async function runInApp(callback) {
  const result = await act(async () => callback());
  await advanceApp();
  return result;
}

export function resizeApp(width) {
  const layout = { x: 0, y: 0, width, height: 844 };
  return runInApp(() =>
    fireEvent(screen.getByTestId('panes'), 'layout', { nativeEvent: { layout } }),
  );
}

async function mountApp(harness) {
  render(<App services={harness.services} />);
  await advanceApp();
  return harness;
}

/** Renders a fresh install, with real toasts. Returns the harness of `startServices`. */
export async function renderFreshApp(overrides = {}) {
  return mountApp(await startServices({ notifier: toastNotifier, ...overrides }));
}

/** Renders Home, past the first run. `arrange(harness)` runs before anything is mounted. */
export async function renderApp(arrange = async () => {}, overrides = {}) {
  const harness = await startServices({ notifier: toastNotifier, ...overrides });
  harness.services.settings.updateSettings({ hasCompletedFirstRun: true });
  await arrange(harness);
  return mountApp(harness);
}

export function renderConnectedApp(arrange = async () => {}, overrides = {}) {
  return renderApp(async (harness) => {
    await connectController(harness);
    await arrange(harness);
  }, overrides);
}

export async function restartApp(harness) {
  screen.unmount();
  return mountApp(await restartServices(harness, { notifier: toastNotifier }));
}

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export function expectText(text) {
  expect(screen.getByText(text)).toBeOnTheScreen();
}

export function pressControl(role, name) {
  // A handler's promise is not awaited, since it can depend on timers that the test advances later.
  return runInApp(() => void fireEvent.press(screen.getByRole(role, { name })));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function openFromMenu(name) {
  await pressButton('Menu');
  await pressControl('menuitem', name);
}

export async function closeSheet() {
  await pressButton('Close');
  await advanceApp(SHEET_ANIMATION_MS);
}

export async function pressHardwareBack() {
  await runInApp(() => DeviceEventEmitter.emit('hardwareBackPress', {}));
  await advanceApp(SHEET_ANIMATION_MS);
}

export function enterText(label, text) {
  return runInApp(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

export function getNativeSlider(label) {
  return within(screen.getByLabelText(label)).getByTestId('slider', {
    includeHiddenElements: true,
  });
}

export async function dragSlider(label, value) {
  for (const eventName of ['slidingStart', 'valueChange', 'slidingComplete']) {
    await runInApp(() => fireEvent(getNativeSlider(label), eventName, value));
  }
}
