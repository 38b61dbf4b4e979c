import { useState } from 'react';
import { SearchField } from '../../components/controls/SearchField';
import { EmptyState } from '../../components/feedback/EmptyState';
import { RadioRow } from '../../components/lists/RadioRow';
import { Sheet } from '../../components/sheets/Sheet';
import { SheetList } from '../../components/sheets/SheetList';
import { LAYOUTS } from '../../data/vehicles/layouts';
import { matchesQuery } from '../../domain/text';
import { areZonesEqual } from '../../domain/vehicle/vehicleEdits';
import { useServices } from '../../hooks/useServices';
import { useStoreValue } from '../../hooks/useStoreValue';
import { useUndoableVehicleChange } from './useUndoableVehicleChange';
import { listVehicleOptions, type VehicleOption } from './vehicleOptions';

/** The name without punctuation lets "f150" find the F-150. */
function getSearchText({ name, description }: VehicleOption): string {
  return `${name} ${name.replace(/[-.]/g, '')} ${description}`;
}

/** Sets the current vehicle to the chosen model or imported profile, then closes. */
export function VehiclePickerSheet({ onClose }: { onClose: () => void }) {
  const { settings } = useServices();
  const vehicle = useStoreValue('vehicle');
  const options = listVehicleOptions(vehicle, useStoreValue('importedVehicles'));
  const changeVehicleWithUndo = useUndoableVehicleChange();
  const [query, setQuery] = useState('');
  const selectedOption = options.find(({ isSelected }) => isSelected);

  function pickOption({ name, profile }: VehicleOption) {
    const hasEditedZones = !areZonesEqual(vehicle.zones, LAYOUTS[vehicle.layoutId].zones);
    if (hasEditedZones && !areZonesEqual(vehicle.zones, profile.zones)) {
      changeVehicleWithUndo(profile, `Zones and LED counts changed to match ${name}`);
    } else {
      settings.setVehicle(profile);
    }
    onClose();
  }

  return (
    <Sheet title="Choose your vehicle" onClose={onClose} hasOwnScroll>
      <SheetList
        searchField={<SearchField label="Search make or model" query={query} onChange={setQuery} />}
        items={options.filter((option) => matchesQuery(getSearchText(option), query))}
        getKey={({ key }) => key}
        renderRow={(option) => (
          <RadioRow
            title={option.name}
            subtitle={option.description}
            isSelected={option === selectedOption}
            onPress={() => pickOption(option)}
          />
        )}
        emptyState={
          <EmptyState
            icon="car-outline"
            title="No models match"
            message="Choose the body style that looks most like your car."
            action={{ label: 'Show body styles', onPress: () => setQuery('Generic') }}
          />
        }
      />
    </Sheet>
  );
}
