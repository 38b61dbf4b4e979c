import { ListRow } from '../../components/lists/ListRow';
import { formatCount } from '../../domain/text';
import { getTotalLedCount } from '../../domain/vehicle/ledRange';
import { useStoreValue } from '../../hooks/useStoreValue';
import { useAppNavigation } from '../routes';

export function ZonesRow() {
  const navigation = useAppNavigation();
  const vehicle = useStoreValue('vehicle');
  const ledCountText = formatCount(getTotalLedCount(vehicle), 'LED');
  return (
    <ListRow
      icon="options-outline"
      title="Check zones and LED counts"
      subtitle={`${formatCount(vehicle.zones.length, 'zone')} · ${ledCountText}`}
      onPress={() => navigation.navigate('Vehicle')}
    />
  );
}
