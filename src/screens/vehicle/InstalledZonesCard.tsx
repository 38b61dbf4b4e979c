import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/controls/Chip';
import { LinkButton } from '../../components/controls/LinkButton';
import { Card } from '../../components/layout/Card';
import { CardHeader } from '../../components/layout/CardHeader';
import { Icon } from '../../components/text/Icon';
import { LAYOUTS } from '../../data/vehicles/layouts';
import { formatCount } from '../../domain/text';
import { getEditRejectionReason, setInstalledZones } from '../../domain/vehicle/vehicleEdits';
import { getMissingZones, getZoneIds } from '../../domain/vehicle/vehicleProfile';
import { ZONE_LABELS, formatZones, type ZoneId } from '../../domain/vehicle/zone';
import { useInstallation } from '../../hooks/selectors';
import { useServices } from '../../hooks/useServices';
import { layoutStyles } from '../../theme/layoutStyles';
import { SPACING } from '../../theme/tokens';
import { useUndoableVehicleChange } from './useUndoableVehicleChange';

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

  function renderChip(zoneId: ZoneId) {
    const isInstalled = installedIds.includes(zoneId);
    const otherIds = installedIds.filter((id) => id !== zoneId);
    return (
      <Chip
        key={zoneId}
        role="checkbox"
        label={ZONE_LABELS[zoneId]}
        isSelected={isInstalled}
        leading={
          <Icon
            name={isInstalled ? 'checkmark' : 'add'}
            size={16}
            color={isInstalled ? 'onFill' : 'text'}
          />
        }
        onPress={() => installZones(isInstalled ? otherIds : [...otherIds, zoneId])}
      />
    );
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
      <View style={[layoutStyles.wrappingRow, styles.chips]}>{offeredIds.map(renderChip)}</View>
    </Card>
  );
}

// Each chip's touch target already has space above and below it.
const styles = StyleSheet.create({ chips: { rowGap: 0, marginVertical: -SPACING.tiny } });
