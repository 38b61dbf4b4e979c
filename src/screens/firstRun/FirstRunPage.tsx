import type { ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useAnnouncement } from '../../components/feedback/useAnnouncement';
import { Screen } from '../../components/layout/Screen';
import { AppText } from '../../components/text/AppText';
import { RADII, SPACING } from '../../theme/tokens';
import { LightPreview } from '../shared/LightPreview';
import { useFirstEffect } from './useFirstEffect';

/** The window heights below which the preview would push the title, or the content, out of view. */
const MIN_HEIGHT_FOR_TITLE = 520;
const MIN_HEIGHT_FOR_CONTENT = 720;

export interface StepProps {
  header: ReactNode;
  onNext: () => void;
}

interface FirstRunPageProps {
  header: ReactNode;
  title: string;
  message: string;
  /** Whether the step can be completed without seeing `children`. */
  isContentOptional?: boolean;
  buttons: ReactNode;
  children: ReactNode;
}

export function FirstRunPage({
  header,
  title,
  message,
  isContentOptional,
  buttons,
  children,
}: FirstRunPageProps) {
  const item = useFirstEffect();
  const { height, fontScale } = useWindowDimensions();
  const minHeight = isContentOptional ? MIN_HEIGHT_FOR_TITLE : MIN_HEIGHT_FOR_CONTENT;
  const hasPreview = height / fontScale >= minHeight;
  useAnnouncement(title);

  return (
    <Screen footer={<View style={[styles.column, styles.buttons]}>{buttons}</View>}>
      <View style={styles.header}>{header}</View>
      <View style={[styles.column, styles.content]}>
        {hasPreview && item && (
          <View style={styles.preview}>
            <LightPreview light={item.light} name={item.name} />
          </View>
        )}
        <View style={styles.heading}>
          <AppText role="heading" variant="title" isCentered>
            {title}
          </AppText>
          <AppText color="secondaryText" isCentered>
            {message}
          </AppText>
        </View>
        {children}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: 440, alignSelf: 'center' },
  // A tall window gives the wordmark more room, by the same amount on every step.
  header: { flexGrow: 1, maxHeight: 112, justifyContent: 'center' },
  content: { gap: SPACING.screen },
  buttons: { gap: SPACING.small },
  preview: { overflow: 'hidden', borderRadius: RADII.sheet },
  heading: { gap: SPACING.tiny, paddingHorizontal: SPACING.small },
});
