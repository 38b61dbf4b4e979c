import { setPixel, type Strip } from '../pixelBuffer';

/** A cycle lasts 1 s at speed 10, and WCAG 2.3.1 allows 3 flashes a second. */
const FLASHES_PER_CYCLE = 2.5;
const DUTY_CYCLE = 0.3;

/** Flashes the whole strip, each flash in the next colour. */
export function renderStrobe(strip: Strip, phase: number): void {
  'worklet';
  const flashPhase = phase * FLASHES_PER_CYCLE;
  const flashIndex = Math.floor(flashPhase);
  const level = flashPhase - flashIndex < DUTY_CYCLE ? 1 : 0;
  for (let index = 0; index < strip.ledCount; index++) setPixel(strip, index, flashIndex, level);
}
