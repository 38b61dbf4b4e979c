import { LinkButton } from '../../components/controls/LinkButton';
import { Banner } from '../../components/feedback/Banner';
import { findBoundController } from '../../domain/controller/controller';
import { useServices } from '../../hooks/useServices';
import { useStoreSelector } from '../../hooks/useStoreValue';
import { useAppNavigation } from '../routes';
import { HelpLink } from '../shared/HelpLink';

/** Names what keeps the car widgets from working, with its fix. */
export function CarDisplayBanner() {
  const { settings } = useServices();
  const navigation = useAppNavigation();
  const isEnabled = useStoreSelector('settings', (value) => value.isCarDisplayEnabled);
  const boundController = useStoreSelector('controllers', findBoundController);

  if (!boundController) {
    return (
      <Banner
        tone="warning"
        title="No controller bound"
        message="The widgets need a bound controller. You can fill the slots already."
      >
        <LinkButton label="Open Device" onPress={() => navigation.navigate('Device')} />
        <HelpLink articleId="car-display" />
      </Banner>
    );
  }
  if (isEnabled) return null;
  return (
    <Banner tone="warning" title="Car display is turned off">
      <LinkButton
        label="Turn on"
        onPress={() => settings.updateSettings({ isCarDisplayEnabled: true })}
      />
    </Banner>
  );
}
