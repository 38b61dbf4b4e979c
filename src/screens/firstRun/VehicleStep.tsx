import { useState } from 'react';
import { Button } from '../../components/controls/Button';
import { Card } from '../../components/layout/Card';
import { ListRow } from '../../components/lists/ListRow';
import { RowList } from '../../components/lists/RowList';
import { DEFAULT_VEHICLE } from '../../data/vehicles/defaultVehicle';
import { useStoreValue } from '../../hooks/useStoreValue';
import { useAppNavigation } from '../routes';
import { VehiclePickerSheet } from '../vehicle/VehiclePickerSheet';
import { FirstRunPage, type StepProps } from './FirstRunPage';
import { ZonesRow } from './ZonesRow';

export function VehicleStep({ header, onNext }: StepProps) {
  const navigation = useAppNavigation();
  const vehicle = useStoreValue('vehicle');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openPicker = () => setIsPickerOpen(true);
  // Compared by identity, so that picking the default model counts as a choice.
  const isChosen = vehicle !== DEFAULT_VEHICLE;

  return (
    <>
      <FirstRunPage
        header={header}
        title={isChosen ? vehicle.model : 'Which car is yours?'}
        message="The model sets your strip layout."
        isContentOptional
        buttons={
          isChosen ? (
            <Button label="Continue" onPress={onNext} />
          ) : (
            <>
              <Button icon="car-sport-outline" label="Choose vehicle" onPress={openPicker} />
              <Button label="Skip for now" variant="secondary" onPress={onNext} />
            </>
          )
        }
      >
        <Card>
          <RowList>
            {isChosen && (
              <ListRow icon="car-sport-outline" title="Change model" onPress={openPicker} />
            )}
            {isChosen && <ZonesRow />}
            <ListRow
              icon="archive-outline"
              title="Restore a backup"
              subtitle="If you used Prowlight on another phone"
              onPress={() => navigation.navigate('Backup')}
            />
          </RowList>
        </Card>
      </FirstRunPage>
      {isPickerOpen && <VehiclePickerSheet onClose={() => setIsPickerOpen(false)} />}
    </>
  );
}
