import {hasCameraMoved} from './hasCameraMoved';
import {createTestPose} from './__fixtures__/testSurfaces';

const START_POSE = createTestPose([0, 0, 1], [0, 0, 0]);

test.each([
  ['hand tremor', false, createTestPose([0.003, 0, 1], [0.008, 0, 0])],
  ['a 2 cm step', true, createTestPose([0.02, 0, 1], [0.02, 0, 0])],
  ['a 2 degree turn', true, createTestPose([0, 0, 1], [0.035, 0, 0])],
])('for %s returns %s', (_description, expected, endPose) => {
  expect(hasCameraMoved(START_POSE, endPose)).toBe(expected);
});
