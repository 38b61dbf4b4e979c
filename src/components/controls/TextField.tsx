import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { layoutStyles } from '../../theme/layoutStyles';
import { useColors } from '../../theme/ThemeContext';
import {
  FONT_FAMILIES,
  MAX_FONT_SCALE,
  MIN_TOUCH_SIZE,
  OUTLINE_WIDTH,
  RADII,
  SPACING,
} from '../../theme/tokens';
import { AppText } from '../text/AppText';
import { FieldError } from './FieldError';

interface TextFieldProps extends TextInputProps {
  label: string;
  /** For a field whose purpose its surroundings show. Screen readers still get the label. */
  isLabelHidden?: boolean;
  error?: string | null;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden,
  error,
  leading,
  trailing,
  ...inputProps
}: TextFieldProps) {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.ring : colors.outline;
  const borderColor = error ? colors.dangerText : validBorderColor;
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="label">
          {label}
        </AppText>
      )}
      <View style={[layoutStyles.row, styles.frame, { borderColor, backgroundColor: colors.card }]}>
        {leading}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.secondaryText}
          returnKeyType="done"
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[styles.input, { color: colors.text }, inputProps.style]}
        />
        {trailing}
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  frame: {
    paddingHorizontal: SPACING.medium,
    borderWidth: OUTLINE_WIDTH,
    borderRadius: RADII.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    fontFamily: FONT_FAMILIES.semiBold,
    fontSize: 15,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
