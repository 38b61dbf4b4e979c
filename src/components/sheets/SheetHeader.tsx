import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layoutStyles } from '../../theme/layoutStyles';
import { SPACING } from '../../theme/tokens';
import { IconButton } from '../controls/IconButton';
import { AppText } from '../text/AppText';

export interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  headerActions?: ReactNode;
  onClose: () => void;
}

export function SheetHeader({ title, subtitle, headerActions, onClose }: SheetHeaderProps) {
  return (
    <View style={styles.header}>
      <View style={layoutStyles.fill}>
        <AppText role="heading" variant="title" maxFontSizeMultiplier={1.4}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="secondaryText">
            {subtitle}
          </AppText>
        )}
      </View>
      {headerActions}
      <IconButton icon="close" label="Close" onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.screen,
    paddingRight: 6,
    paddingBottom: 6,
  },
});
