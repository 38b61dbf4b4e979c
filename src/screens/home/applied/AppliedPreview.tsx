import { useCallback } from 'react';
import { usePreviewClock } from '../../../components/vehicle/usePreviewClock';
import { VehiclePreview } from '../../../components/vehicle/VehiclePreview';
import { getCurrentSegments, type Playback } from '../../../domain/combos/playback';
import type { ResolvedSegment } from '../../../domain/combos/timeline';
import type { LibraryItem } from '../../../domain/library/libraryItem';
import { RUN_TIME_SEC_RANGE } from '../../../domain/limits';
import { getZoneIds, type VehicleProfile } from '../../../domain/vehicle/vehicleProfile';
import { usePlayback } from '../../../hooks/usePlayback';
import { useStoreValue } from '../../../hooks/useStoreValue';
import type { AppliedItem } from './useAppliedItem';

/** A light that was applied before this launch is assumed to have finished its run time. */
const UNKNOWN_STARTED_AT_MS = -RUN_TIME_SEC_RANGE.max * 1000;

function getShownSegments(
  item: LibraryItem,
  playback: Playback | null,
  vehicle: VehicleProfile,
): readonly ResolvedSegment[] {
  if (item.kind === 'effect') {
    return [
      {
        light: { ...item.light, brightness: 100 },
        zones: getZoneIds(vehicle),
        durationSec: Infinity,
      },
    ];
  }
  const isHalted = playback !== null && playback.status !== 'playing';
  return isHalted ? getCurrentSegments(item.segments, playback.elapsedMs) : item.segments;
}

/** The vehicle as the controller lights it now, in step with the car as far as the phone knows. */
export function AppliedPreview({ applied: { item, startedAtMs } }: { applied: AppliedItem }) {
  const vehicle = useStoreValue('vehicle');
  const lights = useStoreValue('lights');
  const playback = usePlayback();
  const litItem = lights?.on ? item : undefined;
  const segments = litItem ? getShownSegments(litItem, playback, vehicle) : [];
  const originMs =
    playback?.status === 'playing' ? playback.startedAtMs : (startedAtMs ?? UNKNOWN_STARTED_AT_MS);
  const getElapsedMs = useCallback(() => performance.now() - originMs, [originMs]);
  const clock = usePreviewClock(segments, getElapsedMs);

  return (
    <VehiclePreview
      vehicle={vehicle}
      segments={segments}
      brightness={lights?.brightness}
      clock={clock}
      label={litItem ? `Your car lit with ${litItem.name}` : 'Your car'}
    />
  );
}
