import { useState } from 'react';
import { LinkButton } from '../../components/controls/LinkButton';
import { LightControls } from '../../components/lightControls/LightControls';
import { Divider } from '../../components/lists/Divider';
import { ListRow } from '../../components/lists/ListRow';
import { RowList } from '../../components/lists/RowList';
import { NameSheet } from '../../components/sheets/NameSheet';
import { Sheet } from '../../components/sheets/Sheet';
import { hasOverrides } from '../../domain/library/adjustment';
import { formatItemSubtitle, type EffectItem } from '../../domain/library/libraryItem';
import { useServices } from '../../hooks/useServices';
import { useTask } from '../../hooks/useTask';
import { AddToCarSlotRow } from '../carSlots/AddToCarSlotRow';
import { SlotPickerSheet } from '../carSlots/SlotPickerSheet';
import { FavoriteButton } from '../shared/FavoriteButton';
import { LightPreview } from '../shared/LightPreview';
import { usePreviewControl } from '../shared/usePreviewControl';
import { DeleteItemSheet } from './DeleteItemSheet';
import { DetailFooter } from './DetailFooter';
import { SaveAsNewSheet } from './SaveAsNewSheet';
import { useEffectAdjustment } from './useEffectAdjustment';

interface EffectDetailSheetProps {
  item: EffectItem;
  onClose: () => void;
}

export function EffectDetailSheet({ item, onClose }: EffectDetailSheetProps) {
  const { lighting, previewer, effects } = useServices();
  const { runTask } = useTask();
  const { overrides, light, isUnsaved, applyChange, saveOverrides, resetOverrides } =
    useEffectAdjustment(item);
  const preview = usePreviewControl(item.id, () => previewer.previewEffect(item, light));
  const [subsheet, setSubsheet] = useState<'slot' | 'saveAsNew' | 'rename' | 'delete' | null>(null);
  const closeSubsheet = () => setSubsheet(null);

  async function openSaveAsNew() {
    effects.assertCanAddEffect();
    setSubsheet('saveAsNew');
  }

  /** The boot sequence is written from the saved adjustment. */
  function leaveSheet() {
    if (item.bootOnly) saveOverrides();
    onClose();
  }

  return (
    <>
      <Sheet
        title={item.name}
        subtitle={formatItemSubtitle(item)}
        onClose={onClose}
        headerActions={
          <>
            {hasOverrides(overrides) && <LinkButton label="Reset" onPress={resetOverrides} />}
            <FavoriteButton item={item} onAdd={saveOverrides} />
          </>
        }
        footer={
          <DetailFooter
            item={item}
            preview={preview}
            onApply={() => lighting.applyAdjustedEffect(item, overrides)}
            onNavigate={leaveSheet}
          />
        }
      >
        <LightPreview light={light} name={item.name} />
        <LightControls light={light} onChange={applyChange} />
        <Divider />
        <RowList>
          <AddToCarSlotRow item={item} onPress={() => setSubsheet('slot')} />
          <ListRow
            icon="duplicate-outline"
            title="Save as new"
            subtitle="Your own effect, in the Custom tab"
            onPress={() => runTask(openSaveAsNew)}
          />
          {isUnsaved && (
            <ListRow
              icon="save-outline"
              title="Keep changes"
              subtitle="Remember them without applying"
              trailing={null}
              onPress={saveOverrides}
            />
          )}
          {!item.effect.builtIn && (
            <ListRow icon="pencil-outline" title="Rename" onPress={() => setSubsheet('rename')} />
          )}
          {!item.effect.builtIn && (
            <ListRow
              icon="trash-outline"
              title="Delete"
              titleColor="dangerText"
              onPress={() => setSubsheet('delete')}
            />
          )}
        </RowList>
      </Sheet>
      {preview.safetySheet}
      {subsheet === 'slot' && (
        <SlotPickerSheet item={item} onAssign={saveOverrides} onClose={closeSubsheet} />
      )}
      {subsheet === 'saveAsNew' && (
        <SaveAsNewSheet item={item} overrides={overrides} onClose={closeSubsheet} />
      )}
      {subsheet === 'rename' && (
        <NameSheet
          title="Rename effect"
          initialName={item.name}
          onSave={(name) => effects.renameEffect(item.id, name)}
          onClose={closeSubsheet}
        />
      )}
      {subsheet === 'delete' && <DeleteItemSheet item={item} onClose={closeSubsheet} />}
    </>
  );
}
