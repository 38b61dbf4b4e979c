import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layoutStyles } from '../../theme/layoutStyles';
import { useColors } from '../../theme/ThemeContext';
import { RADII, SPACING } from '../../theme/tokens';
import { AppText } from '../text/AppText';
import { Icon, type IconName } from '../text/Icon';
import { TONES, type Tone } from './tones';
import { useAnnouncement } from './useAnnouncement';

interface BannerProps {
  tone: Tone;
  title: string;
  message?: string;
  icon?: IconName;
  /** Link buttons, shown below the text. */
  children?: ReactNode;
}

/** A message that stays on a screen or inside a card. */
export function Banner({ tone, title, message, icon, children }: BannerProps) {
  const colors = useColors();
  useAnnouncement(tone === 'info' ? null : title);
  return (
    <View
      style={[styles.banner, { backgroundColor: colors.controlFill, borderColor: colors.divider }]}
    >
      <Icon name={icon ?? TONES[tone].icon} color={TONES[tone].color} />
      <View style={styles.content}>
        <AppText variant="label">{title}</AppText>
        {message !== undefined && (
          <AppText variant="caption" color="secondaryText">
            {message}
          </AppText>
        )}
        {children ? (
          <View style={[layoutStyles.wrappingRow, styles.actions]}>{children}</View>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: SPACING.small,
    padding: SPACING.medium,
    borderWidth: 1,
    borderRadius: RADII.tile,
  },
  content: { flex: 1, justifyContent: 'center', gap: 2 },
  actions: { columnGap: SPACING.large, rowGap: 0, marginBottom: -SPACING.medium },
});
