import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../theme/ThemeContext';
import { SliderControl, type SliderProps } from '../controls/SliderControl';

const TRACK_HEIGHT = 12;
const START = { x: 0, y: 0 };
const END = { x: 1, y: 0 };

interface GradientSliderProps extends SliderProps {
  trackColours: readonly [string, string, ...string[]];
}

export function GradientSlider({ trackColours, ...sliderProps }: GradientSliderProps) {
  const colors = useColors();
  return (
    <View style={styles.slider}>
      <LinearGradient colors={trackColours} start={START} end={END} style={styles.track} />
      <SliderControl
        {...sliderProps}
        thumbColor={colors.text}
        fillColor="transparent"
        trackColor="transparent"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { justifyContent: 'center' },
  track: {
    position: 'absolute',
    right: 0,
    left: 0,
    height: TRACK_HEIGHT,
    borderRadius: TRACK_HEIGHT / 2,
  },
});
