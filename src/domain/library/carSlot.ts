import { z } from 'zod';
import { createEffectRef, effectRefSchema, type EffectRef } from '../effects/effect';
import { CAR_SLOT_COUNT } from '../limits';
import { moveItem } from '../lists';
import { createIntegerSchema } from '../schemas';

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
