import { setPixel, type Strip } from '../pixelBuffer';
import { clampLevel, getNoise } from '../waveforms';

const MIN_LEVEL = 0.28;

/** Lets each LED sparkle over a dim background, at a random rate and offset of its own. */
export function renderTwinkle(strip: Strip, phase: number): void {
  'worklet';
  for (let index = 0; index < strip.ledCount; index++) {
    const noise = getNoise(index);
    const sparklePhase = (phase * (0.5 + 0.5 * noise) + 64 * noise) % 1;
    const level = 1.2 - 4 * Math.abs(sparklePhase - 0.5);
    setPixel(strip, index, index, level < MIN_LEVEL ? MIN_LEVEL : clampLevel(level));
  }
}
