import type { Unsubscribe } from './emitter';

type Subscribe = (listener: () => void) => Unsubscribe;

function waitForEvent(eventSources: readonly Subscribe[]): Promise<void> {
  return new Promise((resolve) => {
    const subscriptions = eventSources.map((subscribe) =>
      subscribe(() => {
        subscriptions.forEach((unsubscribe) => unsubscribe());
        resolve();
      }),
    );
  });
}

/** Evaluates `condition` after each event has been fully handled, not from inside its listener. */
export async function waitUntil(condition: () => boolean, eventSources: readonly Subscribe[]) {
  while (!condition()) await waitForEvent(eventSources);
}

export function waitMs(delayMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}
