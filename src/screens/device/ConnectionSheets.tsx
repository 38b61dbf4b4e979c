export function ConnectionSheets() {
  return null;
}
