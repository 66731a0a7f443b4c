import {Matrix4} from 'three';
import {runInSlices} from '../../model';
import {
  createBoxGeometry,
  createTestModel,
  createTubeGeometry,
} from '../../model/__fixtures__/testModels';
import {measureClearance} from './measureClearance';

const COLLISION = {collidingIndices: [[0], [0]], isCertain: true};
const NO_COLLISION = {
  collidingIndices: [[], []],
  suspectedIndices: [[], []],
  isCertain: true,
};
const CUBE_SIZE = [0.04, 0.04, 0.04];

/** Diameters in millimetres. 58 segments is the export's angular tolerance. */
function createTube(outerDiameter, innerDiameter, segmentCount = 58) {
  return createTubeGeometry({
    outerDiameter: outerDiameter / 1000,
    innerDiameter: innerDiameter / 1000,
    length: 0.03,
    segmentCount,
  });
}

/** Turns a tube by half a segment, so that the middle of a facet faces along X. */
function turnByHalfSegment(segmentCount = 58) {
  return new Matrix4().makeRotationZ(Math.PI / segmentCount);
}

async function measurePair(parts, options) {
  const models = await Promise.all(parts.map(part => createTestModel([part])));
  return runInSlices(measureClearance(...models, options));
}

// Each builds two parts that overlap by `depth` metres.
const ARRANGEMENTS = {
  'flush blocks': depth => [
    {size: CUBE_SIZE},
    {size: CUBE_SIZE, position: [0.04 - depth, 0, 0]},
  ],
  'blocks at an edge': depth => [
    {size: CUBE_SIZE},
    {size: CUBE_SIZE, position: [0.04 - depth, 0.04 - depth, 0]},
  ],
  'blocks near a corner': depth => [
    {size: CUBE_SIZE},
    {size: CUBE_SIZE, position: [0.04 - depth, 0.037, 0.038]},
  ],
  'crossed bars': depth => [
    {size: [0.4, 0.01, 0.01]},
    {size: [0.01, 0.4, 0.01], position: [0.15, 0.15, 0.01 - depth]},
  ],
  'a face and a tilted edge': depth => [
    {size: [0.04, 0.2, 0.2]},
    {
      size: CUBE_SIZE,
      matrix: new Matrix4()
        .makeRotationZ(Math.PI / 4)
        .setPosition(0.02 + 0.02 * Math.SQRT2 - depth, 0, 0),
    },
  ],
  'a shaft and a Ø20 hole': depth => [
    {geometry: createTube(40, 20)},
    {geometry: createTube(20 + 2000 * depth, 5), matrix: turnByHalfSegment()},
  ],
  'a shaft and a Ø160 hole': depth => [
    {geometry: createTube(164, 160)},
    {
      geometry: createTube(160 + 2000 * depth, 100),
      matrix: turnByHalfSegment(),
    },
  ],
  'two Ø120 rollers': depth => [
    {geometry: createTube(120, 20), matrix: turnByHalfSegment()},
    {
      geometry: createTube(120, 20),
      matrix: turnByHalfSegment().setPosition(0.12 - depth, 0, 0),
    },
  ],
};

describe.each(Object.entries(ARRANGEMENTS))('%s', (_, createParts) => {
  test.each([0.14, 0.2, 0.24])(
    'collide at an overlap of %d mm',
    async depth => {
      expect(await measurePair(createParts(depth / 1000))).toMatchObject(
        COLLISION,
      );
    },
  );

  test.each([0, 0.07])('only touch at an overlap of %d mm', async depth => {
    expect(await measurePair(createParts(depth / 1000))).toMatchObject({
      ...NO_COLLISION,
      gapMeters: expect.closeTo(0, 4),
    });
  });
});

test.each([
  ['omits an exact Ø160 fit', 0, [0]],
  ['lists a Ø160 fit that overlaps by 0.2 mm', 0.0002, [0, 1]],
])('%s beside a deep collision', async (_, depth, expectedIndices) => {
  const block = {size: CUBE_SIZE, position: [1, 0, 0]};
  const models = await Promise.all(
    ARRANGEMENTS['a shaft and a Ø160 hole'](depth).map(part =>
      createTestModel([block, part]),
    ),
  );

  const {collidingIndices} = await runInSlices(measureClearance(...models));

  expect(collidingIndices).toEqual([expectedIndices, expectedIndices]);
});

test('reports 0.25 mm around a Ø19.5 shaft in a Ø20 hole', async () => {
  expect(
    await measurePair(ARRANGEMENTS['a shaft and a Ø20 hole'](-0.00025)),
  ).toMatchObject({
    ...NO_COLLISION,
    gapMeters: expect.closeTo(0.00025, 4),
    isApproximate: false,
  });
});

test('measures between the surfaces of two rollers, not their facets', async () => {
  expect(
    await measurePair(ARRANGEMENTS['two Ø120 rollers'](-0.002)),
  ).toMatchObject({
    gapMeters: expect.closeTo(0.002, 4),
    isApproximate: false,
  });
});

test.each([
  ['cross', {size: [0.02, 0.00005, 0.02]}],
  ['coincide', {size: [0.04, 0.04, 0.00005]}],
])('reports a collision for 0.05 mm foils that %s', async (_, part) => {
  expect(
    await measurePair([{size: [0.04, 0.04, 0.00005]}, part]),
  ).toMatchObject(COLLISION);
});

test('marks the gap between 20 m bars as approximate', async () => {
  const size = [20, 0.05, 0.05];

  const {isApproximate} = await measurePair([
    {size},
    {size, position: [0, 0.06, 0]},
  ]);

  expect(isApproximate).toBe(true);
});

describe('at reduced detail', () => {
  const reduceTo = (geometry, {triangleCount}) => ({
    ...geometry,
    sourceTriangleCount: triangleCount,
  });
  const fullHole = createTube(40, 20);
  const reducedHole = reduceTo(createTube(40, 20, 8), fullHole);
  const shaftInHole = [
    {geometry: reducedHole},
    {geometry: createTube(19.5, 5)},
  ];

  test('only suspects a Ø19.5 shaft in a Ø20 hole', async () => {
    expect(await measurePair(shaftInHole)).toMatchObject({
      collidingIndices: [[], []],
      suspectedIndices: [[0], [0]],
      reducedIndices: [[0], []],
      isCertain: false,
    });
  });

  test('clears that shaft once the full geometry is supplied', async () => {
    const fullGeometries = new Map([[reducedHole, fullHole]]);

    expect(await measurePair(shaftInHole, {fullGeometries})).toMatchObject({
      ...NO_COLLISION,
      gapMeters: expect.closeTo(0.00025, 4),
    });
  });

  test('does not clear a block that only the simplified roller misses', async () => {
    const roller = reduceTo(createTube(40, 10, 4), fullHole);
    const block = {size: [0.004, 0.004, 0.004], position: [0.014, 0.014, 0]};

    expect(await measurePair([{geometry: roller}, block])).toMatchObject({
      isCertain: false,
      reducedIndices: [[0], []],
    });
  });

  test('clears parts whose boxes are apart', async () => {
    const geometry = reduceTo(createBoxGeometry(), fullHole);

    expect(
      await measurePair([{geometry}, {position: [2, 0, 0]}]),
    ).toMatchObject(NO_COLLISION);
  });
});
