import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '../../components/controls/Chip';
import { Gradient } from '../../components/items/Gradient';
import { NAMED_COLOURS } from '../../data/namedColours';
import { COLOUR_FAMILIES, type ColourFamily } from '../../domain/effects/colour';
import { useColors } from '../../theme/ThemeContext';
import { RADII, SPACING } from '../../theme/tokens';

const { Red, Orange, Yellow, Green, Cyan, Blue, Purple, White } = NAMED_COLOURS;

const FAMILY_CHIPS: Record<ColourFamily, { label: string; colours: string[] }> = {
  red: { label: 'Red', colours: [Red] },
  orange: { label: 'Orange', colours: [Orange] },
  yellow: { label: 'Yellow', colours: [Yellow] },
  green: { label: 'Green', colours: [Green] },
  cyan: { label: 'Cyan', colours: [Cyan] },
  blue: { label: 'Blue', colours: [Blue] },
  purple: { label: 'Purple', colours: [Purple] },
  white: { label: 'White', colours: [White] },
  multi: { label: 'Multi', colours: [Red, Yellow, Green, Blue] },
};

interface ColourFamilyChipsProps {
  selectedFamily: ColourFamily | null;
  onSelect: (family: ColourFamily | null) => void;
}

export function ColourFamilyChips({ selectedFamily, onSelect }: ColourFamilyChipsProps) {
  const colors = useColors();
  return (
    <View>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label="Colour family"
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        <Chip
          role="radio"
          label="All"
          isSelected={selectedFamily === null}
          onPress={() => onSelect(null)}
        />
        {COLOUR_FAMILIES.map((family) => {
          const isSelected = family === selectedFamily;
          const { label, colours } = FAMILY_CHIPS[family];
          const outline = isSelected && { borderWidth: 1.5, borderColor: colors.onFill };
          return (
            <Chip
              key={family}
              role="radio"
              label={label}
              isSelected={isSelected}
              leading={<Gradient colours={colours} style={[styles.dot, outline]} />}
              onPress={() => onSelect(isSelected ? null : family)}
            />
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    gap: SPACING.small,
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.small,
    paddingBottom: 2,
  },
  dot: { width: 13, height: 13, borderRadius: RADII.pill },
});
