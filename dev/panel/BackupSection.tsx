import { useStore } from 'zustand';
import { AppText } from '../../src/components/text/AppText';
import { MAX_BACKUP_SIZE_BYTES } from '../../src/domain/backup/backupLimits';
import sampleBackup from '../../test/fixtures/backupV1.json';
import type { StandIns } from '../standIns/createStandIns';
import { OptionChips } from './OptionChips';

const CANCEL_OPTION = 'cancel';
const SAMPLE_TEXT = JSON.stringify(sampleBackup);
const SAMPLE_FILES = [
  { name: 'sample backup', text: SAMPLE_TEXT },
  { name: 'truncated', text: SAMPLE_TEXT.slice(0, 200) },
  { name: 'another app', text: '{"presets":[]}' },
  { name: 'newer version', text: JSON.stringify({ ...sampleBackup, version: 99 }) },
  { name: 'too large', text: SAMPLE_TEXT.padEnd(MAX_BACKUP_SIZE_BYTES + 1) },
];

export function BackupSection({ standIns: { backupFiles } }: { standIns: StandIns }) {
  const { sharedFiles, selectedFile } = useStore(backupFiles.store);
  const files = [...sharedFiles, ...SAMPLE_FILES];
  return (
    <>
      <OptionChips
        label="Result of the file picker"
        options={[CANCEL_OPTION, ...files.map(({ name }) => name)]}
        selectedOption={selectedFile?.name ?? CANCEL_OPTION}
        onSelect={(option) =>
          backupFiles.selectFile(files.find(({ name }) => name === option) ?? null)
        }
      />
      <AppText variant="caption" color="secondaryText">
        Exported backups and shared combos are listed here until the app reloads.
      </AppText>
    </>
  );
}
