import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { layoutStyles } from '../../theme/layoutStyles';
import { OPACITY, SPACING, type ColorToken } from '../../theme/tokens';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../text/AppText';
import { Icon, type IconName } from '../text/Icon';
import { IconTile } from '../text/IconTile';

export interface ListRowProps extends AccessibilityProps {
  title: string;
  subtitle?: string;
  titleColor?: ColorToken;
  subtitleColor?: ColorToken;
  icon?: IconName;
  /** Shown where the icon would be. */
  leading?: ReactNode;
  /** Replaces the chevron inside the pressable area. Null shows nothing. */
  trailing?: ReactNode;
  /** Controls of their own, after the pressable area. */
  actions?: ReactNode;
  /** Greys the row, but keeps it pressable and its text readable. */
  isDimmed?: boolean;
  disabled?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  titleColor = 'text',
  subtitleColor = 'secondaryText',
  icon,
  leading,
  trailing,
  actions,
  isDimmed,
  ...touchableProps
}: ListRowProps) {
  const isPressable = touchableProps.onPress !== undefined;
  const graphic = icon ? <IconTile name={icon} color={titleColor} /> : leading;
  const content = (
    <>
      {graphic ? <View style={isDimmed && styles.dimmed}>{graphic}</View> : null}
      <View style={layoutStyles.fill}>
        <AppText variant="label" color={isDimmed ? 'secondaryText' : titleColor}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color={subtitleColor}>
            {subtitle}
          </AppText>
        )}
      </View>
      {isPressable && trailing === undefined ? (
        <Icon name="chevron-forward" color="secondaryText" />
      ) : (
        trailing
      )}
    </>
  );
  return (
    <View style={styles.row}>
      {isPressable ? (
        <Touchable
          aria-label={subtitle ? `${title}, ${subtitle}` : title}
          style={styles.content}
          {...touchableProps}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.medium,
    minHeight: 60,
    paddingVertical: SPACING.small,
  },
  dimmed: { opacity: OPACITY.disabled },
});
