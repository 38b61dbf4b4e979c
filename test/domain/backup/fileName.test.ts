import * as fc from 'fast-check';
import { createFileName } from '../../../src/domain/backup/fileName';

describe('createFileName', () => {
  it.each([
    ['Night Drive', 'Prowlight-combo-Night-Drive.json'],
    ['Café 夜 🌊', 'Prowlight-combo-Café-夜-🌊.json'],
    ['../AC/DC: 100%?', 'Prowlight-combo-AC-DC-100.json'],
    ['a\u202eb\nc', 'Prowlight-combo-a-b-c.json'],
    ['...', 'Prowlight-combo.json'],
  ])('turns %j into %s', (label, expectedName) => {
    expect(createFileName('combo', label)).toBe(expectedName);
  });

  it('keeps no character that a path or a URI reserves', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary-ascii' }), (label) => {
        expect(createFileName('combo', label)).toMatch(/^[A-Za-z0-9-]+\.json$/);
      }),
    );
  });
});
