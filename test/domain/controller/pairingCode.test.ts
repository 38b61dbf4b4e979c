import { isValidPairingCode, parseCodeInput } from '../../../src/domain/controller/pairingCode';

it.each([
  ['042817', '042817'],
  ['123 456', '123456'],
  ['123-456\n', '123456'],
  ['12a45', '1245'],
  ['', ''],
  ['1234567', null],
])('parses the input %j as %j', (text, expectedCode) => {
  expect(parseCodeInput(text)).toBe(expectedCode);
});

it.each(['', '12345', '1234567', '12a456', '123456\n', '١٢٣٤٥٦'])('rejects the code %j', (code) => {
  expect(isValidPairingCode(code)).toBe(false);
});
