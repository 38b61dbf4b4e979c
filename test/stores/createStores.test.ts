import { createFakeStorage } from '../../dev/standIns/fakeStorage';
import { createStores, loadStores } from '../../src/stores/createStores';
import STORAGE_V1 from '../fixtures/storageV1.json';
import { advanceTimers, captureError } from '../support/timers';

const FIXTURE_KEYS = Object.keys(STORAGE_V1);
/** Their fields make sense only together, so an invalid one resets the whole value. */
const SINGLE_RECORD_STORES = ['defaultVehicle', 'firmwareJob'];

function createFixtureStorage() {
  return createFakeStorage(FIXTURE_KEYS.map((key) => [key, JSON.stringify(STORAGE_V1[key])]));
}

async function openStores(storage) {
  const reportError = jest.fn();
  const stores = createStores({ storage, reportError });
  await loadStores(stores);
  return { stores, reportError, errorCodes: stores.loadErrors.getState().map(({ code }) => code) };
}

function getRecoveredTexts(storage) {
  return [...storage.values].filter(([key]) => key.includes('/recovery/')).map(([, text]) => text);
}

it('has a fixture for every key that is read', async () => {
  const storage = createFakeStorage();
  const getItem = jest.spyOn(storage, 'getItem');
  await openStores(storage);
  expect(new Set(getItem.mock.calls.flat())).toEqual(new Set(FIXTURE_KEYS));
});

describe.each(FIXTURE_KEYS)('%s', (key) => {
  const name = key.replace('prowlight/', '');
  const { data } = STORAGE_V1[key];
  const validText = JSON.stringify(STORAGE_V1[key]);
  const corruptText = validText.slice(0, -10);

  async function openStore(text, faultyOperation) {
    const storage = createFixtureStorage();
    if (text === null) storage.values.delete(key);
    else storage.values.set(key, text);
    if (faultyOperation) storage.setFault(faultyOperation, new RegExp(`/${name}(/|$)`));
    const result = await openStores(storage);
    return { ...result, storage, store: result.stores[name] };
  }

  it('opens version 1', async () => {
    const { store, errorCodes } = await openStore(validText);
    expect(store.getState()).toEqual(data);
    expect(errorCodes).toEqual([]);
  });

  it('reads back a saved value', async () => {
    const { store, storage } = await openStore(null);
    await store.save(() => data);
    expect((await openStores(storage)).stores[name].getState()).toEqual(data);
  });

  it('reports a corrupt value once', async () => {
    const { storage, errorCodes } = await openStore(corruptText);
    expect(errorCodes).toEqual(['stored_value_damaged']);
    expect((await openStores(storage)).errorCodes).toEqual([]);
  });

  it('copies a corrupt value to a recovery key', async () => {
    const { storage } = await openStore(corruptText);

    expect(getRecoveredTexts(storage)).toEqual([corruptText]);
  });

  it('loads what is valid beside an invalid record, and keeps the original', async () => {
    const defaultValue = (await openStore(null)).store.getState();
    const [field] = Object.keys(data);
    const [invalidData, validPart] = Array.isArray(data)
      ? [[{ id: 7 }, ...data], data]
      : [
          { ...data, [field]: 7 },
          { ...data, [field]: defaultValue?.[field] },
        ];
    const text = JSON.stringify({ version: 1, data: invalidData });

    const { store, storage } = await openStore(text);

    expect(store.getState()).toEqual(
      SINGLE_RECORD_STORES.includes(name) ? defaultValue : validPart,
    );
    expect(getRecoveredTexts(storage)).toEqual([text]);
  });

  it.each([
    ['a newer version', JSON.stringify({ version: 99, data }), null, 'stored_version_newer'],
    ['a value whose read failed', validText, 'read', 'load_failed'],
    ['a corrupt value without a recovery copy', corruptText, 'write', 'load_failed'],
  ])('never overwrites %s', async (_kind, text, faultyOperation, code) => {
    const { store, storage, errorCodes } = await openStore(text, faultyOperation);
    storage.setFault('write', null);

    store.update((value) => value);
    const saveError = await captureError(store.save((value) => value));

    expect(storage.values.get(key)).toBe(text);
    expect(errorCodes).toEqual([code]);
    expect(saveError.code).toBe(code);
  });

  it('changes nothing when the write of a save fails', async () => {
    const { store } = await openStore(validText, 'write');
    await expect(store.save(() => store.getInitialState())).rejects.toMatchObject({
      code: 'save_failed',
    });
    expect(store.getState()).toEqual(data);
  });

  it('reports an update whose write fails', async () => {
    const { store, reportError } = await openStore(null, 'write');
    store.update(() => data);
    await advanceTimers();
    expect(reportError.mock.calls).toMatchObject([[{ code: 'save_failed' }]]);
  });

  it('stores an update whose write failed with the next write', async () => {
    const { store, storage } = await openStore(null, 'write');
    store.update(() => data);
    await advanceTimers();

    storage.setFault('write', null);
    await store.save((value) => value);
    expect(JSON.parse(storage.values.get(key)).data).toEqual(data);
  });
});
