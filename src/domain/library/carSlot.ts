import { z } from 'zod';
import { createEffectRef, effectRefSchema, type EffectRef } from '../effects/effect';
import { CAR_SLOT_COUNT } from '../limits';
import { moveItem } from '../lists';
import { createIntegerSchema } from '../schemas';
import { getSlotRejectionReason, type Installation } from './eligibility';
import type { Catalog, LibraryItem } from './libraryItem';

export const carSlotSchema = z.object({
  index: createIntegerSchema({ min: 0, max: CAR_SLOT_COUNT - 1 }),
  ref: effectRefSchema.nullable(),
});
export type CarSlot = z.infer<typeof carSlotSchema>;

/** Returns all six slots in order. One that `slots` lacks is empty. */
export function completeCarSlots(slots: readonly CarSlot[]): CarSlot[] {
  return Array.from(
    { length: CAR_SLOT_COUNT },
    (_, index) => slots.find((slot) => slot.index === index) ?? { index, ref: null },
  );
}

export function setCarSlot(
  slots: readonly CarSlot[],
  index: number,
  ref: EffectRef | null,
): CarSlot[] {
  return slots.map((slot) =>
    slot.index === index ? { index, ref: ref && createEffectRef(ref) } : slot,
  );
}

export function moveCarSlot(
  slots: readonly CarSlot[],
  fromIndex: number,
  toIndex: number,
): CarSlot[] {
  return moveItem(slots, fromIndex, toIndex).map(({ ref }, index) => ({ index, ref }));
}

export function removeFromCarSlots(slots: readonly CarSlot[], itemId: string): CarSlot[] {
  return slots.map((slot) => (slot.ref?.id === itemId ? { ...slot, ref: null } : slot));
}

export interface ResolvedCarSlot {
  index: number;
  item: LibraryItem | undefined;
  /** Set when the item has become ineligible since it was added. */
  rejectionReason: string | null;
}

export function resolveCarSlots(
  slots: readonly CarSlot[],
  catalog: Catalog,
  installation: Installation,
): ResolvedCarSlot[] {
  return slots.map(({ index, ref }) => {
    const item = ref ? catalog.get(ref.id) : undefined;
    return {
      index,
      item,
      rejectionReason: item ? getSlotRejectionReason(item, installation) : null,
    };
  });
}

export function formatCarSlotUsage(slots: readonly CarSlot[]): string {
  return `${slots.filter(({ ref }) => ref !== null).length} of ${CAR_SLOT_COUNT} slots used`;
}
