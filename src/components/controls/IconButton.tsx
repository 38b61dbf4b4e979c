import { layoutStyles } from '../../theme/layoutStyles';
import type { ColorToken } from '../../theme/tokens';
import { Icon, type IconName } from '../text/Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  color?: ColorToken;
  size?: number;
  disabled?: boolean;
  onPress: () => void;
}

export function IconButton({ icon, label, color, size = 24, disabled, onPress }: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={layoutStyles.touchTarget}
    >
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}
