import { StyleSheet, View } from 'react-native';
import { useColors } from '../../../theme/ThemeContext';
import { RADII } from '../../../theme/tokens';

const BAR_HEIGHTS = [7, 12, 18];

/** Decorative: the row's text names the strength. */
export function SignalBars({ barCount }: { barCount: number }) {
  const colors = useColors();
  return (
    <View style={[styles.tile, { backgroundColor: colors.controlFill }]}>
      {BAR_HEIGHTS.map((height, index) => {
        const backgroundColor = index < barCount ? colors.accentText : colors.sliderTrack;
        return <View key={height} style={[styles.bar, { height, backgroundColor }]} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 36,
    height: 36,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: 2,
    paddingBottom: 9,
    borderRadius: RADII.tile,
  },
  bar: { width: 5, borderRadius: 2 },
});
