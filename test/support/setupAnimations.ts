import { cleanup } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

const FRAME_INTERVAL_MS = 16;

setUpTests();

// The preset's frames have no delay, which makes a running animation draw 1,000 a second.
globalThis.requestAnimationFrame = (callback) =>
  setTimeout(() => callback(performance.now()), FRAME_INTERVAL_MS);

// Under Jest, work for the UI thread is queued with `setTimeout`. Reanimated queues the creation of
// its frame callback registry at import, on a real timer; `registerFrameCallback` throws until then.
beforeAll(() => new Promise((resolve) => setTimeout(resolve)));

// An unmount queues the removal of its frame callback. If the next test's fake clock drops that
// timer, the registry never restarts its loop.
afterEach(() => {
  cleanup();
  jest.runOnlyPendingTimers();
});
