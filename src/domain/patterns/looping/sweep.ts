import { setPixel, type Strip } from '../pixelBuffer';
import { clampLevel, getRaisedCosine } from '../waveforms';

const BEAM_RADIUS = 0.3;

/** Swings one beam from end to end over the gradient, starting at the centre. */
export function renderSweep(strip: Strip, phase: number): void {
  'worklet';
  const { ledCount, colours } = strip;
  const beamPosition = getRaisedCosine(phase - 0.25);
  for (let index = 0; index < ledCount; index++) {
    const position = (index + 0.5) / ledCount;
    const distance = (position - beamPosition) / BEAM_RADIUS;
    setPixel(strip, index, position * (colours.length - 1), clampLevel(1 - distance * distance));
  }
}
