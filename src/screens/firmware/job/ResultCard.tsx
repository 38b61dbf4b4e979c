import { EmptyState } from '../../../components/feedback/EmptyState';
import { Card } from '../../../components/layout/Card';
import { AppText } from '../../../components/text/AppText';
import type { Controller } from '../../../domain/controller/controller';
import type { FirmwareJob } from '../../../domain/firmware/firmwareJob';
import { HelpLink } from '../../shared/HelpLink';
import { getInstalledText, getResultTitle } from './jobText';

interface ResultCardProps {
  job: FirmwareJob;
  controller: Controller;
}

export function ResultCard({ job, controller }: ResultCardProps) {
  const title = getResultTitle(job);
  const installedText = getInstalledText(job, controller);
  return (
    <Card>
      {job.state === 'done' && (
        <EmptyState icon="checkmark" tone="success" title={title} message={installedText} />
      )}
      {job.state === 'cancelled' && (
        <EmptyState icon="stop" tone="warning" title={title} message={installedText} />
      )}
      {job.error !== null && (
        <EmptyState icon="alert" tone="error" title={title} message={job.error}>
          <AppText variant="caption" color="secondaryText" isCentered>
            {installedText}
          </AppText>
          <HelpLink articleId="failed-update" />
        </EmptyState>
      )}
    </Card>
  );
}
