import { StyleSheet, View } from 'react-native';
import { LinkButton } from '../../components/controls/LinkButton';
import { Banner } from '../../components/feedback/Banner';
import { Card } from '../../components/layout/Card';
import { ListRow } from '../../components/lists/ListRow';
import { RowList } from '../../components/lists/RowList';
import { AppText } from '../../components/text/AppText';
import { getProgressPercent, isJobRunning } from '../../domain/firmware/firmwareJob';
import { useServices } from '../../hooks/useServices';
import { useStoreValue } from '../../hooks/useStoreValue';
import { useColors } from '../../theme/ThemeContext';
import { RADII } from '../../theme/tokens';
import { useAppNavigation } from '../routes';
import { HelpLink } from '../shared/HelpLink';
import { getInstalledText, getProgressSummary, getResultTitle } from './job/jobText';

/** Shows a running job on Home, and its result until the owner has seen or dismissed it. */
export function FirmwareProgressCard() {
  const { firmware } = useServices();
  const navigation = useAppNavigation();
  const colors = useColors();
  const job = useStoreValue('firmwareJob');
  const currentController = useStoreValue('controller');
  const controller = useStoreValue('controllers').find(({ id }) => id === job?.controllerId);
  const openFirmware = () => navigation.navigate('Firmware', undefined, { pop: true });
  if (!job || !controller || job.state === 'cancelled') return null;

  if (isJobRunning(job)) {
    const percent = getProgressPercent(job) ?? 100;
    return (
      <Card>
        <RowList>
          <ListRow
            icon="hardware-chip-outline"
            title={`Updating ${controller.name}`}
            subtitle={getProgressSummary(job)}
            onPress={openFirmware}
          />
        </RowList>
        <View style={[styles.bar, { backgroundColor: colors.divider }]}>
          <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.ring }]} />
        </View>
        <AppText variant="caption" color="secondaryText">
          Keep Prowlight open until it finishes.
        </AppText>
      </Card>
    );
  }

  return (
    <Banner
      tone={job.state === 'done' ? 'success' : 'error'}
      title={getResultTitle(job)}
      message={[job.error, getInstalledText(job, controller)].filter(Boolean).join('\n')}
    >
      {/* The Firmware screen shows only the current controller's job. */}
      {controller.id === currentController?.id && (
        <LinkButton label="Details" onPress={openFirmware} />
      )}
      <LinkButton label="Dismiss" onPress={firmware.dismissJob} />
      {job.state === 'failed' && <HelpLink articleId="failed-update" />}
    </Banner>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: RADII.pill },
});
