import type { Strip } from '../pixelBuffer';
import { getNoise } from '../waveforms';
import { revealGradient } from './reveal';

/** Lights the LEDs in random order. */
export function renderDissolve(strip: Strip, progress: number): void {
  'worklet';
  revealGradient(strip, progress, (_position, index) => getNoise(index));
}
