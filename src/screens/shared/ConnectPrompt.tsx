import { EmptyState } from '../../components/feedback/EmptyState';
import { Card } from '../../components/layout/Card';
import { useAppNavigation } from '../routes';
import { HelpLink } from './HelpLink';

/** The disconnected state of a screen that needs the controller. */
export function ConnectPrompt({ message }: { message: string }) {
  const navigation = useAppNavigation();
  const openDevice = () => navigation.navigate('Device', undefined, { pop: true });
  return (
    <Card>
      <EmptyState
        icon="bluetooth"
        title="Not connected"
        message={message}
        action={{ label: 'Connect controller', onPress: openDevice }}
      >
        <HelpLink articleId="cannot-connect" />
      </EmptyState>
    </Card>
  );
}
