import { listItemUses } from '../../../src/domain/library/itemUses';
import { createSegment } from '../../support/factories';

const REF = { kind: 'effect', id: 'u_mine' };
const RECORDS = {
  favorites: [{ effectRef: REF, order: 0 }],
  carSlots: [{ index: 1, ref: REF }],
  bootConfigs: [{ controllerId: 'first', animationRef: null, postBootRef: REF }],
  controllers: [{ id: 'first', name: 'Front grille' }],
  comboDrafts: [{ id: 'c_draft', name: '', segments: [createSegment({ effectId: REF.id })] }],
  combos: [{ id: 'c_night', name: 'Night', segments: [createSegment({ effectId: REF.id })] }],
};

it('lists every kind of use', () => {
  expect(listItemUses(REF.id, RECORDS)).toEqual([
    'Favorites',
    'Car slot 2',
    'Boot selection of Front grille',
    'Combo “New combo”, where Lights Off replaces it',
    'Combo “Night”, where Lights Off replaces it',
  ]);
});

it('lists nothing for an unused item', () => {
  expect(listItemUses('u_other', RECORDS)).toEqual([]);
});
