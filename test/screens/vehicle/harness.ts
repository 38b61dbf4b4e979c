import { connectController } from '../../support/services';
import { openFromMenu, pressButton, renderApp } from '../../support/app';

/** `controllerKey` names the simulated controller to connect. Without it the app is offline. */
export async function openVehicleScreen({ vehicle, controllerKey, importedVehicles = [] } = {}) {
  const harness = await renderApp(async (startedHarness) => {
    const { services, stores, controllers } = startedHarness;
    if (vehicle) services.settings.setVehicle(vehicle);
    if (controllerKey) await connectController(startedHarness, controllers[controllerKey]);
    stores.importedVehicles.update(() => importedVehicles);
  });
  await openFromMenu('Settings');
  await pressButton(/^Vehicle/);
  return harness;
}

export function getVehicle(harness) {
  return harness.stores.vehicle.getState();
}
