import { Touchable } from '../../components/controls/Touchable';
import { playHaptic } from '../../components/feedback/playHaptic';
import { Icon } from '../../components/text/Icon';
import type { LibraryItem } from '../../domain/library/libraryItem';
import { useIsFavorite } from '../../hooks/selectors';
import { useServices } from '../../hooks/useServices';
import { layoutStyles } from '../../theme/layoutStyles';

interface FavoriteButtonProps {
  item: LibraryItem;
  onAdd?: () => void;
}

export function FavoriteButton({ item, onAdd }: FavoriteButtonProps) {
  const { favorites } = useServices();
  const isFavorite = useIsFavorite(item.id);

  function toggleFavorite() {
    playHaptic();
    if (isFavorite) return favorites.removeFavorite(item);
    favorites.addFavorite(item);
    onAdd?.();
  }

  return (
    <Touchable
      role="checkbox"
      aria-label={`Favorite ${item.name}`}
      aria-checked={isFavorite}
      onPress={toggleFavorite}
      style={layoutStyles.touchTarget}
    >
      <Icon
        name={isFavorite ? 'heart' : 'heart-outline'}
        size={22}
        color={isFavorite ? 'favorite' : 'secondaryText'}
      />
    </Touchable>
  );
}
