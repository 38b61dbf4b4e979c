import { z } from 'zod';
import { AppError } from '../errors/appError';
import { MAX_SEGMENT_COUNT } from '../limits';
import { idSchema } from '../schemas';
import { getNameError } from '../text';
import { segmentSchema, type ComboContent, type Segment } from './combo';

/** `key` identifies a row while the owner reorders the list. A saved segment has none. */
const draftSegmentSchema = segmentSchema.extend({ key: z.string() });
export type DraftSegment = z.infer<typeof draftSegmentSchema>;

export const comboDraftSchema = z.object({
  id: idSchema,
  name: z.string(),
  segments: z.array(draftSegmentSchema).max(MAX_SEGMENT_COUNT),
});

/** The editor's unsaved copy of a combo. Its name and segment count may still be invalid. */
export type ComboDraft = z.infer<typeof comboDraftSchema>;

export function createComboDraft(id: string, source?: Omit<ComboContent, 'id'>): ComboDraft {
  const { name = '', segments = [] } = source ?? {};
  return {
    id,
    name,
    segments: segments.map((segment, index) => ({ ...segment, key: `${index}` })),
  };
}

/** Parsing drops each `key` and gives the fields a fixed order. */
export function getSavedSegments({ segments }: ComboContent): Segment[] {
  return segments.map((segment) => segmentSchema.parse(segment));
}

export function hasUnsavedEdits(draft: ComboDraft, savedCombo: ComboContent | undefined): boolean {
  const baseline = savedCombo ?? createComboDraft(draft.id);
  return (
    draft.name !== baseline.name ||
    JSON.stringify(getSavedSegments(draft)) !== JSON.stringify(getSavedSegments(baseline))
  );
}

export function getDraftErrors(draft: ComboDraft): Record<'name' | 'segments', string | null> {
  return {
    name: getNameError(draft.name),
    segments: draft.segments.length === 0 ? 'Add at least one segment' : null,
  };
}

export function assertSegmentCount(segmentCount: number): void {
  if (segmentCount > MAX_SEGMENT_COUNT) {
    throw new AppError(
      'segment_limit',
      `segmentCount=${segmentCount} is above ${MAX_SEGMENT_COUNT}`,
    );
  }
}

export function getDraftTitle(draft: ComboContent): string {
  return draft.name.trim() || 'New combo';
}
