import { RowList } from '../../components/lists/RowList';
import { Sheet } from '../../components/sheets/Sheet';
import type { LibraryItem } from '../../domain/library/libraryItem';
import { useResolvedCarSlots } from '../../hooks/selectors';
import { useServices } from '../../hooks/useServices';
import { SlotRow } from './SlotRow';

interface SlotPickerSheetProps {
  item: LibraryItem;
  onAssign?: () => void;
  onClose: () => void;
}

export function SlotPickerSheet({ item, onAssign, onClose }: SlotPickerSheetProps) {
  const { carSlots, reportError } = useServices();
  const slots = useResolvedCarSlots();

  async function assignSlot(index: number) {
    await carSlots.assignSlot(index, item);
    onAssign?.();
    onClose();
  }

  return (
    <Sheet title="Choose a slot" subtitle={`For ${item.name} on the car display`} onClose={onClose}>
      <RowList>
        {slots.map((slot) => (
          <SlotRow
            key={slot.index}
            slot={slot}
            hint={slot.item ? 'Tap to replace' : 'Tap to use'}
            onPress={() => assignSlot(slot.index).catch(reportError)}
          />
        ))}
      </RowList>
    </Sheet>
  );
}
