import { StyleSheet } from 'react-native';
import { layoutStyles } from '../../theme/layoutStyles';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../text/AppText';
import { Icon, type IconName } from '../text/Icon';
import { Touchable } from './Touchable';

interface LinkButtonProps {
  label: string;
  icon?: IconName;
  hasChevron?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function LinkButton({ label, icon, hasChevron, disabled, onPress }: LinkButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[layoutStyles.touchTarget, styles.link]}
    >
      {icon && <Icon name={icon} size={18} color="accentText" />}
      <AppText variant="label" color="accentText" style={layoutStyles.shrink}>
        {label}
      </AppText>
      {hasChevron && <Icon name="chevron-forward" size={16} color="accentText" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', gap: SPACING.tiny, maxWidth: '100%' },
});
