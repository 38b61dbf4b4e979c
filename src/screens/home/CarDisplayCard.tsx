import { StyleSheet } from 'react-native';
import { LinkButton } from '../../components/controls/LinkButton';
import { Touchable } from '../../components/controls/Touchable';
import { Card } from '../../components/layout/Card';
import { CardHeader } from '../../components/layout/CardHeader';
import { AppText } from '../../components/text/AppText';
import { formatCarSlotUsage } from '../../domain/library/carSlot';
import { useResolvedCarSlots } from '../../hooks/selectors';
import { useStoreSelector } from '../../hooks/useStoreValue';
import { layoutStyles } from '../../theme/layoutStyles';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { SlotTile } from '../carSlots/SlotTile';
import { useOpenScreen } from './useOpenScreen';

export function CarDisplayCard() {
  const openScreen = useOpenScreen();
  const slots = useResolvedCarSlots();
  const usage = useStoreSelector('carSlots', formatCarSlotUsage);
  const isEnabled = useStoreSelector('settings', (settings) => settings.isCarDisplayEnabled);
  const openCarSlots = () => openScreen('CarSlots');

  return (
    <Card>
      <CardHeader icon="car-sport" title="Car display">
        <LinkButton label="Slots" hasChevron onPress={openCarSlots} />
      </CardHeader>
      <Touchable aria-label="Edit car slots" onPress={openCarSlots} style={layoutStyles.row}>
        {slots.map((slot) => (
          <SlotTile key={slot.index} slot={slot} style={styles.tile} />
        ))}
      </Touchable>
      <AppText variant="caption" color="secondaryText">
        {isEnabled ? usage : `Turned off · ${usage}`}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ tile: { flex: 1, height: MIN_TOUCH_SIZE } });
