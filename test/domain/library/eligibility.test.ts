import { createComboTemplates } from '../../../src/data/comboTemplates';
import { BUILT_IN_EFFECTS } from '../../../src/data/effects/builtInEffects';
import { createCatalog } from '../../../src/domain/library/catalog';
import { createComboItem } from '../../../src/domain/library/comboItem';
import {
  getApplyRejectionReason,
  getSlotRejectionReason,
} from '../../../src/domain/library/eligibility';
import { createSegment, createVehicle } from '../../support/factories';

const CATALOG = createCatalog({ effects: BUILT_IN_EFFECTS, adjustments: [], combos: [] });

function createInstallation({ firmware = '2.10.0', ledCount = 60 } = {}) {
  const capabilities = { supportedPatterns: ['static', 'wave'], maxLedCount: 100 };
  return { controller: { firmware, capabilities }, vehicle: createVehicle({ grille: ledCount }) };
}

it.each([
  ['e_aurora', {}, null],
  ['e_aurora', { firmware: '1.10.0' }, 'Needs firmware 2.0.0'],
  ['e_ember', {}, 'This controller has no Flicker pattern'],
  ['e_welcome', {}, 'Boot-only effects play only at start-up'],
  ['e_aurora', { ledCount: 100 }, null],
  ['e_aurora', { ledCount: 101 }, 'The zones have 101 LEDs; this controller drives up to 100'],
])('checks an apply of %s with %j', (effectId, options, expectedReason) => {
  expect(getApplyRejectionReason(CATALOG.get(effectId), createInstallation(options))).toBe(
    expectedReason,
  );
});

it('rejects a combo whose effect is missing', () => {
  const combo = createComboItem({ segments: [createSegment({ effectId: 'u_lost' })] }, CATALOG);

  expect(getApplyRejectionReason(combo, createInstallation())).toBe(
    'A segment’s effect is missing',
  );
});

it('accepts each of the three templates in a car slot of a grille-only kit', () => {
  const installation = { controller: null, vehicle: createVehicle({ grille: 60 }) };

  const reasons = createComboTemplates(installation.vehicle).map((template) =>
    getSlotRejectionReason(createComboItem(template, CATALOG), installation),
  );

  expect(reasons).toEqual([null, null, null]);
});
