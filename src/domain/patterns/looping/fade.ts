import { setPixel, type Strip } from '../pixelBuffer';
import { clampLevel, getFraction } from '../waveforms';

const HOLD_FRACTION = 0.25;

/** Holds one colour on the whole strip, then blends into the next. */
export function renderFade(strip: Strip, phase: number): void {
  'worklet';
  const blend = clampLevel((getFraction(phase) - HOLD_FRACTION) / (1 - HOLD_FRACTION));
  const colourIndex = Math.floor(phase) + blend;
  for (let index = 0; index < strip.ledCount; index++) setPixel(strip, index, colourIndex, 1);
}
