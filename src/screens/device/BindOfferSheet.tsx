import { Banner } from '../../components/feedback/Banner';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { findBoundController, type ControllerIdentity } from '../../domain/controller/controller';
import { useServices } from '../../hooks/useServices';
import { useStoreSelector } from '../../hooks/useStoreValue';

export function BindOfferSheet({ controller }: { controller: ControllerIdentity }) {
  const { connection } = useServices();
  const boundController = useStoreSelector('controllers', findBoundController);

  function acceptOffer() {
    connection.bindController(controller.id);
    connection.dismissBindOffer();
  }

  return (
    <ConfirmSheet
      title={`Bind ${controller.name}?`}
      message="You’re connected. Bind it to use widgets, voice shortcuts and the car display too."
      confirm={{ label: 'Bind', onPress: acceptOffer }}
      cancelLabel="Not now"
      onClose={connection.dismissBindOffer}
    >
      {boundController && (
        <Banner
          tone="info"
          title={`It replaces ${boundController.name}`}
          message="Only one controller can be bound."
        />
      )}
    </ConfirmSheet>
  );
}
