import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Card } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { useComboItems } from '../../hooks/selectors';
import { useStoreSelector } from '../../hooks/useStoreValue';
import { SPACING } from '../../theme/tokens';
import { ItemDetailSheet } from '../detail/ItemDetailSheet';
import { ComboRow } from '../shared/ComboRow';
import { DraftsCard } from './DraftsCard';
import { TemplatesCard } from './TemplatesCard';
import { useStartCombo } from './useStartCombo';

export function CreatorScreen() {
  const startCombo = useStartCombo();
  const items = useComboItems();
  const hasDrafts = useStoreSelector('comboDrafts', (drafts) => drafts.length > 0);
  const [openItemId, setOpenItemId] = useState<string | null>(null);

  return (
    <>
      <Screen
        title="Creator"
        footer={<Button icon="add" label="New combo" onPress={startCombo} />}
        hasOwnScroll
      >
        <FlatList
          data={items}
          windowSize={5}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <Card style={styles.comboCard}>
              <ComboRow item={item} hasDetailButton onOpenDetail={() => setOpenItemId(item.id)} />
            </Card>
          )}
          ListHeaderComponent={hasDrafts ? DraftsCard : undefined}
          ListEmptyComponent={
            <Card>
              <EmptyState
                icon="layers-outline"
                title="Create your first combo"
                message="Chain effects into a light show, and choose which zones each one lights."
              />
            </Card>
          }
          ListFooterComponent={TemplatesCard}
          contentContainerStyle={styles.content}
        />
      </Screen>
      {openItemId !== null && (
        <ItemDetailSheet itemId={openItemId} onClose={() => setOpenItemId(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.medium, padding: SPACING.screen, paddingTop: SPACING.tiny },
  comboCard: { paddingVertical: 2, paddingRight: SPACING.tiny },
});
