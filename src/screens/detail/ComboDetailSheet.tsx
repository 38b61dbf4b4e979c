import { useState } from 'react';
import { LinkButton } from '../../components/controls/LinkButton';
import { Divider } from '../../components/lists/Divider';
import { Sheet } from '../../components/sheets/Sheet';
import { formatItemSubtitle, type ComboItem } from '../../domain/library/libraryItem';
import { useServices } from '../../hooks/useServices';
import { SlotPickerSheet } from '../carSlots/SlotPickerSheet';
import { ComboPreview } from '../editor/timeline/ComboPreview';
import { useAppNavigation } from '../routes';
import { FavoriteButton } from '../shared/FavoriteButton';
import { usePreviewControl } from '../shared/usePreviewControl';
import { ComboActionRows } from './ComboActionRows';
import { DeleteItemSheet } from './DeleteItemSheet';
import { DetailFooter } from './DetailFooter';

interface ComboDetailSheetProps {
  item: ComboItem;
  onClose: () => void;
}

export function ComboDetailSheet({ item, onClose }: ComboDetailSheetProps) {
  const { lighting, previewer } = useServices();
  const navigation = useAppNavigation();
  const preview = usePreviewControl(item.id, () => previewer.previewCombo(item));
  const [subsheet, setSubsheet] = useState<'slot' | 'delete' | null>(null);
  const closeSubsheet = () => setSubsheet(null);

  function openEditor() {
    onClose();
    navigation.navigate('ComboEditor', { comboId: item.id }, { pop: true });
  }

  return (
    <>
      <Sheet
        title={item.name}
        subtitle={formatItemSubtitle(item)}
        onClose={onClose}
        headerActions={
          <>
            <LinkButton label="Edit" onPress={openEditor} />
            <FavoriteButton item={item} />
          </>
        }
        footer={
          <DetailFooter
            item={item}
            preview={preview}
            onApply={() => lighting.applyItem(item)}
            onNavigate={onClose}
          />
        }
      >
        <ComboPreview item={item} />
        <Divider />
        <ComboActionRows
          item={item}
          onAddToSlot={() => setSubsheet('slot')}
          onDelete={() => setSubsheet('delete')}
        />
      </Sheet>
      {preview.safetySheet}
      {subsheet === 'slot' && <SlotPickerSheet item={item} onClose={closeSubsheet} />}
      {subsheet === 'delete' && <DeleteItemSheet item={item} onClose={closeSubsheet} />}
    </>
  );
}
