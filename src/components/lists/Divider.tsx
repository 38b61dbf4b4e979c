import { View } from 'react-native';
import { useColors } from '../../theme/ThemeContext';

export function Divider() {
  return <View style={{ height: 1, backgroundColor: useColors().divider }} />;
}
