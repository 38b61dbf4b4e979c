import { StyleSheet, View } from 'react-native';
import { clampToRange, parseInteger, type IntegerRange } from '../../domain/limits';
import { layoutStyles } from '../../theme/layoutStyles';
import { AppText } from '../text/AppText';
import { IconTile } from '../text/IconTile';
import { FieldError } from './FieldError';
import { TextField } from './TextField';
import { Touchable } from './Touchable';

interface NumberFieldProps {
  label: string;
  /** The text as typed. `parseInteger` gives its value. */
  text: string;
  range: IntegerRange;
  unit: string;
  onChangeText: (text: string) => void;
}

/** A whole number that can be typed or stepped. It shows its own range error. */
export function NumberField({ label, text, range, unit, onChangeText }: NumberFieldProps) {
  const value = parseInteger(text, range);

  function renderStepButton(step: 1 | -1) {
    const nextValue = clampToRange((Number.parseInt(text, 10) || 0) + step, range);
    return (
      <Touchable
        aria-label={`${step === 1 ? 'Increase' : 'Decrease'} ${label}`}
        disabled={nextValue === value}
        onPress={() => onChangeText(String(nextValue))}
      >
        <IconTile name={step === 1 ? 'add' : 'remove'} size={48} />
      </Touchable>
    );
  }

  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="label">
        {label}
      </AppText>
      <View style={layoutStyles.row}>
        {renderStepButton(-1)}
        <View style={layoutStyles.fill}>
          <TextField
            label={label}
            isLabelHidden
            value={text}
            onChangeText={onChangeText}
            inputMode="numeric"
            selectTextOnFocus
            trailing={<AppText color="secondaryText">{unit}</AppText>}
          />
        </View>
        {renderStepButton(1)}
      </View>
      <FieldError
        message={value === null ? `Enter a whole number from ${range.min} to ${range.max}` : null}
      />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
