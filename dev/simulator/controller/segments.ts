import type { Capabilities } from '../../../src/domain/controller/controller';
import type { WireLight, WireSegment } from '../../../src/protocol/commands';
import { CommandError } from './commandError';

export function validateSegment(segment: WireSegment, capabilities: Capabilities): void {
  const { pattern, ranges, durationSec = 0 } = segment;
  if (!capabilities.supportedPatterns.includes(pattern)) throw new CommandError('unsupported');
  if (
    durationSec > capabilities.maxSegmentSec ||
    ranges.some(([offset, count]) => offset + count > capabilities.maxLedCount)
  ) {
    throw new CommandError('limit_exceeded');
  }
}

export function pickLightFields({ pattern, colours, bri, spd, run, ranges }: WireLight): WireLight {
  return { pattern, colours, bri, spd, ...(run !== undefined && { run }), ranges };
}

export function getTotalDurationMs(segments: readonly WireSegment[]): number {
  return segments.reduce((totalMs, { durationSec = 0 }) => totalMs + durationSec * 1000, 0);
}

/** The segments that have started after `elapsedMs` of looping playback, oldest first. */
export function getStartedSegments(segments: WireSegment[], elapsedMs: number): WireSegment[] {
  const loopMs = getTotalDurationMs(segments);
  if (loopMs === 0) return segments;
  const currentLoop = segments.filter(
    (_, index) => getTotalDurationMs(segments.slice(0, index)) <= elapsedMs % loopMs,
  );
  return elapsedMs < loopMs ? currentLoop : [...segments, ...currentLoop];
}

/** A later light replaces an earlier one on the LEDs that they share. */
export function findLightAt(lights: readonly WireLight[], ledIndex: number): WireLight | undefined {
  return lights.findLast(({ ranges }) =>
    ranges.some(([offset, count]) => ledIndex >= offset && ledIndex < offset + count),
  );
}

/** Keeps the list bounded however many steps are merged into it. */
export function removeReplacedLights(lights: readonly WireLight[], ledCount: number): WireLight[] {
  const lightByLed = new Array<WireLight>(ledCount);
  for (const light of lights) {
    light.ranges.forEach(([offset, count]) => lightByLed.fill(light, offset, offset + count));
  }
  return lights.filter((light) => lightByLed.includes(light));
}
