export type WakeLockTag = 'combo' | 'firmware';

/** The screen stays awake while any tag is held. */
export interface WakeLock {
  acquire(tag: WakeLockTag): Promise<void>;
  release(tag: WakeLockTag): Promise<void>;
}
