import { NameSheet } from '../../components/sheets/NameSheet';
import type { Overrides } from '../../domain/effects/light';
import type { EffectItem } from '../../domain/library/libraryItem';
import { createCopyName } from '../../domain/text';
import { useServices } from '../../hooks/useServices';
import { useStoreValue } from '../../hooks/useStoreValue';

interface SaveAsNewSheetProps {
  item: EffectItem;
  overrides: Overrides;
  onClose: () => void;
}

export function SaveAsNewSheet({ item, overrides, onClose }: SaveAsNewSheetProps) {
  const { effects, notifier } = useServices();
  const existingNames = useStoreValue('customEffects').map(({ name }) => name);

  async function saveEffect(name: string) {
    await effects.saveAsNewEffect(item, overrides, name);
    notifier.showNotice({ kind: 'success', message: `${name.trim()} saved in Custom` });
  }

  return (
    <NameSheet
      title="Save as new"
      initialName={createCopyName(item.name, existingNames)}
      onSave={saveEffect}
      onClose={onClose}
    />
  );
}
