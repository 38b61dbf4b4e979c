import { MAX_BACKUP_SIZE_BYTES } from '../../../src/domain/backup/backupLimits';
import { getErrorMessage } from '../../../src/domain/errors/appError';
import BACKUP_V1 from '../../fixtures/backupV1.json';
import { createSegment, createVehicle } from '../../support/factories';
import {
  addFavorites,
  getItem,
  startConnectedServices,
  startServices,
} from '../../support/services';
import { captureError } from '../../support/timers';
import {
  EMPTY_LISTS,
  createFile,
  exportText,
  getLibrary,
  importFile,
  prepareImport,
} from './harness';

const [COMBO] = BACKUP_V1.combos;
const [EFFECT] = BACKUP_V1.customEffects;
const ORCHID_REF = { kind: 'effect', id: 'e_orchid' };

async function startRestoredServices() {
  const harness = await startServices();
  await importFile(harness, BACKUP_V1);
  return harness;
}

describe('preparing', () => {
  it('writes nothing', async () => {
    const harness = await startServices();
    const plan = await prepareImport(harness, BACKUP_V1);
    expect(plan.additions.combos).toEqual(BACKUP_V1.combos);
    expect(harness.storage.values.size).toBe(0);
  });

  it('resolves with null when the picker is cancelled', async () => {
    const { services } = await startServices();
    expect(await services.backup.prepareImport()).toBeNull();
  });
});

describe.each([
  ['combos', { ...COMBO, segments: [createSegment()] }],
  ['customEffects', { ...EFFECT, name: 'Renamed' }],
  ['adjustments', { effectId: 'e_ember', overrides: { speed: 1 } }],
  ['carSlots', { index: 0, ref: ORCHID_REF }],
  ['vehicles', { name: 'Daily driver', profile: createVehicle() }],
])('a conflict in %s', (listName, record) => {
  const file = createFile({ [listName]: [record] });

  it('leaves the owner’s record with the resolution keep', async () => {
    const harness = await startRestoredServices();
    await importFile(harness, file, 'keep');
    expect(JSON.parse(await exportText(harness))[listName][0]).toEqual(BACKUP_V1[listName][0]);
  });

  it('replaces only that record with the resolution replace', async () => {
    const harness = await startRestoredServices();
    await importFile(harness, file, 'replace');
    const records = JSON.parse(await exportText(harness))[listName];
    expect(records.slice(0, 2)).toEqual([record, BACKUP_V1[listName][1]]);
  });
});

describe('merging', () => {
  it('appends favorites after the owner’s, without duplicates', async () => {
    const harness = await startServices();
    addFavorites(harness, ['e_orchid', 'e_aurora']);
    await importFile(harness, BACKUP_V1);
    const ids = getLibrary(harness).favorites.map(({ effectRef }) => effectRef.id);
    expect(ids).toEqual(['e_orchid', 'e_aurora', COMBO.id, EFFECT.id]);
  });

  it('finds no conflict in a combo that differs only by its timestamps', async () => {
    const harness = await startRestoredServices();
    const combos = [{ ...COMBO, updatedAt: '2027-01-07T00:00:00.000Z' }];
    expect((await prepareImport(harness, createFile({ combos }))).conflicts).toEqual(EMPTY_LISTS);
  });

  it('does not replace a slot that was filled after the review', async () => {
    const harness = await startServices();
    const plan = await prepareImport(harness, BACKUP_V1);
    await harness.services.carSlots.assignSlot(0, getItem(harness, 'e_orchid'));
    await harness.services.backup.importBackup(plan, 'replace');
    expect(getLibrary(harness).carSlots[0].ref).toEqual(ORCHID_REF);
  });

  it('offers a vehicle that has a controller’s name without changing that controller', async () => {
    const harness = await startConnectedServices();
    const previousVehicle = harness.stores.vehicle.getState();
    const vehicles = [{ name: 'Front grille', profile: createVehicle() }];
    await importFile(harness, createFile({ vehicles }));
    expect(harness.stores.importedVehicles.getState()).toEqual(vehicles);
    expect(harness.stores.vehicle.getState()).toBe(previousVehicle);
  });

  it('adds nothing the second time when vehicle names repeat', async () => {
    const harness = await startServices();
    const profile = harness.stores.vehicle.getState();
    const file = createFile({
      vehicles: [profile.model, 'Van'].map((name) => ({ name, profile })),
    });
    await importFile(harness, file);
    expect(await importFile(harness, file)).toEqual(EMPTY_LISTS);
  });
});

describe('dangling references', () => {
  it('skips and counts favorites, slots and adjustments without an item of their kind', async () => {
    const file = createFile({
      favorites: [{ kind: 'combo', id: 'e_aurora' }, ORCHID_REF],
      carSlots: [{ index: 1, ref: { kind: 'combo', id: 'c_missing' } }],
      adjustments: [{ effectId: 'u_missing', overrides: { speed: 2 } }],
    });
    expect(await prepareImport(await startServices(), file)).toMatchObject({
      skippedCount: 3,
      additions: { ...EMPTY_LISTS, favorites: [ORCHID_REF] },
    });
  });

  it('substitutes Lights Off for the missing effect of a segment', async () => {
    const plan = await prepareImport(await startServices(), createFile({ combos: [COMBO] }));
    const effectIds = plan.additions.combos[0].segments.map(({ effectId }) => effectId);
    expect(effectIds).toEqual(['e_lights_off', 'e_ember']);
    expect(plan.repairedComboCount).toBe(1);
  });

  it('resolves a reference to an item that only the phone has', async () => {
    const harness = await startServices();
    await importFile(harness, createFile({ customEffects: [EFFECT] }));
    await importFile(harness, createFile({ combos: [COMBO] }));
    expect(getLibrary(harness).combos).toEqual([COMBO]);
  });
});

describe('limits', () => {
  it('reads a file of exactly 4 MiB', async () => {
    const text = JSON.stringify(createFile({ favorites: [ORCHID_REF] }));
    const plan = await prepareImport(await startServices(), text.padEnd(MAX_BACKUP_SIZE_BYTES));
    expect(plan.additions.favorites).toEqual([ORCHID_REF]);
  });

  it('refuses a larger file without reading it', async () => {
    const file = { sizeBytes: MAX_BACKUP_SIZE_BYTES + 1, readBytes: jest.fn() };
    const { services } = await startServices({ backupFiles: { pickFile: async () => file } });
    const error = await captureError(services.backup.prepareImport());
    expect(getErrorMessage(error)).toContain('larger than 4 MB');
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  it.each([
    ['combos', 'combos', (index) => ({ ...BACKUP_V1.combos[1], id: `c_${index}` })],
    ['customEffects', 'custom effects', (index) => ({ ...EFFECT, id: `u_${index}` })],
    ['vehicles', 'vehicles', (index) => ({ name: `Car ${index}`, profile: createVehicle() })],
  ])('accepts 200 %s and refuses one more', async (listName, noun, createRecord) => {
    const harness = await startServices();
    const records = Array.from({ length: 200 }, (_, index) => createRecord(index));
    await importFile(harness, createFile({ [listName]: records }));
    const file = createFile({ [listName]: [createRecord(0), createRecord(200)] });
    expect(getErrorMessage(await captureError(prepareImport(harness, file)))).toBe(
      `With this file you would have 201 ${noun}, and the limit is 200.`,
    );
  });
});

it('asks before it adjusts an effect that is a favorite here', async () => {
  const harness = await startServices();
  addFavorites(harness, ['e_orchid']);
  const adjustments = [{ effectId: 'e_orchid', overrides: { speed: 9 } }];

  const plan = await prepareImport(harness, createFile({ adjustments }));

  expect(plan.conflicts.adjustments).toEqual(adjustments);
});
