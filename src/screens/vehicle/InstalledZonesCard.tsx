import { StyleSheet, View } from 'react-native';
import { LinkButton } from '../../components/controls/LinkButton';
import { Card } from '../../components/layout/Card';
import { CardHeader } from '../../components/layout/CardHeader';
import { LAYOUTS } from '../../data/vehicles/layouts';
import { formatCount } from '../../domain/text';
import { getEditRejectionReason, setInstalledZones } from '../../domain/vehicle/vehicleEdits';
import { getMissingZones, getZoneIds } from '../../domain/vehicle/vehicleProfile';
import { formatZones, type ZoneId } from '../../domain/vehicle/zone';
import { useInstallation } from '../../hooks/selectors';
import { useServices } from '../../hooks/useServices';
import { SPACING } from '../../theme/tokens';
import { useUndoableVehicleChange } from './useUndoableVehicleChange';
import { ZoneCheckbox } from './ZoneCheckbox';

function formatRemoval(zoneIds: readonly ZoneId[]): string {
  return `${zoneIds.length === 1 ? formatZones(zoneIds) : formatCount(zoneIds.length, 'zone')} removed`;
}

export function InstalledZonesCard() {
  const { settings, notifier } = useServices();
  const installation = useInstallation();
  const changeVehicleWithUndo = useUndoableVehicleChange();

  const { vehicle } = installation;
  const defaultZones = LAYOUTS[vehicle.layoutId].zones;
  const installedIds = getZoneIds(vehicle);
  // An imported profile can have a zone that its layout lacks.
  const offeredIds = [...new Set([...defaultZones.map(({ id }) => id), ...installedIds])];

  function installZones(zoneIds: readonly ZoneId[]) {
    const editedVehicle = setInstalledZones(vehicle, zoneIds, defaultZones);
    const rejectionReason = getEditRejectionReason(installation, editedVehicle);
    const removedIds = getMissingZones(editedVehicle, installedIds);
    if (rejectionReason) notifier.showNotice({ kind: 'warning', message: rejectionReason });
    else if (removedIds.length > 0) changeVehicleWithUndo(editedVehicle, formatRemoval(removedIds));
    else settings.setVehicle(editedVehicle);
  }

  function toggleZone(zoneId: ZoneId) {
    const otherIds = installedIds.filter((id) => id !== zoneId);
    installZones(installedIds.includes(zoneId) ? otherIds : [...otherIds, zoneId]);
  }

  return (
    <Card>
      <CardHeader title="Installed zones">
        {installedIds.every((zoneId) => zoneId === 'grille') ? (
          <LinkButton label="All zones" onPress={() => installZones(offeredIds)} />
        ) : (
          <LinkButton label="Grille only" onPress={() => installZones(['grille'])} />
        )}
      </CardHeader>
      <View style={styles.grid}>
        {offeredIds.map((zoneId) => (
          <ZoneCheckbox
            key={zoneId}
            zoneId={zoneId}
            isInstalled={installedIds.includes(zoneId)}
            onPress={() => toggleZone(zoneId)}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The checkboxes' touch targets extend into the card's padding.
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginBottom: -SPACING.small },
});
