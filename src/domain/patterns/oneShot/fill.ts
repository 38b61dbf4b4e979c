import type { Strip } from '../pixelBuffer';
import { revealGradient } from './reveal';

/** Lights the strip from its first LED to its last. */
export function renderFill(strip: Strip, progress: number): void {
  'worklet';
  revealGradient(strip, progress, (position) => position);
}
