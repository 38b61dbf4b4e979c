import { fillGradient, type Strip } from '../pixelBuffer';
import { getRaisedCosine } from '../waveforms';

const BREATHS_PER_CYCLE = 0.6;
const MIN_LEVEL = 0.12;

/** Dims and brightens the whole gradient, starting at full level. */
export function renderBreathe(strip: Strip, phase: number): void {
  'worklet';
  fillGradient(strip, MIN_LEVEL + (1 - MIN_LEVEL) * getRaisedCosine(phase * BREATHS_PER_CYCLE));
}
