import { cleanup } from '@testing-library/react-native';

// Under Jest, work for the UI thread is queued with `setTimeout`. Reanimated queues the creation of
// its frame callback registry at import, on a real timer; `registerFrameCallback` throws until then.
beforeAll(() => new Promise((resolve) => setTimeout(resolve)));

// An unmount queues the removal of its frame callback. If the next test's fake clock drops that
// timer, the registry never restarts its loop.
afterEach(() => {
  cleanup();
  jest.runOnlyPendingTimers();
});
