import { getErrorMessage, hasErrorCode } from '../domain/errors/appError';
import type { Ports } from '../ports/ports';
import { createStores, loadStores } from '../stores/createStores';
import { createBackup } from './backup/createBackup';
import { createBluetooth } from './connection/bluetooth';
import { createControllerClient } from './connection/controllerClient';
import { createConnection } from './connection/createConnection';
import { createScanner } from './connection/scanner';
import { createBoot } from './device/boot';
import { createPairing } from './device/pairing';
import { createFirmwareUpdater } from './firmware/firmwareUpdater';
import { createCarSlots } from './library/carSlots';
import { createCombos } from './library/combos';
import { createDeletion } from './library/deletion';
import { createEffects } from './library/effects';
import { createFavorites } from './library/favorites';
import { createLightActions } from './lightActions/createLightActions';
import { createComboPlayer } from './lighting/comboPlayer';
import { createLighting } from './lighting/lighting';
import { createPreviewer } from './lighting/previewer';
import { createSettings } from './settings';

export type Services = ReturnType<typeof createServices>;

/** Builds the app without its screens, starts loading storage, and then starts reconnecting. */
export function createServices(ports: Ports) {
  function reportError(error: unknown): void {
    if (hasErrorCode(error, 'cancelled')) return;
    ports.notifier.showNotice({ kind: 'error', message: getErrorMessage(error) });
  }

  const stores = createStores({ storage: ports.storage, reportError });
  const storesLoaded = loadStores(stores);
  const context = { ports, stores, storesLoaded, reportError };

  const client = createControllerClient(ports.link);
  const bluetooth = createBluetooth(context);
  const scanner = createScanner(context, bluetooth);
  const connection = createConnection(context, { client, bluetooth, scanner });
  const commandContext = { ...context, client, connection };

  const effects = createEffects(context);
  const previewer = createPreviewer(commandContext);
  const comboPlayer = createComboPlayer(commandContext, previewer);
  const lighting = createLighting(commandContext, { previewer, comboPlayer, effects });

  storesLoaded.then(connection.startReconnecting).catch(reportError);
  ports.deviceInfo.hasHinge().then(stores.hasHinge.set).catch(reportError);

  return {
    stores,
    storesLoaded,
    notifier: ports.notifier,
    reportError,
    bluetooth,
    scanner,
    connection,
    lighting,
    previewer,
    comboPlayer,
    effects,
    favorites: createFavorites(context),
    combos: createCombos(context),
    carSlots: createCarSlots(context),
    deletion: createDeletion(context, comboPlayer),
    settings: createSettings(context),
    backup: createBackup(context),
    pairing: createPairing(commandContext),
    boot: createBoot(commandContext),
    firmware: createFirmwareUpdater(commandContext),
    lightActions: createLightActions(commandContext, lighting),
  };
}
