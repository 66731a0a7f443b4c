import {runInSlices} from '../model';
import {
  createTestModel,
  createTubeGeometry,
  roundValues,
} from '../model/__fixtures__/testModels';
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

async function listGaps(model, planes) {
  model.updateMatrixWorld();
  const gaps = await runInSlices(measureWallGaps(model, planes));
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
