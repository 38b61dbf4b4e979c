import { LinkButton } from '../../components/controls/LinkButton';
import { Banner } from '../../components/feedback/Banner';
import { LINK_ERROR_MESSAGES } from '../../domain/errors/linkErrors';
import { useServices } from '../../hooks/useServices';
import { useStoreValue } from '../../hooks/useStoreValue';
import { useTask } from '../../hooks/useTask';
import { BluetoothProblem } from '../device/problems/BluetoothProblem';
import { HelpLink } from '../shared/HelpLink';

export function BluetoothState() {
  const { bluetooth } = useServices();
  const { runTask } = useTask();
  const status = useStoreValue('bluetoothStatus');

  // Only scanning needs location services.
  if (status === 'ready' || status === 'location_off') {
    return <Banner tone="success" title="Bluetooth is on and allowed" />;
  }
  if (status === null) {
    return (
      <Banner tone="warning" title={LINK_ERROR_MESSAGES.permission_denied}>
        <LinkButton label="Allow Bluetooth" onPress={() => runTask(bluetooth.requestAccess)} />
        <HelpLink articleId="cannot-connect" />
      </Banner>
    );
  }
  return <BluetoothProblem status={status} />;
}
