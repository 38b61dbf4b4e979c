import { View } from 'react-native';
import { layoutStyles } from '../../theme/layoutStyles';
import { useAnnouncement } from '../feedback/useAnnouncement';
import { AppText } from '../text/AppText';
import { Icon } from '../text/Icon';

/** Stands beside its field. Renders nothing without a `message`. */
export function FieldError({ message }: { message: string | null | undefined }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View style={layoutStyles.row}>
      <Icon name="alert-circle" size={16} color="dangerText" />
      <AppText role="alert" variant="captionStrong" color="dangerText" style={layoutStyles.shrink}>
        {message}
      </AppText>
    </View>
  );
}
