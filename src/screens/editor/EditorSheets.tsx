import { getInitialOverrides } from '../../domain/library/comboItem';
import { getZoneIds } from '../../domain/vehicle/vehicleProfile';
import { useStoreValue } from '../../hooks/useStoreValue';
import { SlotPickerSheet } from '../carSlots/SlotPickerSheet';
import { DeleteItemSheet } from '../detail/DeleteItemSheet';
import { EffectPickerSheet } from './EffectPickerSheet';
import { SegmentSheet } from './SegmentSheet';
import type { ComboDraftEditor } from './useComboDraft';

const DEFAULT_DURATION_SEC = 10;

export type EditorSheet =
  { kind: 'newSegment' | 'slot' | 'delete' } | { kind: 'segment'; key: string };

interface EditorSheetsProps {
  editor: ComboDraftEditor;
  sheet: EditorSheet;
  onSheetChange: (sheet: EditorSheet | null) => void;
}

export function EditorSheets({ editor, sheet, onSheetChange }: EditorSheetsProps) {
  const catalog = useStoreValue('catalog');
  const zones = getZoneIds(useStoreValue('vehicle'));
  const { draft, item } = editor;
  const closeSheet = () => onSheetChange(null);

  function addSegment(effectId: string) {
    const overrides = getInitialOverrides(effectId, catalog);
    const segment = { effectId, zones, durationSec: DEFAULT_DURATION_SEC, overrides };
    onSheetChange({ kind: 'segment', key: editor.insertSegment(draft.segments.length, segment) });
  }

  switch (sheet.kind) {
    case 'newSegment':
      return <EffectPickerSheet onPick={addSegment} onClose={closeSheet} />;
    case 'segment': {
      const segment = draft.segments.find(({ key }) => key === sheet.key);
      return (
        segment && <SegmentSheet editor={editor} initialSegment={segment} onClose={closeSheet} />
      );
    }
    case 'slot':
      return <SlotPickerSheet item={item} onClose={closeSheet} />;
    case 'delete':
      return <DeleteItemSheet item={item} onClose={closeSheet} />;
  }
}
