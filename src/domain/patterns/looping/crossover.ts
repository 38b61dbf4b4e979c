import { setPixel, type Strip } from '../pixelBuffer';
import { clampLevel } from '../waveforms';

const PASSES_PER_CYCLE = 0.7;
const START_POSITION = 0.2;
const BEAM_RADIUS = 0.22;

/** Sends two beams of consecutive colours from opposite ends. They blend where they cross. */
export function renderCrossover(strip: Strip, phase: number): void {
  'worklet';
  const { ledCount } = strip;
  const passPhase = START_POSITION + phase * PASSES_PER_CYCLE;
  const passIndex = Math.floor(passPhase);
  const beamPosition = passPhase - passIndex;
  for (let index = 0; index < ledCount; index++) {
    const position = (index + 0.5) / ledCount;
    const forwardDistance = (position - beamPosition) / BEAM_RADIUS;
    const backwardDistance = (1 - position - beamPosition) / BEAM_RADIUS;
    const backwardLevel = clampLevel(1 - backwardDistance * backwardDistance);
    const totalLevel = clampLevel(1 - forwardDistance * forwardDistance) + backwardLevel;
    const blend = totalLevel > 0 ? backwardLevel / totalLevel : 0;
    setPixel(strip, index, passIndex + blend, clampLevel(totalLevel));
  }
}
