import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { IconButton } from '../controls/IconButton';
import { AppText } from '../text/AppText';
import { BackContext } from './BackContext';

interface ScreenHeaderProps {
  title: string;
  actions?: ReactNode;
}

export function ScreenHeader({ title, actions }: ScreenHeaderProps) {
  const onBack = use(BackContext);
  return (
    <View style={styles.header}>
      {onBack && <IconButton icon="chevron-back" label="Back" onPress={onBack} />}
      <AppText
        role="heading"
        variant="title"
        numberOfLines={2}
        maxFontSizeMultiplier={1.4}
        style={[styles.title, !onBack && styles.firstTitle]}
      >
        {title}
      </AppText>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 60, paddingHorizontal: 6 },
  title: { flex: 1, paddingVertical: SPACING.tiny },
  firstTitle: { marginLeft: 10 },
});
