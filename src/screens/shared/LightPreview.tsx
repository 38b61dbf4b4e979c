import { usePreviewClock } from '../../components/vehicle/usePreviewClock';
import { VehiclePreview } from '../../components/vehicle/VehiclePreview';
import type { Light } from '../../domain/effects/light';
import { createPreviewSegments } from '../../domain/library/effectItem';
import { getZoneIds } from '../../domain/vehicle/vehicleProfile';
import type { ZoneId } from '../../domain/vehicle/zone';
import { useStoreValue } from '../../hooks/useStoreValue';

interface LightPreviewProps {
  light: Light;
  name: string;
  /** Defaults to every installed zone. */
  zones?: readonly ZoneId[];
}

/** One light running on the owner's vehicle. */
export function LightPreview({ light, name, zones }: LightPreviewProps) {
  const vehicle = useStoreValue('vehicle');
  const segments = createPreviewSegments(light, zones ?? getZoneIds(vehicle));
  const clock = usePreviewClock(segments);
  return (
    <VehiclePreview
      vehicle={vehicle}
      segments={segments}
      clock={clock}
      label={`${name} on your car`}
      maxHeight={210}
    />
  );
}
