import { compare } from 'compare-versions';
import type { Segment } from '../combos/combo';
import { getPhoneTimedReason } from '../combos/phoneTimed';
import type { Controller } from '../controller/controller';
import { PATTERN_LABELS, type Pattern } from '../patterns/pattern';
import { getTotalLedCount } from '../vehicle/ledRange';
import { getMissingZones, type VehicleProfile } from '../vehicle/vehicleProfile';
import { formatZones } from '../vehicle/zone';
import type { LibraryItem } from './libraryItem';

/** Where an item would run. `controller` is null until the owner has connected one. */
export interface Installation {
  controller: Controller | null;
  vehicle: VehicleProfile;
}

export function getInstallation(controller: Controller): Installation {
  return { controller, vehicle: controller.vehicle };
}

export function getItemPatterns(item: LibraryItem): Pattern[] {
  return (item.kind === 'effect' ? [item] : item.segments).map(({ light }) => light.pattern);
}

export function isPhoneTimed(item: LibraryItem, controller: Controller | null): boolean {
  return item.kind === 'combo' && getPhoneTimedReason(item.segments, controller) !== null;
}

export function getUnsupportedReason(
  item: LibraryItem,
  controller: Controller | null,
): string | null {
  if (!controller) return null;
  if (compare(controller.firmware, item.minFirmware, '<')) {
    return `Needs firmware ${item.minFirmware}`;
  }
  const { supportedPatterns } = controller.capabilities;
  const pattern = getItemPatterns(item).find((name) => !supportedPatterns.includes(name));
  return pattern ? `This controller has no ${PATTERN_LABELS[pattern]} pattern` : null;
}

export function getLedLimitReason({ controller, vehicle }: Installation): string | null {
  const ledCount = getTotalLedCount(vehicle);
  const maxLedCount = controller?.capabilities.maxLedCount ?? Infinity;
  return ledCount > maxLedCount
    ? `The zones have ${ledCount} LEDs; this controller drives up to ${maxLedCount}`
    : null;
}

function getInvalidSegmentReason(item: LibraryItem, vehicle: VehicleProfile): string | null {
  if (item.kind === 'effect') return null;
  if (item.segments.length === 0) return 'Add at least one segment';
  if (item.hasMissingEffect) return 'A segment’s effect is missing';
  const index = item.segments.findIndex(({ zones }) => getMissingZones(vehicle, zones).length > 0);
  return index === -1 ? null : `Segment ${index + 1} uses a zone that isn’t installed`;
}

/** Covers every way of running an item: a preview, an apply, a car slot and a boot sequence. */
export function getRunRejectionReason(
  item: LibraryItem,
  installation: Installation,
): string | null {
  return (
    getUnsupportedReason(item, installation.controller) ??
    getInvalidSegmentReason(item, installation.vehicle) ??
    getLedLimitReason(installation)
  );
}

export function getApplyRejectionReason(
  item: LibraryItem,
  installation: Installation,
): string | null {
  if (item.bootOnly) return `Boot-only ${item.kind}s play only at start-up`;
  return getRunRejectionReason(item, installation);
}

export function getSlotRejectionReason(
  item: LibraryItem,
  installation: Installation,
): string | null {
  if (item.bootOnly) return `Boot-only ${item.kind}s can’t go in a car slot`;
  if (isPhoneTimed(item, installation.controller)) {
    return 'Phone-timed combos can’t go in a car slot';
  }
  return getRunRejectionReason(item, installation);
}

export function listItemBadges(item: LibraryItem, controller: Controller | null): string[] {
  return [
    ...(item.bootOnly ? ['Boot-only'] : []),
    ...(isPhoneTimed(item, controller) ? ['Phone-timed'] : []),
  ];
}

/** The flag on a segment's row. `effect` is what its `effectId` resolves to. */
export function getSegmentFlag(
  segment: Segment,
  effect: LibraryItem | undefined,
  { controller, vehicle }: Installation,
): string | null {
  if (!effect) return 'Choose another effect';
  const missingZones = getMissingZones(vehicle, segment.zones);
  if (missingZones.length > 0) return `Not installed: ${formatZones(missingZones)}`;
  return getUnsupportedReason(effect, controller);
}
