import {getInitialScale} from './scales';

test.each([
  [0.26, 1],
  [Math.fround(0.6), 1],
  [0.61, 0.25],
  [2.4, 0.25],
  [2.5, 0.1],
  [40, 0.1],
])('opens a model of %d m at scale %d', (lengthMeters, expectedScale) => {
  expect(getInitialScale([0.1, lengthMeters, 0.1])).toBe(expectedScale);
});
