import { setPixel, type Strip } from '../pixelBuffer';

const RINGS_PER_SIDE = 1.5;
const RINGS_PER_CYCLE = 1.5;
const MIN_LEVEL = 0.1;

/** Sends rings from the centre to both ends, each ring in the next colour. */
export function renderRipple(strip: Strip, phase: number): void {
  'worklet';
  const { ledCount } = strip;
  for (let index = 0; index < ledCount; index++) {
    const position = (index + 0.5) / ledCount;
    const ringPhase = phase * RINGS_PER_CYCLE - Math.abs(2 * position - 1) * RINGS_PER_SIDE;
    const ringIndex = Math.floor(ringPhase);
    setPixel(strip, index, ringIndex, 1 - (1 - MIN_LEVEL) * (ringPhase - ringIndex));
  }
}
