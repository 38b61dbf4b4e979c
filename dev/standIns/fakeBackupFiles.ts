import { createStore } from 'zustand/vanilla';
import type { BackupFiles } from '../../src/ports/backupFiles';

interface FakeFile {
  name: string;
  text: string;
}

/** Keeps shared files in memory. The picker returns the selected file, at first the last shared. */
export function createFakeBackupFiles() {
  const store = createStore<{ sharedFiles: FakeFile[]; selectedFile: FakeFile | null }>(() => ({
    sharedFiles: [],
    selectedFile: null,
  }));

  const port: BackupFiles = {
    async shareFile(name, text) {
      const file = { name, text };
      const otherFiles = store.getState().sharedFiles.filter((other) => other.name !== name);
      store.setState({ sharedFiles: [...otherFiles, file], selectedFile: file });
    },
    async pickFile() {
      const { selectedFile } = store.getState();
      if (!selectedFile) return null;
      const bytes = new TextEncoder().encode(selectedFile.text);
      return { sizeBytes: bytes.length, readBytes: async () => bytes };
    },
  };

  return {
    ...port,
    store,
    /** With null, the owner cancels the picker. */
    selectFile: (selectedFile: FakeFile | null) => store.setState({ selectedFile }),
  };
}
