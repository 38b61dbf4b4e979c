import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { layoutStyles } from '../../theme/layoutStyles';
import { useColors } from '../../theme/ThemeContext';
import { OUTLINE_WIDTH, RADII } from '../../theme/tokens';
import { Icon } from '../text/Icon';
import { Gradient } from './Gradient';

interface SwatchProps {
  /** Without colours, the swatch is a dashed outline with a plus. */
  colours?: readonly string[];
  /** Replaces the default size, that of a list row's leading graphic. */
  style?: StyleProp<ViewStyle>;
}

export function Swatch({ colours, style }: SwatchProps) {
  const colors = useColors();
  const shape = [styles.shape, style ?? styles.rowSize];
  if (colours) return <Gradient colours={colours} style={shape} />;
  return (
    <View style={[shape, layoutStyles.center, styles.empty, { borderColor: colors.outline }]}>
      <Icon name="add" size={22} />
    </View>
  );
}

const styles = StyleSheet.create({
  shape: { borderRadius: RADII.tile },
  rowSize: { width: 40, height: 40 },
  empty: { borderWidth: OUTLINE_WIDTH, borderStyle: 'dashed' },
});
