import {range} from 'es-toolkit/math';
import {Box3, MathUtils, Vector3} from 'three';

const SEGMENT_COUNT = 24;
const CLEARANCE_RATIO = 1.2;
const WHEEL_ARC_RADIANS = MathUtils.degToRad(100);
const ARM_ARC_RADIANS = MathUtils.degToRad(40);
// A body whose centre is nearer to its axis, relative to its size, turns like a wheel.
const MAX_WHEEL_ECCENTRICITY = 0.25;
const HEAD_LENGTH_RATIO = 0.16;

const getExtent = (halfSize, {x, y, z}) =>
  Math.hypot(halfSize.x * x, halfSize.y * y, halfSize.z * z);

/** Across `direction` and upwards or, for an upright axis, towards the viewer. */
function getSideDirection(direction, {upVector, eyeVector}) {
  const vector = Math.abs(direction.dot(upVector)) < 0.9 ? upVector : eyeVector;
  return vector.clone().projectOnPlane(direction).normalize();
}

/** Returns `getPoint(fraction)` along the arrow from -0.5 to 0.5, and whether it moves with its body. */
function planArrow({isRotation, direction, point}, bounds, view) {
  const center = bounds.getCenter(new Vector3());
  const halfSize = bounds.getSize(new Vector3()).divideScalar(2);
  const lever = center.clone().sub(point).projectOnPlane(direction);
  const isArm =
    isRotation && lever.length() > MAX_WHEEL_ECCENTRICITY * halfSize.length();
  const side = isArm
    ? lever.clone().normalize()
    : getSideDirection(direction, view);
  const middle = center.addScaledVector(
    side,
    CLEARANCE_RATIO * getExtent(halfSize, side),
  );
  const arcRadians = isArm ? ARM_ARC_RADIANS : WHEEL_ARC_RADIANS;
  const getPoint = fraction =>
    isRotation
      ? middle
          .clone()
          .sub(point)
          .applyAxisAngle(direction, fraction * arcRadians)
          .add(point)
      : middle.clone().addScaledVector(direction, fraction * halfSize.length());
  return {getPoint, followsBody: isArm || !isRotation};
}

function createHead(shaft, eyeVector) {
  const [beforeTip, tip] = shaft.slice(-2);
  const back = beforeTip
    .clone()
    .sub(tip)
    .multiplyScalar(SEGMENT_COUNT * HEAD_LENGTH_RATIO);
  const side = back
    .clone()
    .cross(eyeVector)
    .setLength(back.length() / 2);
  const base = back.add(tip);
  return [base.clone().add(side), tip, base.sub(side)];
}

/** The middle of `shaft`, raised along `upVector` to its top, where a label covers none of it. */
function getLabelPoint(shaft, upVector) {
  const middle = shaft[SEGMENT_COUNT / 2];
  const topHeight = Math.max(...shaft.map(point => point.dot(upVector)));
  return middle
    .clone()
    .addScaledVector(upVector, topHeight - middle.dot(upVector));
}

/**
 * An arrow beside the body that `joint` moves, in the direction in which its value
 * grows. It is an anchor with `paths`, for AnnotationLines, or null for an empty body.
 */
export function createJointArrow(scene, modelId, pose, {axis, edge}) {
  const model = scene.getBatchedModel(modelId);
  const {mechanism, grounding} = pose;
  const [first, second] = edge.bodyIndices.map(index =>
    grounding.forest.get(index),
  );
  const sign = first.depth >= second.depth ? 1 : -1;
  const [moving, base] = sign > 0 ? [first, second] : [second, first];
  const partIndices = mechanism.bodyPartIndices[moving.bodyIndex];
  const bounds = new Box3();
  const partBox = new Box3();
  for (const partIndex of partIndices) {
    bounds.union(model.getPartRestBounds(partIndex, partBox));
  }
  if (bounds.isEmpty()) {
    return null;
  }

  const worldToModelMatrix = model.matrixWorld.clone().invert();
  const worldToRestMatrix = pose
    .getBodyMotion(base.bodyIndex)
    .clone()
    .invert()
    .multiply(worldToModelMatrix);
  const eyeVector = new Vector3(0, 0, 1).applyQuaternion(
    scene.getCamera().quaternion,
  );
  const {getPoint, followsBody} = planArrow(axis, bounds, {
    upVector: new Vector3(0, 1, 0).transformDirection(worldToRestMatrix),
    eyeVector: eyeVector.clone().transformDirection(worldToRestMatrix),
  });
  const motion = pose.getBodyMotion(
    followsBody ? moving.bodyIndex : base.bodyIndex,
  );
  const explodeOffset = model.getExplodeOffset(partIndices[0], new Vector3());
  const shaft = range(SEGMENT_COUNT + 1).map(index =>
    getPoint(sign * (index / SEGMENT_COUNT - 0.5))
      .applyMatrix4(motion)
      .add(explodeOffset),
  );
  const head = createHead(
    shaft,
    eyeVector.transformDirection(worldToModelMatrix),
  );
  const screenUpVector = new Vector3(0, 1, 0)
    .applyQuaternion(scene.getCamera().quaternion)
    .transformDirection(worldToModelMatrix);
  return {
    modelId,
    point: getLabelPoint(shaft, screenUpVector).toArray(),
    paths: [shaft, head].map(path => path.map(point => point.toArray())),
  };
}
