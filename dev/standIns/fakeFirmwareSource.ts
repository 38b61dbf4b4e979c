import type { FirmwareSource } from '../../src/ports/firmwareSource';

export function createFakeFirmwareSource(): FirmwareSource {
  return { isConfigured: () => true };
}
