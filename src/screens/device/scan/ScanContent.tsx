import { LinkButton } from '../../../components/controls/LinkButton';
import { useServices } from '../../../hooks/useServices';
import { useStoreValue } from '../../../hooks/useStoreValue';
import { ConnectionProgress } from '../ConnectionProgress';
import { BluetoothProblem } from '../problems/BluetoothProblem';
import { ConnectionProblem } from '../problems/ConnectionProblem';
import { EmptyScan } from './EmptyScan';
import { ScanResults } from './ScanResults';
import { useScanRecovery } from './useScanRecovery';

/** The pending or failed connection, unless it is the current controller's and no scan led to it. */
function useConnectionAttempt() {
  const connection = useStoreValue('connection');
  const currentController = useStoreValue('controller');
  const { controllers } = useStoreValue('scan');
  if (connection.state === 'disconnected' || connection.state === 'connected') return null;
  const isListed = controllers.some(({ id }) => id === connection.target.id);
  return isListed || connection.target.id !== currentController?.id ? connection : null;
}

export function ScanContent() {
  const { scanner } = useServices();
  const scan = useStoreValue('scan');
  const status = useStoreValue('bluetoothStatus');
  const attempt = useConnectionAttempt();
  useScanRecovery(attempt?.state === 'error' ? attempt.error : scan.error);

  if (status !== null && status !== 'ready') return <BluetoothProblem status={status} />;
  if (scan.error?.code === 'location_off') return <BluetoothProblem status="location_off" />;
  if (attempt?.state === 'error') {
    return (
      <ConnectionProblem target={attempt.target} error={attempt.error}>
        <LinkButton icon="refresh" label="Scan again" onPress={() => void scanner.startScan()} />
      </ConnectionProblem>
    );
  }
  if (attempt) return <ConnectionProgress target={attempt.target} />;
  if (scan.controllers.length > 0 && !scan.error) return <ScanResults scan={scan} />;
  return <EmptyScan scan={scan} />;
}
