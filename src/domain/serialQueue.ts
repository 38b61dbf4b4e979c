/** Returns a function that runs each task after the earlier ones have settled. */
export function createSerialQueue() {
  let previousTask: Promise<unknown> = Promise.resolve();
  return <T>(runTask: () => Promise<T>): Promise<T> => {
    const task = previousTask.then(runTask, runTask);
    previousTask = task;
    return task;
  };
}
