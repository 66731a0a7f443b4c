import {formatScale} from '../preferences';
import {convertFractionToScale, convertScaleToFraction} from './scales';

test.each([
  [0, 0.01],
  [0.5, 0.1],
  [1, 1],
])('slider position %d is scale %d, and back', (fraction, scale) => {
  expect(convertFractionToScale(fraction)).toBe(scale);
  expect(convertScaleToFraction(scale)).toBeCloseTo(fraction);
});

test('the slider snaps to the 1:4 chip', () => {
  expect(convertFractionToScale(0.695)).toBe(0.25);
});

test('every slider position gives exactly the scale that its readout shows', () => {
  for (let step = 0; step <= 1000; step++) {
    const scale = convertFractionToScale(step / 1000);
    expect(1 / Number(formatScale(scale).slice('1:'.length))).toBe(scale);
  }
});
