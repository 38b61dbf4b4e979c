import { BleAndroidErrorCode, BleErrorCode } from 'react-native-ble-plx';
import { createBleError } from '../../../dev/simulator/ble/bleError';
import {
  advanceUntilSettled,
  connectBleLinkFixture,
  createBleLinkFixture,
  expectErrorCode,
  recordEvents,
} from '../../support/link';
import { advanceTimers } from '../../support/timers';

const ACK_LINE = '{"op":"ack","seq":1,"status":"ok"}\n';

/** Connects, and returns the listener that the adapter gave to the response characteristic. */
async function connectAndGetMonitor({ link, manager, controller }) {
  const monitor = jest.spyOn(manager, 'monitorCharacteristicForDevice');
  await advanceUntilSettled(link.connect(controller.id));
  return monitor.mock.lastCall[3];
}

describe('connect', () => {
  it('waits for a definite Bluetooth state', async () => {
    const { link, manager, controller } = createBleLinkFixture();
    manager.setState('Unknown');
    setTimeout(() => manager.setState('PoweredOn'), 500);

    expect(await advanceUntilSettled(link.connect(controller.id))).toEqual({ mtu: 185 });
  });

  it.each([
    'connectToDevice',
    'requestMTUForDevice',
    'discoverAllServicesAndCharacteristicsForDevice',
  ])('times out and releases the device when %s hangs', async (method) => {
    const { link, manager, controller } = createBleLinkFixture();
    jest.spyOn(manager, method).mockReturnValue(new Promise(() => {}));
    const cancelDeviceConnection = jest.spyOn(manager, 'cancelDeviceConnection');

    await expectErrorCode(link.connect(controller.id), 'unreachable');

    expect(cancelDeviceConnection).toHaveBeenCalledWith(controller.id);
  });

  it('waits at most 1000 ms for the previous connection to be released', async () => {
    const { link, manager, controllers } = await connectBleLinkFixture();
    jest.spyOn(manager, 'cancelDeviceConnection').mockReturnValue(new Promise(() => {}));
    const connectToDevice = jest.spyOn(manager, 'connectToDevice');

    const attempt = link.connect(controllers.old.id);
    await advanceTimers(999);

    expect(connectToDevice).not.toHaveBeenCalled();
    expect(await advanceUntilSettled(attempt)).toEqual({ mtu: 185 });
  });

  it.each([0, 50, 200, 400])('succeeds %i ms into another attempt', async (delayMs) => {
    const { link, controller } = createBleLinkFixture();
    const firstResult = link.connect(controller.id).catch((error) => error.code);
    await advanceTimers(delayMs);

    expect(await advanceUntilSettled(link.connect(controller.id))).toEqual({ mtu: 185 });
    expect(await firstResult).toBe('cancelled');
  });

  it('omits the requestMTU option, which hides the cause of a failure on Android', async () => {
    const { link, manager, controller } = createBleLinkFixture();
    const connectToDevice = jest.spyOn(manager, 'connectToDevice');

    await advanceUntilSettled(link.connect(controller.id));

    expect(connectToDevice.mock.lastCall[1]).not.toHaveProperty('requestMTU');
  });

  it('rejects with incompatible when the service is absent', async () => {
    const { link, manager, controller } = createBleLinkFixture();
    const error = createBleError(BleErrorCode.ServiceNotFound);
    jest.spyOn(manager, 'characteristicsForDevice').mockRejectedValue(error);

    await expectErrorCode(link.connect(controller.id), 'incompatible');
    expect(manager.getConnectedIds()).toEqual([]);
  });

  it('rejects with incompatible when a characteristic is absent', async () => {
    const { link, manager, controller } = createBleLinkFixture();
    const characteristics = [{ uuid: '627f0002-60c6-414a-8a6b-ab8c3e747306' }];
    jest.spyOn(manager, 'characteristicsForDevice').mockResolvedValue(characteristics);

    await expectErrorCode(link.connect(controller.id), 'incompatible');
  });

  it.each([
    ['BluetoothUnsupported', {}, 'bluetooth_unsupported'],
    ['BluetoothUnauthorized', {}, 'permission_denied'],
    ['BluetoothPoweredOff', {}, 'bluetooth_off'],
    ['OperationCancelled', {}, 'unreachable'],
    ['OperationTimedOut', {}, 'unreachable'],
    ['DeviceNotFound', {}, 'unreachable'],
    ['DeviceDisconnected', { androidErrorCode: BleAndroidErrorCode.Error }, 'unreachable'],
    ['CharacteristicNotFound', {}, 'incompatible'],
    ['UnknownError', { reason: 'java.lang.SecurityException: Need…' }, 'permission_denied'],
    ['DeviceConnectionFailed', { iosErrorCode: 14 }, 'stale_bond'],
    ['DeviceConnectionFailed', { attErrorCode: 14 }, 'stale_bond'],
    ['ServicesDiscoveryFailed', { attErrorCode: 14 }, 'unreachable'],
    ['DeviceDisconnected', { attErrorCode: 5 }, 'stale_bond'],
    ['DeviceDisconnected', { attErrorCode: 6 }, 'stale_bond'],
    ['DescriptorWriteFailed', { androidErrorCode: BleAndroidErrorCode.AuthFail }, 'stale_bond'],
    ['DeviceMTUChangeFailed', { attErrorCode: 6 }, 'unreachable'],
  ])('maps %s with %j to %s', async (errorName, fields, expectedCode) => {
    const { link, manager, controller } = createBleLinkFixture();
    const error = createBleError(BleErrorCode[errorName], fields);
    jest.spyOn(manager, 'connectToDevice').mockRejectedValue(error);

    await expectErrorCode(link.connect(controller.id), expectedCode);
  });
});

describe('disconnect', () => {
  it.each([0, 50, 200, 400, 1_000])('releases everything %i ms after connect', async (delayMs) => {
    const { link, manager, controller } = createBleLinkFixture();
    void Promise.allSettled([link.connect(controller.id)]);
    await advanceTimers(delayMs);

    await advanceUntilSettled(link.disconnect());

    expect(manager.getConnectedIds()).toEqual([]);
    expect(manager.getListenerCount()).toBe(0);
    expect(jest.getTimerCount()).toBe(0);
  });

  it('cancels a native attempt that starts after the first cancel', async () => {
    const { link, manager, controller } = createBleLinkFixture();
    jest.spyOn(manager, 'connectToDevice').mockImplementationOnce((...args) => {
      const attempt = manager.connectToDevice(...args);
      void link.disconnect();
      return attempt;
    });

    await expectErrorCode(link.connect(controller.id), 'cancelled');
    await advanceTimers(1_000);

    expect(manager.getConnectedIds()).toEqual([]);
  });
});

describe('notifications', () => {
  it('reports a failed subscription as a link loss and releases the device', async () => {
    const fixture = createBleLinkFixture();
    const linkLosses = recordEvents(fixture.link.onLinkLoss);
    const monitor = await connectAndGetMonitor(fixture);

    monitor(createBleError(BleErrorCode.CharacteristicNotifyChangeFailed), null);

    expect(linkLosses).toMatchObject([{ code: 'link_lost' }]);
    expect(fixture.manager.getConnectedIds()).toEqual([]);
  });

  it('discards the partial line of the previous connection', async () => {
    const fixture = createBleLinkFixture();
    const frames = recordEvents(fixture.link.onNotify);

    (await connectAndGetMonitor(fixture))(null, { value: btoa('{"op":"sta') });
    (await connectAndGetMonitor(fixture))(null, { value: btoa(ACK_LINE) });

    expect(frames).toEqual([JSON.parse(ACK_LINE)]);
  });

  it('ignores a notification that arrives after disconnect', async () => {
    const fixture = createBleLinkFixture();
    const frames = recordEvents(fixture.link.onNotify);
    const monitor = await connectAndGetMonitor(fixture);

    await fixture.link.disconnect();
    monitor(null, { value: btoa(ACK_LINE) });

    expect(frames).toEqual([]);
  });
});
