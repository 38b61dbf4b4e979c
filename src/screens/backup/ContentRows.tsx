import { ListRow } from '../../components/lists/ListRow';
import { RowList } from '../../components/lists/RowList';
import {
  LIST_FORMATS,
  LIST_NAMES,
  type BackupContent,
  type ListName,
} from '../../domain/backup/backupContent';
import type { ItemIndex } from '../../domain/backup/references';
import { formatCount } from '../../domain/text';
import { LIST_ICONS } from './ContentCounts';

function getRecordLabels(content: BackupContent, items: ItemIndex): Record<ListName, string[]> {
  const getName = (id: string) => items.get(id)?.name ?? '';
  return {
    combos: content.combos.map(({ id }) => getName(id)),
    customEffects: content.customEffects.map(({ id }) => getName(id)),
    adjustments: content.adjustments.map(({ effectId }) => getName(effectId)),
    favorites: content.favorites.map(({ id }) => getName(id)),
    carSlots: content.carSlots.map(({ index, ref }) => `${getName(ref.id)} for slot ${index + 1}`),
    vehicles: content.vehicles.map(({ name }) => name),
  };
}

function formatLabels(labels: readonly string[], maxCount: number): string {
  const text = labels.slice(0, maxCount).join(', ');
  return labels.length > maxCount ? `${text} and ${labels.length - maxCount} more` : text;
}

interface ContentRowsProps {
  content: BackupContent;
  items: ItemIndex;
  /** How many records a row names. By default, all of them. */
  maxLabelCount?: number;
}

/** One row for each kind of record in `content`. */
export function ContentRows({ content, items, maxLabelCount = Infinity }: ContentRowsProps) {
  const labels = getRecordLabels(content, items);
  return (
    <RowList>
      {LIST_NAMES.filter((name) => content[name].length > 0).map((name) => (
        <ListRow
          key={name}
          icon={LIST_ICONS[name]}
          title={formatCount(content[name].length, LIST_FORMATS[name].noun)}
          subtitle={formatLabels(labels[name], maxLabelCount)}
        />
      ))}
    </RowList>
  );
}
