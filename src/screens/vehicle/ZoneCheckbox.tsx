import { StyleSheet } from 'react-native';
import { Touchable } from '../../components/controls/Touchable';
import { AppText } from '../../components/text/AppText';
import { Icon } from '../../components/text/Icon';
import { ZONE_LABELS, type ZoneId } from '../../domain/vehicle/zone';
import { layoutStyles } from '../../theme/layoutStyles';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';

interface ZoneCheckboxProps {
  zoneId: ZoneId;
  isInstalled: boolean;
  onPress: () => void;
}

export function ZoneCheckbox({ zoneId, isInstalled, onPress }: ZoneCheckboxProps) {
  return (
    <Touchable
      role="checkbox"
      aria-label={ZONE_LABELS[zoneId]}
      aria-checked={isInstalled}
      onPress={onPress}
      style={[layoutStyles.row, styles.checkbox]}
    >
      <Icon
        name={isInstalled ? 'checkbox' : 'square-outline'}
        size={26}
        color={isInstalled ? 'ring' : 'secondaryText'}
      />
      <AppText variant="label" color={isInstalled ? 'text' : 'secondaryText'}>
        {ZONE_LABELS[zoneId]}
      </AppText>
    </Touchable>
  );
}

// Two columns, or one when large text makes a label wider than half of the row.
const styles = StyleSheet.create({ checkbox: { minWidth: '50%', minHeight: MIN_TOUCH_SIZE } });
