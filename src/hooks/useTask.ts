import { useState } from 'react';
import { useServices } from './useServices';

/** Tracks a task that a control starts. A failure goes to `onError`, or else to a toast. */
export function useTask(onError?: (error: unknown) => void) {
  const { reportError } = useServices();
  const [isRunning, setIsRunning] = useState(false);

  function runTask(task: () => Promise<unknown>): void {
    setIsRunning(true);
    task()
      .finally(() => setIsRunning(false))
      .catch(onError ?? reportError);
  }

  return { isRunning, runTask };
}
