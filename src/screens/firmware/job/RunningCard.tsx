import { ActivityIndicator, StyleSheet } from 'react-native';
import { useAnnouncement } from '../../../components/feedback/useAnnouncement';
import { Card } from '../../../components/layout/Card';
import { AppText } from '../../../components/text/AppText';
import {
  getLastStep,
  getProgressPercent,
  type FirmwareJob,
} from '../../../domain/firmware/firmwareJob';
import { formatRemainingTime } from '../../../domain/firmware/progressText';
import { useColors } from '../../../theme/ThemeContext';
import { SPACING } from '../../../theme/tokens';
import { VersionChange } from '../VersionChange';
import { getProgressSummary, STEP_LABELS } from './jobText';
import { ProgressRing } from './ProgressRing';

export function RunningCard({ job }: { job: FirmwareJob }) {
  const colors = useColors();
  const percent = getProgressPercent(job);
  const { activity } = STEP_LABELS[getLastStep(job)];
  useAnnouncement(activity);

  return (
    <Card style={styles.card}>
      <ProgressRing percent={percent} label="Update progress" valueText={getProgressSummary(job)}>
        {percent === null ? (
          <ActivityIndicator
            aria-hidden
            size="large"
            color={colors.accentText}
            style={styles.spinner}
          />
        ) : (
          <AppText variant="display" style={styles.percent}>{`${percent}%`}</AppText>
        )}
        <AppText variant="caption" color="secondaryText" isCentered>
          {job.remainingSec === null ? activity : formatRemainingTime(job.remainingSec)}
        </AppText>
      </ProgressRing>
      <VersionChange previousVersion={job.previousVersion} targetVersion={job.targetVersion} />
      <AppText variant="caption" color="secondaryText" isCentered style={styles.hint}>
        Keep Prowlight open, the car powered and your phone nearby.
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.small, paddingVertical: SPACING.screen },
  spinner: { marginBottom: SPACING.small },
  hint: { maxWidth: 260 },
  percent: { fontVariant: ['tabular-nums'] },
});
