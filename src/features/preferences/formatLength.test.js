import {formatLength, formatSize} from './formatLength';

test('formats a length in millimetres with one decimal', () => {
  expect(formatLength(0.03, 'mm')).toBe('30.0 mm');
});

test('formats a length in inches with three decimals', () => {
  expect(formatLength(0.0127, 'in')).toBe('0.500 in');
});

test('keeps decimals only on the short sides of a size', () => {
  expect(formatSize([2.0004, 0.18, 0.0125], 'mm')).toBe('2000 × 180 × 12.5 mm');
});

test('formats the rounding error of a flat side as 0', () => {
  expect(formatSize([0.1, 0.05, 3e-18], 'mm')).toBe('100 × 50 × 0 mm');
});
