/** Runs the timers that are due within `durationMs`, and every promise callback between them. */
export function advanceTimers(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Resolves with the rejection of `promise`, so that timers can advance before it is asserted. */
export function captureError(promise) {
  return promise.then(
    () => null,
    (error) => error,
  );
}
