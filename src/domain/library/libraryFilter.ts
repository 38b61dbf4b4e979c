import type { ColourFamily } from '../effects/colour';
import type { EffectCategory } from '../effects/effect';
import { PATTERN_LABELS } from '../patterns/pattern';
import { matchesQuery } from '../text';
import type { Catalog, LibraryItem } from './libraryItem';

export interface LibraryFilter {
  category: EffectCategory;
  colourFamily: ColourFamily | null;
  /** A non-blank query searches every category. */
  query: string;
}

export function matchesItemQuery(item: LibraryItem, query: string): boolean {
  const kindLabel = item.kind === 'combo' ? 'Combo' : PATTERN_LABELS[item.light.pattern];
  return matchesQuery(`${item.name} ${kindLabel} ${item.colourFamily}`, query);
}

export function filterCatalog(catalog: Catalog, filter: LibraryFilter): LibraryItem[] {
  const isSearch = filter.query.trim() !== '';
  return [...catalog.values()].filter(
    (item) =>
      (filter.colourFamily === null || item.colourFamily === filter.colourFamily) &&
      (isSearch ? matchesItemQuery(item, filter.query) : item.category === filter.category),
  );
}
