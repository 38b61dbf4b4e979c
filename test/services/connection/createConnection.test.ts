import { TEST_PAIRING_CODE, createSimulatedController } from '../../../dev/simulator/controllers';
import { createVehicle } from '../../support/factories';
import {
  connectController,
  getFrames,
  getOps,
  startConnectedServices,
  startServices,
} from '../../support/services';
import { advanceTimers, captureError } from '../../support/timers';

describe('connecting', () => {
  it('sends only caps and state', async () => {
    const { controller } = await startConnectedServices();

    expect(getOps(controller)).toEqual(['caps', 'state']);
  });

  it('reads the state that another phone left', async () => {
    const harness = await startServices();
    harness.controller.receiveFromOtherPhone({ op: 'bri', bri: 35 });

    await connectController(harness);

    expect(harness.stores.lights.getState()).toMatchObject({ brightness: 35 });
  });

  it('repeats caps for 30 s on a first connection', async () => {
    const harness = await startServices();
    harness.controller.setFault('caps', { kind: 'dropAck', count: 9 });

    connectController(harness);
    await advanceTimers(27_000);

    expect(harness.stores.connection.getState().state).toBe('connected');
  });

  it('sends caps only twice to a remembered controller', async () => {
    const harness = await startConnectedServices();
    await harness.services.connection.disconnectController();
    harness.controller.setFault('caps', { kind: 'dropAck' });

    captureError(connectController(harness));
    await advanceTimers(6_000);

    expect(harness.stores.connection.getState().state).toBe('error');
  });

  it('refuses a newer protocol version', async () => {
    const full = createSimulatedController({ protocolVersion: 2 });
    const harness = await startServices({ controllers: { full } });

    await captureError(connectController(harness));

    expect(harness.stores.connection.getState()).toMatchObject({ error: { code: 'app_outdated' } });
  });

  it('offers to bind on the first connection only', async () => {
    const { services, stores, controller } = await startServices();
    const offers = [];
    stores.bindOffer.subscribe((offer) => offers.push(offer));

    await services.connection.connectController(controller);
    await services.connection.disconnectController();
    await services.connection.connectController(controller);

    expect(offers).toEqual([{ id: controller.id, name: 'Front grille' }]);
  });

  it('connects when storage cannot be written', async () => {
    const harness = await startServices();
    harness.storage.setFault('write', /./);

    await connectController(harness);

    expect(harness.services.connection.requireController().name).toBe('Front grille');
  });
});

describe('pairing code prompt', () => {
  it('connects after the right code', async () => {
    const harness = await startServices();
    await connectController(harness, harness.controllers.coded);

    await harness.services.connection.submitPairingCode(TEST_PAIRING_CODE);

    expect(harness.stores.connection.getState().state).toBe('connected');
  });

  it('opens after an unauthorized reply', async () => {
    const { services, stores, controller } = await startConnectedServices();
    controller.receiveFromOtherPhone({ op: 'pin_set', pin: '111111' });

    await captureError(services.lighting.setPower(true));

    expect(stores.connection.getState().state).toBe('authenticating');
  });
});

describe('light state', () => {
  it('follows a change from another phone', async () => {
    const { stores, controller } = await startConnectedServices();

    controller.receiveFromOtherPhone({ op: 'bri', bri: 25 });
    await advanceTimers();

    expect(stores.lights.getState().brightness).toBe(25);
  });

  it('keeps the change of another phone over the replayed ack of an earlier command', async () => {
    const { services, stores, controller } = await startConnectedServices();
    controller.setFault('bri', { kind: 'dropAck', count: 1 });

    services.lighting.setBrightness(90);
    await advanceTimers(1_000);
    controller.receiveFromOtherPhone({ op: 'bri', bri: 25 });
    await advanceTimers(2_000);

    expect(stores.lights.getState().brightness).toBe(25);
  });
});

describe('several controllers', () => {
  it('rejects the queued commands when switching', async () => {
    const harness = await startConnectedServices();
    harness.controller.setFault('power', { kind: 'dropAck' });
    captureError(harness.services.lighting.setPower(true));
    const error = captureError(harness.services.lighting.setBrightness(20));

    await connectController(harness, harness.controllers.old);

    expect(await error).toMatchObject({ code: 'cancelled' });
    expect(getFrames(harness.controllers.old, 'bri')).toEqual([]);
  });

  it('copies the current vehicle to a new controller', async () => {
    const harness = await startConnectedServices();
    harness.services.settings.setVehicle(createVehicle({ grille: 33 }));

    await connectController(harness, harness.controllers.old);

    expect(harness.stores.vehicle.getState()).toEqual(createVehicle({ grille: 33 }));
  });

  it('keeps a vehicle for each controller', async () => {
    const harness = await startConnectedServices();
    const firstVehicle = harness.stores.vehicle.getState();
    await connectController(harness, harness.controllers.old);
    harness.services.settings.setVehicle(createVehicle({ underglow: 90 }));

    await connectController(harness);

    expect(harness.stores.vehicle.getState()).toEqual(firstVehicle);
  });

  it('binds at most one controller', async () => {
    const harness = await startConnectedServices();
    await connectController(harness, harness.controllers.old);

    harness.services.connection.bindController(harness.controllers.full.id);
    harness.services.connection.bindController(harness.controllers.old.id);

    expect(harness.stores.controllers.getState().map(({ bound }) => bound)).toEqual([false, true]);
  });

  it('keeps a local name across connections', async () => {
    const harness = await startConnectedServices();
    await harness.services.connection.renameController(harness.controller.id, ' Van ');
    await harness.services.connection.disconnectController();

    await connectController(harness);

    expect(harness.stores.controller.getState().name).toBe('Van');
  });

  it('shows a new name on the open connection', async () => {
    const { services, stores, controller } = await startConnectedServices();

    await services.connection.renameController(controller.id, 'Van');

    expect(stores.connection.getState().target.name).toBe('Van');
  });
});

describe('forgetting a controller', () => {
  it('keeps the vehicle of a forgotten controller as the default', async () => {
    const { services, stores, controller } = await startConnectedServices();
    services.settings.setVehicle(createVehicle({ grille: 33 }));

    await services.connection.forgetController(controller.id);

    expect(stores.controllers.getState()).toEqual([]);
    expect(stores.vehicle.getState()).toEqual(createVehicle({ grille: 33 }));
  });

  it('withdraws its bind offer', async () => {
    const { services, stores, controller } = await startServices();
    await services.connection.connectController(controller);

    await services.connection.forgetController(controller.id);

    expect(stores.bindOffer.getState()).toBeNull();
  });

  it('keeps the first connection to another controller', async () => {
    const harness = await startConnectedServices();
    await connectController(harness, harness.controllers.coded);

    await harness.services.connection.forgetController(harness.controller.id);

    expect(harness.stores.connection.getState().state).toBe('authenticating');
  });

  it('remembers it again when it is connected before the deletion is stored', async () => {
    const { services, stores, controller } = await startConnectedServices();

    await Promise.all([
      services.connection.forgetController(controller.id),
      services.connection.connectController(controller),
    ]);

    expect(services.connection.requireController().id).toBe(controller.id);
    expect(stores.lights.getState()).toMatchObject({ controllerId: controller.id });
  });
});
