import { View } from 'react-native';
import { AppText } from '../../components/text/AppText';
import { Icon } from '../../components/text/Icon';
import { layoutStyles } from '../../theme/layoutStyles';

interface VersionChangeProps {
  previousVersion: string;
  targetVersion: string;
}

export function VersionChange({ previousVersion, targetVersion }: VersionChangeProps) {
  return (
    <View
      accessible
      role="img"
      aria-label={`From version ${previousVersion} to ${targetVersion}`}
      style={[layoutStyles.wrappingRow, layoutStyles.center]}
    >
      <AppText variant="section">{previousVersion}</AppText>
      <Icon name="arrow-forward" size={16} />
      <AppText variant="section">{targetVersion}</AppText>
    </View>
  );
}
