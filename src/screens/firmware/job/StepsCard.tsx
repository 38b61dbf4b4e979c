import { StyleSheet, View } from 'react-native';
import { TONES } from '../../../components/feedback/tones';
import { Card } from '../../../components/layout/Card';
import { AppText } from '../../../components/text/AppText';
import { Icon, type IconName } from '../../../components/text/Icon';
import {
  FIRMWARE_STEPS,
  getStepStatus,
  type FirmwareJob,
  type FirmwareStep,
  type StepStatus,
} from '../../../domain/firmware/firmwareJob';
import { layoutStyles } from '../../../theme/layoutStyles';
import { SPACING, type ColorToken } from '../../../theme/tokens';
import { getStepDetail, STEP_LABELS } from './jobText';

/** `label` is for screen readers. The detail of a stopped step already gives its status. */
const STATUS_MARKS: Record<StepStatus, { icon: IconName; color: ColorToken; label?: string }> = {
  pending: { icon: 'radio-button-off', color: 'secondaryText', label: 'Waiting' },
  running: { icon: 'radio-button-on', color: 'accentText', label: 'In progress' },
  done: { ...TONES.success, label: 'Done' },
  failed: TONES.error,
  cancelled: { icon: 'stop-circle', color: 'warningText' },
};

function StepRow({ job, step }: { job: FirmwareJob; step: FirmwareStep }) {
  const status = getStepStatus(job, step);
  const { icon, color, label } = STATUS_MARKS[status];
  const { title } = STEP_LABELS[step];
  const detail = getStepDetail(job, step);
  return (
    <View
      accessible
      role="listitem"
      aria-label={[title, label, detail].filter(Boolean).join(', ')}
      style={[layoutStyles.row, styles.step]}
    >
      <Icon name={icon} size={26} color={color} />
      <View style={layoutStyles.fill}>
        <AppText variant="label">{title}</AppText>
        <AppText variant="caption" color={status === 'failed' ? color : 'secondaryText'}>
          {detail}
        </AppText>
      </View>
    </View>
  );
}

export function StepsCard({ job }: { job: FirmwareJob }) {
  return (
    <Card>
      <View role="list" style={layoutStyles.stack}>
        {FIRMWARE_STEPS.map((step) => (
          <StepRow key={step} job={job} step={step} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { gap: SPACING.medium },
});
