import {Euler, MathUtils, Quaternion} from 'three';
import {getRelativeOrigin, recoverOrigin} from './pinOrigin';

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

function expectOrigin(origin, position, headingDegrees) {
  expect(origin).toEqual({
    position: position.map(value => expect.closeTo(value, 6)),
    headingDegrees: expect.closeTo(headingDegrees, 6),
  });
}

const ONE_METER_RIGHT = {position: [1, 0, 0], headingDegrees: 10};

test.each([
  ['floor', 0],
  ['wall', 90],
])(
  'recovers the origin from a %s patch in a shifted and rotated world',
  (_name, pitchDegrees) => {
    const relativeOrigin = getRelativeOrigin(
      {position: [3, 0.5, 1], headingDegrees: 20},
      createPatchPose([2, 0, 1], {headingDegrees: 40, pitchDegrees}),
    );
    const sighting = createPatchPose([-4, 1, 7], {
      headingDegrees: 130,
      pitchDegrees,
    });
    expectOrigin(recoverOrigin(relativeOrigin, [sighting]), [-4, 1.5, 6], 110);
  },
);

test('levels a tilted sighting against gravity', () => {
  const sighting = createPatchPose([0, 0, 0], {
    pitchDegrees: 4,
    rollDegrees: 5,
  });
  expectOrigin(recoverOrigin(ONE_METER_RIGHT, [sighting]), [1, 0, 0], 10);
});

test('averages headings on both sides of 180 degrees', () => {
  const sightings = [179, -179].map(headingDegrees =>
    createPatchPose([0, 0, 0], {headingDegrees}),
  );
  expectOrigin(recoverOrigin(ONE_METER_RIGHT, sightings), [-1, 0, 0], 190);
});

test('ignores an outlier among the sightings', () => {
  const outlier = createPatchPose([0.3, 0.1, -0.2], {headingDegrees: 25});
  const sightings = [outlier, ...Array(4).fill(createPatchPose([0, 0, 0]))];
  expectOrigin(recoverOrigin(ONE_METER_RIGHT, sightings), [1, 0, 0], 10);
});
