import { useState } from 'react';
import { Button } from '../../components/controls/Button';
import { Screen } from '../../components/layout/Screen';
import { ReorderableCard } from '../../components/lists/ReorderableCard';
import { AppText } from '../../components/text/AppText';
import { moveItem } from '../../domain/lists';
import { ZONE_LABELS, type Zone } from '../../domain/vehicle/zone';
import { useInstallation } from '../../hooks/selectors';
import { useServices } from '../../hooks/useServices';
import { HelpLink } from '../shared/HelpLink';
import { InstalledZonesCard } from './InstalledZonesCard';
import { ModelCard } from './ModelCard';
import { useLightsUpdate } from './useLightsUpdate';
import { VehiclePickerSheet } from './VehiclePickerSheet';
import { WiringHeader } from './WiringHeader';
import { ZoneRow } from './ZoneRow';
import { ZoneSheet } from './zoneSheet/ZoneSheet';

/** The key closes the sheets on a switch of controller, since they edit the previous one's vehicle. */
export function VehicleScreen() {
  return <VehicleEditor key={useInstallation().controller?.id} />;
}

function VehicleEditor() {
  const { settings } = useServices();
  const { controller, vehicle } = useInstallation();
  const updateLights = useLightsUpdate();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [openZone, setOpenZone] = useState<Zone | null>(null);

  function moveZone(fromIndex: number, toIndex: number) {
    settings.setVehicle({ ...vehicle, zones: moveItem(vehicle.zones, fromIndex, toIndex) });
  }

  return (
    <>
      <Screen
        title="Vehicle"
        footer={
          updateLights && <Button icon="refresh" label="Update the lights" onPress={updateLights} />
        }
        hasOwnScroll
      >
        <ReorderableCard
          items={vehicle.zones}
          getKey={({ id }) => id}
          getName={({ id }) => ZONE_LABELS[id]}
          onMove={moveZone}
          renderRow={(zone, index) => (
            <ZoneRow zone={zone} index={index} onPress={() => setOpenZone(zone)} />
          )}
          cardHeader={<WiringHeader />}
          contentAbove={
            <>
              <ModelCard onChangeModel={() => setIsPickerOpen(true)} />
              <InstalledZonesCard />
            </>
          }
          contentBelow={
            <>
              {controller && (
                <AppText variant="caption" color="secondaryText" isCentered>
                  Saved for the controller “{controller.name}”
                </AppText>
              )}
              <HelpLink articleId="counting-leds" label="How to count your LEDs" />
            </>
          }
        />
      </Screen>
      {isPickerOpen && <VehiclePickerSheet onClose={() => setIsPickerOpen(false)} />}
      {openZone && <ZoneSheet zone={openZone} onClose={() => setOpenZone(null)} />}
    </>
  );
}
