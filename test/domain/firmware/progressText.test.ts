import { formatPartialSize, formatRemainingTime } from '../../../src/domain/firmware/progressText';

it.each([
  [0, 524_288, '0 of 512 KB'],
  [0.5, 524_288, '256 of 512 KB'],
  [1, 100, '1 of 1 KB'],
  [0.1, 5_242_880, '0.5 of 5 MB'],
])('formats progress=%s of sizeBytes=%i as "%s"', (progress, sizeBytes, expectedText) => {
  expect(formatPartialSize(progress, sizeBytes)).toBe(expectedText);
});

it.each([
  [59, 'About 59 s left'],
  [60, 'About 1 min left'],
  [275, 'About 5 min left'],
])('formats remainingSec=%i as "%s"', (remainingSec, expectedText) => {
  expect(formatRemainingTime(remainingSec)).toBe(expectedText);
});
