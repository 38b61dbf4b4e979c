import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/controls/IconButton';
import { SPACING } from '../../theme/tokens';
import { Wordmark } from '../settings/Wordmark';
import { StepIndicator } from './StepIndicator';

interface FirstRunHeaderProps {
  stepIndex: number;
  stepCount: number;
  onBack: () => void;
}

export function FirstRunHeader({ stepIndex, stepCount, onBack }: FirstRunHeaderProps) {
  return (
    <View style={styles.header}>
      {stepIndex > 0 && (
        <View style={styles.back}>
          <IconButton icon="chevron-back" label="Back" onPress={onBack} />
        </View>
      )}
      <Wordmark width={180} />
      <StepIndicator stepIndex={stepIndex} stepCount={stepCount} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: SPACING.small, paddingVertical: SPACING.small },
  // Aligned with the other screens' back button.
  back: { position: 'absolute', top: SPACING.tiny, left: -10 },
});
