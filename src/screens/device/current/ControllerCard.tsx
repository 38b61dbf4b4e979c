import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/controls/IconButton';
import { ConnectionStatus } from '../../../components/feedback/ConnectionStatus';
import { Card } from '../../../components/layout/Card';
import { Divider } from '../../../components/lists/Divider';
import { AppText } from '../../../components/text/AppText';
import { IconTile } from '../../../components/text/IconTile';
import type { Controller } from '../../../domain/controller/controller';
import { useStoreSelector } from '../../../hooks/useStoreValue';
import { layoutStyles } from '../../../theme/layoutStyles';
import { SPACING } from '../../../theme/tokens';
import { CapabilitySummary } from './CapabilitySummary';
import { ConnectionDetails } from './ConnectionDetails';
import { useSignalLabel } from './useSignalLabel';

interface ControllerCardProps {
  controller: Controller;
  onRename: () => void;
}

export function ControllerCard({ controller, onRename }: ControllerCardProps) {
  const signalLabel = useSignalLabel();
  // The connection can be an attempt on a controller that is still being added.
  const state = useStoreSelector('connection', (connection) =>
    connection.state !== 'disconnected' && connection.target.id === controller.id
      ? connection.state
      : 'disconnected',
  );
  const isConnected = state === 'connected';
  return (
    <Card>
      <View style={styles.header}>
        <IconTile
          name="bluetooth"
          size={44}
          color={isConnected ? 'onFill' : 'secondaryText'}
          fill={isConnected ? 'primary' : 'controlFill'}
          isRound
        />
        <View style={layoutStyles.fill}>
          <AppText role="heading" variant="section">
            {controller.name}
          </AppText>
          <ConnectionStatus state={state} detail={signalLabel} />
        </View>
        <IconButton
          icon="pencil"
          size={20}
          color="secondaryText"
          label="Rename"
          onPress={onRename}
        />
      </View>
      {isConnected ? (
        <CapabilitySummary capabilities={controller.capabilities} />
      ) : (
        <>
          <Divider />
          <ConnectionDetails controller={controller} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.medium,
    // Aligns the rename icon with the chevrons of the rows below.
    marginRight: -SPACING.small,
  },
});
