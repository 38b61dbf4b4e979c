import { useServices } from '../../hooks/useServices';
import { useStoreSelector, useStoreValue } from '../../hooks/useStoreValue';
import { CodeSheet } from '../pairing/CodeSheet';
import { BindOfferSheet } from './BindOfferSheet';

/** The sheets that a connection can open over any screen. */
export function ConnectionSheets() {
  const { submitPairingCode, cancelConnection } = useServices().connection;
  const bindOffer = useStoreValue('bindOffer');
  const authTarget = useStoreSelector('connection', (connection) =>
    connection.state === 'authenticating' ? connection.target : null,
  );

  if (!authTarget) return bindOffer && <BindOfferSheet controller={bindOffer} />;
  return (
    <CodeSheet
      key={authTarget.id}
      title="Enter pairing code"
      message={`${authTarget.name} asks for its six-digit code. It will remember this phone.`}
      fieldLabel="Pairing code"
      confirm={{ label: 'Connect' }}
      onSubmit={submitPairingCode}
      onClose={cancelConnection}
    />
  );
}
