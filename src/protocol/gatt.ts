export const SERVICE_UUID = '627f0001-60c6-414a-8a6b-ab8c3e747306';
export const COMMAND_CHARACTERISTIC_UUID = '627f0002-60c6-414a-8a6b-ab8c3e747306';
export const RESPONSE_CHARACTERISTIC_UUID = '627f0003-60c6-414a-8a6b-ab8c3e747306';

const COMPANY_ID_BYTES = 2;
const VERSION_BYTES = 3;

/** Returns null when `manufacturerData` is too short to hold major, minor and patch. */
export function parseAdvertisedFirmware(manufacturerData: Uint8Array): string | null {
  const version = manufacturerData.subarray(COMPANY_ID_BYTES, COMPANY_ID_BYTES + VERSION_BYTES);
  return version.length === VERSION_BYTES ? version.join('.') : null;
}
