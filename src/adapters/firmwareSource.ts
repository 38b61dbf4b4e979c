import type { FirmwareSource } from '../ports/firmwareSource';

export function createFirmwareSource(baseUrl: string | undefined): FirmwareSource {
  return { isConfigured: () => Boolean(baseUrl) };
}
