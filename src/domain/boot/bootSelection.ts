import type { ResolvedSegment } from '../combos/timeline';
import type { BootConfig } from '../controller/bootConfig';
import { trimToPreview } from '../controller/preview';
import { BLACK } from '../effects/colour';
import { createStaticLight } from '../effects/light';
import { findEffectItem } from '../library/effectItem';
import type { Catalog, EffectItem, LibraryItem } from '../library/libraryItem';
import { getOneShotDurationSec } from '../patterns/pattern';
import { formatCount } from '../text';
import { getZoneIds, type VehicleProfile } from '../vehicle/vehicleProfile';

const REPLAY_GAP_SEC = 1;

/** What the references of a `BootConfig` resolve to. */
export interface BootSelection {
  animation: LibraryItem | null;
  /** Null stands for "Last used". */
  postBoot: EffectItem | null;
}

export const EMPTY_BOOT_SELECTION: BootSelection = { animation: null, postBoot: null };

export function resolveBootSelection(
  { animationRef, postBootRef }: BootConfig,
  catalog: Catalog,
): BootSelection {
  return {
    animation: animationRef && (catalog.get(animationRef.id) ?? null),
    postBoot: postBootRef && findEffectItem(catalog, postBootRef.id),
  };
}

/** An effect is one segment on every zone. Only a boot-only effect has an end. */
export function getItemSegments(
  item: LibraryItem | null,
  vehicle: VehicleProfile,
): readonly ResolvedSegment[] {
  if (!item) return [];
  if (item.kind === 'combo') return item.segments;
  const durationSec = item.bootOnly ? getOneShotDurationSec(item.light.speed) : Infinity;
  return [{ light: item.light, zones: getZoneIds(vehicle), durationSec }];
}

/** One segment for each boot slot that the selection takes. */
export function getSlotSegments(
  { animation, postBoot }: BootSelection,
  vehicle: VehicleProfile,
): ResolvedSegment[] {
  return [...getItemSegments(animation, vehicle), ...getItemSegments(postBoot, vehicle)];
}

export function formatBootSlotUsage(slotCount: number, maxSlotCount: number): string {
  return `${slotCount} of ${formatCount(maxSlotCount, 'slot')}`;
}

/** Ends in darkness, so that each loop of the vehicle preview starts as a power-up does. */
export function createBootPreviewSegments(
  animation: LibraryItem,
  followOnItem: LibraryItem | null,
  vehicle: VehicleProfile,
): ResolvedSegment[] {
  return [
    ...getItemSegments(animation, vehicle),
    ...trimToPreview(getItemSegments(followOnItem, vehicle)),
    { light: createStaticLight(BLACK), zones: getZoneIds(vehicle), durationSec: REPLAY_GAP_SEC },
  ];
}
