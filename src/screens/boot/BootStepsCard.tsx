import { Swatch } from '../../components/items/Swatch';
import { Card } from '../../components/layout/Card';
import { ListRow } from '../../components/lists/ListRow';
import { RowList } from '../../components/lists/RowList';
import { IconTile } from '../../components/text/IconTile';
import {
  getAnimationRejectionReason,
  getPostBootRejectionReason,
} from '../../domain/boot/bootEligibility';
import { getItemSegments } from '../../domain/boot/bootSelection';
import { getTotalDurationSec } from '../../domain/combos/timeline';
import { formatDuration } from '../../domain/text';
import type { BootSheetName } from './BootSheets';
import type { BootSetup } from './useBootSetup';

interface BootStepsCardProps {
  setup: BootSetup;
  onOpenSheet: (sheet: BootSheetName) => void;
}

/** The two choices. One that has become ineligible stays, flagged with the reason. */
export function BootStepsCard({ setup, onOpenSheet }: BootStepsCardProps) {
  const { controller, status } = setup;
  const { animation, postBoot } = setup.selection;
  const animationFlag = animation && getAnimationRejectionReason(animation, controller);
  const postBootFlag = postBoot && getPostBootRejectionReason(postBoot, animation, controller);
  const durationSec = getTotalDurationSec(getItemSegments(animation, controller.vehicle));
  const animationHint = animation
    ? `Plays first, for ${formatDuration(durationSec)}`
    : 'A boot effect or one of your combos';
  return (
    <Card>
      <RowList>
        <ListRow
          title={animation?.name ?? 'Choose an animation'}
          subtitle={animationFlag ?? animationHint}
          subtitleColor={animationFlag ? 'warningText' : 'secondaryText'}
          leading={<Swatch colours={animation?.light.colours} />}
          disabled={status === 'writing'}
          onPress={() => onOpenSheet('animation')}
        />
        <ListRow
          title={postBoot?.name ?? 'Last used'}
          subtitle={postBootFlag ?? 'Follows, and stays on'}
          subtitleColor={postBootFlag ? 'warningText' : 'secondaryText'}
          leading={
            postBoot ? (
              <Swatch colours={postBoot.light.colours} />
            ) : (
              <IconTile name="time-outline" size={40} />
            )
          }
          disabled={status === 'writing'}
          onPress={() => onOpenSheet('postBoot')}
        />
      </RowList>
    </Card>
  );
}
