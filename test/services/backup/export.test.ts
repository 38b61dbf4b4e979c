import { MAX_BACKUP_SIZE_BYTES } from '../../../src/domain/backup/backupLimits';
import { zoneIdSchema } from '../../../src/domain/vehicle/zone';
import BACKUP_V1 from '../../fixtures/backupV1.json';
import { createSegment, createVehicle } from '../../support/factories';
import {
  connectController,
  getItem,
  startConnectedServices,
  startServices,
} from '../../support/services';
import { EMPTY_LISTS, createFile, exportText, getSharedFile, importFile } from './harness';

const [COMBO] = BACKUP_V1.combos;
const [EFFECT] = BACKUP_V1.customEffects;
const ANDROID_ROW_LIMIT_BYTES = 2_000_000;

describe('exportBackup', () => {
  it('names the file after the local date', async () => {
    jest.setSystemTime(new Date(2027, 2, 4, 23, 59));
    const harness = await startServices();
    await exportText(harness);
    expect(getSharedFile(harness).name).toBe('Prowlight-backup-2027-03-04.json');
  });

  it('holds no controller id', async () => {
    const harness = await startConnectedServices();
    const text = await exportText(harness);
    expect(text).toContain(harness.controller.name);
    expect(text).not.toContain(harness.controller.id);
  });

  it('holds the vehicles of two controllers with the same name', async () => {
    const harness = await startConnectedServices();
    harness.services.settings.setVehicle(createVehicle({ grille: 10 }));
    await connectController(harness, { id: harness.controllers.old.id, name: 'Front grille' });
    harness.services.settings.setVehicle(createVehicle({ grille: 20 }));
    expect(JSON.parse(await exportText(harness)).vehicles).toEqual([
      { name: 'Front grille', profile: createVehicle({ grille: 10 }) },
      { name: 'Front grille 2', profile: createVehicle({ grille: 20 }) },
    ]);
  });

  it('keeps the largest library within the file limit and Android’s row limit', async () => {
    const name = '🌊'.repeat(24);
    const colours = Array(6).fill('#FFFFFF');
    const segment = createSegment({
      effectId: 'e_mother_of_pearl',
      zones: zoneIdSchema.options,
      durationSec: 600,
      overrides: { colours, brightness: 100, speed: 10, runTimeSec: null },
    });
    const ids = Array.from({ length: 200 }, (_, index) => String(index).padStart(12, '0'));
    const harness = await startServices();
    await importFile(
      harness,
      createFile({
        combos: ids.map((id) => ({
          ...COMBO,
          id: `c_${id}`,
          name,
          segments: Array(24).fill(segment),
        })),
        customEffects: ids.map((id) => ({ ...EFFECT, id: `u_${id}`, name, colours })),
        adjustments: ids.map((id) => ({ effectId: `u_${id}`, overrides: segment.overrides })),
      }),
    );

    const storedCombos = harness.storage.values.get('prowlight/combos');
    expect(Buffer.byteLength(await exportText(harness))).toBeLessThan(MAX_BACKUP_SIZE_BYTES);
    expect(Buffer.byteLength(storedCombos)).toBeLessThan(ANDROID_ROW_LIMIT_BYTES);
  });
});

describe('shareCombo', () => {
  async function shareSampleCombo() {
    const sender = await startServices();
    await importFile(sender, BACKUP_V1);
    await sender.services.backup.shareCombo(COMBO);
    return { sender, ...getSharedFile(sender) };
  }

  it('holds the combo, the custom effects that it uses and nothing else', async () => {
    const { name, text } = await shareSampleCombo();
    expect(name).toBe('Prowlight-combo-Harbour-Lights.json');
    expect(JSON.parse(text)).toMatchObject({
      ...EMPTY_LISTS,
      combos: [{ id: COMBO.id }],
      customEffects: [EFFECT],
    });
  });

  it('gives the sender’s lights on a phone with other adjustments', async () => {
    const { sender, text } = await shareSampleCombo();
    const receiver = await startServices();
    receiver.services.effects.saveAdjustment('e_ember', { colours: ['#00FF00'], speed: 1 });
    await importFile(receiver, text);
    expect(getItem(receiver, COMBO.id).segments).toEqual(getItem(sender, COMBO.id).segments);
  });

  it('is no change for the phone that shared it', async () => {
    const { sender, text } = await shareSampleCombo();
    expect(await importFile(sender, text, 'replace')).toEqual(EMPTY_LISTS);
  });
});
