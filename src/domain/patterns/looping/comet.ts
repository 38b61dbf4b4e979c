import { setPixel, type Strip } from '../pixelBuffer';
import { clampLevel, getFraction } from '../waveforms';

const LAPS_PER_CYCLE = 0.75;
const START_POSITION = 0.95;
const TAIL_LENGTH = 0.65;

/** Moves a head in the first colour around the strip, with a tail that fades through the rest. */
export function renderComet(strip: Strip, phase: number): void {
  'worklet';
  const { ledCount, colours } = strip;
  const headPosition = START_POSITION + phase * LAPS_PER_CYCLE;
  for (let index = 0; index < ledCount; index++) {
    const position = (index + 0.5) / ledCount;
    const tailPosition = clampLevel(getFraction(headPosition - position) / TAIL_LENGTH);
    setPixel(strip, index, tailPosition * (colours.length - 1), 1 - tailPosition * tailPosition);
  }
}
