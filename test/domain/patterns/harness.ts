import { createPixelBuffer } from '../../../src/domain/patterns/pixelBuffer';
import { parseLight, renderLight } from '../../../src/domain/patterns/renderLight';

export function createLight(pattern, fields = {}) {
  const colours = ['#FF0000', '#0000FF'];
  return { pattern, colours, brightness: 100, speed: 5, runTimeSec: null, ...fields };
}

/** Returns the `[red, green, blue]` of each LED in a `PixelBuffer`. */
export function getRgbValues(pixels) {
  return Array.from({ length: pixels.length / 4 }, (_, index) => [
    pixels[index * 4],
    pixels[index * 4 + 1],
    pixels[index * 4 + 2],
  ]);
}

export function renderPixels(light, { count, elapsedMs = 0, reversed = false }) {
  const pixels = createPixelBuffer(count);
  renderLight(pixels, { offset: 0, count, reversed }, parseLight(light), elapsedMs);
  return getRgbValues(pixels);
}

export function createInstants(durationMs, stepMs) {
  return Array.from({ length: Math.ceil(durationMs / stepMs) }, (_, index) => index * stepMs);
}
