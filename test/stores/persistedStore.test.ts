import { z } from 'zod';
import { createFakeStorage } from '../../dev/standIns/fakeStorage';
import { waitMs } from '../../src/domain/waiting';
import { createPersistedStore } from '../../src/stores/persistedStore';
import { defineListFormat } from '../../src/stores/storedFormat';
import { advanceTimers, captureError } from '../support/timers';

const KEY = 'prowlight/numbers';
const WRITE_DURATION_MS = 10;

const appendNumber = (number) => (numbers) => [...numbers, number];

function createNumberStore({
  text = '{"version":1,"data":[1]}',
  format = defineListFormat('numbers', z.int()),
} = {}) {
  const storage = createFakeStorage([[KEY, text]]);
  const setItem = jest.fn(async (key, value) => {
    await waitMs(WRITE_DURATION_MS);
    await storage.setItem(key, value);
  });
  const persistence = { storage: { ...storage, setItem }, reportError: jest.fn() };

  async function readStoredData() {
    await jest.runAllTimersAsync();
    return JSON.parse(storage.values.get(KEY)).data;
  }

  return { store: createPersistedStore(persistence, format), setItem, readStoredData };
}

async function loadNumberStore(options) {
  const fixture = createNumberStore(options);
  const [loadError] = await Promise.all([fixture.store.load(), jest.runAllTimersAsync()]);
  return { ...fixture, loadError };
}

describe('before loading ends', () => {
  it('writes nothing', async () => {
    const { store, readStoredData } = createNumberStore();
    store.update(appendNumber(2));
    expect(await readStoredData()).toEqual([1]);
  });

  it.each(['update', 'save'])('applies %s to the loaded value', async (method) => {
    const { store, readStoredData } = createNumberStore();
    store.load();
    store[method](appendNumber(2));
    expect(await readStoredData()).toEqual([1, 2]);
  });
});

describe('loading', () => {
  it('does not rewrite an intact value', async () => {
    expect((await loadNumberStore()).setItem).not.toHaveBeenCalled();
  });

  it.each(['', 'null', '[1]', '{"version":1}', '{"version":0,"data":[1]}'])(
    'reports %j as damaged',
    async (text) => {
      expect((await loadNumberStore({ text })).loadError?.code).toBe('stored_value_damaged');
    },
  );

  it('keeps the valid records under an invalid version', async () => {
    const { store } = await loadNumberStore({ text: '{"version":null,"data":[1,2]}' });
    expect(store.getState()).toEqual([1, 2]);
  });

  it('shows the valid records of a newer version', async () => {
    const { store } = await loadNumberStore({ text: '{"version":2,"data":[1,{"value":2}]}' });
    expect(store.getState()).toEqual([1]);
  });

  it('migrates an older version through its schema', async () => {
    const migrateRecord = (data) => (typeof data === 'number' ? { value: data } : data);
    const record = z.preprocess(migrateRecord, z.object({ value: z.int() }));
    const format = { ...defineListFormat('numbers', record), version: 2 };
    const { store, loadError } = await loadNumberStore({ format });
    expect(store.getState()).toEqual([{ value: 1 }]);
    expect(loadError).toBeNull();
  });
});

describe('concurrent changes', () => {
  it('coalesces the updates made during a write', async () => {
    const { store, setItem, readStoredData } = await loadNumberStore();
    for (const number of [2, 3, 4, 5]) {
      store.update(appendNumber(number));
      await advanceTimers(1);
    }
    expect(await readStoredData()).toEqual([1, 2, 3, 4, 5]);
    expect(setItem).toHaveBeenCalledTimes(2);
  });

  it('stores a save and an update made during its write', async () => {
    const { store, readStoredData } = await loadNumberStore();
    store.save(appendNumber(2));
    await advanceTimers(1);
    store.update(appendNumber(3));
    expect(await readStoredData()).toEqual([1, 3, 2]);
  });

  it('runs a save that is queued behind a failed one', async () => {
    const { store, setItem, readStoredData } = await loadNumberStore();
    setItem.mockRejectedValueOnce(new Error('Disk full'));
    captureError(store.save(appendNumber(2)));
    store.save(appendNumber(3));
    expect(await readStoredData()).toEqual([1, 3]);
  });
});
