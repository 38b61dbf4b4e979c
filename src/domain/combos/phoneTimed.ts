import type { Controller } from '../controller/controller';

/** Assumed until a controller has reported its capabilities. */
const DEFAULT_LIMITS = { maxSegments: 4, maxSegmentSec: 60 };

/** Names the limit that makes the phone step `segments`. Null when the controller can run them. */
export function getPhoneTimedReason(
  segments: readonly { durationSec: number }[],
  controller: Controller | null,
): string | null {
  const { maxSegments, maxSegmentSec } = controller?.capabilities ?? DEFAULT_LIMITS;
  if (segments.length > maxSegments) return `The controller runs up to ${maxSegments} segments`;
  if (segments.some(({ durationSec }) => durationSec > maxSegmentSec)) {
    return `The controller runs segments of up to ${maxSegmentSec} s`;
  }
  return null;
}
