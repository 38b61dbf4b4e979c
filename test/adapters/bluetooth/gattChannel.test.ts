import { BleErrorCode, ConnectionPriority } from 'react-native-ble-plx';
import { createBleError } from '../../../dev/simulator/ble/bleError';
import { WRITE_TIMEOUT_MS } from '../../../src/ports/controllerLink';
import { advanceUntilSettled, connectBleLinkFixture, expectErrorCode } from '../../support/link';
import { createApplyCommand } from '../../support/simulator';
import { advanceTimers } from '../../support/timers';

const FRAME = createApplyCommand({ seq: 1 });

const hangWrite = () => new Promise(() => {});
const failWrite = () => Promise.reject(createBleError(BleErrorCode.CharacteristicWriteFailed));

/** At MTU 23, lets the first fragment through and handles the second with `writeFragment`. */
async function connectWithFaultyWrite(writeFragment) {
  const fixture = await connectBleLinkFixture(23);
  const originalWrite = fixture.manager.writeCharacteristicWithoutResponseForDevice;
  const write = jest
    .spyOn(fixture.manager, 'writeCharacteristicWithoutResponseForDevice')
    .mockImplementationOnce(originalWrite)
    .mockImplementationOnce(writeFragment);
  return { ...fixture, write };
}

it.each([
  ['fails', failWrite],
  ['hangs', hangWrite],
])('delivers the next frame after a write %s in the middle of a frame', async (_name, fault) => {
  const { link, controller } = await connectWithFaultyWrite(fault);
  await expectErrorCode(link.send(FRAME), 'write_failed');

  await advanceUntilSettled(link.send(FRAME));
  await advanceTimers(1_000);

  expect(controller.receivedFrames).toEqual([FRAME]);
});

it('cancels the transaction of a write that hangs for 3000 ms', async () => {
  const { link, manager, write } = await connectWithFaultyWrite(hangWrite);
  const cancelTransaction = jest.spyOn(manager, 'cancelTransaction');
  const startMs = Date.now();

  await expectErrorCode(link.send(FRAME), 'write_failed');

  expect(Date.now() - startMs).toBeGreaterThanOrEqual(WRITE_TIMEOUT_MS);
  expect(cancelTransaction.mock.calls).toEqual([[write.mock.lastCall[4]]]);
});

it('rejects pending and queued frames on disconnect, and writes no further fragment', async () => {
  const { link, write } = await connectWithFaultyWrite(hangWrite);
  const results = Promise.allSettled([link.send(FRAME), link.send(FRAME)]);
  await advanceTimers(100);

  await link.disconnect();

  const rejection = { reason: { code: 'link_lost' } };
  expect(await results).toMatchObject([rejection, rejection]);
  expect(write).toHaveBeenCalledTimes(2);
});

it.each([
  [true, ConnectionPriority.High],
  [false, ConnectionPriority.Balanced],
])('requests for isHighPriority=%s the priority %i', async (isHighPriority, expectedPriority) => {
  const { link, manager, controller } = await connectBleLinkFixture();
  const requestPriority = jest.spyOn(manager, 'requestConnectionPriorityForDevice');

  await link.setHighPriority(isHighPriority);

  expect(requestPriority).toHaveBeenCalledWith(controller.id, expectedPriority);
});

it('rejects an RSSI read that hangs', async () => {
  const { link, manager } = await connectBleLinkFixture();
  jest.spyOn(manager, 'readRSSIForDevice').mockReturnValue(new Promise(() => {}));

  await expectErrorCode(link.readRssi(), 'unreachable');
});
