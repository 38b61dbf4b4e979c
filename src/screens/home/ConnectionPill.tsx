import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../components/controls/Touchable';
import { CONNECTION_STATUSES, ConnectionStatus } from '../../components/feedback/ConnectionStatus';
import { useAnnouncement } from '../../components/feedback/useAnnouncement';
import { AppText } from '../../components/text/AppText';
import { Icon } from '../../components/text/Icon';
import { IconTile } from '../../components/text/IconTile';
import { useConnectionState } from '../../hooks/selectors';
import { useServices } from '../../hooks/useServices';
import { useStoreSelector } from '../../hooks/useStoreValue';
import { layoutStyles } from '../../theme/layoutStyles';
import { useColors } from '../../theme/ThemeContext';
import { MIN_TOUCH_SIZE, OUTLINE_WIDTH, RADII, SPACING } from '../../theme/tokens';
import { useOpenScreen } from './useOpenScreen';

function PowerSwitch({ isConnected }: { isConnected: boolean }) {
  const { lighting, reportError } = useServices();
  const isOn = useStoreSelector('lights', (lights) => lights?.on === true) && isConnected;
  return (
    <Touchable
      role="switch"
      aria-label="Lights"
      aria-checked={isOn}
      disabled={!isConnected}
      onPress={() => lighting.setPower(!isOn).catch(reportError)}
    >
      <IconTile
        name="power"
        size={MIN_TOUCH_SIZE}
        fill={isOn ? 'powerOn' : 'controlFill'}
        color={isOn ? 'onFill' : 'text'}
        isRound
      />
    </Touchable>
  );
}

export function ConnectionPill() {
  const colors = useColors();
  const openScreen = useOpenScreen();
  const state = useConnectionState();
  const targetName = useStoreSelector('connection', (connection) =>
    'target' in connection ? connection.target.name : undefined,
  );
  const controllerName = useStoreSelector('controller', (controller) => controller?.name);
  const name = targetName ?? controllerName ?? 'No controller';
  const label = `${name}, ${CONNECTION_STATUSES[state].label}`;
  useAnnouncement(label);

  return (
    <View style={[styles.pill, { backgroundColor: colors.card, borderColor: colors.outline }]}>
      <PowerSwitch isConnected={state === 'connected'} />
      <Touchable
        aria-label={label}
        onPress={() => openScreen('Device')}
        style={[layoutStyles.row, styles.device]}
      >
        <View style={layoutStyles.fill}>
          <AppText variant="button" numberOfLines={1}>
            {name}
          </AppText>
          <ConnectionStatus state={state} />
        </View>
        <Icon name="chevron-forward" color="secondaryText" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.tiny,
    borderWidth: OUTLINE_WIDTH,
    borderRadius: RADII.pill,
  },
  device: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: SPACING.medium,
    paddingRight: SPACING.small,
  },
});
