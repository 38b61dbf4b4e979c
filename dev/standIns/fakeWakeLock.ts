import type { WakeLock, WakeLockTag } from '../../src/ports/wakeLock';

export function createFakeWakeLock(): WakeLock & { readonly heldTags: Set<WakeLockTag> } {
  const heldTags = new Set<WakeLockTag>();
  return {
    heldTags,
    async acquire(tag) {
      heldTags.add(tag);
    },
    async release(tag) {
      heldTags.delete(tag);
    },
  };
}
