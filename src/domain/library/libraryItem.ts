import type { ComboContent } from '../combos/combo';
import { getTotalDurationSec, type ResolvedSegment } from '../combos/timeline';
import type { ColourFamily } from '../effects/colour';
import { CATEGORY_LABELS, type Effect, type EffectCategory } from '../effects/effect';
import type { Light, Overrides } from '../effects/light';
import { PATTERN_LABELS } from '../patterns/pattern';
import { formatCount, formatDuration } from '../text';

interface BaseItem {
  id: string;
  name: string;
  category: EffectCategory;
  colourFamily: ColourFamily;
  bootOnly: boolean;
  minFirmware: string;
  /** What the item's tile shows. For an effect, its light with the owner's adjustment. */
  light: Light;
}

export interface EffectItem extends BaseItem {
  kind: 'effect';
  /** The effect without its adjustment. */
  effect: Effect;
  adjustment: Overrides;
}

export interface ComboItem extends BaseItem {
  kind: 'combo';
  combo: ComboContent;
  segments: readonly ResolvedSegment[];
  /** Only damaged storage can leave a segment without its effect. */
  hasMissingEffect: boolean;
}

/** What an `EffectRef` resolves to. An item can be passed wherever its reference is expected. */
export type LibraryItem = EffectItem | ComboItem;

/** Every effect and combo by id, in library order. */
export type Catalog = ReadonlyMap<string, LibraryItem>;

export function formatItemSummary(item: LibraryItem): string {
  if (item.kind === 'effect') return PATTERN_LABELS[item.light.pattern];
  const duration = formatDuration(getTotalDurationSec(item.segments));
  return `${formatCount(item.segments.length, 'segment')} · ${duration}`;
}

export function getKindLabel(item: LibraryItem): string {
  return item.kind === 'combo' ? 'Combo' : CATEGORY_LABELS[item.category];
}

export function formatItemSubtitle(item: LibraryItem): string {
  return `${getKindLabel(item)} · ${formatItemSummary(item)}`;
}
