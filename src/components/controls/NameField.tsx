import type { TextInputProps } from 'react-native';
import { MAX_NAME_LENGTH } from '../../domain/limits';
import { getNameError, getNameLength } from '../../domain/text';
import { AppText } from '../text/AppText';
import { TextField } from './TextField';

interface NameFieldProps extends TextInputProps {
  value: string;
  /** An empty name is an error only after the owner has tried to save it. */
  wasSubmitted: boolean;
  isLabelHidden?: boolean;
}

export function NameField({ wasSubmitted, ...props }: NameFieldProps) {
  const length = getNameLength(props.value);
  return (
    <TextField
      label="Name"
      autoCapitalize="words"
      error={wasSubmitted || length > 0 ? getNameError(props.value) : null}
      trailing={
        <AppText aria-hidden variant="caption" color="secondaryText">
          {`${length}/${MAX_NAME_LENGTH}`}
        </AppText>
      }
      {...props}
    />
  );
}
