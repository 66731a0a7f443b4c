import {Euler, MathUtils, Quaternion} from 'three';
import {estimateAnchorPose} from './estimateAnchorPose';

function createPatchPose(
  position,
  {headingDegrees = 0, pitchDegrees = 0, rollDegrees = 0} = {},
) {
  const [x, y, z] = [pitchDegrees, headingDegrees, rollDegrees].map(
    MathUtils.degToRad,
  );
  return {
    position,
    quaternion: new Quaternion()
      .setFromEuler(new Euler(x, y, z, 'YZX'))
      .toArray(),
  };
}

function expectPose(detections, position, headingDegrees) {
  expect(estimateAnchorPose(detections)).toEqual({
    position: position.map(value => expect.closeTo(value, 6)),
    headingDegrees: expect.closeTo(headingDegrees, 6),
  });
}

test.each([
  ['floor', 0],
  ['wall', 90],
])('gives the position and heading of a %s patch', (_name, pitchDegrees) => {
  const detection = createPatchPose([-4, 1, 7], {
    headingDegrees: 130,
    pitchDegrees,
  });
  expectPose([detection], [-4, 1, 7], 130);
});

test('levels a tilted detection against gravity', () => {
  const detection = createPatchPose([0, 0, 0], {
    pitchDegrees: 4,
    rollDegrees: 5,
  });
  expectPose([detection], [0, 0, 0], 0);
});

test('averages headings on both sides of 180 degrees', () => {
  const detections = [177, -179].map(headingDegrees =>
    createPatchPose([0, 0, 0], {headingDegrees}),
  );
  expectPose(detections, [0, 0, 0], 179);
});

test('ignores an outlier among the detections', () => {
  const outlier = createPatchPose([0.3, 0.1, -0.2], {headingDegrees: 25});
  expectPose(
    [outlier, ...Array(4).fill(createPatchPose([0, 0, 0]))],
    [0, 0, 0],
    0,
  );
});
