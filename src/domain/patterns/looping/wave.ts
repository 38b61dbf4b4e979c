import { setPixel, type Strip } from '../pixelBuffer';
import { getRaisedCosine } from '../waveforms';

const CREST_COUNT = 2;
const DRIFTS_PER_CYCLE = 0.125;
const MIN_LEVEL = 0.5;

/** Rolls soft crests of brightness over a slowly drifting gradient. */
export function renderWave(strip: Strip, phase: number): void {
  'worklet';
  const { ledCount, colours } = strip;
  for (let index = 0; index < ledCount; index++) {
    const position = (index + 0.5) / ledCount;
    const blend = 1 - getRaisedCosine(position / 2 - phase * DRIFTS_PER_CYCLE);
    const crest = getRaisedCosine(position * CREST_COUNT - phase);
    setPixel(strip, index, blend * (colours.length - 1), MIN_LEVEL + (1 - MIN_LEVEL) * crest);
  }
}
