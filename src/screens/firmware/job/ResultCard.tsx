import { EmptyState } from '../../../components/feedback/EmptyState';
import { Card } from '../../../components/layout/Card';
import type { Controller } from '../../../domain/controller/controller';
import type { FirmwareJob } from '../../../domain/firmware/firmwareJob';
import { FailureCard } from '../FailureCard';
import { getInstalledText, getResultTitle } from './jobText';

interface ResultCardProps {
  job: FirmwareJob;
  controller: Controller;
}

export function ResultCard({ job, controller }: ResultCardProps) {
  const title = getResultTitle(job);
  const installedText = getInstalledText(job, controller);
  if (job.error !== null) {
    return (
      <FailureCard icon="alert" title={title} cause={job.error} installedText={installedText} />
    );
  }
  const isDone = job.state === 'done';
  return (
    <Card>
      <EmptyState
        icon={isDone ? 'checkmark' : 'stop'}
        tone={isDone ? 'success' : 'warning'}
        title={title}
        message={installedText}
      />
    </Card>
  );
}
