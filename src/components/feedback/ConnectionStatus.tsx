import { StyleSheet, View } from 'react-native';
import type { ConnectionState } from '../../domain/controller/connection';
import { layoutStyles } from '../../theme/layoutStyles';
import { useColors } from '../../theme/ThemeContext';
import { RADII, type ColorToken } from '../../theme/tokens';
import { AppText } from '../text/AppText';

export const CONNECTION_STATUSES: Record<ConnectionState, { label: string; color: ColorToken }> = {
  disconnected: { label: 'Disconnected', color: 'switchOff' },
  scanning: { label: 'Scanning', color: 'accentText' },
  connecting: { label: 'Connecting', color: 'warningText' },
  authenticating: { label: 'Connecting', color: 'warningText' },
  connected: { label: 'Connected', color: 'successText' },
  error: { label: 'Error', color: 'dangerText' },
};

interface ConnectionStatusProps {
  state: ConnectionState;
  detail?: string;
}

export function ConnectionStatus({ state, detail }: ConnectionStatusProps) {
  const colors = useColors();
  const { label, color } = CONNECTION_STATUSES[state];
  return (
    <View style={styles.status}>
      <View style={[styles.dot, { backgroundColor: colors[color] }]} />
      <AppText variant="caption" color="secondaryText" style={layoutStyles.shrink}>
        {detail ? `${label} · ${detail}` : label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  dot: { width: 8, height: 8, borderRadius: RADII.pill },
});
