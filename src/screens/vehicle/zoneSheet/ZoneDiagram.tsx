import { usePreviewClock } from '../../../components/vehicle/usePreviewClock';
import { VehiclePreview } from '../../../components/vehicle/VehiclePreview';
import { createStaticLight } from '../../../domain/effects/light';
import type { VehicleProfile } from '../../../domain/vehicle/vehicleProfile';
import { ZONE_LABELS, type Zone } from '../../../domain/vehicle/zone';

const [GREEN, GREY, RED] = ['#00FF40', '#5A6170', '#FF1A1A'];
/** The markers are wider than on the car, where each is one LED, so that they show at this size. */
const MARKER_GRADIENT = [GREEN, GREEN, ...Array<string>(14).fill(GREY), RED, RED];
const DIAGRAM_LED_COUNT = 100;

/** Shows where a zone is, and at which of its ends the wiring starts. */
export function ZoneDiagram({ vehicle, zone }: { vehicle: VehicleProfile; zone: Zone }) {
  const colours = zone.reversed ? [...MARKER_GRADIENT].reverse() : MARKER_GRADIENT;
  const light = { ...createStaticLight(GREY), colours };
  const segments = [{ light, zones: [zone.id], durationSec: Infinity }];
  const clock = usePreviewClock(segments);

  return (
    <VehiclePreview
      vehicle={{ ...vehicle, zones: [{ ...zone, ledCount: DIAGRAM_LED_COUNT }] }}
      segments={segments}
      clock={clock}
      label={`${ZONE_LABELS[zone.id]}, with its first LED green and its last red`}
      maxHeight={180}
    />
  );
}
