import { setPixel, type Strip } from '../pixelBuffer';
import { clampLevel } from '../waveforms';

const BLOCK_COUNT = 4;
const BLOCKS_PER_CYCLE = 2;

/** Moves evenly spaced blocks along the strip, each block in the next colour. */
export function renderChase(strip: Strip, phase: number): void {
  'worklet';
  const { ledCount } = strip;
  for (let index = 0; index < ledCount; index++) {
    const position = (index + 0.5) / ledCount;
    const blockPhase = position * BLOCK_COUNT - phase * BLOCKS_PER_CYCLE;
    const blockIndex = Math.floor(blockPhase);
    const centreDistance = Math.abs(blockPhase - blockIndex - 0.5);
    setPixel(strip, index, blockIndex, clampLevel(3 - 8 * centreDistance));
  }
}
