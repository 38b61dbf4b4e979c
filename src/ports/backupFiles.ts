export interface PickedFile {
  sizeBytes: number;
  readText(): Promise<string>;
}

export interface BackupFiles {
  shareFile(fileName: string, text: string): Promise<void>;
  /** Resolves with null when the owner cancels. */
  pickFile(): Promise<PickedFile | null>;
}
