import {Euler, MathUtils, Quaternion} from 'three';

import {RotationPredictor} from './RotationPredictor';

function createYaw(degrees) {
  const halfRadians = MathUtils.degToRad(degrees) / 2;
  return [0, Math.sin(halfRadians), 0, Math.cos(halfRadians)];
}

function getLeadDegrees(yawsDegrees) {
  const predictor = new RotationPredictor();
  yawsDegrees.forEach(degrees => predictor.addFrame(createYaw(degrees)));
  const leadRotation = predictor.getLeadRotation() ?? new Quaternion();
  return MathUtils.radToDeg(new Euler().setFromQuaternion(leadRotation).y);
}

test.each([
  ['a steady pan by one frame', [0, 1, 2, 3, 4], 1],
  ['a pan in the other direction', [4, 3, 2, 1, 0], -1],
  [
    "a pan across a change of the quaternion's sign",
    [178, 179, 180, -179, -178],
    1,
  ],
  ['a fast pan by at most 2°', [0, 6, 12, 18, 24], 2],
])('extrapolates %s', (_description, yawsDegrees, expectedDegrees) => {
  expect(getLeadDegrees(yawsDegrees)).toBeCloseTo(expectedDegrees, 3);
});

test.each([
  ['tremor', [0, 0.2, -0.2, 0, 0.2]],
  ['a sudden stop', [0, 1, 2, 3, 3]],
  ['a reversal', [0, 2, 4, 6, 5]],
  ['a tracking correction', [0, 0, 0, 0, 10]],
  ['a single step', [0, 10]],
])('does not extrapolate %s', (_description, yawsDegrees) => {
  expect(getLeadDegrees(yawsDegrees)).toBeCloseTo(0, 6);
});
