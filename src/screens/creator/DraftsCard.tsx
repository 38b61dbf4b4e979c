import { Card } from '../../components/layout/Card';
import { CardHeader } from '../../components/layout/CardHeader';
import { ListRow } from '../../components/lists/ListRow';
import { RowList } from '../../components/lists/RowList';
import { getDraftTitle } from '../../domain/combos/comboDraft';
import { useStoreValue } from '../../hooks/useStoreValue';
import { useAppNavigation } from '../routes';

/** Lists the edits that were neither saved nor discarded, as when the app was closed. */
export function DraftsCard() {
  const navigation = useAppNavigation();
  const drafts = useStoreValue('comboDrafts');
  return (
    <Card>
      <CardHeader icon="create" title="Unsaved edits" />
      <RowList>
        {drafts.map((draft) => (
          <ListRow
            key={draft.id}
            icon="pencil-outline"
            title={getDraftTitle(draft)}
            subtitle="Continue editing"
            onPress={() => navigation.navigate('ComboEditor', { comboId: draft.id }, { pop: true })}
          />
        ))}
      </RowList>
    </Card>
  );
}
