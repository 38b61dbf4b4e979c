import { Swatch } from '../../components/items/Swatch';
import { ListRow } from '../../components/lists/ListRow';
import { AppText } from '../../components/text/AppText';
import { Icon } from '../../components/text/Icon';
import type { Segment } from '../../domain/combos/combo';
import { getSegmentLight } from '../../domain/library/comboItem';
import { getSegmentFlag } from '../../domain/library/eligibility';
import { formatZones } from '../../domain/vehicle/zone';
import { useInstallation } from '../../hooks/selectors';
import { useStoreValue } from '../../hooks/useStoreValue';

interface SegmentRowProps {
  segment: Segment;
  onPress: () => void;
}

export function SegmentRow({ segment, onPress }: SegmentRowProps) {
  const catalog = useStoreValue('catalog');
  const installation = useInstallation();
  const effect = catalog.get(segment.effectId);
  const flag = getSegmentFlag(segment, effect, installation);
  const zoneCount = segment.zones.length;
  const hasAllZones = zoneCount > 1 && zoneCount === installation.vehicle.zones.length;

  return (
    <ListRow
      title={effect?.name ?? 'Missing effect'}
      subtitle={flag ?? (hasAllZones ? 'All zones' : formatZones(segment.zones))}
      subtitleColor={flag ? 'warningText' : 'secondaryText'}
      accessibilityHint={`Lasts ${segment.durationSec} seconds`}
      leading={<Swatch colours={getSegmentLight(segment, catalog).colours} />}
      trailing={
        <>
          {flag !== null && <Icon name="warning" color="warningText" />}
          <AppText variant="label">{`${segment.durationSec} s`}</AppText>
        </>
      }
      onPress={onPress}
    />
  );
}
