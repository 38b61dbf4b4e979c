import { setPixel, type Strip } from '../pixelBuffer';
import { clampLevel } from '../waveforms';

const MEETING_PROGRESS = 0.65;
const BEAM_RADIUS = 0.12;

/** Sends a beam from each end to the centre, then fades the whole strip in. */
export function renderConverge(strip: Strip, progress: number): void {
  'worklet';
  const { ledCount, colours } = strip;
  const beamOffset = (0.5 + BEAM_RADIUS) * (1 - clampLevel(progress / MEETING_PROGRESS));
  const baseLevel = clampLevel((progress - MEETING_PROGRESS) / (1 - MEETING_PROGRESS));
  for (let index = 0; index < ledCount; index++) {
    const position = (index + 0.5) / ledCount;
    const distance = (Math.abs(position - 0.5) - beamOffset) / BEAM_RADIUS;
    const level = Math.max(baseLevel, 1 - distance * distance);
    setPixel(strip, index, position * (colours.length - 1), level);
  }
}
