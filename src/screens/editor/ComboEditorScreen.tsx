import { useState } from 'react';
import { NameField } from '../../components/controls/NameField';
import { Card } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { ReorderableCard } from '../../components/lists/ReorderableCard';
import { assertSegmentCount, getDraftErrors } from '../../domain/combos/comboDraft';
import { useServices } from '../../hooks/useServices';
import { ComboActionRows } from '../detail/ComboActionRows';
import { useAppNavigation, type ScreenProps } from '../routes';
import { FavoriteButton } from '../shared/FavoriteButton';
import { EditorFooter } from './EditorFooter';
import { EditorSheets, type EditorSheet } from './EditorSheets';
import { SegmentRow } from './SegmentRow';
import { SegmentsHeader } from './SegmentsHeader';
import { ComboPreview } from './timeline/ComboPreview';
import { UnsavedEditsGuard } from './UnsavedEditsGuard';
import { useComboDraft } from './useComboDraft';
import { useLeaveOnDeletion } from './useLeaveOnDeletion';

export function ComboEditorScreen({ route }: ScreenProps<'ComboEditor'>) {
  const { combos, notifier, reportError } = useServices();
  const navigation = useAppNavigation();
  const editor = useComboDraft(route.params.comboId);
  const [sheet, setSheet] = useState<EditorSheet | null>(null);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const { draft, item } = editor;
  useLeaveOnDeletion(editor.isSaved);

  async function saveDraft() {
    setWasSubmitted(true);
    await combos.saveCombo(draft);
    notifier.showNotice({ kind: 'success', message: `${item.name} saved` });
  }

  /** A slot refers to the saved combo, so the edits are saved first. */
  async function openSlotPicker() {
    if (editor.hasEdits) await saveDraft();
    setSheet({ kind: 'slot' });
  }

  async function openEffectPicker() {
    assertSegmentCount(draft.segments.length + 1);
    setSheet({ kind: 'newSegment' });
  }

  return (
    <>
      <Screen
        title={editor.isSaved ? 'Edit combo' : 'New combo'}
        headerActions={editor.isSaved && <FavoriteButton item={item} />}
        footer={<EditorFooter item={item} onSave={() => saveDraft().then(navigation.goBack)} />}
        hasOwnScroll
      >
        <ReorderableCard
          items={draft.segments}
          getKey={({ key }) => key}
          getName={(_, index) => `segment ${index + 1}`}
          onMove={editor.moveSegment}
          renderRow={(segment) => (
            <SegmentRow
              segment={segment}
              onPress={() => setSheet({ kind: 'segment', key: segment.key })}
            />
          )}
          contentAbove={
            <>
              <NameField
                value={draft.name}
                placeholder="Name your combo"
                isLabelHidden
                wasSubmitted={wasSubmitted}
                onChangeText={editor.setName}
              />
              <Card>
                <ComboPreview item={item} />
              </Card>
            </>
          }
          cardHeader={
            <SegmentsHeader
              isEmpty={draft.segments.length === 0}
              error={wasSubmitted ? getDraftErrors(draft).segments : null}
              onAdd={() => openEffectPicker().catch(reportError)}
            />
          }
          contentBelow={
            <Card>
              <ComboActionRows
                item={item}
                onAddToSlot={() => openSlotPicker().catch(reportError)}
                onDelete={() => setSheet({ kind: 'delete' })}
              />
            </Card>
          }
        />
      </Screen>
      {sheet && <EditorSheets editor={editor} sheet={sheet} onSheetChange={setSheet} />}
      <UnsavedEditsGuard comboId={draft.id} hasEdits={editor.hasEdits} />
    </>
  );
}
