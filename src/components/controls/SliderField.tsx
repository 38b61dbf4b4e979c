import { StyleSheet, View } from 'react-native';
import { layoutStyles } from '../../theme/layoutStyles';
import { useColors } from '../../theme/ThemeContext';
import { AppText } from '../text/AppText';
import { SliderControl, type SliderProps } from './SliderControl';

/** A slider below its label and its value. */
export function SliderField(props: SliderProps) {
  const { label, value, formatValue, disabled } = props;
  const colors = useColors();
  return (
    <View>
      <View aria-hidden style={[layoutStyles.wrappingRow, styles.header]}>
        <AppText variant="label">{label}</AppText>
        <AppText variant="label" color={disabled ? 'secondaryText' : 'accentText'}>
          {formatValue(value)}
        </AppText>
      </View>
      <SliderControl
        {...props}
        thumbColor={disabled ? colors.secondaryText : colors.sliderThumb}
        fillColor={disabled ? colors.secondaryText : colors.ring}
        trackColor={colors.sliderTrack}
      />
    </View>
  );
}

const styles = StyleSheet.create({ header: { justifyContent: 'space-between', rowGap: 0 } });
