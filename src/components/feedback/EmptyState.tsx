import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { Button, type ButtonProps } from '../controls/Button';
import { AppText } from '../text/AppText';
import type { IconName } from '../text/Icon';
import { IconTile } from '../text/IconTile';
import { TONES, type Tone } from './tones';
import { useAnnouncement } from './useAnnouncement';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  /** The button that resolves the state. */
  action?: ButtonProps;
  /** Further links, shown below the button. */
  children?: ReactNode;
}

/** An empty, error, unsupported or success state that fills a card or a screen. */
export function EmptyState({
  icon,
  title,
  message,
  tone = 'info',
  action,
  children,
}: EmptyStateProps) {
  useAnnouncement(tone === 'info' ? null : title);
  return (
    <View style={styles.state}>
      <IconTile name={icon} size={56} color={TONES[tone].color} isRound />
      <AppText role="heading" variant="section" isCentered>
        {title}
      </AppText>
      <AppText color="secondaryText" isCentered style={styles.message}>
        {message}
      </AppText>
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: SPACING.small, padding: SPACING.medium },
  message: { maxWidth: 320 },
  action: { minWidth: 190, marginTop: SPACING.small },
});
