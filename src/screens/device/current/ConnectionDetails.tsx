import { Button } from '../../../components/controls/Button';
import { LinkButton } from '../../../components/controls/LinkButton';
import { AppText } from '../../../components/text/AppText';
import type { Controller } from '../../../domain/controller/controller';
import { useStoreValue } from '../../../hooks/useStoreValue';
import { ConnectionProgress } from '../ConnectionProgress';
import { BluetoothProblem } from '../problems/BluetoothProblem';
import { ConnectionProblem } from '../problems/ConnectionProblem';
import { isSettingError } from '../problems/isSettingError';
import { useConnectController } from '../useConnectController';

/** Why the current controller is not connected, with the action that changes it. */
export function ConnectionDetails({ controller }: { controller: Controller }) {
  const connectController = useConnectController();
  const connection = useStoreValue('connection');
  const status = useStoreValue('bluetoothStatus');
  const { shouldReconnect } = useStoreValue('lastController');

  // Only scanning needs location services.
  if (status !== null && status !== 'ready' && status !== 'location_off') {
    return <BluetoothProblem status={status} />;
  }
  if (connection.state === 'connecting' || connection.state === 'authenticating') {
    return <ConnectionProgress target={connection.target} />;
  }
  if (connection.state === 'error' && !isSettingError(connection.error)) {
    return (
      <ConnectionProblem target={connection.target} error={connection.error}>
        {connection.target.id !== controller.id && (
          <LinkButton
            label={`Use ${controller.name}`}
            onPress={() => connectController(controller)}
          />
        )}
      </ConnectionProblem>
    );
  }
  return (
    <>
      <AppText color="secondaryText">
        {shouldReconnect
          ? 'Prowlight connects by itself when the controller has power and is nearby.'
          : 'Prowlight won’t reconnect until you ask it to.'}
      </AppText>
      <Button label="Connect" onPress={() => connectController(controller)} />
    </>
  );
}
