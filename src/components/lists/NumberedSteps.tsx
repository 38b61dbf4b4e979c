import { StyleSheet, View } from 'react-native';
import { layoutStyles } from '../../theme/layoutStyles';
import { useColors } from '../../theme/ThemeContext';
import { RADII, SPACING } from '../../theme/tokens';
import { AppText } from '../text/AppText';

/** Renders one sibling for each step, so the enclosing card sets the gap. */
export function NumberedSteps({ steps }: { steps: readonly string[] }) {
  const backgroundColor = useColors().controlFill;
  return steps.map((step, index) => (
    <View key={step} style={styles.step}>
      <View style={[layoutStyles.center, styles.number, { backgroundColor }]}>
        <AppText variant="captionStrong">{index + 1}</AppText>
      </View>
      <AppText style={layoutStyles.fill}>{step}</AppText>
    </View>
  ));
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.medium },
  number: { minWidth: 22, minHeight: 22, borderRadius: RADII.pill },
});
