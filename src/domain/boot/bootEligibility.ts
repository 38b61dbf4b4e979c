import type { Controller } from '../controller/controller';
import {
  getApplyRejectionReason,
  getInstallation,
  getRunRejectionReason,
} from '../library/eligibility';
import type { LibraryItem } from '../library/libraryItem';
import { formatCount, formatDuration } from '../text';
import { getItemSegments, type BootSelection } from './bootSelection';

export function canBeAnimation(item: LibraryItem): boolean {
  return item.kind === 'combo' || item.bootOnly;
}

export function canBePostBoot(item: LibraryItem): boolean {
  return !canBeAnimation(item);
}

export function getAnimationRejectionReason(
  item: LibraryItem,
  controller: Controller,
): string | null {
  if (!canBeAnimation(item)) return 'Choose a boot effect or a combo';
  const { maxBootSlots, maxSegmentSec } = controller.capabilities;
  const segments = getItemSegments(item, controller.vehicle);
  if (segments.length > maxBootSlots) {
    return `Needs ${formatCount(segments.length, 'slot')}; this controller has ${maxBootSlots}`;
  }
  const index = segments.findIndex(({ durationSec }) => durationSec > maxSegmentSec);
  if (index !== -1) return `Segment ${index + 1} is longer than ${formatDuration(maxSegmentSec)}`;
  return getRunRejectionReason(item, getInstallation(controller));
}

export function getPostBootRejectionReason(
  item: LibraryItem,
  animation: LibraryItem | null,
  controller: Controller,
): string | null {
  const animationSlotCount = getItemSegments(animation, controller.vehicle).length;
  if (animationSlotCount >= controller.capabilities.maxBootSlots) {
    return 'The animation leaves no slot for a follow-on effect';
  }
  return getApplyRejectionReason(item, getInstallation(controller));
}

export function getWriteRejectionReason(
  { animation, postBoot }: BootSelection,
  controller: Controller,
): string | null {
  if (!controller.capabilities.bootSequence) return 'This controller can’t store a boot sequence';
  if (!animation) return 'Choose an animation';
  return (
    getAnimationRejectionReason(animation, controller) ??
    (postBoot && getPostBootRejectionReason(postBoot, animation, controller))
  );
}
