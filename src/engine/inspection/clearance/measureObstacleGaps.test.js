import * as fc from 'fast-check';
import {Matrix4} from 'three';
import {runInSlices} from '../../model';
import {
  createBoxGeometry,
  createTestModel,
  createTubeGeometry,
} from '../../model/__fixtures__/testModels';
import {createMarkedBox, listObstacles} from '../../room';
import {CEILING, DESK, FLOOR} from '../../scene/__fixtures__/testScene';
import {measureObstacleGaps} from './measureObstacleGaps';

// DESK spans x from -1 to 1 and z from -0.4 to 1, at y = 0.74. CEILING is at y = 2.4.

async function listGaps(parts, {planes = [], boxes = []}, options) {
  const obstacles = listObstacles({planes: [FLOOR, ...planes], boxes});
  const gaps = await runInSlices(
    measureObstacleGaps(await createTestModel(parts), obstacles, options),
  );
  return gaps.map(({status, gapMeters}) => [status, gapMeters]);
}

const matchGap = (status, gapMeters) => [status, expect.closeTo(gapMeters, 3)];

/** A part of 0.4 × 0.4 m that reaches from `minY` to `maxY`. */
function createColumn(x, minY, maxY) {
  return {size: [0.4, maxY - minY, 0.4], position: [x, (minY + maxY) / 2, 0]};
}

function createBox([minX, minZ], [maxX, maxZ], heightMeters) {
  const points = [
    [minX, 0, minZ],
    [maxX, 0, minZ],
    [maxX, 0, maxZ],
  ];
  return createMarkedBox({id: 'box', points, heightMeters});
}

test.each([
  ['beside', createColumn(1.58, 0, 1), 'clear', 0.38],
  ['beside and lower than', createColumn(1.3, 0, 0.2), 'clear', 0.1],
  ['5 mm into', createColumn(1.195, 0, 1), 'clear', 0],
  ['2 cm into', createColumn(1.18, 0, 1), 'colliding', 0],
  ['through the middle of', createColumn(0, 0, 1), 'colliding', 0],
  ['on', createColumn(0, 0.74, 1), 'supporting', 0],
  ['on a refined plane of', createColumn(0, 0.725, 1), 'supporting', 0],
  ['above', createColumn(0, 1, 1.2), 'clear', 0.26],
  ['under', createColumn(0, 0, 0.5), 'inEnvelope', 0.2],
  ['inside the top of', createColumn(0, 0, 0.73), 'colliding', 0],
])('measures a model %s a table', async (_, part, status, gapMeters) => {
  expect(await listGaps([part], {planes: [DESK]})).toEqual([
    matchGap(status, gapMeters),
  ]);
});

test('reports overlapping planes of one table once', async () => {
  const planes = [DESK, {...DESK, id: 'duplicate'}];

  expect(await listGaps([createColumn(2, 0, 1)], {planes})).toHaveLength(1);
});

test.each([
  ['below', createColumn(0, 0, 2), 'clear', 0.4],
  ['through', createColumn(0, 0, 2.5), 'colliding', 0],
  [
    'beside the detected patch of',
    createColumn(5.7, 0, 2.5),
    'inEnvelope',
    0.5,
  ],
])('measures a model %s a ceiling', async (_, part, status, gapMeters) => {
  expect(await listGaps([part], {planes: [CEILING]})).toEqual([
    matchGap(status, gapMeters),
  ]);
});

test('omits a ceiling that is not above the model', async () => {
  expect(await listGaps([createColumn(9, 0, 2)], {planes: [CEILING]})).toEqual(
    [],
  );
});

test('treats a ceiling as the support of a hanging model', async () => {
  const gaps = await listGaps(
    [createColumn(0, 2, 2.4)],
    {planes: [CEILING]},
    {isHanging: true},
  );

  expect(gaps).toEqual([matchGap('supporting', 0)]);
});

test("measures a box between a model's legs to the nearest part", async () => {
  const parts = [
    createColumn(-1, 0, 1),
    createColumn(1, 0, 1),
    {size: [2.4, 0.1, 0.4], position: [0, 1.05, 0]},
  ];
  const boxes = [createBox([-0.5, -0.5], [0.5, 0.5], 0.85)];

  expect(await listGaps(parts, {boxes})).toEqual([matchGap('clear', 0.15)]);
});

test("measures a box inside a tube to the tube's inner wall", async () => {
  const geometry = createTubeGeometry({
    outerDiameter: 2.2,
    innerDiameter: 2,
    length: 1,
    segmentCount: 256,
  });
  const matrix = new Matrix4().makeRotationX(Math.PI / 2);
  const boxes = [createBox([-0.3, -0.4], [0.3, 0.4], 1)];

  expect(await listGaps([{geometry, matrix}], {boxes})).toEqual([
    ['clear', expect.closeTo(1 - 0.5, 2.8)],
  ]);
});

test.each([
  ['a part inside a box', [0.1, 0.1, 0.1]],
  ['a box inside a part', [3, 3, 3]],
])('reports %s as a collision', async (_, size) => {
  const boxes = [createBox([-0.5, -0.5], [0.5, 0.5], 1)];

  expect(await listGaps([{size, position: [0, 0.5, 0]}], {boxes})).toEqual([
    matchGap('colliding', 0),
  ]);
});

test('lists a simplified part on which a collision depends', async () => {
  const geometry = {...createBoxGeometry([1, 2, 1]), sourceTriangleCount: 999};
  const obstacles = listObstacles({planes: [DESK], boxes: []});

  const [gap] = await runInSlices(
    measureObstacleGaps(await createTestModel([{geometry}]), obstacles),
  );

  expect(gap.reducedIndices).toEqual([0]);
});

test('matches the closed form for two cuboids at any common heading', async () => {
  const centimeters = fc.integer({min: -200, max: 200});
  const property = fc.asyncProperty(
    fc.tuple(centimeters, centimeters, fc.integer({min: 0, max: 359})),
    async ([xCm, zCm, degrees]) => {
      const [x, z] = [xCm / 100, zCm / 100];
      const radians = (degrees * Math.PI) / 180;
      const [cos, sin] = [Math.cos(radians), Math.sin(radians)];
      const points = [
        [-0.5, -0.3],
        [0.5, -0.3],
        [0.5, 0.3],
      ].map(([u, v]) => [u * cos + v * sin, 0, v * cos - u * sin]);
      const matrix = new Matrix4()
        .makeRotationY(radians)
        .multiply(new Matrix4().setPosition(x, 0.2, z));

      const [[, gapMeters]] = await listGaps(
        [{size: [0.4, 0.4, 0.4], matrix}],
        {boxes: [createMarkedBox({points, heightMeters: 1})]},
      );

      expect(gapMeters).toBeCloseTo(
        Math.hypot(
          Math.max(0, Math.abs(x) - 0.7),
          Math.max(0, Math.abs(z) - 0.5),
        ),
        2.8,
      );
    },
  );

  await fc.assert(property, {seed: 1, numRuns: 60});
});
