import { setPixel, type Strip } from '../pixelBuffer';

const SCROLLS_PER_CYCLE = 0.5;

/** Scrolls all colours along the strip as one seamless band. */
export function renderRainbow(strip: Strip, phase: number): void {
  'worklet';
  const { ledCount, colours } = strip;
  for (let index = 0; index < ledCount; index++) {
    const position = (index + 0.5) / ledCount;
    setPixel(strip, index, (position - phase * SCROLLS_PER_CYCLE) * colours.length, 1);
  }
}
