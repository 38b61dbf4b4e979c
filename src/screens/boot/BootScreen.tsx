import { useEffect } from 'react';
import { Card } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { useLibraryItem } from '../../hooks/selectors';
import { useServices } from '../../hooks/useServices';
import { useStoreValue } from '../../hooks/useStoreValue';
import { useAppNavigation, type ScreenProps } from '../routes';
import { ConnectPrompt } from '../shared/ConnectPrompt';
import { BootEditor } from './BootEditor';
import { BootPreview } from './BootPreview';
import { BootUnsupportedCard } from './BootUnsupportedCard';

export function BootScreen({ route }: ScreenProps<'Boot'>) {
  const { boot } = useServices();
  const navigation = useAppNavigation();
  const controller = useStoreValue('controller');
  const requestedItem = useLibraryItem(route.params?.animationRef.id);

  // The choice made with "Use at start-up" waits in the route until a controller can take it.
  useEffect(() => {
    if (!requestedItem || !controller?.capabilities.bootSequence) return;
    boot.selectAnimation(controller.id, requestedItem);
    navigation.replaceParams(undefined);
  }, [boot, controller, navigation, requestedItem]);

  if (controller?.capabilities.bootSequence) {
    return <BootEditor key={controller.id} controller={controller} />;
  }
  return (
    <Screen title="Boot sequence">
      {requestedItem && !controller && (
        <Card>
          <BootPreview animation={requestedItem} postBoot={null} />
        </Card>
      )}
      {controller ? (
        <BootUnsupportedCard controller={controller} />
      ) : (
        <ConnectPrompt
          message={`Connect a controller to play ${requestedItem?.name ?? 'an animation'} at start-up.`}
        />
      )}
    </Screen>
  );
}
