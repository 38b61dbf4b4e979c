import { ListRow } from '../../components/lists/ListRow';
import { formatCarSlotUsage } from '../../domain/library/carSlot';
import { getSlotRejectionReason } from '../../domain/library/eligibility';
import type { LibraryItem } from '../../domain/library/libraryItem';
import { useServices } from '../../hooks/useServices';
import { useStoreSelector, useStoreValue } from '../../hooks/useStoreValue';

interface AddToCarSlotRowProps {
  item: LibraryItem;
  /** Called only for an eligible item. Any other shows the reason. */
  onPress: () => void;
}

export function AddToCarSlotRow({ item, onPress }: AddToCarSlotRowProps) {
  const { notifier } = useServices();
  const usage = useStoreSelector('carSlots', formatCarSlotUsage);
  const reason = getSlotRejectionReason(item, useStoreValue('slotInstallation'));
  return (
    <ListRow
      icon="car-sport-outline"
      title="Add to car slot"
      subtitle={usage}
      isDimmed={reason !== null}
      onPress={reason ? () => notifier.showNotice({ kind: 'warning', message: reason }) : onPress}
    />
  );
}
