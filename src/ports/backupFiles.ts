export interface PickedFile {
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

export interface BackupFiles {
  /** Opens the share sheet. The system does not report whether the owner completed it. */
  shareFile(fileName: string, text: string): Promise<void>;
  /** Resolves with null when the owner cancels. */
  pickFile(): Promise<PickedFile | null>;
}
