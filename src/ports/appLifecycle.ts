import type { Unsubscribe } from '../domain/emitter';

/** iOS's `inactive` state, as under Control Center, does not end the foreground. */
export interface AppLifecycle {
  isForeground(): boolean;
  onForegroundChange(listener: (isForeground: boolean) => void): Unsubscribe;
}
