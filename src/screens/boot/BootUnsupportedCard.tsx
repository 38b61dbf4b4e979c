import { EmptyState } from '../../components/feedback/EmptyState';
import { Card } from '../../components/layout/Card';
import type { Controller } from '../../domain/controller/controller';
import { useAppNavigation } from '../routes';
import { HelpLink } from '../shared/HelpLink';

export function BootUnsupportedCard({ controller }: { controller: Controller }) {
  const navigation = useAppNavigation();
  const { name, firmware, capabilities } = controller;
  const updateAction = {
    label: 'Check for updates',
    onPress: () => navigation.navigate('Firmware'),
  };
  return (
    <Card>
      <EmptyState
        icon="sparkles-outline"
        tone="warning"
        title="Not available on this controller"
        message={`${name} runs firmware ${firmware}, which can’t store a boot sequence.`}
        action={capabilities.supportsFirmwareUpdate ? updateAction : undefined}
      >
        <HelpLink articleId="boot-sequence" />
      </EmptyState>
    </Card>
  );
}
