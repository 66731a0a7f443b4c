import {describeChange} from './changeText';

const createMove = (distanceMeters, angleDegrees, flags) => ({
  kind: 'moved',
  amount: {distanceMeters, angleDegrees, ...flags},
});
const createSide = (previousMeters, nextMeters, isApproximate = false) => ({
  previousMeters,
  nextMeters,
  isApproximate,
});
const createReshaping = (sides, volumeChangeCubicMeters = 0) => ({
  kind: 'reshaped',
  amount: {sides, volumeChangeCubicMeters},
});

test.each([
  ['moved 20 mm', createMove(0.02, 0), 'mm'],
  ['moved 0.5 in', createMove(0.0127, 0), 'in'],
  ['rotated 90°', createMove(1e-7, 90.0001), 'mm'],
  ['moved 2.5 mm, rotated 22.5°', createMove(0.0025, 22.5), 'mm'],
  ['rotated ≈ 37°', createMove(0, 37.2, {isAngleApproximate: true}), 'mm'],
  ['moved 20 mm, mirrored', createMove(0.02, 0, {isMirrored: true}), 'mm'],
  ['moved slightly', createMove(1e-5, 0), 'mm'],
  ['300 → 260 mm', createReshaping([createSide(0.3, 0.26)], -1e-4), 'mm'],
  ['12 → 10.25 in', createReshaping([createSide(0.3048, 0.26035)]), 'in'],
  [
    '≈ 20 × 8 → 25 × 9 mm',
    createReshaping([createSide(0.02, 0.025, true), createSide(0.008, 0.009)]),
    'mm',
  ],
  ['volume ≈ −1.4 cm³', createReshaping([], -1.414e-6), 'mm'],
  ['volume ≈ +48 mm³', createReshaping([], 4.83e-8), 'mm'],
  ['volume ≈ +1 in³', createReshaping([], 1.6387e-5), 'in'],
  ['same outer size', createReshaping([]), 'mm'],
])('formats "%s"', (expectedText, change, units) => {
  expect(describeChange(change, {units})).toBe(expectedText);
});
