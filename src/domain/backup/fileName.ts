/** ASCII punctuation, spaces, control characters and the marks that change text direction. */
const UNSAFE_FILE_NAME_CHARACTERS = /[^0-9A-Za-z\u00c0-\u1fff\u2070-\uffff]/;

export function createFileName(kind: 'backup' | 'combo', label: string): string {
  const parts = label.split(UNSAFE_FILE_NAME_CHARACTERS).filter((part) => part !== '');
  return `${['Prowlight', kind, ...parts].join('-')}.json`;
}
