import { createEmitter } from '../../domain/emitter';

/** A promise that several event sources race to settle. Settling releases them all at once. */
export interface Operation<T> {
  promise: Promise<T>;
  resolve: (value: T) => void;
  reject: (error: unknown) => void;
  /** Runs `cleanup` when the operation settles, or now if it already has. */
  addCleanup: (cleanup: () => void) => void;
  onTimeout: (timeoutMs: number, listener: () => void) => void;
  onAbort: (signal: AbortSignal, listener: () => void) => void;
}

export function createOperation<T>(): Operation<T> {
  const results = createEmitter<PromiseSettledResult<T>>();
  let isSettled = false;

  function setResult(result: PromiseSettledResult<T>) {
    if (isSettled) return;
    isSettled = true;
    results.emit(result);
  }

  function addCleanup(cleanup: () => void) {
    if (isSettled) cleanup();
    else results.subscribe(() => cleanup());
  }

  return {
    promise: new Promise((resolve, reject) => {
      results.subscribe((result) =>
        result.status === 'fulfilled' ? resolve(result.value) : reject(result.reason),
      );
    }),
    resolve: (value) => setResult({ status: 'fulfilled', value }),
    reject: (reason) => setResult({ status: 'rejected', reason }),
    addCleanup,
    onTimeout(timeoutMs, listener) {
      const timer = setTimeout(listener, timeoutMs);
      addCleanup(() => clearTimeout(timer));
    },
    onAbort(signal, listener) {
      if (signal.aborted) return listener();
      const handleAbort = () => listener();
      signal.addEventListener('abort', handleAbort);
      addCleanup(() => signal.removeEventListener('abort', handleAbort));
    },
  };
}
