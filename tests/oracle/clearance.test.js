import {maxBy, range} from 'es-toolkit';
import {measureDistanceBetween} from 'replicad';
import {Euler, MathUtils, Matrix4, Quaternion, Vector3, Vector4} from 'three';
import {buildModel, placeModel} from './support/buildModel.js';
import {engine} from './support/engine.js';
import {DESIGN_COUNT, generateDesign} from './support/generateDesign.js';
import {loadKernelPart, queryKernel} from './support/kernel/loadKernelPart.js';
import {Random} from './support/random.js';

const MAX_ERROR_METERS = 5e-5;
const FIRST_SEED = 2000;

const readings = [];

function findOutermostPoint({faces}, matrix, direction) {
  const points = faces.flatMap(({positions}) =>
    range(0, positions.length, 3).map(offset =>
      new Vector3().fromArray(positions, offset).applyMatrix4(matrix),
    ),
  );
  return maxBy(points, point => point.dot(direction));
}

/** Either any rotation, or quarter turns after a spin about the shaft's axis. */
function drawShaftRotation(random) {
  const drawQuarterTurns = () => (random.drawItem([0, 1, 2, 3]) * Math.PI) / 2;
  return random.drawBoolean()
    ? random.drawPose(0)
    : new Matrix4().makeRotationFromEuler(
        new Euler(
          drawQuarterTurns(),
          drawQuarterTurns(),
          random.drawFloat(0, 6),
        ),
      );
}

/** The matrix from the shaft's part frame to the plate's: 0.3 to 30 mm off a corner or the underside. */
function drawShaftPose(random, [plate, shaft]) {
  const {length, width} = plate.design.dimensions;
  const plateMatrix = plate.designToPartMatrix;
  const pose = shaft.designToPartMatrix
    .clone()
    .invert()
    .premultiply(drawShaftRotation(random))
    .premultiply(plateMatrix);
  const isUnderPlate = random.drawBoolean();
  const direction = isUnderPlate
    ? new Vector3(0, 0, -1).transformDirection(plateMatrix)
    : random.drawDirection();
  const platePoint = isUnderPlate
    ? new Vector3(random.drawFloat(0, length), random.drawFloat(0, width), 0)
        .divideScalar(1000)
        .applyMatrix4(plateMatrix)
    : findOutermostPoint(plate, new Matrix4(), direction);
  const offset = platePoint
    .addScaledVector(direction, random.drawLogarithmic(0.0003, 0.03))
    .sub(findOutermostPoint(shaft, pose, direction.clone().negate()));
  return pose.premultiply(new Matrix4().makeTranslation(offset));
}

function measureKernelGap(parts, shaftPose) {
  const {
    x,
    y,
    z,
    w: angleRadians,
  } = new Vector4().setAxisAngleFromQuaternion(
    new Quaternion().setFromRotationMatrix(shaftPose).normalize(),
  );
  const translation = new Vector3()
    .setFromMatrixPosition(shaftPose)
    .multiplyScalar(1000);
  return queryKernel(
    parts,
    {shaftPose: shaftPose.elements},
    (plate, shaft) =>
      measureDistanceBetween(
        plate,
        shaft
          .rotate(MathUtils.radToDeg(angleRadians), [0, 0, 0], [x, y, z])
          .translate(translation.toArray()),
      ) / 1000,
  );
}

async function measureScene(seed) {
  const random = new Random(FIRST_SEED + seed);
  const parts = [
    await loadKernelPart(generateDesign(2 * seed)),
    await loadKernelPart(generateDesign(2 * seed + 1)),
  ];
  const shaftPose = drawShaftPose(random, parts);
  const platePose = random.drawPose(3);
  const models = [
    await buildModel([{...parts[0], partToModelMatrix: platePose}]),
    await buildModel([
      {...parts[1], partToModelMatrix: platePose.clone().multiply(shaftPose)},
    ]),
  ];
  models.forEach(model => placeModel(model, new Random(seed)));
  const {gapMeters, isApproximate, collidingIndices} = await engine.runInSlices(
    engine.measureClearance(...models),
  );
  return {
    seed,
    isApproximate,
    collidingCount: collidingIndices.flat().length,
    errorMeters: Math.abs(
      gapMeters - (await measureKernelGap(parts, shaftPose)),
    ),
    maxPartLength: Math.max(
      ...parts.map(part => part.design.dimensions.length),
    ),
  };
}

beforeAll(async () => {
  for (const seed of range(DESIGN_COUNT / 2)) {
    readings.push(await measureScene(seed));
  }
}, 600_000);

test('every clearance without ≈ is within 0.05 mm of the kernel’s', () => {
  const wrongReadings = readings.filter(
    ({isApproximate, errorMeters}) =>
      !isApproximate && !(errorMeters <= MAX_ERROR_METERS),
  );

  expect(wrongReadings).toEqual([]);
});

test('at least 95% of the clearances between parts up to 1 m carry no ≈', () => {
  const sample = readings.filter(reading => reading.maxPartLength <= 1000);
  const exactCount = sample.filter(reading => !reading.isApproximate).length;

  expect(exactCount / sample.length).toBeGreaterThanOrEqual(0.95);
});

test('no separate parts collide', () => {
  expect(readings.filter(reading => reading.collidingCount > 0)).toEqual([]);
});
