import type { Strip } from '../pixelBuffer';
import { revealGradient } from './reveal';

/** Lights the strip from its centre to both ends. */
export function renderUnfold(strip: Strip, progress: number): void {
  'worklet';
  revealGradient(strip, progress, (position) => Math.abs(2 * position - 1));
}
