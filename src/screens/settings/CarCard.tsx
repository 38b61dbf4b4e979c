import { Card } from '../../components/layout/Card';
import { CardHeader } from '../../components/layout/CardHeader';
import { ListRow } from '../../components/lists/ListRow';
import { RowList } from '../../components/lists/RowList';
import { SwitchRow } from '../../components/lists/SwitchRow';
import { formatCarSlotUsage } from '../../domain/library/carSlot';
import { formatCount } from '../../domain/text';
import { useServices } from '../../hooks/useServices';
import { useStoreSelector, useStoreValue } from '../../hooks/useStoreValue';
import { useAppNavigation } from '../routes';

export function CarCard() {
  const { settings } = useServices();
  const navigation = useAppNavigation();
  const vehicle = useStoreValue('vehicle');
  const slotUsage = useStoreSelector('carSlots', formatCarSlotUsage);
  const isEnabled = useStoreSelector('settings', (value) => value.isCarDisplayEnabled);
  return (
    <Card>
      <CardHeader title="Your car" />
      <RowList>
        <ListRow
          icon="car-sport-outline"
          title="Vehicle"
          subtitle={`${vehicle.model} · ${formatCount(vehicle.zones.length, 'zone')}`}
          onPress={() => navigation.navigate('Vehicle')}
        />
        <ListRow
          icon="grid-outline"
          title="Car display"
          subtitle={slotUsage}
          onPress={() => navigation.navigate('CarSlots')}
        />
        <SwitchRow
          icon="tablet-landscape-outline"
          title="Enable car display"
          subtitle="Lets the car’s widgets work"
          value={isEnabled}
          onChange={(isCarDisplayEnabled) => settings.updateSettings({ isCarDisplayEnabled })}
        />
        <ListRow
          icon="mic-outline"
          title="Shortcuts and widgets"
          subtitle="By voice or from the home screen"
          onPress={() => navigation.navigate('Shortcuts')}
        />
      </RowList>
    </Card>
  );
}
