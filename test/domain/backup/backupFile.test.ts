import * as fc from 'fast-check';
import { parseBackup } from '../../../src/domain/backup/backupFile';
import { getErrorMessage } from '../../../src/domain/errors/appError';
import BACKUP_V1 from '../../fixtures/backupV1.json';

const { format, version, ...LISTS } = BACKUP_V1;
const [COMBO] = LISTS.combos;
const [EFFECT] = LISTS.customEffects;
const TEXT = JSON.stringify(BACKUP_V1, null, 2);

function editFile(fields) {
  return JSON.stringify({ format, version, ...LISTS, ...fields });
}

function reverseKeys(_key, value) {
  const isObject = value !== null && typeof value === 'object' && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

function getParseMessage(content) {
  try {
    parseBackup(Buffer.from(content));
    return null;
  } catch (error) {
    return getErrorMessage(error);
  }
}

describe('parseBackup', () => {
  it.each([
    ['no change', TEXT],
    ['a byte-order mark', `\ufeff${TEXT}`],
    ['CRLF line ends', TEXT.replaceAll('\n', '\r\n')],
    ['tab indentation', JSON.stringify(BACKUP_V1, null, '\t')],
    ['no indentation', JSON.stringify(BACKUP_V1)],
    ['reversed key order', JSON.stringify(BACKUP_V1, reverseKeys)],
    ['lower-case hex', TEXT.replace(/#\w{6}/g, (colour) => colour.toLowerCase())],
    ['a time zone offset', TEXT.replace('02T18:30:00.000Z', '03T00:00:00+05:30')],
    ['a space in a timestamp', TEXT.replace('02T18:30', '02 18:30')],
    ['an unknown field', editFile({ note: 'My car' })],
  ])('reads version 1 with %s', (_change, text) => {
    expect(parseBackup(Buffer.from(text))).toEqual(LISTS);
  });

  it('reports a file that is truncated at any byte', () => {
    const bytes = Buffer.from(TEXT);
    fc.assert(
      fc.property(fc.nat(bytes.length - 1), (length) => {
        expect(getParseMessage(bytes.subarray(0, length))).toContain('cut off');
      }),
      { examples: [[0], [bytes.indexOf('🌊') + 2]] },
    );
  });

  it.each([
    ['another app’s JSON', '{"version":1,"presets":[]}', 'isn’t a Prowlight backup'],
    ['a JSON array', '[]', 'isn’t a Prowlight backup'],
    ['plain text', 'Shopping list', 'isn’t a Prowlight backup'],
    ['UTF-16', Buffer.from(`\ufeff${TEXT}`, 'utf16le'), 'UTF-8'],
    ['Latin-1', Buffer.from(TEXT, 'latin1'), 'UTF-8'],
    ['a newer version of another shape', editFile({ version: 2, combos: {} }), 'newer Prowlight'],
    ['version 0', editFile({ version: 0 }), 'no valid “version”'],
    ['a missing list', editFile({ combos: undefined }), 'its list of combos is missing'],
    [
      'a combo without segments',
      editFile({ combos: [{ ...COMBO, segments: [] }] }),
      'the combo “Harbour Lights” has no valid “segments”',
    ],
    [
      'a seventh slot',
      editFile({ carSlots: [{ index: 6, ref: LISTS.favorites[0] }] }),
      'entry 1 of its car slots has no valid “index”',
    ],
    [
      'a duplicate id',
      editFile({ combos: [COMBO, { ...COMBO, name: 'Other' }] }),
      'the combo “Other” appears twice',
    ],
    [
      'a custom effect with a built-in id',
      editFile({ customEffects: [{ ...EFFECT, id: 'e_aurora' }] }),
      'the custom effect “Café Glow” has no valid “id”',
    ],
    [
      'a combo with an effect’s id',
      editFile({ combos: [{ ...COMBO, id: EFFECT.id }] }),
      'the combo “Harbour Lights” has no valid “id”',
    ],
  ])('names the cause for %s', (_kind, content, expectedText) => {
    expect(getParseMessage(content)).toContain(expectedText);
  });
});
