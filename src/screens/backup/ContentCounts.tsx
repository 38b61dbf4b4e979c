import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { AppText } from '../../components/text/AppText';
import { Icon, type IconName } from '../../components/text/Icon';
import {
  LIST_FORMATS,
  LIST_NAMES,
  type BackupContent,
  type ListName,
} from '../../domain/backup/backupContent';
import { formatCount } from '../../domain/text';
import { layoutStyles } from '../../theme/layoutStyles';
import { useColors } from '../../theme/ThemeContext';
import { RADII, SPACING } from '../../theme/tokens';

export const LIST_ICONS: Record<ListName, IconName> = {
  combos: 'layers-outline',
  customEffects: 'color-palette-outline',
  adjustments: 'options-outline',
  favorites: 'heart-outline',
  carSlots: 'grid-outline',
  vehicles: 'car-sport-outline',
};
const MIN_CELL_WIDTH = 150;

export function ContentCounts({ content }: { content: BackupContent }) {
  const backgroundColor = useColors().controlFill;
  const flexBasis = MIN_CELL_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={[styles.panel, { backgroundColor }]}>
      <View style={styles.grid}>
        {LIST_NAMES.map((name) => (
          <View key={name} style={[layoutStyles.row, styles.cell, { flexBasis }]}>
            <Icon name={LIST_ICONS[name]} size={18} color="accentText" />
            <AppText variant="label" style={layoutStyles.shrink}>
              {formatCount(content[name].length, LIST_FORMATS[name].noun)}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { padding: SPACING.medium, borderRadius: RADII.tile },
  // No padding here: Yoga includes it in the base of a cell's percentage `minWidth`.
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.medium },
  cell: { flexGrow: 1, flexShrink: 1, minWidth: '50%' },
});
