import { ScrollView, StyleSheet, View } from 'react-native';
import { Touchable } from '../../components/controls/Touchable';
import { AppText } from '../../components/text/AppText';
import {
  CATEGORY_LABELS,
  EFFECT_CATEGORIES,
  type EffectCategory,
} from '../../domain/effects/effect';
import { layoutStyles } from '../../theme/layoutStyles';
import { useColors } from '../../theme/ThemeContext';
import { RADII, SPACING } from '../../theme/tokens';

interface CategoryTabsProps {
  selectedCategory: EffectCategory;
  onSelect: (category: EffectCategory) => void;
}

export function CategoryTabs({ selectedCategory, onSelect }: CategoryTabsProps) {
  const colors = useColors();
  return (
    <View>
      <View style={[styles.baseline, { backgroundColor: colors.divider }]} />
      <ScrollView
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tabs}
      >
        {EFFECT_CATEGORIES.map((category) => {
          const isSelected = category === selectedCategory;
          return (
            <Touchable
              key={category}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onSelect(category)}
              style={layoutStyles.touchTarget}
            >
              <AppText variant="label" color={isSelected ? 'text' : 'secondaryText'}>
                {CATEGORY_LABELS[category]}
              </AppText>
              {isSelected && <View style={[styles.indicator, { backgroundColor: colors.ring }]} />}
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: SPACING.medium,
    minHeight: 48,
    paddingHorizontal: SPACING.screen,
  },
  baseline: {
    position: 'absolute',
    right: SPACING.screen,
    bottom: 0,
    left: SPACING.screen,
    height: 2,
  },
  indicator: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    height: 3,
    borderRadius: RADII.pill,
  },
});
