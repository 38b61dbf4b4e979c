import { useSyncExternalStore } from 'react';
import { getRemainingSec } from '../domain/controller/preview';

const POLL_INTERVAL_MS = 200;

function subscribeToClock(onTick: () => void) {
  const timer = setInterval(onTick, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

function subscribeToNothing() {
  return () => {};
}

/** Returns the whole seconds until `endsAtMs` on the `performance.now()` clock, or 0 without one. */
export function useCountdown(endsAtMs: number | null): number {
  return useSyncExternalStore(endsAtMs === null ? subscribeToNothing : subscribeToClock, () =>
    endsAtMs === null ? 0 : getRemainingSec(endsAtMs, performance.now()),
  );
}
