import { useEffect, useState } from 'react';
import { Banner } from '../../components/feedback/Banner';
import { Screen } from '../../components/layout/Screen';
import { useIsConnected } from '../../hooks/selectors';
import { useServices } from '../../hooks/useServices';
import { useStoreSelector } from '../../hooks/useStoreValue';
import { useAppNavigation } from '../routes';
import { ScanCard } from './ScanCard';

export function AddControllerScreen() {
  const { connection, notifier } = useServices();
  const navigation = useAppNavigation();
  const controllerId = useStoreSelector('controller', (controller) => controller?.id);
  const [initialControllerId] = useState(controllerId);
  const isAdded = useIsConnected() && controllerId !== initialControllerId;

  useEffect(() => {
    if (!isAdded) return;
    navigation.navigate('Device', undefined, { pop: true });
    const action = { label: 'Change', onPress: () => navigation.navigate('Vehicle') };
    notifier.showNotice({ kind: 'info', message: 'Vehicle setup copied', action });
  }, [isAdded, navigation, notifier]);

  // Giving up on the new controller lets the previous one reconnect.
  useEffect(() => connection.dismissError, [connection]);

  return (
    <Screen title="Add controller">
      <ScanCard />
      <Banner
        tone="info"
        title="One connection at a time"
        message="Each controller keeps its own vehicle setup. Favorites, combos and car slots are shared."
      />
    </Screen>
  );
}
