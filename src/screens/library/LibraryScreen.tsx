import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/controls/IconButton';
import { SearchField } from '../../components/controls/SearchField';
import { Screen } from '../../components/layout/Screen';
import type { LibraryFilter } from '../../domain/library/libraryFilter';
import { SPACING } from '../../theme/tokens';
import { ItemDetailSheet } from '../detail/ItemDetailSheet';
import { CategoryTabs } from './CategoryTabs';
import { ColourFamilyChips } from './ColourFamilyChips';
import { LibraryGrid } from './LibraryGrid';

export function LibraryScreen() {
  const [filter, setFilter] = useState<LibraryFilter>({
    category: 'official',
    colourFamily: null,
    query: '',
  });
  const [isSearching, setIsSearching] = useState(false);
  const [openItemId, setOpenItemId] = useState<string | null>(null);
  const updateFilter = (patch: Partial<LibraryFilter>) => setFilter({ ...filter, ...patch });

  function toggleSearch() {
    setIsSearching(!isSearching);
    updateFilter({ query: '' });
  }

  return (
    <>
      <Screen
        title="Library"
        hasOwnScroll
        headerActions={
          <IconButton
            icon={isSearching ? 'close' : 'search'}
            label={isSearching ? 'Close search' : 'Search'}
            onPress={toggleSearch}
          />
        }
      >
        {isSearching ? (
          <View style={styles.search}>
            <SearchField
              label="Search all effects"
              query={filter.query}
              autoFocus
              onChange={(query) => updateFilter({ query })}
            />
          </View>
        ) : (
          <CategoryTabs
            selectedCategory={filter.category}
            onSelect={(category) => updateFilter({ category })}
          />
        )}
        <ColourFamilyChips
          selectedFamily={filter.colourFamily}
          onSelect={(colourFamily) => updateFilter({ colourFamily })}
        />
        <LibraryGrid
          filter={filter}
          onClearFilter={() => updateFilter({ colourFamily: null, query: '' })}
          onOpenItem={setOpenItemId}
        />
      </Screen>
      {openItemId !== null && (
        <ItemDetailSheet itemId={openItemId} onClose={() => setOpenItemId(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: SPACING.screen } });
