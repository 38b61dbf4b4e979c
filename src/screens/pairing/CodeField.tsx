import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { FieldError } from '../../components/controls/FieldError';
import { AppText } from '../../components/text/AppText';
import { PAIRING_CODE_LENGTH, parseCodeInput } from '../../domain/controller/pairingCode';
import { layoutStyles } from '../../theme/layoutStyles';
import { useColors } from '../../theme/ThemeContext';
import { OUTLINE_WIDTH, RADII } from '../../theme/tokens';

interface CodeFieldProps {
  label: string;
  code: string;
  error?: string | null;
  autoFocus?: boolean;
  ref?: Ref<TextInput>;
  onChange: (code: string) => void;
}

/** Six boxes under one invisible input, which takes the typing, pasting and screen reader focus. */
export function CodeField({ label, code, error, onChange, ...inputProps }: CodeFieldProps) {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const [wasTooLong, setWasTooLong] = useState(false);
  const activeIndex = isFocused ? Math.min(code.length, PAIRING_CODE_LENGTH - 1) : null;
  const idleBorderColor = error ? colors.dangerText : colors.outline;

  function changeText(text: string) {
    const digits = parseCodeInput(text);
    setWasTooLong(digits === null);
    if (digits !== null) onChange(digits);
  }

  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="label">
        {label}
      </AppText>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: PAIRING_CODE_LENGTH }, (_, index) => {
            const borderColor = index === activeIndex ? colors.ring : idleBorderColor;
            const boxColors = { borderColor, backgroundColor: colors.controlFill };
            return (
              <View key={index} style={[layoutStyles.center, styles.box, boxColors]}>
                <AppText variant="title" maxFontSizeMultiplier={1.4}>
                  {code[index]}
                </AppText>
              </View>
            );
          })}
        </View>
        <TextInput
          {...inputProps}
          aria-label={label}
          value={code}
          keyboardType="number-pad"
          // Adds a Done button to the number pad of iOS, which has no key that closes it.
          returnKeyType="done"
          autoComplete="off"
          autoCorrect={false}
          importantForAutofill="no"
          onChangeText={changeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
      </View>
      <FieldError message={error ?? (wasTooLong ? 'A code has only six digits' : null)} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  boxes: { flexDirection: 'row', gap: 6 },
  box: { flex: 1, minHeight: 56, borderWidth: OUTLINE_WIDTH, borderRadius: RADII.tile },
  input: {
    position: 'absolute',
    inset: 0,
    color: 'transparent',
    // iOS sends no touches to a view below 1% opacity, and Android offers no Paste without a caret.
    opacity: 0.02,
    // The text takes almost no width, so a tap on any box puts the caret after the last digit.
    fontSize: 1,
  },
});
