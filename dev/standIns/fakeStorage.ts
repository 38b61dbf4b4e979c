import type { KeyValueStorage } from '../../src/ports/keyValueStorage';

type Operation = 'read' | 'write';

interface FakeStorage extends KeyValueStorage {
  readonly values: Map<string, string>;
  /** Makes `operation` fail for the keys that match `keyPattern`. Null ends the fault. */
  setFault(operation: Operation, keyPattern: RegExp | null): void;
}

export function createFakeStorage(entries: Iterable<[string, string]> = []): FakeStorage {
  const values = new Map(entries);
  const faults: Record<Operation, RegExp | null> = { read: null, write: null };

  function throwIfFaulty(operation: Operation, key: string): void {
    if (faults[operation]?.test(key)) throw new Error(`Simulated ${operation} failure: key=${key}`);
  }

  return {
    values,
    async getItem(key) {
      throwIfFaulty('read', key);
      return values.get(key) ?? null;
    },
    async setItem(key, value) {
      throwIfFaulty('write', key);
      values.set(key, value);
    },
    setFault(operation, keyPattern) {
      faults[operation] = keyPattern;
    },
  };
}
