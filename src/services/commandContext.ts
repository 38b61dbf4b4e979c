import type { ControllerClient } from './connection/controllerClient';
import type { ConnectionService } from './connection/createConnection';
import type { ServiceContext } from './serviceContext';

/** What a service that sends commands is built from. */
export interface CommandContext extends ServiceContext {
  client: ControllerClient;
  connection: ConnectionService;
}
