export const BYTES_PER_PIXEL = 4;

/** The RGBA values of all LEDs at one instant, in wiring order. */
export type PixelBuffer = Uint8Array;

export function createPixelBuffer(ledCount: number): PixelBuffer {
  return new Uint8Array(ledCount * BYTES_PER_PIXEL);
}

/** The part of a `PixelBuffer` that one pattern fills, and the colours that it draws with. */
export interface Strip {
  pixels: PixelBuffer;
  /** The byte offset of LED 0 in `pixels`. */
  byteOffset: number;
  /** Negative for a reversed strip. */
  byteStride: number;
  ledCount: number;
  /** Each colour is 0xRRGGBB. */
  colours: readonly number[];
  /** The brightness, from 0 to 1. */
  gain: number;
}

/**
 * Sets one LED to a colour at `level`, from 0 to 1. `colourIndex` wraps around `strip.colours`,
 * and its fractional part blends into the next colour.
 */
export function setPixel(strip: Strip, index: number, colourIndex: number, level: number): void {
  'worklet';
  const { pixels, colours } = strip;
  const colourCount = colours.length;
  // Fixed point with 8 fractional bits: an interpreter runs integer arithmetic much faster.
  const fixedIndex = (colourIndex * 256) | 0;
  const scale = (level * strip.gain * 256 + 0.5) | 0;
  const fromIndex = (((fixedIndex >> 8) % colourCount) + colourCount) % colourCount;
  const from = colours[fromIndex] ?? 0;
  const to = colours[(fromIndex + 1) % colourCount] ?? 0;
  const toWeight = (fixedIndex & 0xff) * scale;
  const fromWeight = 256 * scale - toWeight;
  const offset = strip.byteOffset + index * strip.byteStride;
  pixels[offset] = ((from >> 16) * fromWeight + (to >> 16) * toWeight) >> 16;
  pixels[offset + 1] = (((from >> 8) & 0xff) * fromWeight + ((to >> 8) & 0xff) * toWeight) >> 16;
  pixels[offset + 2] = ((from & 0xff) * fromWeight + (to & 0xff) * toWeight) >> 16;
  pixels[offset + 3] = 0xff;
}

/** Spreads `strip.colours` evenly from the first LED to the last, all at `level`. */
export function fillGradient(strip: Strip, level: number): void {
  'worklet';
  const { ledCount, colours } = strip;
  for (let index = 0; index < ledCount; index++) {
    setPixel(strip, index, ((index + 0.5) / ledCount) * (colours.length - 1), level);
  }
}
