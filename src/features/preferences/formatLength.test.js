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
