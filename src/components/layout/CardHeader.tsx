import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layoutStyles } from '../../theme/layoutStyles';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { AppText } from '../text/AppText';
import { Icon, type IconName } from '../text/Icon';

interface CardHeaderProps {
  title: string;
  icon?: IconName;
  /** Controls at the trailing edge. */
  children?: ReactNode;
}

export function CardHeader({ title, icon, children }: CardHeaderProps) {
  return (
    <View style={[layoutStyles.wrappingRow, styles.header]}>
      <View style={[layoutStyles.row, styles.title]}>
        {icon && <Icon name={icon} />}
        <AppText role="heading" variant="section" style={layoutStyles.shrink}>
          {title}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // The controls' touch targets extend into the card's padding.
  header: { minHeight: MIN_TOUCH_SIZE, marginVertical: -10, rowGap: 0 },
  // Yoga gives a row's only growing and shrinking child a basis of 0, and the row would never wrap.
  title: { flexGrow: 1, maxWidth: '100%', minHeight: MIN_TOUCH_SIZE },
});
