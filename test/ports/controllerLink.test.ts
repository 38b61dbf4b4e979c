import { SUPERVISION_TIMEOUT_MS } from '../../dev/simulator/ble/radioLink';
import { createSimulatedControllers } from '../../dev/simulator/controllers';
import { createFakeBluetoothAccess } from '../../dev/simulator/fakeBluetoothAccess';
import { createFakeControllerLink } from '../../dev/simulator/fakeControllerLink';
import { CONNECT_TIMEOUT_MS, SCAN_TIMEOUT_MS } from '../../src/ports/controllerLink';
import {
  advanceUntilSettled,
  createBleLinkFixture,
  expectErrorCode,
  recordEvents,
  startScan,
} from '../support/link';
import { createWireLight } from '../support/simulator';
import { advanceTimers } from '../support/timers';

function createFakeLink() {
  const controllers = createSimulatedControllers();
  const bluetoothAccess = createFakeBluetoothAccess();
  const link = createFakeControllerLink(controllers, bluetoothAccess);
  return { ...controllers, link, setStatus: bluetoothAccess.setStatus };
}

function createBleLink(mtu) {
  const { controllers, manager, link } = createBleLinkFixture(mtu);
  const states = { bluetooth_off: 'PoweredOff', permission_denied: 'Unauthorized' };
  return { ...controllers, link, setStatus: (status) => manager.setState(states[status]) };
}

function createComboFrame(seq, segmentCount) {
  const segments = Array.from({ length: segmentCount }, () => createWireLight());
  return { op: 'apply', seq, id: 'c_夜のドライブ🚗🚗🚗', segments };
}

const deliverFrames = () => advanceTimers(1_000);

describe.each([
  ['the fake link', 185, createFakeLink],
  ['the BLE adapter', 23, createBleLink],
  ['the BLE adapter', 185, createBleLink],
  ['the BLE adapter', 517, createBleLink],
])('ControllerLink: %s at MTU %i', (_name, mtu, createLink) => {
  let link, full, old, setStatus, frames, linkLosses, startMs;

  beforeEach(() => {
    ({ link, full, old, setStatus } = createLink(mtu));
    frames = recordEvents(link.onNotify);
    linkLosses = recordEvents(link.onLinkLoss);
    startMs = Date.now();
  });

  describe('scan', () => {
    it('reports the advertising controllers and resolves after the timeout', async () => {
      old.powerOff();
      const { discovered, result } = startScan(link);
      await advanceUntilSettled(result);

      expect(discovered).toEqual([
        { id: full.id, name: 'Front grille', rssi: -52, firmware: '2.1.0' },
        expect.objectContaining({ name: 'Family car' }),
      ]);
      expect(Date.now() - startMs).toBe(SCAN_TIMEOUT_MS);
    });

    it.each([
      ['its signal aborts', (scan) => scan.abortScan()],
      ['another scan starts', () => startScan(link)],
    ])('resolves and reports nothing more when %s', async (_cause, endScan) => {
      old.powerOff();
      const scan = startScan(link);
      await deliverFrames();
      endScan(scan);
      await scan.result;
      old.powerOn();
      await deliverFrames();

      expect(scan.discovered).toHaveLength(2);
    });

    it('reports nothing for a signal that has already aborted', async () => {
      const onDiscover = jest.fn();
      await link.scan(onDiscover, AbortSignal.abort());
      await deliverFrames();
      expect(onDiscover).not.toHaveBeenCalled();
    });

    it('rejects when Bluetooth turns off during the scan', async () => {
      const { result } = startScan(link);
      await deliverFrames();
      setStatus('bluetooth_off');
      await expectErrorCode(result, 'bluetooth_off');
    });
  });

  describe('without an open link', () => {
    it.each(['bluetooth_off', 'permission_denied'])(
      'rejects scan and connect: %s',
      async (code) => {
        setStatus(code);
        await expectErrorCode(startScan(link).result, code);
        await expectErrorCode(link.connect(full.id), code);
      },
    );

    it('rejects every request with not_connected', async () => {
      await expectErrorCode(link.send({ op: 'caps', seq: 1 }), 'not_connected');
      await expectErrorCode(link.readRssi(), 'not_connected');
      await expectErrorCode(link.setHighPriority(true), 'not_connected');
    });

    it('resolves connect with the MTU', async () => {
      expect(await advanceUntilSettled(link.connect(full.id))).toEqual({ mtu });
    });

    it('rejects connect with unreachable at the timeout', async () => {
      full.powerOff();
      await expectErrorCode(link.connect(full.id), 'unreachable');
      expect(Date.now() - startMs).toBe(CONNECT_TIMEOUT_MS);
    });

    it('resolves a pending connect when the controller powers on', async () => {
      full.powerOff();
      setTimeout(() => full.powerOn(), 3_000);
      expect(await advanceUntilSettled(link.connect(full.id))).toEqual({ mtu });
    });

    it('cancels a pending connect on disconnect', async () => {
      full.powerOff();
      setTimeout(() => link.disconnect(), 1_000);
      await expectErrorCode(link.connect(full.id), 'cancelled');
      expect(jest.getTimerCount()).toBe(0);
    });

    it('cancels a pending connect when another starts', async () => {
      const attempts = [link.connect(full.id), link.connect(old.id)];
      expect(await advanceUntilSettled(Promise.allSettled(attempts))).toMatchObject([
        { reason: { code: 'cancelled' } },
        { value: { mtu } },
      ]);
    });
  });

  describe('with an open link', () => {
    beforeEach(() => advanceUntilSettled(link.connect(full.id)));

    it('notifies the ack of a frame with all of its fields', async () => {
      await advanceUntilSettled(link.send({ op: 'caps', seq: 9 }));
      await deliverFrames();
      expect(frames).toMatchObject([
        { op: 'ack', seq: 9, status: 'ok', firmware: '2.1.0', capabilities: { maxSegments: 8 } },
      ]);
    });

    it('delivers concurrent frames whole and in call order', async () => {
      const sent = [createComboFrame(1, 60), { op: 'bri', seq: 2, bri: 5 }, createComboFrame(3, 9)];
      await advanceUntilSettled(Promise.all(sent.map((frame) => link.send(frame))));
      await deliverFrames();
      expect(full.receivedFrames).toEqual(sent);
    });

    it('rejects an oversized frame and stays usable', async () => {
      await expectErrorCode(link.send(createComboFrame(1, 200)), 'limit_exceeded');
      await advanceUntilSettled(link.send({ op: 'state', seq: 2 }));
      await deliverFrames();
      expect(full.receivedFrames).toEqual([{ op: 'state', seq: 2 }]);
    });

    it('notifies a change made from another phone', async () => {
      full.receiveFromOtherPhone({ op: 'bri', bri: 15 });
      await deliverFrames();
      expect(frames).toEqual([{ op: 'state', on: false, bri: 15, id: null }]);
    });

    it('reads the signal strength', async () => {
      expect(await link.readRssi()).toBe(-52);
    });

    it('emits no event and holds no timer after disconnect', async () => {
      full.receiveFromOtherPhone({ op: 'bri', bri: 15 });
      await advanceUntilSettled(link.disconnect());
      expect(jest.getTimerCount()).toBe(0);
      expect({ frames, linkLosses }).toEqual({ frames: [], linkLosses: [] });
    });

    it('closes the link when it connects to another controller', async () => {
      await advanceUntilSettled(link.connect(old.id));
      full.receiveFromOtherPhone({ op: 'bri', bri: 15 });
      old.receiveFromOtherPhone({ op: 'bri', bri: 25 });
      await deliverFrames();
      expect({ frames, linkLosses }).toMatchObject({ frames: [{ bri: 25 }], linkLosses: [] });
    });

    it('connects again to the connected controller', async () => {
      expect(await advanceUntilSettled(link.connect(full.id))).toEqual({ mtu });
    });

    it.each([
      ['link_lost', () => full.powerOff()],
      ['bluetooth_off', () => setStatus('bluetooth_off')],
    ])('reports a loss once with %s and closes the link', async (code, causeLoss) => {
      causeLoss();
      await advanceTimers(SUPERVISION_TIMEOUT_MS);
      expect(linkLosses).toMatchObject([{ code }]);
      await expectErrorCode(link.send({ op: 'caps', seq: 1 }), 'not_connected');
    });
  });
});
