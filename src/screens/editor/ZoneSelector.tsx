import { View } from 'react-native';
import { Chip } from '../../components/controls/Chip';
import { FieldError } from '../../components/controls/FieldError';
import { LinkButton } from '../../components/controls/LinkButton';
import { AppText } from '../../components/text/AppText';
import { Icon } from '../../components/text/Icon';
import { getMissingZones, getZoneIds } from '../../domain/vehicle/vehicleProfile';
import { ZONE_LABELS, formatZones, type ZoneId } from '../../domain/vehicle/zone';
import { useStoreValue } from '../../hooks/useStoreValue';
import { layoutStyles } from '../../theme/layoutStyles';

interface ZoneSelectorProps {
  zones: readonly ZoneId[];
  onChange: (zones: ZoneId[]) => void;
}

/** Offers the installed zones, and any selected one that is not installed, so it can be cleared. */
export function ZoneSelector({ zones, onChange }: ZoneSelectorProps) {
  const vehicle = useStoreValue('vehicle');
  const installedZones = getZoneIds(vehicle);
  const missingZones = getMissingZones(vehicle, zones);
  const offeredZones = [...installedZones, ...missingZones];
  const hasAllZones = installedZones.every((zoneId) => zones.includes(zoneId));

  function toggleZone(toggledId: ZoneId) {
    onChange(
      offeredZones.filter((zoneId) =>
        zoneId === toggledId ? !zones.includes(zoneId) : zones.includes(zoneId),
      ),
    );
  }

  return (
    <View>
      <View style={layoutStyles.row}>
        <AppText variant="label" style={layoutStyles.fill}>
          Zones
        </AppText>
        <LinkButton
          label={hasAllZones ? 'Select none' : 'Select all'}
          onPress={() => onChange(hasAllZones ? [] : installedZones)}
        />
      </View>
      <View style={[layoutStyles.wrappingRow, { rowGap: 0 }]}>
        {offeredZones.map((zoneId) => (
          <Chip
            key={zoneId}
            role="checkbox"
            label={ZONE_LABELS[zoneId]}
            isSelected={zones.includes(zoneId)}
            leading={
              zones.includes(zoneId) && (
                <Icon
                  name={missingZones.includes(zoneId) ? 'warning' : 'checkmark'}
                  size={16}
                  color="onFill"
                />
              )
            }
            onPress={() => toggleZone(zoneId)}
          />
        ))}
      </View>
      <FieldError message={zones.length === 0 ? 'Choose at least one zone' : null} />
      <FieldError
        message={missingZones.length > 0 ? `Not installed: ${formatZones(missingZones)}` : null}
      />
    </View>
  );
}
