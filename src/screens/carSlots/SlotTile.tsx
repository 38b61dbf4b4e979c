import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Gradient } from '../../components/items/Gradient';
import { AppText } from '../../components/text/AppText';
import { Icon } from '../../components/text/Icon';
import type { ResolvedCarSlot } from '../../domain/library/carSlot';
import { layoutStyles } from '../../theme/layoutStyles';
import { useColors } from '../../theme/ThemeContext';
import { FIXED_COLORS, RADII } from '../../theme/tokens';

interface SlotTileProps {
  slot: ResolvedCarSlot;
  style: StyleProp<ViewStyle>;
}

/** A slot as the car widget draws it: its colours and its number. */
export function SlotTile({ slot: { index, item, rejectionReason }, style }: SlotTileProps) {
  const colors = useColors();
  const tileStyle = [layoutStyles.center, styles.tile, style];
  const slotNumber = (
    <AppText variant="captionStrong" color={item ? 'onFill' : 'text'} maxFontSizeMultiplier={1.2}>
      {index + 1}
    </AppText>
  );
  if (!item)
    return <View style={[tileStyle, { backgroundColor: colors.controlFill }]}>{slotNumber}</View>;
  return (
    <Gradient colours={item.light.colours} style={tileStyle}>
      <View style={[layoutStyles.center, styles.disc]}>
        {rejectionReason ? <Icon name="warning" size={14} color="warningOnScrim" /> : slotNumber}
      </View>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: RADII.tile },
  disc: { width: 24, height: 24, borderRadius: RADII.pill, backgroundColor: FIXED_COLORS.scrim },
});
