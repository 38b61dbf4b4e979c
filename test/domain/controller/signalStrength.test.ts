import { getSignalStrength } from '../../../src/domain/controller/signalStrength';

it.each([
  [-60, 'Strong signal', 3],
  [-61, 'Good signal', 2],
  [-75, 'Good signal', 2],
  [-76, 'Weak signal', 1],
])('describes %i dBm as "%s" with barCount=%i', (rssi, label, barCount) => {
  expect(getSignalStrength(rssi)).toEqual({ label, barCount });
});
