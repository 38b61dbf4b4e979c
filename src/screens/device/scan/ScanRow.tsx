import { ListRow } from '../../../components/lists/ListRow';
import { Badge } from '../../../components/text/Badge';
import type { DiscoveredController } from '../../../domain/controller/controller';
import { getSignalStrength } from '../../../domain/controller/signalStrength';
import { useStoreSelector } from '../../../hooks/useStoreValue';
import { useConnectController } from '../useConnectController';
import { SignalBars } from './SignalBars';

export function ScanRow({ controller }: { controller: DiscoveredController }) {
  const connectController = useConnectController();
  const localName = useStoreSelector(
    'controllers',
    (controllers) => controllers.find(({ id }) => id === controller.id)?.name,
  );
  const isConnected = useStoreSelector(
    'connection',
    (connection) => connection.state === 'connected' && connection.target.id === controller.id,
  );
  const { label, barCount } = getSignalStrength(controller.rssi);
  return (
    <ListRow
      title={localName ?? controller.name}
      subtitle={controller.firmware ? `${label} · Firmware ${controller.firmware}` : label}
      leading={<SignalBars barCount={barCount} />}
      trailing={isConnected ? <Badge label="Connected" color="successText" /> : undefined}
      onPress={isConnected ? undefined : () => connectController(controller)}
    />
  );
}
