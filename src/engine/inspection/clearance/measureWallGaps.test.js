import {runInSlices} from '../../model';
import {
  createBoxGeometry,
  createTestModel,
  createTubeGeometry,
  roundValues,
} from '../../model/__fixtures__/testModels';
import {measureWallGaps} from './measureWallGaps';

/** A wall patch 2 m wide that faces +X. */
function createWall({x, z = 0}) {
  return {
    id: `wall-${x}-${z}`,
    orientation: 'vertical',
    center: [x, 0, z],
    normal: [1, 0, 0],
    outline: [
      [x, -1, z - 1],
      [x, -1, z + 1],
      [x, 1, z + 1],
      [x, 1, z - 1],
    ],
  };
}

async function listGaps(model, planes, options) {
  model.updateMatrixWorld();
  const gaps = await runInSlices(measureWallGaps(model, planes, options));
  return roundValues(gaps.map(gap => gap.gapMeters));
}

test('measures the gap to a wall', async () => {
  expect(
    await listGaps(await createTestModel(), [createWall({x: -0.6})]),
  ).toEqual([0.1]);
});

test('gives a negative gap for what passes through a wall', async () => {
  expect(
    await listGaps(await createTestModel(), [createWall({x: -0.45})]),
  ).toEqual([-0.05]);
});

test('measures to the surface of a turned round model, not to its box', async () => {
  const geometry = createTubeGeometry({
    outerDiameter: 1,
    innerDiameter: 0.5,
    length: 1,
  });
  const model = await createTestModel([{geometry}]);

  model.rotation.z = Math.PI / 4;

  expect(await listGaps(model, [createWall({x: -0.6})])).toEqual([0.1]);
});

test('reports two patches of one wall once', async () => {
  const planes = [createWall({x: -0.61, z: 1}), createWall({x: -0.6, z: -1})];

  expect(await listGaps(await createTestModel(), planes)).toEqual([0.1]);
});

test.each([
  ['far to the side', createWall({x: -0.6, z: 5})],
  ['that faces away from the model', createWall({x: 2})],
  ['that is horizontal', {...createWall({x: -0.6}), orientation: 'horizontal'}],
])('ignores a plane %s', async (_, plane) => {
  expect(await listGaps(await createTestModel(), [plane])).toEqual([]);
});

const BENCH_AND_DRAWER = [{}, {size: [0.2, 0.2, 0.2], position: [0.6, 0, 0]}];

test.each([
  ['a drawer is isolated', model => model.setHiddenParts([0])],
  ['it is exploded', model => model.setExplode(1)],
])('keeps a bench 5 cm into the wall while %s', async (_, changeModel) => {
  const model = await createTestModel(BENCH_AND_DRAWER);

  changeModel(model);

  expect(await listGaps(model, [createWall({x: -0.45})])).toEqual([-0.05]);
});

test('measures only the visible parts as shown', async () => {
  const model = await createTestModel(BENCH_AND_DRAWER);

  model.setHiddenParts([0]);

  expect(
    await listGaps(model, [createWall({x: -0.45})], {isAsShown: true}),
  ).toEqual([0.95]);
});

test.each([
  ['reaches', -0.45, [0]],
  ['is clear of', -0.6, []],
])(
  'lists the simplified parts needed when their box %s the wall',
  async (_, x, expectedIndices) => {
    const model = await createTestModel([
      {geometry: {...createBoxGeometry(), sourceTriangleCount: 100}},
    ]);

    const [gap] = await runInSlices(measureWallGaps(model, [createWall({x})]));

    expect(gap.reducedIndices).toEqual(expectedIndices);
  },
);
