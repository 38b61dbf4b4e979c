import { LinkButton } from '../../components/controls/LinkButton';
import { Banner } from '../../components/feedback/Banner';
import { getErrorMessage } from '../../domain/errors/appError';
import { useServices } from '../../hooks/useServices';
import { useStoreValue } from '../../hooks/useStoreValue';
import { HelpLink } from '../shared/HelpLink';

export function StorageBanner() {
  const { settings } = useServices();
  const messages = [...new Set(useStoreValue('loadErrors').map(getErrorMessage))];
  if (messages.length === 0) return null;
  return (
    <Banner tone="warning" title="Problem with saved data" message={messages.join(' ')}>
      <LinkButton label="Dismiss" onPress={settings.dismissLoadErrors} />
      <HelpLink articleId="backup" />
    </Banner>
  );
}
