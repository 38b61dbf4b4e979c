export function FirmwareProgressCard() {
  return null;
}
