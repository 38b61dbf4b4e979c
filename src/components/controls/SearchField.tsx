import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { Icon } from '../text/Icon';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  label: string;
  query: string;
  autoFocus?: boolean;
  onChange: (query: string) => void;
}

export function SearchField({ label, query, autoFocus, onChange }: SearchFieldProps) {
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      value={query}
      onChangeText={onChange}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon name="search" color="secondaryText" />}
      trailing={
        query !== '' && (
          <View style={styles.clear}>
            <IconButton
              icon="close-circle"
              label="Clear search"
              size={20}
              color="secondaryText"
              onPress={() => onChange('')}
            />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({ clear: { marginRight: -SPACING.medium } });
