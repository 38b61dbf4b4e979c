import { StyleSheet, View } from 'react-native';
import { useColors } from '../../theme/ThemeContext';
import { RADII } from '../../theme/tokens';

export function StepIndicator({ stepIndex, stepCount }: { stepIndex: number; stepCount: number }) {
  const colors = useColors();
  return (
    <View
      accessible
      role="img"
      aria-label={`Step ${stepIndex + 1} of ${stepCount}`}
      style={styles.dots}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            index === stepIndex && styles.currentDot,
            { backgroundColor: index <= stepIndex ? colors.ring : colors.sliderTrack },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', alignSelf: 'center', gap: 6 },
  dot: { width: 6, height: 6, borderRadius: RADII.pill },
  currentDot: { width: 22 },
});
