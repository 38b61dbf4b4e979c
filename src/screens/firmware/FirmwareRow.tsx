import { useWindowDimensions } from 'react-native';
import { ListRow } from '../../components/lists/ListRow';
import { Badge } from '../../components/text/Badge';
import { Icon } from '../../components/text/Icon';
import { isJobRunning } from '../../domain/firmware/firmwareJob';
import { findUpdate } from '../../domain/firmware/manifest';
import { useStoreSelector, useStoreValue } from '../../hooks/useStoreValue';
import { useAppNavigation } from '../routes';
import { getProgressSummary } from './job/jobText';

/** Above this, the badge would leave the title no width. */
const MAX_BADGE_FONT_SCALE = 1.15;

export function FirmwareRow() {
  const navigation = useAppNavigation();
  const controller = useStoreValue('controller');
  const manifests = useStoreValue('firmwareManifests');
  const jobSummary = useStoreSelector('firmwareJob', (job) =>
    job && isJobRunning(job) ? getProgressSummary(job) : null,
  );
  const hasRoomForBadge = useWindowDimensions().fontScale <= MAX_BADGE_FONT_SCALE;
  if (!controller) return null;

  const update = jobSummary === null ? findUpdate(manifests, controller) : undefined;
  const subtitle = jobSummary ?? `Version ${controller.firmware}`;
  const badgeLabel = update && `${update.version} available`;
  return (
    <ListRow
      icon="hardware-chip-outline"
      title="Firmware"
      subtitle={badgeLabel && !hasRoomForBadge ? `${subtitle} · ${badgeLabel}` : subtitle}
      aria-label={['Firmware', subtitle, badgeLabel].filter(Boolean).join(', ')}
      trailing={
        <>
          {badgeLabel !== undefined && hasRoomForBadge && <Badge label={badgeLabel} />}
          <Icon name="chevron-forward" color="secondaryText" />
        </>
      }
      onPress={() => navigation.navigate('Firmware')}
    />
  );
}
