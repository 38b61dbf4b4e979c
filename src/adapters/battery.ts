import { getBatteryLevelAsync } from 'expo-battery';
import type { Battery } from '../ports/battery';

export const battery: Battery = {
  async getLevelPercent() {
    // expo-battery reports a fraction, or -1 for an unknown level.
    const level = await getBatteryLevelAsync();
    return level < 0 ? null : Math.round(level * 100);
  },
};
