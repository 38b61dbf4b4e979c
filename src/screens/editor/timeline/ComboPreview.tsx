import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/controls/IconButton';
import { Banner } from '../../../components/feedback/Banner';
import { Badge } from '../../../components/text/Badge';
import { usePreviewClock } from '../../../components/vehicle/usePreviewClock';
import { VehiclePreview } from '../../../components/vehicle/VehiclePreview';
import { getPhoneTimedReason } from '../../../domain/combos/phoneTimed';
import { getTotalDurationSec } from '../../../domain/combos/timeline';
import { getRunRejectionReason, listItemBadges } from '../../../domain/library/eligibility';
import type { ComboItem } from '../../../domain/library/libraryItem';
import { getZoneIds } from '../../../domain/vehicle/vehicleProfile';
import { useInstallation } from '../../../hooks/selectors';
import { useStoreSelector } from '../../../hooks/useStoreValue';
import { SPACING } from '../../../theme/tokens';
import { PlaybackBanner } from '../../shared/PlaybackBanner';
import { TimelineLanes } from './TimelineLanes';
import { TimelinePosition } from './TimelinePosition';

/** The vehicle and the timeline on one clock, with how the combo will be timed on the car. */
export function ComboPreview({ item }: { item: ComboItem }) {
  const { segments } = item;
  const { controller, vehicle } = useInstallation();
  const clock = usePreviewClock(segments);
  const hasPlayback = useStoreSelector('playback', (playback) => playback?.combo.id === item.id);
  const phoneTimedReason = getPhoneTimedReason(segments, controller);
  const badges = listItemBadges(item, controller);
  const runsOnController =
    badges.length === 0 && !getRunRejectionReason(item, { controller, vehicle });

  return (
    <>
      <VehiclePreview
        vehicle={vehicle}
        segments={segments}
        clock={clock}
        label="The combo on your car"
        maxHeight={210}
      />
      {segments.length > 0 && (
        <View>
          <TimelineLanes segments={segments} zoneIds={getZoneIds(vehicle)} clock={clock} />
          <View style={styles.transport}>
            <IconButton
              icon={clock.isPlaying ? 'pause-circle' : 'play-circle'}
              label={clock.isPlaying ? 'Pause timeline' : 'Play timeline'}
              size={32}
              color="accentText"
              disabled={!clock.isAnimated}
              onPress={() => clock.setPlaying(!clock.isPlaying)}
            />
            <TimelinePosition clock={clock} totalSec={getTotalDurationSec(segments)} />
            {runsOnController && <Badge label="Runs on controller" color="successText" />}
            {badges.length > 0 && <Badge label={badges.join(' · ')} />}
          </View>
        </View>
      )}
      {hasPlayback && <PlaybackBanner />}
      {phoneTimedReason !== null && !hasPlayback && (
        <Banner
          tone="info"
          icon="phone-portrait-outline"
          title={phoneTimedReason}
          message="Your phone times this combo instead, so Prowlight must stay open."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  transport: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginLeft: -SPACING.small,
    marginBottom: -SPACING.tiny,
    marginTop: 2,
  },
});
