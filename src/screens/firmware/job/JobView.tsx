import { useEffect } from 'react';
import { Screen } from '../../../components/layout/Screen';
import type { Controller } from '../../../domain/controller/controller';
import { isJobRunning, type FirmwareJob } from '../../../domain/firmware/firmwareJob';
import type { FirmwareManifest } from '../../../domain/firmware/manifest';
import { useServices } from '../../../hooks/useServices';
import { ReleaseNotesCard } from '../ReleaseNotesCard';
import { JobFooter } from './JobFooter';
import { ResultCard } from './ResultCard';
import { RunningCard } from './RunningCard';
import { StepsCard } from './StepsCard';

interface JobViewProps {
  job: FirmwareJob;
  controller: Controller;
  onRetry: (manifest: FirmwareManifest) => void;
}

export function JobView({ job, controller, onRetry }: JobViewProps) {
  const { firmware } = useServices();
  const isRunning = isJobRunning(job);
  // A result that is on this screen when it closes has been seen.
  useEffect(() => () => firmware.dismissJob(), [firmware]);

  return (
    // The key resets the scroll offset, so that the result is in view.
    <Screen
      key={String(isRunning)}
      title="Firmware"
      footer={<JobFooter job={job} controller={controller} onRetry={onRetry} />}
    >
      {isRunning ? <RunningCard job={job} /> : <ResultCard job={job} controller={controller} />}
      <StepsCard job={job} />
      <ReleaseNotesCard releaseNotes={job.releaseNotes} />
    </Screen>
  );
}
