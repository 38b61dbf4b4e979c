import { StyleSheet, View } from 'react-native';
import { LinkButton } from '../../components/controls/LinkButton';
import { AppText } from '../../components/text/AppText';
import { useIsConnected } from '../../hooks/selectors';
import { useAppNavigation } from '../routes';

interface RunHintProps {
  rejectionReason: string | null;
  /** Lets a sheet close itself before Device opens. */
  onNavigate?: () => void;
}

/** Says, above a footer's buttons, why the item cannot run on the car now. */
export function RunHint({ rejectionReason, onNavigate }: RunHintProps) {
  const navigation = useAppNavigation();
  const isConnected = useIsConnected();

  function openDevice() {
    onNavigate?.();
    navigation.navigate('Device');
  }

  if (rejectionReason) {
    return (
      <AppText variant="captionStrong" color="warningText" isCentered>
        {rejectionReason}
      </AppText>
    );
  }
  if (isConnected) return null;
  return (
    <View style={styles.link}>
      <LinkButton icon="bluetooth" label="Connect controller" onPress={openDevice} />
    </View>
  );
}

const styles = StyleSheet.create({ link: { marginTop: -12, marginBottom: -8 } });
