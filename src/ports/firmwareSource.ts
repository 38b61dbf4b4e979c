export interface FirmwareSource {
  /** False in a build without a firmware address. */
  isConfigured(): boolean;
}
