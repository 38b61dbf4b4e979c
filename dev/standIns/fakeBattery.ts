import type { Battery } from '../../src/ports/battery';

export function createFakeBattery(): Battery & { setLevelPercent(value: number | null): void } {
  let levelPercent: number | null = 80;
  return {
    getLevelPercent: async () => levelPercent,
    setLevelPercent(value) {
      levelPercent = value;
    },
  };
}
