import { createPhoneTimedSegments, createSegments } from '../../support/factories';
import {
  addFavorites,
  connectController,
  getFrames,
  getItem,
  saveCombo,
  startConnectedServices,
} from '../../support/services';
import { runAction, startBoundServices, startColdServices } from './harness';

const ON = { kind: 'on' };
const SLOT_3 = { kind: 'slot', index: 2 };

function createFailure(message) {
  return { status: 'failure', message };
}

function disableCarDisplay({ services }) {
  services.settings.updateSettings({ isCarDisplayEnabled: false });
}

function startFirmwareJob({ stores, controller }) {
  stores.firmwareJob.update(() => ({
    controllerId: controller.id,
    targetVersion: '2.2.0',
    fileUri: '',
    sha256: '',
    state: 'transferring',
    progress: 0.5,
    error: null,
  }));
}

describe('failures, in order of precedence', () => {
  it('reports "No controller bound", even while one is connected', async () => {
    const harness = await startConnectedServices();
    disableCarDisplay(harness);

    const result = await runAction(harness, ON, { source: 'carControls' });

    expect(result).toEqual(createFailure('No controller bound'));
    expect(getFrames(harness.controller, 'power')).toEqual([]);
  });

  it.each(['carControls', 'carSlots'])(
    'reports "Car display is turned off" to %s',
    async (source) => {
      const harness = await startBoundServices();
      disableCarDisplay(harness);
      startFirmwareJob(harness);

      expect(await runAction(harness, SLOT_3, { source })).toEqual(
        createFailure('Car display is turned off'),
      );
    },
  );

  it('reports "Update in progress"', async () => {
    const harness = await startBoundServices();
    startFirmwareJob(harness);

    expect(await runAction(harness, SLOT_3)).toEqual(createFailure('Update in progress'));
  });

  it.each([
    ['Slot 3 is empty', SLOT_3],
    ['There is no favorite 2', { kind: 'favorite', index: 1 }],
    ['That is no longer a favorite', { kind: 'namedFavorite', id: 'e_static_red' }],
  ])('reports "%s" without connecting', async (message, action) => {
    const harness = await startColdServices();

    expect(await runAction(harness, action)).toEqual(createFailure(message));
    expect(harness.controller.receivedFrames).toEqual([]);
  });

  it('reports why a slot is ineligible on the bound controller, not the connected one', async () => {
    const harness = await startBoundServices();
    const combo = await saveCombo(harness, { segments: createSegments(5) });
    await harness.services.carSlots.assignSlot(2, combo);
    await connectController(harness, harness.controllers.old);
    harness.services.connection.bindController(harness.controllers.old.id);
    await connectController(harness);

    expect(await runAction(harness, SLOT_3)).toEqual(
      createFailure('Phone-timed combos can’t go in a car slot'),
    );
  });

  it.each([
    ['the controller has no power', ({ controller }) => controller.powerOff()],
    ['Bluetooth is off', ({ bluetoothAccess }) => bluetoothAccess.setStatus('bluetooth_off')],
    [
      'permission is denied',
      ({ bluetoothAccess }) => bluetoothAccess.setStatus('permission_denied'),
    ],
    ['no ack arrives', ({ controller }) => controller.setFault('power', { kind: 'dropFrame' })],
  ])('reports "Controller not reachable" when %s', async (_, injectFault) => {
    const harness = await startColdServices();
    injectFault(harness);

    expect(await runAction(harness, ON)).toEqual(createFailure('Controller not reachable'));
  });

  it.each([
    ['while connecting', startColdServices],
    ['on an open link', startBoundServices],
  ])('asks for the pairing code that the controller requires %s', async (_, startHarness) => {
    const harness = await startHarness();
    harness.controller.receiveFromOtherPhone({ op: 'pin_set', pin: '123456' });

    expect(await runAction(harness, ON)).toEqual(
      createFailure('Open Prowlight to enter the pairing code'),
    );
  });

  it('reports an err ack', async () => {
    const harness = await startBoundServices();
    harness.controller.setFault('power', { kind: 'error', code: 'busy' });

    expect(await runAction(harness, ON)).toEqual(
      createFailure('The controller is busy. Try again in a moment.'),
    );
  });
});

describe('successes', () => {
  it.each([
    ['on', true, 'Lights on'],
    ['off', false, 'Lights off'],
  ])('turns the lights %s', async (kind, on, message) => {
    const harness = await startBoundServices();
    await harness.services.lighting.setPower(!on);

    expect(await runAction(harness, { kind })).toEqual({ status: 'success', message });
    expect(harness.controller.getState().on).toBe(on);
  });

  it.each([
    ['brighter', 45, 55],
    ['brighter', 95, 100],
    ['dimmer', 45, 35],
    ['dimmer', 15, 10],
  ])('steps %s from %i to %i', async (kind, initialBrightness, expectedBrightness) => {
    const harness = await startColdServices();
    harness.controller.receiveFromOtherPhone({ op: 'power', on: true });
    harness.controller.receiveFromOtherPhone({ op: 'bri', bri: initialBrightness });

    const result = await runAction(harness, { kind });

    expect(result).toEqual({ status: 'success', message: `Brightness ${expectedBrightness}%` });
    expect(harness.controller.getState().bri).toBe(expectedBrightness);
  });

  it('says that the lights stay off after a brightness step', async () => {
    const harness = await startBoundServices();
    await harness.services.lighting.setBrightness(40);
    await harness.services.lighting.setPower(false);

    expect((await runAction(harness, { kind: 'brighter' })).message).toBe(
      'Brightness 50%, lights off',
    );
  });

  it('applies a slot and keeps the output brightness', async () => {
    const harness = await startBoundServices();
    await harness.services.carSlots.assignSlot(2, getItem(harness, 'e_static_blue'));
    await harness.services.lighting.setBrightness(35);

    expect(await runAction(harness, SLOT_3)).toEqual({
      status: 'success',
      message: 'Static Blue applied',
    });
    expect(harness.controller.getState()).toEqual({ on: true, bri: 35, id: 'e_static_blue' });
  });

  it.each([
    [{ kind: 'favorite', index: 0 }, 'e_static_red'],
    [{ kind: 'namedFavorite', id: 'e_static_blue' }, 'e_static_blue'],
  ])('resolves %j to %s after the favorites are reordered', async (action, expectedId) => {
    const harness = await startBoundServices();
    addFavorites(harness, ['e_static_blue', 'e_static_red']);
    harness.services.favorites.moveFavorite('e_static_red', 'e_static_blue');

    await runAction(harness, action);

    expect(harness.controller.getState().id).toBe(expectedId);
  });

  it.each(['homeScreen', 'shortcut'])('serves %s while the car display is off', async (source) => {
    const harness = await startBoundServices();
    disableCarDisplay(harness);

    expect((await runAction(harness, ON, { source })).status).toBe('success');
  });
});

describe('a phone-timed favorite', () => {
  const FAVORITE_1 = { kind: 'favorite', index: 0 };

  async function startWithPhoneTimedFavorite() {
    const harness = await startBoundServices();
    addFavorites(harness, [
      (await saveCombo(harness, { segments: createPhoneTimedSegments() })).id,
    ]);
    return startColdServices(harness);
  }

  it('asks for the foreground and sends nothing', async () => {
    const harness = await startWithPhoneTimedFavorite();

    const result = await runAction(harness, FAVORITE_1);

    expect(result).toEqual({ status: 'needsForeground', message: 'Open Prowlight to play Night' });
    expect(harness.controller.receivedFrames).toEqual([]);
  });

  it('plays once the host has opened the app, and shows the result there', async () => {
    const harness = await startWithPhoneTimedFavorite();
    setTimeout(() => harness.lifecycle.setForeground(true), 1_000);

    await runAction(harness, FAVORITE_1, { opensApp: true });

    expect(harness.stores.playback.getState().status).toBe('playing');
    expect(harness.notifier.notices).toEqual([{ kind: 'success', message: 'Night applied' }]);
  });
});
