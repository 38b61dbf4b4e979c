import { useEffect, useState } from 'react';
import { Banner } from '../../components/feedback/Banner';
import { Screen } from '../../components/layout/Screen';
import { useIsConnected } from '../../hooks/selectors';
import { useStoreSelector } from '../../hooks/useStoreValue';
import { useAppNavigation } from '../routes';
import { ScanCard } from './ScanCard';

export function AddControllerScreen() {
  const navigation = useAppNavigation();
  const controllerId = useStoreSelector('controller', (controller) => controller?.id);
  const [initialControllerId] = useState(controllerId);
  const isAdded = useIsConnected() && controllerId !== initialControllerId;

  useEffect(() => {
    if (isAdded) navigation.navigate('Device', undefined, { pop: true });
  }, [isAdded, navigation]);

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
