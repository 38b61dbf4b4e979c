import { useState } from 'react';
import { ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native';
import { NAMED_COLOURS } from '../../data/namedColours';
import { BLACK, parseHexColour } from '../../domain/effects/colour';
import { MAX_COLOUR_COUNT } from '../../domain/limits';
import { layoutStyles } from '../../theme/layoutStyles';
import { SPACING } from '../../theme/tokens';
import { FieldError } from '../controls/FieldError';
import { IconButton } from '../controls/IconButton';
import { TextField } from '../controls/TextField';
import { AppText } from '../text/AppText';
import { ColourDot } from './ColourDot';
import { ColourSliders } from './ColourSliders';

const HEX_FIELD_WIDTH = 112;

interface ColourEditorProps {
  colours: readonly string[];
  onChange: (colours: string[]) => void;
}

export function ColourEditor({ colours, onChange }: ColourEditorProps) {
  const { fontScale } = useWindowDimensions();
  const [pressedIndex, setPressedIndex] = useState(0);
  const [hexEntry, setHexEntry] = useState<{ text: string; initialColour: string } | null>(null);
  const [error, setError] = useState<string | null>(null);
  const selectedIndex = Math.min(pressedIndex, colours.length - 1);
  const selectedColour = colours[selectedIndex] ?? BLACK;

  function selectIndex(index: number) {
    setPressedIndex(index);
    setHexEntry(null);
    setError(null);
  }

  function replaceColour(nextColour: string) {
    selectIndex(selectedIndex);
    onChange(colours.map((colour, index) => (index === selectedIndex ? nextColour : colour)));
  }

  function addColour() {
    if (colours.length === MAX_COLOUR_COUNT) {
      return setError(`An effect can have up to ${MAX_COLOUR_COUNT} colours`);
    }
    selectIndex(colours.length);
    onChange([...colours, selectedColour]);
  }

  function removeColour() {
    selectIndex(selectedIndex);
    onChange(colours.filter((_, index) => index !== selectedIndex));
  }

  /** An entry that is left unfinished must not keep the colour of its first three digits. */
  function typeHex(text: string) {
    const initialColour = hexEntry?.initialColour ?? selectedColour;
    const colour = parseHexColour(text) ?? initialColour;
    if (colour !== selectedColour) replaceColour(colour);
    setHexEntry({ text, initialColour });
  }

  function finishHex() {
    if (!hexEntry || parseHexColour(hexEntry.text)) selectIndex(selectedIndex);
    else setError('Enter a hex colour, such as #FF0040');
  }

  return (
    <View>
      <View style={styles.header}>
        <AppText variant="label">Colours</AppText>
        <View style={styles.countButtons}>
          <IconButton
            icon="remove-circle-outline"
            label="Remove colour"
            color="secondaryText"
            disabled={colours.length === 1}
            onPress={removeColour}
          />
          <IconButton
            icon="add-circle-outline"
            label="Add colour"
            color="secondaryText"
            onPress={addColour}
          />
        </View>
        <View role="radiogroup" aria-label="Colours" style={styles.dots}>
          {colours.map((colour, index) => (
            <ColourDot
              key={index}
              colour={colour}
              label={`Colour ${index + 1}`}
              size={32}
              isSelected={index === selectedIndex}
              onPress={() => selectIndex(index)}
            />
          ))}
        </View>
      </View>
      <ColourSliders colour={selectedColour} onChange={replaceColour} />
      <View style={layoutStyles.row}>
        <ScrollView
          horizontal
          role="radiogroup"
          aria-label="Swatches"
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          style={styles.swatches}
        >
          {Object.entries(NAMED_COLOURS).map(([name, colour]) => (
            <ColourDot
              key={name}
              colour={colour}
              label={name}
              size={28}
              isSelected={colour === selectedColour}
              onPress={() => replaceColour(colour)}
            />
          ))}
        </ScrollView>
        <View style={{ width: HEX_FIELD_WIDTH * Math.min(fontScale, 1.8) }}>
          <TextField
            label="Hex colour"
            isLabelHidden
            value={hexEntry?.text ?? selectedColour}
            onChangeText={typeHex}
            onBlur={finishHex}
            autoCapitalize="characters"
            autoCorrect={false}
            selectTextOnFocus
          />
        </View>
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    marginRight: -SPACING.tiny,
  },
  countButtons: { flexGrow: 1, flexDirection: 'row', marginLeft: SPACING.tiny },
  dots: { flexDirection: 'row' },
  swatches: { marginLeft: -SPACING.tiny },
});
