import {range} from 'es-toolkit';
import {Matrix4, Plane, Vector3} from 'three';
import {aimCamera} from './aimCamera.js';
import {engine} from './engine.js';

// For the plate and for the shaft.
const TAP_COUNTS = [8, 4];
const MAX_VIEW_ATTEMPT_COUNT = 12;
const FINGER_ERROR_POINTS = 3;

/** A vertex, the middle of an edge, a centre, or a point on any face of `part`. */
function drawTargetPoint(random, {entities, faces}) {
  const type = random.drawItem(['vertex', 'line', 'circle', 'face', 'face']);
  if (type !== 'face') {
    return random.drawItem(entities.filter(entity => entity.type === type))
      .origin;
  }
  const {positions, indices} = random.drawItem(faces);
  const firstCorner = random.drawItem(range(0, indices.length, 3));
  return [0, 1, 2]
    .map(corner =>
      new Vector3().fromArray(positions, 3 * indices[firstCorner + corner]),
    )
    .reduce((sum, point) => sum.add(point))
    .divideScalar(3);
}

/** Taps near `partPoint` from the first `drawOffset()` that shows it. Null if none does. */
function tapVisiblePoint({model, random}, target, drawOffset) {
  for (let attempt = 0; attempt < MAX_VIEW_ATTEMPT_COUNT; attempt++) {
    const {scene, tap, isVisible} = aimCamera(model, {
      ...target,
      partOffset: drawOffset(),
    });
    if (isVisible) {
      const drawError = () =>
        random.drawFloat(-FINGER_ERROR_POINTS, FINGER_ERROR_POINTS);
      const tapPoint = {x: tap.x + drawError(), y: tap.y + drawError()};
      return {feature: engine.snapToFeature(scene, tapPoint)};
    }
  }
  return null;
}

/** The features at random visible points of one part of a generated scene. */
export function tapRandomFeatures(generated, partIndex) {
  const {random, parts} = generated;
  const drawOffset = () =>
    random.drawDirection().multiplyScalar(random.drawLogarithmic(0.03, 1));
  return range(TAP_COUNTS[partIndex])
    .map(() => ({
      partIndex,
      partPoint: drawTargetPoint(random, parts[partIndex]),
    }))
    .map(target => tapVisiblePoint(generated, target, drawOffset)?.feature)
    .filter(Boolean);
}

/** Taps the open centre of a hole of the plate, from up to 65° off its axis. */
export function tapHoleCenter(generated) {
  const {
    random,
    parts: [plate],
  } = generated;
  const {x, y, topZ, diameter} = random.drawItem(plate.design.dimensions.holes);
  const axis = {
    origin: new Vector3(x, y, topZ)
      .divideScalar(1000)
      .applyMatrix4(plate.designToPartMatrix),
    direction: new Vector3(0, 0, 1).transformDirection(
      plate.designToPartMatrix,
    ),
  };
  const drawOffset = () =>
    random
      .drawDirection()
      .multiplyScalar(0.9)
      .add(axis.direction)
      .setLength((random.drawLogarithmic(1.5, 15) * diameter) / 1000);
  const result = tapVisiblePoint(
    generated,
    {partIndex: 0, partPoint: axis.origin},
    drawOffset,
  );
  return result && {...result, axis};
}

/** Cuts the shaft lengthwise, beside its axis, and measures across its thick end. */
export function measureAcrossCut({model, random, parts: [, shaft]}) {
  const {baseDiameter, shoulderZ, length} = shaft.design.dimensions;
  const radius = baseDiameter / 2000;
  const x = random.drawFloat(-0.5, 0.5) * radius;
  const halfWidth = Math.sqrt(radius ** 2 - x ** 2);
  const cutToPartMatrix = new Matrix4()
    .makeRotationZ(random.drawFloat(0, 2 * Math.PI))
    .premultiply(shaft.designToPartMatrix);
  model.setHiddenParts([0]);
  model.setSectionPlane(
    new Plane(new Vector3(-1, 0, 0), x).applyMatrix4(
      model.getPartMatrix(1).multiply(cutToPartMatrix),
    ),
  );
  const features = [-halfWidth, halfWidth].map(y => {
    const {scene, tap} = aimCamera(model, {
      partIndex: 1,
      partPoint: new Vector3(x, y, shoulderZ / 2000).applyMatrix4(
        cutToPartMatrix,
      ),
      partOffset: random
        .drawDirection()
        .setX(1)
        .transformDirection(cutToPartMatrix)
        .setLength(4 * radius),
    });
    return engine.snapToFeature(scene, tap);
  });
  const {lengthMeters, isApproximate, kinds} = engine.measureFeatures(features);
  return {
    kinds,
    length,
    isApproximate,
    error: Math.abs(lengthMeters - 2 * halfWidth),
  };
}
