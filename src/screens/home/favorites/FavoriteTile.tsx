import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../../components/controls/Touchable';
import { LightTile } from '../../../components/items/LightTile';
import { Swatch } from '../../../components/items/Swatch';
import { AppText } from '../../../components/text/AppText';
import { getRunRejectionReason } from '../../../domain/library/eligibility';
import type { LibraryItem } from '../../../domain/library/libraryItem';
import { useInstallation, useIsApplied } from '../../../hooks/selectors';
import { FIXED_COLORS, OUTLINE_WIDTH, RADII } from '../../../theme/tokens';
import { useApplyItem } from '../../shared/useApplyItem';
import { useOpenHomeSheet } from '../homeSheet';

function TileName({ name }: { name: string }) {
  return (
    <View style={styles.name}>
      <AppText variant="captionStrong" isCentered numberOfLines={2}>
        {name}
      </AppText>
    </View>
  );
}

export function FavoriteTile({ item }: { item: LibraryItem }) {
  const openSheet = useOpenHomeSheet();
  const isApplied = useIsApplied(item.id);
  const reason = getRunRejectionReason(item, useInstallation());
  const openDetail = () => openSheet({ kind: 'detail', itemId: item.id });
  const applyItem = useApplyItem(item, openDetail);

  return (
    <Touchable
      aria-label={[item.name, isApplied && 'applied', reason].filter(Boolean).join(', ')}
      accessibilityActions={[{ name: 'longpress', label: 'Open details' }]}
      onAccessibilityAction={openDetail}
      onPress={applyItem}
      onLongPress={openDetail}
    >
      <View>
        <LightTile
          light={item.light}
          dotShape="round"
          isApplied={isApplied}
          isDimmed={reason !== null}
          style={styles.tile}
        />
        {isApplied && <View style={styles.ring} />}
      </View>
      <TileName name={item.name} />
    </Touchable>
  );
}

export function AddFavoriteTile({ onPress }: { onPress: () => void }) {
  return (
    <Touchable aria-label="Add a favorite" onPress={onPress}>
      <Swatch style={styles.tile} />
      <TileName name="Add" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { aspectRatio: 1.08 },
  name: { marginTop: 6, marginHorizontal: -4 },
  ring: {
    position: 'absolute',
    inset: -4,
    borderWidth: OUTLINE_WIDTH,
    borderRadius: RADII.card,
    borderColor: FIXED_COLORS.ring,
  },
});
