import type { ControllerIdentity } from '../../domain/controller/controller';
import { useServices } from '../../hooks/useServices';

/** Screens show the `connection` store's error, so only a failure that it lacks becomes a toast. */
export function useConnectController() {
  const { connection, stores, reportError } = useServices();
  return (target: ControllerIdentity) => {
    connection.connectController(target).catch((error: unknown) => {
      const current = stores.connection.getState();
      if (current.state !== 'error' || current.error !== error) reportError(error);
    });
  };
}
