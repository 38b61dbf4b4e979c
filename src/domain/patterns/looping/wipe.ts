import { setPixel, type Strip } from '../pixelBuffer';

const START_POSITION = 0.6;

/** Paints each colour over the previous one. A single colour alternates with darkness. */
export function renderWipe(strip: Strip, phase: number): void {
  'worklet';
  const { ledCount, colours } = strip;
  for (let index = 0; index < ledCount; index++) {
    const position = (index + 0.5) / ledCount;
    const passIndex = Math.floor(START_POSITION + phase - position);
    const isDark = colours.length === 1 && passIndex % 2 !== 0;
    setPixel(strip, index, passIndex, isDark ? 0 : 1);
  }
}
