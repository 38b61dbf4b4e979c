import { View } from 'react-native';
import { Chip } from '../../src/components/controls/Chip';
import { AppText } from '../../src/components/text/AppText';
import { layoutStyles } from '../../src/theme/layoutStyles';

interface OptionChipsProps<T extends string> {
  label: string;
  options: readonly T[];
  selectedOption: T;
  onSelect: (option: T) => void;
}

export function OptionChips<T extends string>({
  label,
  options,
  selectedOption,
  onSelect,
}: OptionChipsProps<T>) {
  return (
    <View role="radiogroup" aria-label={label}>
      <AppText variant="captionStrong" color="secondaryText">
        {label}
      </AppText>
      <View style={[layoutStyles.wrappingRow, { rowGap: 0 }]}>
        {options.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={option}
            isSelected={option === selectedOption}
            onPress={() => onSelect(option)}
          />
        ))}
      </View>
    </View>
  );
}
