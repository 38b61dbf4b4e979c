import { z } from 'zod';
import { versionSchema } from '../schemas';

export const firmwareJobSchema = z.object({
  controllerId: z.string().min(1),
  targetVersion: versionSchema,
  fileUri: z.string(),
  sha256: z.string(),
  state: z.enum(['downloading', 'verifying', 'transferring', 'restarting', 'done', 'failed']),
  progress: z.number().min(0).max(1),
  error: z.string().nullable(),
});
export type FirmwareJob = z.infer<typeof firmwareJobSchema>;

export function isJobRunning(job: FirmwareJob | null): boolean {
  return job !== null && job.state !== 'done' && job.state !== 'failed';
}
