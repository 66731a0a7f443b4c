import {range} from 'es-toolkit';
import * as fc from 'fast-check';
import {Euler, Matrix4, Vector3} from 'three';
import {runInSlices} from '../../model';
import {
  createBoxGeometry,
  createTestModel,
  createTubeGeometry,
} from '../../model/__fixtures__/testModels';
import {measurePassages} from './measurePassages';

const DOOR = [0.81, 2.03];
// A worktop on a cabinet, with a tall back panel: 2 × 0.75 × 1.5 m.
const BENCH = [
  {size: [2, 0.75, 0.9], position: [0, 0, 0.45]},
  {size: [2, 0.02, 0.6], position: [0, 0.365, 1.2]},
];

async function measurePassage(parts, [widthMeters, heightMeters]) {
  const [passage] = await runInSlices(
    measurePassages(
      [await createTestModel(parts)],
      [{widthMeters, heightMeters, toleranceMeters: 0.001}],
      {up: new Vector3(0, 0, 1)},
    ),
  );
  return passage;
}

function rotateParts(parts, anglesRadians) {
  const rotation = new Matrix4().makeRotationFromEuler(
    new Euler(...anglesRadians),
  );
  return parts.map(({position = [0, 0, 0], ...part}) => ({
    ...part,
    matrix: new Matrix4().setPosition(...position).premultiply(rotation),
  }));
}

const matchPassage = (maneuver, marginMeters) => ({
  maneuver,
  marginMeters: expect.closeTo(marginMeters, 3),
});

test.each([
  ['a bench', BENCH, DOOR, 'upright', 0.06],
  ['a bench at a narrow door', BENCH, [0.7, 2.03], 'upright', -0.05],
  ['a low table', [{size: [1.8, 1, 0.74]}], DOOR, 'onSide', 0.07],
  ['a tall locker', [{size: [0.9, 0.6, 2.3]}], DOOR, 'topFirst', 0.21],
])('finds the maneuver for %s', async (_, parts, door, maneuver, margin) => {
  expect(await measurePassage(parts, door)).toMatchObject(
    matchPassage(maneuver, margin),
  );
});

test('ignores the heading of the CAD axes', async () => {
  const parts = rotateParts(BENCH, [0, 0, 0.61]);

  expect(await measurePassage(parts, DOOR)).toMatchObject(
    matchPassage('upright', 0.06),
  );
});

test.each([[[0.4, 0.7, 0.2]], [[1.1, -0.5, 2.3]], [[-0.3, 0.25, 1]]])(
  'finds the narrow side of a bench that CAD rotates by %j',
  async anglesRadians => {
    const parts = rotateParts(BENCH, anglesRadians);

    expect(await measurePassage(parts, [0.76, 1.52])).toMatchObject(
      matchPassage('tilted', 0.01),
    );
  },
);

test('uses the diagonal of an L-shaped footprint', async () => {
  const parts = [
    {size: [1, 0.1, 1.9], position: [0.5, 0.05, 0]},
    {size: [0.1, 1, 1.9], position: [0.05, 0.5, 0]},
  ];
  // From the outer corner to the line x + y = 1.1 through both tips.
  const widthMeters = 1.1 / Math.SQRT2;

  expect(await measurePassage(parts, DOOR)).toMatchObject(
    matchPassage('upright', 0.81 - widthMeters),
  );
});

test("passes a thin panel along the opening's diagonal", async () => {
  // At the angle of a 3-4-5 triangle, a 2.5 × 0.02 m section takes 1.516 × 2.012 m.
  const passage = await measurePassage(
    [{size: [3, 0.02, 2.5]}],
    [1.526, 2.022],
  );

  expect(passage).toMatchObject({
    ...matchPassage('tilted', 0.01),
    tiltDegrees: expect.closeTo(36.87, 1),
  });
});

test('includes a small knob in the middle of a large face', async () => {
  const parts = [
    {size: [2, 0.8, 1.9]},
    {size: [0.02, 0.015, 0.02], position: [0, 0.4075, 0]},
  ];

  const {marginMeters} = await measurePassage(
    rotateParts(parts, [0, 0, 0.3]),
    DOOR,
  );

  expect(marginMeters).toBeCloseTo(-0.005, 3);
});

test('fails a drum whose diameter and length exceed the width', async () => {
  const geometry = createTubeGeometry({
    outerDiameter: 0.9,
    innerDiameter: 0.8,
    length: 1.2,
    segmentCount: 256,
  });

  const {marginMeters} = await measurePassage([{geometry}], DOOR);

  expect(marginMeters).toBeCloseTo(-0.09, 3);
});

test.each([
  ['reaches the frame', 0.5, [0]],
  ['is clear of the frame', 0, []],
])(
  'lists the simplified parts needed when their box %s',
  async (_, headingRadians, expectedIndices) => {
    const geometry = {
      ...createBoxGeometry([2, 0.7, 1]),
      sourceTriangleCount: 999,
    };

    const passage = await measurePassage(
      rotateParts([{geometry}], [0, 0, headingRadians]),
      DOOR,
    );

    expect(passage.reducedIndices).toEqual([expectedIndices]);
  },
);

/** The extent of axis-aligned cuboids along a unit vector. */
function getCuboidsExtent(parts, direction) {
  const ends = parts.flatMap(({size, position}) => {
    const center = direction.dot(new Vector3(...position));
    const radius =
      new Vector3(...direction.toArray().map(Math.abs)).dot(
        new Vector3(...size),
      ) / 2;
    return [center - radius, center + radius];
  });
  return Math.max(...ends) - Math.min(...ends);
}

test('is at least as good as a grid search over attitudes, for random shapes', async () => {
  const door = [0.3, 0.6];
  const createVectors = (min, max) =>
    fc.array(
      fc.integer({min, max}).map(centimeters => centimeters / 100),
      {minLength: 3, maxLength: 3},
    );
  const shapes = fc.array(
    fc.record({size: createVectors(31, 150), position: createVectors(-60, 60)}),
    {minLength: 2, maxLength: 4},
  );
  const angles = range(18).map(index => (index * Math.PI) / 18);
  const rotations = angles.flatMap(x =>
    angles.flatMap(y => angles.map(z => new Euler(x, y, z))),
  );

  const property = fc.asyncProperty(shapes, async parts => {
    const margins = rotations.map(rotation =>
      Math.min(
        ...door.map(
          (limit, axis) =>
            limit -
            getCuboidsExtent(
              parts,
              new Vector3().setComponent(axis, 1).applyEuler(rotation),
            ),
        ),
      ),
    );

    const {marginMeters} = await measurePassage(parts, door);

    expect(marginMeters).toBeGreaterThan(Math.max(...margins) - 3e-4);
  });

  await fc.assert(property, {seed: 1, numRuns: 6});
});
