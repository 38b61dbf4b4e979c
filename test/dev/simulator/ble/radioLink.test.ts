import { LINK_PROFILES } from '../../../../dev/simulator/ble/linkProfiles';
import { RadioLink } from '../../../../dev/simulator/ble/radioLink';
import { createSimulatedController } from '../../../../dev/simulator/controllers';
import { encodeFrame } from '../../../../src/protocol/framing';
import { advanceUntilSettled } from '../../../support/link';

it.each([
  ['typical', 0, 60],
  ['typical', 29, 61],
  ['fast', 0, 30],
])('on the %s profile, %i ms after an event, acks in %i ms', async (name, phaseMs, expectedMs) => {
  const link = new RadioLink(createSimulatedController(), LINK_PROFILES[name]);
  jest.advanceTimersByTime(phaseMs);
  const startMs = Date.now();

  void link.writePacket(encodeFrame({ op: 'state', seq: 1 }));
  await advanceUntilSettled(new Promise(link.notifications.subscribe));

  expect(Date.now() - startMs).toBe(expectedMs);
});

it('accepts 4 packets for each event once the transmit buffer of 10 is full', async () => {
  const link = new RadioLink(createSimulatedController(), LINK_PROFILES.typical);
  const startMs = Date.now();

  for (let index = 0; index < 10 + 4 * 5; index++) {
    await advanceUntilSettled(link.writePacket(new Uint8Array(182)));
  }

  expect(Math.floor((Date.now() - startMs) / 30)).toBe(5);
});
