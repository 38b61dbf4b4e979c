import { getPhoneTimedReason } from '../../../src/domain/combos/phoneTimed';

const CONTROLLER = { capabilities: { maxSegments: 8, maxSegmentSec: 120 } };

it.each([
  [4, 60, null, null],
  [5, 60, null, 'The controller runs up to 4 segments'],
  [4, 61, null, 'The controller runs segments of up to 60 s'],
  [8, 120, CONTROLLER, null],
  [9, 120, CONTROLLER, 'The controller runs up to 8 segments'],
])(
  'checks %i segments of %i s against %j',
  (segmentCount, durationSec, controller, expectedReason) => {
    const segments = Array(segmentCount).fill({ durationSec });

    expect(getPhoneTimedReason(segments, controller)).toBe(expectedReason);
  },
);
