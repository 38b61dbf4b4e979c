import { act, renderHook } from '@testing-library/react-native';
import { AccessibilityInfo, AppState } from 'react-native';
import { VisibilityContext } from '../../../src/components/layout/VisibilityContext';
import { usePreviewClock } from '../../../src/components/vehicle/usePreviewClock';
import { createLight } from '../../domain/patterns/harness';

const createSegment = (pattern, durationSec = Infinity) => ({
  light: createLight(pattern),
  zones: ['grille'],
  durationSec,
});

async function renderClock({
  segments = [createSegment('wave')],
  getStartElapsedMs,
  isVisible = true,
} = {}) {
  const wrapper = ({ children }) => (
    <VisibilityContext value={isVisible}>{children}</VisibilityContext>
  );
  const hook = renderHook((getStart) => usePreviewClock(segments, getStart), {
    wrapper,
    initialProps: getStartElapsedMs,
  });
  await act(async () => {});
  return hook;
}

/** Returns the whole seconds by which the clock advances in 1 s. */
async function measureAdvanceSec({ result }) {
  const startMs = result.current.elapsedMs.get();
  await act(() => jest.advanceTimersByTimeAsync(1000));
  return Math.round((result.current.elapsedMs.get() - startMs) / 1000);
}

function emitEvent(nativeModule, value) {
  act(() => nativeModule.addEventListener.mock.lastCall[1](value));
}

beforeEach(() => {
  AppState.currentState = 'active';
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(false);
});

describe('usePreviewClock', () => {
  it.each([
    ['an animated effect', [createSegment('wave')], 1],
    ['a sequence of static segments', [createSegment('static', 5), createSegment('static', 5)], 1],
    ['a static effect', [createSegment('static')], 0],
    ['simultaneous static segments', [createSegment('static', 0), createSegment('static')], 0],
    ['no segments', [], 0],
  ])('advances only if the segments are animated, for %s', async (_, segments, expectedSec) => {
    expect(await measureAdvanceSec(await renderClock({ segments }))).toBe(expectedSec);
  });

  it('stops while covered', async () => {
    expect(await measureAdvanceSec(await renderClock({ isVisible: false }))).toBe(0);
  });

  it('stops in the background', async () => {
    const hook = await renderClock();
    AppState.currentState = 'background';
    emitEvent(AppState, 'background');
    expect(await measureAdvanceSec(hook)).toBe(0);
  });

  it('stops when Reduce Motion is turned on', async () => {
    const hook = await renderClock();
    emitEvent(AccessibilityInfo, true);
    expect(await measureAdvanceSec(hook)).toBe(0);
  });

  it('runs with Reduce Motion only after it is played', async () => {
    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true);
    const hook = await renderClock();
    expect(await measureAdvanceSec(hook)).toBe(0);

    act(() => hook.result.current.setPlaying(true));
    expect(await measureAdvanceSec(hook)).toBe(1);
  });

  it('is set from getStartElapsedMs when it resumes', async () => {
    const getStartElapsedMs = jest.fn(() => 5000);
    const { result } = await renderClock({ getStartElapsedMs });
    act(() => result.current.setPlaying(false));
    getStartElapsedMs.mockReturnValue(9000);
    act(() => result.current.setPlaying(true));
    expect(result.current.elapsedMs.get()).toBe(9000);
  });

  it('is set again when getStartElapsedMs changes', async () => {
    const { result, rerender } = await renderClock({ getStartElapsedMs: () => 5000 });
    rerender(() => 200);
    expect(result.current.elapsedMs.get()).toBe(200);
  });
});
