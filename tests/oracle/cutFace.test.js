import {minBy, range} from 'es-toolkit';
import {Matrix4, Plane, Vector3} from 'three';
import {aimCamera} from './support/aimCamera.js';
import {generateScene, SCENE_COUNT} from './support/generateScene.js';
import {
  arePointsInside,
  measureBoundaryDistance,
} from './support/kernel/pointQueries.js';

const TAPS_PER_SCENE = 4;
// Covers the facets of curved faces, and the quantization of a 20 m part.
const BOUNDARY_MARGIN_METERS = 7e-4;

const taps = [];

/** A point of the plate's design frame, inside its thick end. */
function getCrossingPoint([plate]) {
  const {length, width, stepHeight} = plate.design.dimensions;
  return new Vector3(0.74 * length, width / 2, stepHeight / 2).divideScalar(
    1000,
  );
}

/** Drives the shaft through the plate at any angle, up to its shoulder. */
function drawShaftPose(random, parts) {
  const {shoulderZ} = parts[1].design.dimensions;
  return random
    .drawPose(0)
    .setPosition(getCrossingPoint(parts))
    .multiply(new Matrix4().makeTranslation(0, 0, -shoulderZ / 1000));
}

function getPartPoint(part, modelPoint) {
  return modelPoint
    .clone()
    .applyMatrix4(part.partToModelMatrix.clone().invert());
}

/** Cuts through `modelPoint` and taps it. Returns the part whose cut face is hit, or null. */
function tapCutFace({model, parts: [plate], random}, modelPoint) {
  const normal = random.drawDirection();
  model.setSectionPlane(
    new Plane().setFromNormalAndCoplanarPoint(normal, modelPoint),
  );
  const {scene, tap} = aimCamera(model, {
    partPoint: getPartPoint(plate, modelPoint),
    partOffset: random
      .drawDirection()
      .multiplyScalar(0.8)
      .sub(normal)
      .transformDirection(plate.partToModelMatrix.clone().invert())
      .setLength(random.drawLogarithmic(0.05, 2)),
  });
  const hit = scene.pickPart(tap.x, tap.y);
  return hit?.triangleIndex === null ? hit.partIndex : null;
}

/** Points in the model frame, around where the shaft crosses the plate. */
function drawModelPoints({parts, random}) {
  const [plate, shaft] = parts;
  const radiusMeters = (0.6 * shaft.design.dimensions.baseDiameter) / 1000;
  return range(TAPS_PER_SCENE).map(() =>
    getCrossingPoint(parts)
      .addScaledVector(
        random.drawDirection(),
        random.drawFloat(0, radiusMeters),
      )
      .applyMatrix4(plate.designToPartMatrix)
      .applyMatrix4(plate.partToModelMatrix),
  );
}

async function isNearBoundary(parts, modelPoint) {
  const distances = await Promise.all(
    parts.map(part =>
      measureBoundaryDistance(part, getPartPoint(part, modelPoint)),
    ),
  );
  return Math.min(...distances) < BOUNDARY_MARGIN_METERS;
}

beforeAll(async () => {
  for (const seed of range(SCENE_COUNT)) {
    const generated = await generateScene(seed, {drawShaftPose});
    const {parts} = generated;
    const modelPoints = drawModelPoints(generated);
    const insideFlags = await Promise.all(
      parts.map(part =>
        arePointsInside(
          part,
          modelPoints.map(point => getPartPoint(part, point)),
        ),
      ),
    );
    for (const [pointIndex, modelPoint] of modelPoints.entries()) {
      const solidIndices = [0, 1].filter(
        index => insideFlags[index][pointIndex],
      );
      const expectedPartIndex =
        minBy(solidIndices, index => parts[index].volumeCubicMeters) ?? null;
      const partIndex = tapCutFace(generated, modelPoint);
      // The boundary query is slow, so it runs only where it could excuse a mismatch.
      if (
        partIndex === expectedPartIndex ||
        !(await isNearBoundary(parts, modelPoint))
      ) {
        const solidCount = solidIndices.length;
        taps.push({seed, solidCount, expectedPartIndex, partIndex});
      }
    }
  }
}, 600_000);

test.each([
  ['hits no cut face outside the solids', 0],
  ['selects the solid that contains the point', 1],
  ['selects the smaller of two overlapping solids', 2],
])('a tap on a section plane %s', (_, solidCount) => {
  const sample = taps.filter(tap => tap.solidCount === solidCount);

  expect(sample.length).toBeGreaterThanOrEqual(30);
  expect(sample.filter(tap => tap.partIndex !== tap.expectedPartIndex)).toEqual(
    [],
  );
});
