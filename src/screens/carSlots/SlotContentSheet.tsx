import { Button } from '../../components/controls/Button';
import type { ResolvedCarSlot } from '../../domain/library/carSlot';
import { getSlotRejectionReason } from '../../domain/library/eligibility';
import { useServices } from '../../hooks/useServices';
import { useStoreValue } from '../../hooks/useStoreValue';
import { ItemPickerSheet } from '../shared/ItemPickerSheet';

interface SlotContentSheetProps {
  slot: ResolvedCarSlot;
  onClose: () => void;
}

/** Replaces or clears what one slot holds. */
export function SlotContentSheet({ slot, onClose }: SlotContentSheetProps) {
  const { carSlots, reportError } = useServices();
  const installation = useStoreValue('slotInstallation');

  function clearSlot() {
    carSlots.clearSlot(slot.index);
    onClose();
  }

  return (
    <ItemPickerSheet
      title={`Slot ${slot.index + 1}`}
      selectedId={slot.item?.id}
      isOffered={({ category }) => category !== 'boot'}
      getRejectionReason={(item) => getSlotRejectionReason(item, installation)}
      footer={
        slot.item && (
          <Button
            variant="secondaryDanger"
            icon="trash-outline"
            label="Clear slot"
            onPress={clearSlot}
          />
        )
      }
      onPick={(item) => carSlots.assignSlot(slot.index, item).then(onClose, reportError)}
      onClose={onClose}
    />
  );
}
