import { MAX_BACKUP_SIZE_MIB } from '../backup/backupLimits';
import type { ErrorMessage } from './errorDetails';

export const BACKUP_ERROR_MESSAGES = {
  backup_too_large: `This file is larger than ${MAX_BACKUP_SIZE_MIB} MB, the limit for a backup.`,
  backup_read_failed: 'This file couldn’t be opened. If it’s in the cloud, download it first.',
  backup_not_utf8: 'This file isn’t a Prowlight backup, or an editor didn’t save it as UTF-8.',
  backup_malformed: 'This file is cut off or damaged. Export or download it again.',
  backup_format_unknown: 'This file isn’t a Prowlight backup or a shared combo.',
  backup_version_newer: 'This file is from a newer Prowlight. Update the app to import it.',
  backup_invalid: ({ reason }) => `This file is damaged: ${reason}.`,
  backup_share_failed: 'Couldn’t share the file. Check your phone’s free space and try again.',
  backup_storage_unreadable:
    'Some saved data couldn’t be read, so backups are paused. Restart or update Prowlight.',
  import_rollback_failed:
    'Only part of the file could be saved. Free some space, then import it again.',
} satisfies Record<string, ErrorMessage>;
