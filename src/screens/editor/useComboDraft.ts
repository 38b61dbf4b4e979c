import { useMemo } from 'react';
import { createComboDraft, getDraftTitle, type DraftSegment } from '../../domain/combos/comboDraft';
import { createId } from '../../domain/ids';
import { createComboItem } from '../../domain/library/comboItem';
import { insertItem, moveItem } from '../../domain/lists';
import { useServices } from '../../hooks/useServices';
import { useStoreSelector, useStoreValue } from '../../hooks/useStoreValue';
import { useAppNavigation } from '../routes';

/** The combo in the editor. Every edit goes to the stored draft, so it survives the process. */
export function useComboDraft(comboId: string) {
  const { combos, notifier, reportError } = useServices();
  const navigation = useAppNavigation();
  const catalog = useStoreValue('catalog');
  const savedCombo = useStoreSelector('combos', (all) => all.find(({ id }) => id === comboId));
  const storedDraft = useStoreSelector('comboDrafts', (all) =>
    all.find(({ id }) => id === comboId),
  );
  const draft = storedDraft ?? createComboDraft(comboId, savedCombo);

  // Resolved without the name, so that typing it does not redraw the preview and the timeline.
  const { segments: draftSegments } = draft;
  const unnamedItem = useMemo(
    () => createComboItem({ id: comboId, name: '', segments: draftSegments }, catalog),
    [catalog, comboId, draftSegments],
  );

  function editSegments(getNextSegments: (segments: DraftSegment[]) => DraftSegment[]) {
    try {
      combos.editDraft(comboId, (current) => ({
        ...current,
        segments: getNextSegments(current.segments),
      }));
    } catch (error) {
      reportError(error);
    }
  }

  /** Returns the key of the new row. */
  function insertSegment(index: number, segment: Omit<DraftSegment, 'key'>): string {
    const key = createId('segment');
    editSegments((segments) => insertItem(segments, index, { ...segment, key }));
    return key;
  }

  return {
    draft,
    item: { ...unnamedItem, name: getDraftTitle(draft) },
    isSaved: savedCombo !== undefined,
    hasEdits: storedDraft !== undefined,
    insertSegment,
    setName: (name: string) => combos.editDraft(comboId, (current) => ({ ...current, name })),
    moveSegment: (fromIndex: number, toIndex: number) =>
      editSegments((segments) => moveItem(segments, fromIndex, toIndex)),
    replaceSegment: (segment: DraftSegment) =>
      editSegments((segments) =>
        segments.map((current) => (current.key === segment.key ? segment : current)),
      ),
    removeSegment(index: number, segment: DraftSegment) {
      editSegments((segments) => segments.filter(({ key }) => key !== segment.key));
      // The toast outlasts the editor, whose draft is then saved or discarded.
      const restoreSegment = () => navigation.isFocused() && insertSegment(index, segment);
      const action = { label: 'Undo', onPress: restoreSegment };
      notifier.showNotice({ kind: 'info', message: 'Segment removed', action });
    },
  };
}

export type ComboDraftEditor = ReturnType<typeof useComboDraft>;
