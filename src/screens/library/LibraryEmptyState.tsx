import { EmptyState } from '../../components/feedback/EmptyState';
import type { LibraryFilter } from '../../domain/library/libraryFilter';
import { useAppNavigation } from '../routes';

interface LibraryEmptyStateProps {
  filter: LibraryFilter;
  onClearFilter: () => void;
}

export function LibraryEmptyState({ filter, onClearFilter }: LibraryEmptyStateProps) {
  const navigation = useAppNavigation();
  // Without a colour or a query, only the Custom tab can be empty.
  if (filter.colourFamily === null && filter.query.trim() === '') {
    return (
      <EmptyState
        icon="color-wand-outline"
        title="Make it your own"
        message="Your combos appear here, with every effect that you save as new."
        action={{ label: 'Open Creator', onPress: () => navigation.navigate('Creator') }}
      />
    );
  }
  return (
    <EmptyState
      icon="search"
      title="No effects match"
      message="Try another colour, category or name."
      action={{ label: 'Clear filter', onPress: onClearFilter }}
    />
  );
}
