import { use, useCallback, useEffect, useState } from 'react';
import {
  useFrameCallback,
  useSharedValue,
  type FrameInfo,
  type SharedValue,
} from 'react-native-reanimated';
import type { ResolvedSegment } from '../../domain/combos/timeline';
import { isOneShotPattern } from '../../domain/patterns/pattern';
import { getSampleElapsedMs } from '../../domain/patterns/samplePattern';
import { VisibilityContext } from '../layout/VisibilityContext';
import { useIsForeground } from './useIsForeground';
import { useReduceMotion } from './useReduceMotion';

export interface PreviewClock {
  /** Advances on the UI thread. Setting it moves the preview to that instant. */
  elapsedMs: SharedValue<number>;
  /** Whether the segments change over time. */
  isAnimated: boolean;
  isPlaying: boolean;
  setPlaying(isPlaying: boolean): void;
}

/** A one-shot pattern starts dark, so a clock that starts paused skips to a lit instant. */
function getStillElapsedMs([firstSegment]: readonly ResolvedSegment[]): number {
  const light = firstSegment?.light;
  return light && isOneShotPattern(light.pattern) ? getSampleElapsedMs(light) : 0;
}

function hasAnimation(segments: readonly ResolvedSegment[]): boolean {
  const stepCount = segments.filter(({ durationSec }) => durationSec !== Infinity).length;
  return stepCount > 1 || segments.some(({ light }) => light.pattern !== 'static');
}

/**
 * Runs while `segments` are animated, playing and visible. `getStartElapsedMs` sets the clock each
 * time it starts to run, and each time that function changes.
 */
export function usePreviewClock(
  segments: readonly ResolvedSegment[],
  getStartElapsedMs?: () => number,
): PreviewClock {
  const isVisible = use(VisibilityContext);
  const isForeground = useIsForeground();
  const isMotionReduced = useReduceMotion();
  const [isPlayRequested, setPlaying] = useState<boolean>();
  const elapsedMs = useSharedValue(isMotionReduced ? getStillElapsedMs(segments) : 0);

  const isAnimated = hasAnimation(segments);
  const isPlaying = isAnimated && (isPlayRequested ?? !isMotionReduced);
  const isRunning = isPlaying && isVisible && isForeground;

  // Reanimated registers each new callback again, which drops a frame's time.
  const advanceClock = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      elapsedMs.set(elapsedMs.get() + (timeSincePreviousFrame ?? 0));
    },
    [elapsedMs],
  );
  const frameCallback = useFrameCallback(advanceClock, false);

  useEffect(() => {
    if (getStartElapsedMs) elapsedMs.set(getStartElapsedMs());
  }, [elapsedMs, getStartElapsedMs]);

  useEffect(() => {
    if (isRunning && getStartElapsedMs) elapsedMs.set(getStartElapsedMs());
    frameCallback.setActive(isRunning);
  }, [elapsedMs, frameCallback, getStartElapsedMs, isRunning]);

  return { elapsedMs, isAnimated, isPlaying, setPlaying };
}
