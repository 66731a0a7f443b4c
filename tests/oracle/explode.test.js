import {range} from 'es-toolkit';
import {BufferAttribute, Vector3} from 'three';
import {
  createTransform,
  listCorners,
} from '../../dev/onshape/samples/authoring.js';
import {
  buildBlock,
  buildCylinder,
} from '../../dev/onshape/samples/shapes/basicShapes.js';
import {defineShape} from '../../dev/onshape/samples/shapes/defineShape.js';
import {
  buildHexBolt,
  buildHexNut,
} from '../../dev/onshape/samples/shapes/hardwareShapes.js';
import {buildTurnedPart} from '../../dev/onshape/samples/shapes/robotShapes.js';
import {buildModel} from './support/buildModel.js';
import {engine} from './support/engine.js';
import {listIntersections} from './support/listIntersections.js';
import {loadSampleAssembly} from './support/loadSample.js';

// Lengths are in millimetres. Each fit is an interference, so the parts intersect at rest.

async function createPart(
  buildSolid,
  dimensions,
  position = [0, 0, 0],
  anglesDegrees,
) {
  const {faces} = await defineShape(buildSolid, dimensions).loadMesh();
  return {faces, partToModelMatrix: createTransform(position, anglesDegrees)};
}

const createBlock = (size, ...pose) => createPart(buildBlock, {size}, ...pose);
const loadSampleParts = async key => (await loadSampleAssembly(key)).parts;

const ASSEMBLIES = {
  'a shaft in a bearing in a housing': () => [
    createPart(
      buildCylinder,
      {diameter: 60, bore: 39.9, length: 40},
      [0, 0, -20],
    ),
    createPart(
      buildCylinder,
      {diameter: 40, bore: 19.9, length: 30},
      [0, 0, -15],
    ),
    createPart(buildCylinder, {diameter: 20, length: 100}, [0, 0, -50]),
  ],
  'six equal plates': () =>
    range(6).map(level =>
      createBlock([100, 100, 3], [0, 0, level * 2.95], [0, 0, level]),
    ),
  'four set screws in a plate': () => [
    createPart(buildBlock, {
      size: [200, 200, 10],
      holes: listCorners(70, 70).map(xy => [...xy, 3.3]),
    }),
    ...listCorners(70, 70).map(xy =>
      createPart(buildCylinder, {diameter: 4, length: 8}, [...xy, 1]),
    ),
  ],
  'a furnished house with a loft and a ladder': () => [
    ...[0, 138].map(z => createBlock([140, 140, 2], [0, 0, z])),
    ...[-69, 69].map(x => createBlock([2, 140, 140], [x, 0, 0])),
    createBlock([140, 2, 140], [0, 69, 0]),
    createBlock([138, 80, 2], [0, 30, 90]),
    ...listCorners(45, 30).map(xy =>
      createBlock([30, 25, 40], [...xy, 1.9], [0, 0, xy[0]]),
    ),
    ...[-10, 10].map(x => createBlock([3, 3, 100], [x, -28, 2], [-10, 0, 0])),
    ...range(1, 9).map(rung =>
      createPart(
        buildCylinder,
        {diameter: 2, length: 20},
        [-10, -28 + 1.76 * rung, 2 + 10 * rung],
        [0, 90, 0],
      ),
    ),
  ],
  'four arms between two plates': () => [
    createBlock([70, 110, 3], [0, -25, 0]),
    createBlock([70, 105, 3], [0, 25, 8.8]),
    ...listCorners(42, 42).map(([x, y]) =>
      createBlock([120, 20, 6], [x, y, 2.9], [0, 0, x === y ? 45 : -45]),
    ),
    ...listCorners(15, 15).map(xy =>
      createPart(buildCylinder, {diameter: 3, length: 20}, [...xy, -2]),
    ),
  ],
  'the gear drive': () => loadSampleParts('gearDrive'),
  'the workbench': () => loadSampleParts('workbench'),
  'the robot arm': () => loadSampleParts('robotArm'),
};

async function explodeParts(pendingParts) {
  const parts = await Promise.all(await pendingParts);
  return {
    parts,
    model: await engine.explodeByAssembly(await buildModel(parts), parts),
  };
}

function sortBottomToTop(model) {
  const getHeight = index => model.getPartBounds(index).min.z;
  return range(model.partCount).sort((a, b) => getHeight(a) - getHeight(b));
}

describe.each(Object.keys(ASSEMBLIES))('%s, by assembly at 100%%', name => {
  let parts;
  let model;
  beforeAll(async () => {
    ({parts, model} = await explodeParts(ASSEMBLIES[name]()));
  }, 120_000);

  test('has no two parts intersecting', () => {
    const explodedParts = parts.map(({faces}, index) => ({
      faces,
      partToModelMatrix: model.getPartMatrix(index),
    }));

    expect(listIntersections(parts)).not.toEqual([]);
    expect(listIntersections(explodedParts)).toEqual([]);
  });

  test('is less than twice its assembled size', () => {
    const getDiagonal = box => box.getSize(new Vector3()).length();

    expect(getDiagonal(model.getExplodedBounds())).toBeLessThan(
      2 * getDiagonal(model.restBounds),
    );
  });
});

test('takes a bolted joint apart in the order nut, plates, washer, bolt', async () => {
  const holes = [[0, 0, 10.5]];
  const {model} = await explodeParts([
    createPart(
      buildHexNut,
      {widthAcrossFlats: 16, height: 8, bore: 10},
      [0, 0, -8],
    ),
    createPart(buildBlock, {size: [120, 80, 20], holes}),
    createPart(buildBlock, {size: [100, 60, 4], holes}, [0, 0, 20]),
    createPart(
      buildCylinder,
      {diameter: 20, bore: 10.5, length: 2},
      [0, 0, 24],
    ),
    createPart(
      buildHexBolt,
      {widthAcrossFlats: 16, headHeight: 7, diameter: 10, length: 50},
      [0, 0, 26],
    ),
  ]);

  expect(sortBottomToTop(model)).toEqual([0, 1, 2, 3, 4]);
});

test('takes a part out through the open end of its housing', async () => {
  const profile = [
    [0, 0],
    [30, 0],
    [30, 50],
    [26, 50],
    [26, 4],
    [0, 4],
  ];
  const {model} = await explodeParts([
    createPart(buildTurnedPart, {profile}),
    createPart(buildCylinder, {diameter: 50, length: 5}, [0, 0, 4]),
  ]);

  expect(sortBottomToTop(model)).toEqual([0, 1]);
});

function rotateFace({positions, normals, ...face}, matrix) {
  const rotateVectors = values =>
    new BufferAttribute(values.slice(), 3).applyMatrix4(matrix).array;
  return {
    ...face,
    positions: rotateVectors(positions),
    normals: rotateVectors(normals),
  };
}

test('gives tilted parts equal offsets at every detail level', async () => {
  const tilt = createTransform([0, 0, 0], [35, 40, 0]);
  const parts = await Promise.all(
    [{diameter: 40, bore: 19.9}, {diameter: 20}].map(async dimensions => {
      const {faces} = await createPart(buildCylinder, {
        ...dimensions,
        length: 300,
      });
      return {faces: faces.map(face => rotateFace(face, tilt))};
    }),
  );
  const listOffsets = async detailLevel => {
    const {model} = await explodeParts(
      parts.map(part => ({...part, detailLevel})),
    );
    return model.explodePlan.fullOffsets;
  };

  expect(await listOffsets(9)).toEqual(await listOffsets(0));
});
