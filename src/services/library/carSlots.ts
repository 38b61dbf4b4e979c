import { throwIfRejected } from '../../domain/errors/appError';
import { moveCarSlot, setCarSlot } from '../../domain/library/carSlot';
import { getItemPatterns, getSlotRejectionReason } from '../../domain/library/eligibility';
import type { LibraryItem } from '../../domain/library/libraryItem';
import type { ServiceContext } from '../serviceContext';

export function createCarSlots({ ports, stores }: ServiceContext) {
  return {
    async assignSlot(index: number, item: LibraryItem): Promise<void> {
      const reason = getSlotRejectionReason(item, stores.slotInstallation.getState());
      throwIfRejected(reason, `Slot index=${index} for id=${item.id}`);
      await stores.carSlots.save((slots) => setCarSlot(slots, index, item));
      const message = `${item.name} added to slot ${index + 1}`;
      ports.notifier.showNotice(
        getItemPatterns(item).includes('strobe')
          ? { kind: 'warning', message: `${message}. Use strobes only in a parked car.` }
          : { kind: 'success', message },
      );
    },

    clearSlot(index: number): void {
      stores.carSlots.update((slots) => setCarSlot(slots, index, null));
    },

    moveSlot(fromIndex: number, toIndex: number): void {
      stores.carSlots.update((slots) => moveCarSlot(slots, fromIndex, toIndex));
    },
  };
}
