import { EmptyState } from '../../components/feedback/EmptyState';
import { Card } from '../../components/layout/Card';
import { AppText } from '../../components/text/AppText';
import type { IconName } from '../../components/text/Icon';
import { HelpLink } from '../shared/HelpLink';

interface FailureCardProps {
  icon: IconName;
  title: string;
  cause: string;
  installedText: string;
}

export function FailureCard({ icon, title, cause, installedText }: FailureCardProps) {
  return (
    <Card>
      <EmptyState icon={icon} tone="error" title={title} message={cause}>
        <AppText variant="caption" color="secondaryText" isCentered>
          {installedText}
        </AppText>
        <HelpLink articleId="failed-update" />
      </EmptyState>
    </Card>
  );
}
