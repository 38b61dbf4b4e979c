import ExpoBattery from 'expo-battery/build/ExpoBattery';
import { battery } from '../../src/adapters/battery';

// The native modules report a 32-bit float.
it.each([
  [Math.fround(0.29), 29],
  [Math.fround(0.3), 30],
  [0, 0],
  [-1, null],
])('converts the native level %s to %s', async (nativeLevel, expectedPercent) => {
  ExpoBattery.getBatteryLevelAsync.mockResolvedValue(nativeLevel);

  expect(await battery.getLevelPercent()).toBe(expectedPercent);
});
