import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../components/controls/Touchable';
import { LightTile } from '../../components/items/LightTile';
import { Card } from '../../components/layout/Card';
import { AppText } from '../../components/text/AppText';
import { Badge } from '../../components/text/Badge';
import { getUnsupportedReason, listItemBadges } from '../../domain/library/eligibility';
import { formatItemSummary, type LibraryItem } from '../../domain/library/libraryItem';
import { useIsApplied } from '../../hooks/selectors';
import { useStoreValue } from '../../hooks/useStoreValue';
import { SPACING } from '../../theme/tokens';
import { FavoriteButton } from '../shared/FavoriteButton';

interface LibraryCardProps {
  item: LibraryItem;
  onOpen: (itemId: string) => void;
}

export const LibraryCard = memo(function LibraryCard({ item, onOpen }: LibraryCardProps) {
  const controller = useStoreValue('controller');
  const isApplied = useIsApplied(item.id);
  const reason = getUnsupportedReason(item, controller);
  const subtitle = reason ?? formatItemSummary(item);
  const badges = listItemBadges(item, controller);

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={[item.name, subtitle, ...badges, ...(isApplied ? ['applied'] : [])].join(', ')}
        onPress={() => onOpen(item.id)}
        style={styles.content}
      >
        <LightTile
          light={item.light}
          dotShape="wide"
          isApplied={isApplied}
          isDimmed={reason !== null}
          style={styles.tile}
        />
        <View style={styles.badges}>
          {badges.map((label) => (
            <Badge key={label} label={label} color="warningOnScrim" fill="scrim" />
          ))}
        </View>
        <View style={styles.text}>
          <AppText variant="label" color={reason ? 'secondaryText' : 'text'}>
            {item.name}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {subtitle}
          </AppText>
        </View>
      </Touchable>
      <View style={styles.favorite}>
        <FavoriteButton item={item} />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, margin: SPACING.medium / 2, padding: 0 },
  content: { flexGrow: 1, gap: 6, padding: SPACING.small },
  tile: { height: 84 },
  badges: { position: 'absolute', top: 13, left: 13, right: 13, alignItems: 'flex-start', gap: 2 },
  text: { marginLeft: 2, marginRight: 26 },
  favorite: { position: 'absolute', top: 94, right: 0 },
});
