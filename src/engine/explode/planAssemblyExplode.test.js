import {range} from 'es-toolkit';
import {Matrix4, Ray, Vector3} from 'three';
import {createBatchedModel} from '../model';
import {
  createBoxGeometry,
  createTestModel,
  createTestSource,
  createTubeGeometry,
  roundValues,
} from '../model/__fixtures__/testModels';
import {explodeByAssembly} from './__fixtures__/testAssemblies';

const PLATE = {size: [0.2, 0.1, 0.01]};

/** A plate with two towers, each a subassembly of a block and its lid. */
const TOWERS = [
  PLATE,
  ...[-0.05, 0.05].flatMap(x => [
    {
      size: [0.04, 0.03, 0.02],
      position: [x, 0, 0.015],
      path: [x < 0 ? 'left' : 'right', 'block'],
    },
    {
      size: [0.04, 0.03, 0.002],
      position: [x, 0, 0.026],
      path: [x < 0 ? 'left' : 'right', 'lid'],
    },
  ]),
];

async function explodeParts(parts, explode) {
  return explodeByAssembly(await createTestModel(parts), parts, explode);
}

function listOffsets(model) {
  return range(model.partCount).map(index =>
    model.getExplodeOffset(index, new Vector3()),
  );
}

test('keeps a stack in its order and on its axis', async () => {
  const levels = [3, 0, 5, 1, 4, 2];
  const model = await explodeParts(
    levels.map(level => ({...PLATE, position: [0, 0, level * 0.01]})),
  );

  const boxes = range(6).map(level =>
    model.getPartBounds(levels.indexOf(level)),
  );
  boxes.slice(1).forEach(({min}, index) => {
    expect(min.z - boxes[index].max.z).toBeGreaterThan(0.01);
    expect(roundValues([min.x, min.y])).toEqual([-0.1, -0.05]);
  });
});

test('slides concentric parts along their tilted axis', async () => {
  const matrix = new Matrix4().makeRotationX(Math.PI / 6);
  const axis = new Vector3(0, -0.5, Math.sqrt(3) / 2);
  const parts = [0.04, 0.03, 0.02].map(outerDiameter => ({
    matrix,
    geometry: createTubeGeometry({
      outerDiameter,
      innerDiameter: outerDiameter - 0.01,
      length: 0.2,
    }),
  }));

  const [, ...offsets] = listOffsets(await explodeParts(parts));

  for (const offset of offsets) {
    expect(Math.abs(offset.dot(axis))).toBeGreaterThan(0.2);
    expect(offset.cross(axis).length()).toBeCloseTo(0, 6);
  }
});

test('lifts a plate that was drawn at an angle along its normal', async () => {
  const tilt = new Matrix4().makeRotationY(Math.PI / 4);
  const normal = new Vector3(Math.SQRT1_2, 0, Math.SQRT1_2);
  const parts = [PLATE.size, [0.16, 0.08, 0.01]].map((size, level) => ({
    geometry: createBoxGeometry(size, undefined, tilt),
    position: normal
      .clone()
      .multiplyScalar(level * 0.01)
      .toArray(),
  }));

  const [, offset] = listOffsets(await explodeParts(parts));

  // A quarter of its width, and 4% of the assembly's length.
  expect(offset.dot(normal)).toBeCloseTo(0.028, 2);
  expect(offset.cross(normal).length()).toBeCloseTo(0, 4);
});

describe('two equal arms between two plates', () => {
  // Each arm has its larger contact with a different plate.
  const ARMS = [-0.04, 0.04].map(x => ({
    size: [0.08, 0.02, 0.01],
    position: [x, 0, 0.01],
  }));
  const FRAME = [
    {...PLATE, position: [-0.08, 0, 0]},
    {...PLATE, position: [0.08, 0, 0.02]},
    ...ARMS,
  ];

  test('stay at one level between the plates', async () => {
    const [bottom, top, left, right] = listOffsets(await explodeParts(FRAME));

    expect(left.z).toBeCloseTo(right.z, 6);
    expect(left.z).toBeGreaterThan(bottom.z);
    expect(top.z).toBeGreaterThan(left.z);
  });

  test('leave no insert inside the largest plate', async () => {
    const insert = {size: [0.02, 0.02, 0.01], position: [-0.14, 0, -0.0001]};

    const model = await explodeParts([...FRAME, insert]);

    expect(model.getPartBounds(0).intersectsBox(model.getPartBounds(4))).toBe(
      false,
    );
  });

  test('move apart by equal distances', async () => {
    const [, , left, right] = listOffsets(await explodeParts(FRAME));

    expect(right.x).toBeGreaterThan(0.005);
    expect(left.x).toBeCloseTo(-right.x, 6);
  });
});

test.each([
  ['on the rim of its floor outwards', 0.099, [1, 0, 0]],
  ['in the middle of its floor upwards', 0, [0, 0, 1]],
])('moves a wall %s', async (_title, x, expectedDirection) => {
  const wall = {size: [0.002, 0.1, 0.08], position: [x, 0, 0.045]};

  const [, offset] = listOffsets(await explodeParts([PLATE, wall]));

  expect(roundValues(offset.normalize().toArray())).toEqual(expectedDirection);
});

test('keeps a cabinet between the two floors that it is let into', async () => {
  const [floor, loft, cabinet] = listOffsets(
    await explodeParts([
      PLATE,
      {size: [0.18, 0.1, 0.01], position: [0, 0, 0.06]},
      {size: [0.04, 0.03, 0.052], position: [0, 0, 0.03]},
    ]),
  );

  expect(cabinet.z).toBeGreaterThan(floor.z);
  expect(loft.z).toBeGreaterThan(cabinet.z);
});

test('moves a row of equal loose parts together', async () => {
  const rollers = [0, 0.1, 0.2, 0.3].map(x => ({
    size: [0.02, 0.08, 0.01],
    position: [x, 0, 0.02],
  }));

  const [, first, ...others] = listOffsets(
    await explodeParts([PLATE, ...rollers]),
  );

  expect(first.z).toBeGreaterThan(0);
  expect(others).toEqual([first, first, first]);
});

test('moves each subassembly as a whole up to 50%', async () => {
  const [plate, block, lid] = listOffsets(await explodeParts(TOWERS, 0.5));

  expect(block.z - plate.z).toBeGreaterThan(0.005);
  expect(lid).toEqual(block);
});

test('takes only the subassemblies apart beyond 50%', async () => {
  const [, halfwayBlock] = listOffsets(await explodeParts(TOWERS, 0.5));
  const [, block, lid] = listOffsets(await explodeParts(TOWERS, 1));

  expect(block).toEqual(halfwayBlock);
  expect(lid.z - block.z).toBeGreaterThan(0.005);
});

test.each([0.25, 0.5, 0.75, 1])(
  'picks and bounds the top lid where it is at %f',
  async explode => {
    const model = await explodeParts(TOWERS, explode);
    const topMeters = 0.027 + listOffsets(model)[2].z;

    const hit = model.pickPart(
      new Ray(new Vector3(-0.05, 0, 1), new Vector3(0, 0, -1)),
    );

    expect(hit.partIndex).toBe(2);
    expect(hit.worldPoint.z).toBeCloseTo(topMeters, 5);
    expect(model.getExplodedBounds().max.z).toBeCloseTo(topMeters, 5);
  },
);

test('draws a trail from each part to the one that it is mounted on', async () => {
  const {trails} = (await explodeParts(TOWERS.slice(0, 3))).explodePlan;

  expect(trails.partIndices).toEqual([1, 2, 0, 1]);
  expect(roundValues(trails.modelPoints)).toEqual([
    -0.05, 0, 0.026, -0.05, 0, 0.015,
  ]);
});

test.each([
  ['is hidden in CAD', {size: [1, 1, 1]}, [5]],
  ['has no geometry', {geometry: null}, []],
])(
  'makes no room for a part that %s',
  async (_title, part, cadHiddenPartIndices) => {
    const parts = [...TOWERS, part];
    const model = await createBatchedModel({
      ...createTestSource(parts),
      cadHiddenPartIndices,
    });

    await explodeByAssembly(model, parts);

    expect(listOffsets(model).slice(0, 5)).toEqual(
      listOffsets(await explodeParts(TOWERS)),
    );
  },
);

test('separates 300 parts that share one position', async () => {
  const geometry = createBoxGeometry([0.02, 0.01, 0.002]);
  const model = await explodeParts(range(300).map(() => ({geometry})));

  const boxes = range(300).map(index => model.getPartBounds(index));
  const hasOverlap = boxes.some((box, index) =>
    boxes.slice(0, index).some(other => box.intersectsBox(other)),
  );
  expect(hasOverlap).toBe(false);
});
