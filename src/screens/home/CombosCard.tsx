import { LinkButton } from '../../components/controls/LinkButton';
import { Swatch } from '../../components/items/Swatch';
import { Card } from '../../components/layout/Card';
import { CardHeader } from '../../components/layout/CardHeader';
import { ListRow } from '../../components/lists/ListRow';
import { RowList } from '../../components/lists/RowList';
import { useComboItems } from '../../hooks/selectors';
import { ComboRow } from '../shared/ComboRow';
import { useOpenHomeSheet } from './homeSheet';
import { useOpenScreen } from './useOpenScreen';

const MAX_ROW_COUNT = 3;

export function CombosCard() {
  const openScreen = useOpenScreen();
  const openSheet = useOpenHomeSheet();
  const items = useComboItems().slice(0, MAX_ROW_COUNT);
  const openCreator = () => openScreen('Creator');

  return (
    <Card>
      <CardHeader icon="layers" title="Combos">
        <LinkButton label="Creator" hasChevron onPress={openCreator} />
      </CardHeader>
      <RowList>
        {items.map((item) => (
          <ComboRow
            key={item.id}
            item={item}
            onOpenDetail={() => openSheet({ kind: 'detail', itemId: item.id })}
          />
        ))}
        {items.length === 0 && (
          <ListRow
            title="Build a light show"
            subtitle="Chain effects, zone by zone"
            leading={<Swatch />}
            trailing={null}
            onPress={openCreator}
          />
        )}
      </RowList>
    </Card>
  );
}
