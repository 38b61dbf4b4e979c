import { Swatch } from '../../components/items/Swatch';
import { ListRow } from '../../components/lists/ListRow';
import type { ResolvedCarSlot } from '../../domain/library/carSlot';

interface SlotRowProps {
  slot: ResolvedCarSlot;
  /** Follows the slot's number, unless the slot is flagged with a reason. */
  hint: string;
  onPress: () => void;
}

export function SlotRow({ slot: { index, item, rejectionReason }, hint, onPress }: SlotRowProps) {
  return (
    <ListRow
      title={item?.name ?? 'Empty'}
      subtitle={`Slot ${index + 1} · ${rejectionReason ?? hint}`}
      subtitleColor={rejectionReason ? 'warningText' : 'secondaryText'}
      leading={<Swatch colours={item?.light.colours} />}
      trailing={null}
      onPress={onPress}
    />
  );
}
