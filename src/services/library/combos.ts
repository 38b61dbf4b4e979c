import type { ComboContent } from '../../domain/combos/combo';
import {
  assertSegmentCount,
  createComboDraft,
  getDraftErrors,
  getSavedSegments,
  hasUnsavedEdits,
  type ComboDraft,
} from '../../domain/combos/comboDraft';
import { AppError, throwIfRejected } from '../../domain/errors/appError';
import { createId } from '../../domain/ids';
import { MAX_COMBO_COUNT } from '../../domain/limits';
import { upsertRecord } from '../../domain/lists';
import { createCopyName } from '../../domain/text';
import type { ServiceContext } from '../serviceContext';

export function createCombos({ stores }: ServiceContext) {
  function findCombo(comboId: string) {
    return stores.combos.getState().find(({ id }) => id === comboId);
  }

  function findDraft(comboId: string) {
    return stores.comboDrafts.getState().find(({ id }) => id === comboId);
  }

  function assertCanAddCombo(): void {
    const count = stores.combos.getState().length;
    if (count >= MAX_COMBO_COUNT) {
      throw new AppError('combo_limit', `Combo count=${count} is at the limit`);
    }
  }

  function discardDraft(comboId: string): void {
    stores.comboDrafts.update((drafts) => drafts.filter(({ id }) => id !== comboId));
  }

  /** A draft is stored only while it differs from the saved combo. */
  function editDraft(comboId: string, getNextDraft: (draft: ComboDraft) => ComboDraft): void {
    const savedCombo = findCombo(comboId);
    const draft = getNextDraft(findDraft(comboId) ?? createComboDraft(comboId, savedCombo));
    assertSegmentCount(draft.segments.length);
    if (!hasUnsavedEdits(draft, savedCombo)) return discardDraft(comboId);
    stores.comboDrafts.update((drafts) => upsertRecord(drafts, draft));
  }

  async function saveCombo(draft: ComboDraft): Promise<void> {
    const errors = getDraftErrors(draft);
    throwIfRejected(errors.name ?? errors.segments, `Save of comboId=${draft.id}`);
    const savedCombo = findCombo(draft.id);
    if (!savedCombo) assertCanAddCombo();
    const updatedAt = new Date().toISOString();
    const combo = {
      id: draft.id,
      name: draft.name.trim(),
      segments: getSavedSegments(draft),
      createdAt: savedCombo?.createdAt ?? updatedAt,
      updatedAt,
    };
    await stores.combos.save((combos) => upsertRecord(combos, combo));
    discardDraft(draft.id);
  }

  return {
    /** Returns the id under which the editor finds the new combo, empty or from `template`. */
    startCombo(template?: Omit<ComboContent, 'id'>): string {
      assertCanAddCombo();
      const comboId = createId('combo');
      if (template) editDraft(comboId, () => createComboDraft(comboId, template));
      return comboId;
    },

    /** Resolves with the name of the copy. */
    async duplicateCombo({ name, segments }: ComboContent): Promise<string> {
      const existingNames = stores.combos.getState().map((combo) => combo.name);
      const copyName = createCopyName(name, existingNames);
      await saveCombo(createComboDraft(createId('combo'), { name: copyName, segments }));
      return copyName;
    },

    hasDraft: (comboId: string) => findDraft(comboId) !== undefined,
    editDraft,
    discardDraft,
    saveCombo,
  };
}
