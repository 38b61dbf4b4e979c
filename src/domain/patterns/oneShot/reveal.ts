import { setPixel, type Strip } from '../pixelBuffer';
import { clampLevel } from '../waveforms';

/** The share of the animation that one LED takes to fade in. */
const FADE_FRACTION = 0.15;

/** Fades the gradient in LED by LED. `getDelay` returns 0 for the first to light, 1 for the last. */
export function revealGradient(
  strip: Strip,
  progress: number,
  getDelay: (position: number, index: number) => number,
): void {
  'worklet';
  const { ledCount, colours } = strip;
  for (let index = 0; index < ledCount; index++) {
    const position = (index + 0.5) / ledCount;
    const startProgress = getDelay(position, index) * (1 - FADE_FRACTION);
    const level = clampLevel((progress - startProgress) / FADE_FRACTION);
    setPixel(strip, index, position * (colours.length - 1), level);
  }
}
