import {formatFileSize} from './formatFileSize';

test.each([
  [12, '1 KB'],
  [820_000, '820 KB'],
  [999_900, '1.0 MB'],
  [4_800_000, '4.8 MB'],
  [48_200_000, '48 MB'],
  [1_250_000_000, '1.3 GB'],
])('formats %d bytes as "%s"', (sizeBytes, expected) => {
  expect(formatFileSize(sizeBytes)).toBe(expected);
});
