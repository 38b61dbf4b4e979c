import { Card } from '../../components/layout/Card';
import { ListRow } from '../../components/lists/ListRow';
import { RowList } from '../../components/lists/RowList';
import { usePreviewClock } from '../../components/vehicle/usePreviewClock';
import { VehiclePreview } from '../../components/vehicle/VehiclePreview';
import type { ResolvedSegment } from '../../domain/combos/timeline';
import { createStaticLight } from '../../domain/effects/light';
import { getZoneIds } from '../../domain/vehicle/vehicleProfile';
import { formatZones, type ZoneId } from '../../domain/vehicle/zone';
import { useStoreValue } from '../../hooks/useStoreValue';
import { ZONE_COLOURS } from './zoneColours';

function createLegendSegments(zoneIds: readonly ZoneId[]): ResolvedSegment[] {
  return zoneIds.map((zoneId) => ({
    light: createStaticLight(ZONE_COLOURS[zoneId]),
    zones: [zoneId],
    durationSec: Infinity,
  }));
}

export function ModelCard({ onChangeModel }: { onChangeModel: () => void }) {
  const vehicle = useStoreValue('vehicle');
  const zoneIds = getZoneIds(vehicle);
  const segments = createLegendSegments(zoneIds);
  const clock = usePreviewClock(segments);

  return (
    <Card>
      <VehiclePreview
        label={`Your car’s zones: ${formatZones(zoneIds)}`}
        vehicle={vehicle}
        segments={segments}
        clock={clock}
        maxHeight={210}
      />
      <RowList>
        <ListRow
          icon="car-sport-outline"
          title={vehicle.model}
          subtitle="Change model"
          onPress={onChangeModel}
        />
      </RowList>
    </Card>
  );
}
