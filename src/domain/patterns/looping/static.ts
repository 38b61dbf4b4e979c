import { fillGradient, type Strip } from '../pixelBuffer';

/** Spreads the colours along the strip as a steady gradient. */
export function renderStatic(strip: Strip): void {
  'worklet';
  fillGradient(strip, 1);
}
