import * as fc from 'fast-check';
import {Euler, Matrix4} from 'three';
import {ExtendedTriangle} from 'three-mesh-bvh';
import {getVertexPoint, runInSlices} from '../../model';
import {
  createBoxGeometry,
  createTestModel,
  createTubeGeometry,
} from '../../model/__fixtures__/testModels';
import {measureClearance} from './measureClearance';

const NO_COLLISION = [[], []];

function createCube(sideMeters, position) {
  return {size: [sideMeters, sideMeters, sideMeters], position};
}

function listTriangles(geometry, matrix) {
  const points = Array.from(geometry.indices, index =>
    getVertexPoint(geometry, index).applyMatrix4(matrix),
  );
  return Array.from(
    {length: geometry.triangleCount},
    (_, index) =>
      new ExtendedTriangle(...points.slice(index * 3, index * 3 + 3)),
  );
}

async function measureParts(firstParts, secondParts, scale = 1) {
  const models = await Promise.all(
    [firstParts, secondParts].map(createTestModel),
  );
  for (const model of models) {
    model.scale.setScalar(scale);
    model.updateMatrixWorld();
  }
  return runInSlices(measureClearance(...models));
}

afterEach(() => jest.restoreAllMocks());

test.each([1, 0.1])(
  'reports 5 mm between blocks 5 mm apart at scale %d',
  async scale => {
    const {gapMeters} = await measureParts(
      [createCube(0.04)],
      [createCube(0.01, [0.03, 0, 0])],
      scale,
    );

    expect(gapMeters).toBeCloseTo(0.005, 5);
  },
);

test('finds the nearest of many parts', async () => {
  const createRow = y =>
    Array.from({length: 20}, (_, i) => createCube(0.01, [i * 0.02, y, 0]));

  const {gapMeters} = await measureParts(createRow(0), [
    ...createRow(0.05),
    createCube(0.01, [0.2, 0.013, 0]),
  ]);

  expect(gapMeters).toBeCloseTo(0.003, 5);
});

test('measures inside a bore, where the boxes overlap', async () => {
  const geometry = createTubeGeometry({
    outerDiameter: 0.06,
    innerDiameter: 0.04,
    length: 0.1,
    segmentCount: 128,
  });

  const {gapMeters} = await measureParts([{geometry}], [createCube(0.02)]);

  expect(gapMeters).toBeCloseTo(0.02 - 0.01 * Math.SQRT2, 4);
});

test.each([
  ['face to face', createCube(0.04, [0.04, 0, 0])],
  ['offset on a face', createCube(0.04, [0.04, 0.01, 0.02])],
  ['edge to edge', createCube(0.04, [0.04, 0.04, 0])],
])('does not take blocks that touch %s for a collision', async (_, part) => {
  expect(await measureParts([createCube(0.04)], [part])).toMatchObject({
    collidingIndices: NO_COLLISION,
    gapMeters: expect.closeTo(0, 5),
  });
});

test.each([
  ['overlap at a corner', createCube(0.04, [0.035, 0.035, 0.035])],
  ['overlap face on, with flush sides', createCube(0.04, [0.039, 0, 0])],
  ['coincide', createCube(0.04)],
  ['cross without a corner inside', {size: [0.2, 0.01, 0.01]}],
  ['nest, the second wholly inside', createCube(0.01)],
  ['nest, the first wholly inside', createCube(0.2)],
  [
    'nest, the inner one mirrored',
    {...createCube(0.01), matrix: new Matrix4().makeScale(-1, 1, 1)},
  ],
])('reports a collision for blocks that %s', async (_, part) => {
  const {collidingIndices} = await measureParts([createCube(0.04)], [part]);

  expect(collidingIndices).toEqual([[0], [0]]);
});

test('lists only the parts that collide', async () => {
  const {collidingIndices} = await measureParts(
    [0, 0.1, 0.2].map(x => createCube(0.04, [x, 0, 0])),
    [0.05, 0.21, 0.01].map(x => createCube(0.03, [x, 0.01, 0])),
  );

  expect(collidingIndices).toEqual([
    [0, 2],
    [1, 2],
  ]);
});

test('offers the collisions found so far', async () => {
  const models = await Promise.all([createTestModel(), createTestModel()]);
  const onProgress = jest.fn();
  const steps = measureClearance(...models, {onProgress});
  const getPartialGap = () => onProgress.mock.lastCall?.[0]().gapMeters;

  const partialGaps = Array.from(steps, getPartialGap);

  expect(partialGaps).toContain(0);
});

test('agrees with a search of every pair of triangles', async () => {
  const geometry = createTubeGeometry({
    outerDiameter: 0.04,
    innerDiameter: 0.02,
    length: 0.08,
    segmentCount: 12,
  });
  const angle = fc.integer({min: 0, max: 628}).map(value => value / 100);
  const property = fc.asyncProperty(
    fc.tuple(angle, angle, angle),
    async angles => {
      const matrix = new Matrix4()
        .makeRotationFromEuler(new Euler(...angles))
        .setPosition(0.07, 0.02, 0.03);

      const {gapMeters} = await measureParts(
        [{geometry}],
        [{geometry, matrix}],
      );

      const others = listTriangles(geometry, matrix);
      const distances = listTriangles(geometry, new Matrix4()).flatMap(
        triangle => others.map(other => triangle.distanceToTriangle(other)),
      );
      expect(gapMeters).toBeCloseTo(Math.min(...distances), 4);
    },
  );
  await fc.assert(property, {seed: 1, numRuns: 10});
});

test('tests few triangle pairs exactly between distant, skewed rollers', async () => {
  const geometry = createTubeGeometry({
    outerDiameter: 0.05,
    innerDiameter: 0.04,
    length: 0.6,
  });
  const matrix = new Matrix4().makeRotationX(0.3).setPosition(0, 0.1, 1);
  const exactTest = jest.spyOn(
    ExtendedTriangle.prototype,
    'distanceToTriangle',
  );

  await measureParts([{geometry}], [{geometry, matrix}]);

  expect(exactTest.mock.calls.length).toBeLessThan(geometry.triangleCount);
});

test('marks a gap to a simplified part as approximate', async () => {
  const geometry = {...createBoxGeometry(), sourceTriangleCount: 100};

  const {isApproximate} = await measureParts(
    [{geometry}],
    [createCube(1, [2, 0, 0])],
  );

  expect(isApproximate).toBe(true);
});

test('has no result as shown when every part of a model is hidden', async () => {
  const [first, second] = await Promise.all([
    createTestModel(),
    createTestModel(),
  ]);

  second.setHiddenParts([0]);

  expect(
    await runInSlices(measureClearance(first, second, {isAsShown: true})),
  ).toBeNull();
});

test.each([
  ['hidden', model => model.setHiddenParts([1])],
  ['exploded', model => model.setExplode(1)],
  [
    'moved',
    model =>
      model.setPartTransform(1, {
        translation: [0, 1, 0],
        rotation: [0, 0, 0, 1],
      }),
  ],
])(
  'measures the assembled model while its nearest part is %s',
  async (_, changeModel) => {
    const first = await createTestModel([
      createCube(0.04),
      createCube(0.04, [0.1, 0, 0]),
    ]);
    const second = await createTestModel([createCube(0.01, [0.13, 0, 0])]);

    changeModel(first);

    const {gapMeters} = await runInSlices(measureClearance(first, second));
    expect(gapMeters).toBeCloseTo(0.005, 5);
  },
);
