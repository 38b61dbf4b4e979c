import { setPixel, type Strip } from '../pixelBuffer';
import { clampLevel, getFraction, getNoise } from '../waveforms';

const FLAME_COUNT = 5;
/** The level reverses at most once a step, which keeps it within 3 flashes a second. */
const STEPS_PER_CYCLE = 5;
const MIN_LEVEL = 0.35;

function getFlameLevel(flameIndex: number, phase: number): number {
  'worklet';
  const stepPhase = phase * STEPS_PER_CYCLE;
  const seed = Math.floor(stepPhase) * FLAME_COUNT + (flameIndex % FLAME_COUNT);
  const fromLevel = clampLevel(MIN_LEVEL + getNoise(seed));
  const toLevel = clampLevel(MIN_LEVEL + getNoise(seed + FLAME_COUNT));
  return fromLevel + (toLevel - fromLevel) * getFraction(stepPhase);
}

/** Draws a row of flames of random level. Each has the first colour at its centre. */
export function renderFlicker(strip: Strip, phase: number): void {
  'worklet';
  const { ledCount, colours } = strip;
  let flameIndex = -1;
  let fromLevel = 0;
  let toLevel = 0;
  for (let index = 0; index < ledCount; index++) {
    const flamePosition = ((index + 0.5) / ledCount) * FLAME_COUNT;
    if (flamePosition >= flameIndex + 1) {
      flameIndex = Math.floor(flamePosition);
      fromLevel = getFlameLevel(flameIndex, phase);
      toLevel = getFlameLevel(flameIndex + 1, phase);
    }
    const blend = flamePosition - flameIndex;
    const colourIndex = (1 - Math.abs(2 * blend - 1)) * (colours.length - 1);
    setPixel(strip, index, colourIndex, fromLevel + (toLevel - fromLevel) * blend);
  }
}
