import { useState } from 'react';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { LinkButton } from '../../components/controls/LinkButton';
import { NumberField } from '../../components/controls/NumberField';
import { Swatch } from '../../components/items/Swatch';
import { LightControls } from '../../components/lightControls/LightControls';
import { Divider } from '../../components/lists/Divider';
import { ListRow } from '../../components/lists/ListRow';
import { RowList } from '../../components/lists/RowList';
import { Sheet } from '../../components/sheets/Sheet';
import type { DraftSegment } from '../../domain/combos/comboDraft';
import { NO_OVERRIDES, hasOverrides } from '../../domain/library/adjustment';
import { getInitialOverrides, getSegmentLight } from '../../domain/library/comboItem';
import { SEGMENT_DURATION_SEC_RANGE, parseInteger } from '../../domain/limits';
import { useAutosave } from '../../hooks/useAutosave';
import { useStoreValue } from '../../hooks/useStoreValue';
import { LightPreview } from '../shared/LightPreview';
import { EffectPickerSheet } from './EffectPickerSheet';
import type { ComboDraftEditor } from './useComboDraft';
import { ZoneSelector } from './ZoneSelector';

interface SegmentSheetProps {
  editor: ComboDraftEditor;
  initialSegment: DraftSegment;
  onClose: () => void;
}

/** Every way of closing keeps the changes. A field that is still invalid keeps its earlier value. */
export function SegmentSheet({ editor, initialSegment, onClose }: SegmentSheetProps) {
  const catalog = useStoreValue('catalog');
  const [effectId, setEffectId] = useState(initialSegment.effectId);
  const [zones, setZones] = useState(initialSegment.zones);
  const [durationText, setDurationText] = useState(String(initialSegment.durationSec));
  const [overrides, setOverrides] = useState(initialSegment.overrides);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const index = editor.draft.segments.findIndex(({ key }) => key === initialSegment.key);
  const durationSec = parseInteger(durationText, SEGMENT_DURATION_SEC_RANGE);
  const segment = {
    key: initialSegment.key,
    effectId,
    zones: zones.length > 0 ? zones : initialSegment.zones,
    durationSec: durationSec ?? initialSegment.durationSec,
    overrides,
  };
  const light = getSegmentLight(segment, catalog);
  const effectName = catalog.get(effectId)?.name ?? 'Missing effect';

  useAutosave(segment, () => editor.replaceSegment(segment));

  function saveAndClose() {
    editor.replaceSegment(segment);
    onClose();
  }

  function duplicateSegment() {
    saveAndClose();
    editor.insertSegment(index + 1, segment);
  }

  function removeSegment() {
    editor.removeSegment(index, segment);
    onClose();
  }

  function pickEffect(pickedId: string) {
    if (pickedId !== effectId) setOverrides(getInitialOverrides(pickedId, catalog));
    setEffectId(pickedId);
    setIsPickerOpen(false);
  }

  return (
    <>
      <Sheet
        title={`Segment ${index + 1}`}
        onClose={saveAndClose}
        headerActions={
          <>
            <IconButton
              icon="duplicate-outline"
              label="Duplicate segment"
              size={22}
              onPress={duplicateSegment}
            />
            <IconButton
              icon="trash-outline"
              label="Remove segment"
              size={22}
              color="dangerText"
              onPress={removeSegment}
            />
          </>
        }
        footer={
          <Button
            icon="checkmark"
            label="Done"
            disabled={zones.length === 0 || durationSec === null}
            onPress={saveAndClose}
          />
        }
      >
        <LightPreview light={light} zones={zones} name={effectName} />
        <RowList>
          <ListRow
            title={effectName}
            subtitle="Change effect"
            leading={<Swatch colours={light.colours} />}
            onPress={() => setIsPickerOpen(true)}
          />
        </RowList>
        <Divider />
        <NumberField
          label="Duration"
          unit="seconds"
          text={durationText}
          range={SEGMENT_DURATION_SEC_RANGE}
          onChangeText={setDurationText}
        />
        <ZoneSelector zones={zones} onChange={setZones} />
        <Divider />
        <LightControls
          light={light}
          onChange={(change) => setOverrides({ ...overrides, ...change })}
        />
        {hasOverrides(overrides) && (
          <LinkButton
            icon="arrow-undo-outline"
            label="Use the effect’s own settings"
            onPress={() => setOverrides(NO_OVERRIDES)}
          />
        )}
      </Sheet>
      {isPickerOpen && (
        <EffectPickerSheet
          selectedId={effectId}
          onPick={pickEffect}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
