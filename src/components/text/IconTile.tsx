import { View } from 'react-native';
import { layoutStyles } from '../../theme/layoutStyles';
import { useColors } from '../../theme/ThemeContext';
import { RADII, type ColorToken } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
  fill?: ColorToken;
  isRound?: boolean;
}

/** An icon on a filled square or circle. */
export function IconTile({ name, size = 36, color, fill = 'controlFill', isRound }: IconTileProps) {
  const backgroundColor = useColors()[fill];
  const borderRadius = isRound ? RADII.pill : RADII.tile;
  return (
    <View
      style={[layoutStyles.center, { width: size, height: size, borderRadius, backgroundColor }]}
    >
      <Icon name={name} size={Math.round(size * 0.54)} color={color} />
    </View>
  );
}
