import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../components/controls/Touchable';
import { AppText } from '../../components/text/AppText';
import { IconTile } from '../../components/text/IconTile';
import type { Settings } from '../../domain/settings';
import { useColors } from '../../theme/ThemeContext';
import {
  DARK_COLORS,
  LIGHT_COLORS,
  OUTLINE_WIDTH,
  RADII,
  SPACING,
  type ThemeColors,
} from '../../theme/tokens';

type Theme = Settings['theme'];

const THEME_OPTIONS: { theme: Theme; label: string; palettes: ThemeColors[] }[] = [
  { theme: 'system', label: 'System', palettes: [LIGHT_COLORS, DARK_COLORS] },
  { theme: 'dark', label: 'Dark', palettes: [DARK_COLORS] },
  { theme: 'light', label: 'Light', palettes: [LIGHT_COLORS] },
];

function PaletteSample({ palette }: { palette: ThemeColors }) {
  return (
    <View style={[styles.sample, { backgroundColor: palette.background }]}>
      <View style={[styles.line, { width: '50%', backgroundColor: palette.text }]} />
      <View style={[styles.line, { width: '80%', backgroundColor: palette.sliderTrack }]} />
      <View style={[styles.button, { backgroundColor: palette.ring }]} />
    </View>
  );
}

interface ThemePickerProps {
  value: Theme;
  onChange: (theme: Theme) => void;
}

export function ThemePicker({ value, onChange }: ThemePickerProps) {
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label="Theme" style={styles.options}>
      {THEME_OPTIONS.map(({ theme, label, palettes }) => (
        <Touchable
          key={theme}
          role="radio"
          aria-label={label}
          aria-checked={theme === value}
          onPress={() => onChange(theme)}
          style={styles.option}
        >
          <View
            style={[styles.frame, { borderColor: theme === value ? colors.ring : colors.outline }]}
          >
            {palettes.map((palette) => (
              <PaletteSample key={palette.background} palette={palette} />
            ))}
          </View>
          <AppText
            variant="label"
            color={theme === value ? 'accentText' : 'text'}
            maxFontSizeMultiplier={1.4}
            isCentered
          >
            {label}
          </AppText>
          {theme === value && (
            <View style={styles.check}>
              <IconTile name="checkmark" size={22} color="onFill" fill="primary" isRound />
            </View>
          )}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', gap: SPACING.medium },
  option: { flex: 1, gap: 6 },
  frame: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderWidth: OUTLINE_WIDTH,
    borderRadius: RADII.card,
  },
  sample: { flex: 1, gap: 5, padding: 10 },
  line: { height: 5, borderRadius: RADII.pill },
  button: { height: 12, marginTop: 6, borderRadius: 4 },
  check: { position: 'absolute', top: -6, right: -6 },
});
