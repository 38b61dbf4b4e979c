import { getUnsupportedReason } from '../../domain/library/eligibility';
import { useStoreValue } from '../../hooks/useStoreValue';
import { ItemPickerSheet } from '../shared/ItemPickerSheet';

interface EffectPickerSheetProps {
  selectedId?: string;
  onPick: (effectId: string) => void;
  onClose: () => void;
}

export function EffectPickerSheet({ selectedId, onPick, onClose }: EffectPickerSheetProps) {
  const controller = useStoreValue('controller');
  return (
    <ItemPickerSheet
      title="Choose an effect"
      selectedId={selectedId}
      isOffered={({ kind }) => kind === 'effect'}
      getRejectionReason={(item) => getUnsupportedReason(item, controller)}
      onPick={({ id }) => onPick(id)}
      onClose={onClose}
    />
  );
}
