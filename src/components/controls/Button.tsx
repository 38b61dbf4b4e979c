import { ActivityIndicator, StyleSheet } from 'react-native';
import { layoutStyles } from '../../theme/layoutStyles';
import { useColors } from '../../theme/ThemeContext';
import { MIN_TOUCH_SIZE, OUTLINE_WIDTH, RADII, SPACING, type ColorToken } from '../../theme/tokens';
import { AppText } from '../text/AppText';
import { Icon, type IconName } from '../text/Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: 'primary', border: 'primary', text: 'onFill' },
  secondary: { fill: 'controlFill', border: 'outline', text: 'text' },
  danger: { fill: 'danger', border: 'danger', text: 'onFill' },
  secondaryDanger: { fill: 'controlFill', border: 'outline', text: 'dangerText' },
  pill: { fill: 'card', border: 'outline', text: 'text' },
} satisfies Record<string, Record<string, ColorToken>>;

export interface ButtonProps {
  label: string;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  onPress: () => void;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  disabled,
  isBusy,
  onPress,
}: ButtonProps) {
  const colors = useColors();
  const { fill, border, text } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={isBusy ? undefined : onPress}
      style={[
        layoutStyles.row,
        styles.button,
        variant === 'pill' && styles.pill,
        { backgroundColor: colors[fill], borderColor: colors[border] },
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[text]} />}
      {icon && !isBusy && <Icon name={icon} color={text} />}
      <AppText
        variant={variant === 'pill' ? 'label' : 'button'}
        color={text}
        isCentered
        style={layoutStyles.shrink}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    justifyContent: 'center',
    padding: SPACING.small,
    borderWidth: OUTLINE_WIDTH,
    borderRadius: RADII.card,
  },
  pill: {
    paddingHorizontal: SPACING.medium,
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: RADII.pill,
    gap: 6,
  },
});
