import {DoubleSide, Matrix3, Matrix4, Ray, Vector3} from 'three';
import {listRayCandidates} from './listRayCandidates';
import {
  getDequantizationMatrix,
  getPartBvh,
  isTriangleTranslucent,
} from './partGeometry';

const modelRay = new Ray();
const quantizedRay = new Ray();
const matrix = new Matrix4();
const dequantizationMatrix = new Matrix4();

/**
 * The nearest visible surface of `model` on `worldRay`, or null. With
 * `partIndices`, a Set, all other parts are ignored.
 */
export function pickPart(model, worldRay, {partIndices} = {}) {
  const interval = setModelRay(model, worldRay);
  const candidates = listRayCandidates(model, modelRay, interval).filter(
    candidate => !partIndices || partIndices.has(candidate.partIndex),
  );
  let nearest = null;
  for (let i = 0; i < candidates.length; i++) {
    if (nearest && candidates[i].distance > nearest.distance) {
      break;
    }
    // A cut face is found through a back face, which can lie at any distance.
    const maxDistance =
      nearest && interval.near === 0 ? nearest.distance : Infinity;
    const hit = raycastPart(model, candidates[i], interval, maxDistance);
    if (hit && (!nearest || compareHits(model, hit, nearest) < 0)) {
      nearest = hit;
    }
  }
  return nearest && describeHit(model, nearest, worldRay);
}

/** The nearest hit on each visible part along `worldRay`, nearest first. */
export function pickParts(model, worldRay) {
  const interval = setModelRay(model, worldRay);
  return listRayCandidates(model, modelRay, interval)
    .map(candidate => raycastPart(model, candidate, interval, Infinity))
    .filter(Boolean)
    .sort((a, b) => compareHits(model, a, b))
    .map(hit => describeHit(model, hit, worldRay));
}

function compareHits({partTable}, a, b) {
  return (
    a.distance - b.distance ||
    partTable.compareVolumes(a.partIndex, b.partIndex)
  );
}

/**
 * Sets `modelRay`, and returns its interval on the side that the section plane
 * keeps. `planeCosine` is positive where the ray enters that side.
 */
function setModelRay(model, worldRay) {
  model.updateWorldMatrix(true, false);
  modelRay.copy(worldRay).applyMatrix4(matrix.copy(model.matrixWorld).invert());
  const plane = model.sectionPlane;
  if (!plane) {
    return {near: 0, far: Infinity, planeCosine: 0};
  }
  const crossing = modelRay.distanceToPlane(plane) ?? Infinity;
  const planeCosine = plane.normal.dot(modelRay.direction);
  return plane.distanceToPoint(modelRay.origin) < 0
    ? {near: crossing, far: Infinity, planeCosine}
    : {near: 0, far: crossing, planeCosine};
}

/** Sets `quantizedRay`, and returns its quantization steps per model metre. */
function setQuantizedRay(model, partIndex, geometry) {
  getDequantizationMatrix(geometry, dequantizationMatrix);
  model
    .getPartMatrix(partIndex, matrix)
    .multiply(dequantizationMatrix)
    .invert();
  const {origin, direction} = quantizedRay;
  origin.copy(modelRay.origin).applyMatrix4(matrix);
  modelRay.at(1, direction).applyMatrix4(matrix).sub(origin);
  const stepsPerMeter = direction.length();
  direction.divideScalar(stepsPerMeter);
  return stepsPerMeter;
}

function raycastPart(model, {partIndex}, interval, maxDistance) {
  const geometry = model.getPartGeometry(partIndex);
  if (!geometry?.triangleCount) {
    return null;
  }
  const {near, far, planeCosine} = interval;
  const stepsPerMeter = setQuantizedRay(model, partIndex, geometry);
  // As in the shader, a section also removes one quantization step behind it.
  const nearSteps = near * stepsPerMeter + (near > 0 ? 1 / planeCosine : 0);
  const farSteps =
    far * stepsPerMeter + (planeCosine < 0 ? 1 / planeCosine : 0);
  const hit = getPartBvh(geometry).raycastFirst(
    quantizedRay,
    DoubleSide,
    nearSteps,
    Math.min(farSteps, maxDistance * stepsPerMeter),
  );
  if (!hit) {
    return null;
  }
  // A ray that is inside a solid after the section plane has hit its cut face.
  const isCutFace =
    near > 0 &&
    geometry.isClosed &&
    hit.face.normal.dot(quantizedRay.direction) > 0;
  return {
    partIndex,
    distance: isCutFace ? near : hit.distance / stepsPerMeter,
    triangleIndex: isCutFace ? null : hit.faceIndex,
    partPoint: hit.point.applyMatrix4(dequantizationMatrix),
    partNormal: hit.face.normal,
  };
}

function describeHit(model, hit, worldRay) {
  const {partIndex, partPoint, partNormal, triangleIndex} = hit;
  const isCutFace = triangleIndex === null;
  const modelPoint = modelRay.at(hit.distance, new Vector3());
  if (isCutFace) {
    model.getPartMatrix(partIndex, matrix).invert();
    partPoint.copy(modelPoint).applyMatrix4(matrix);
    partNormal
      .copy(model.sectionPlane.normal)
      .negate()
      .applyNormalMatrix(new Matrix3().getNormalMatrix(matrix));
  }
  const worldPoint = modelPoint.applyMatrix4(model.matrixWorld);
  const geometry = model.getPartGeometry(partIndex);
  return {
    partIndex,
    distanceMeters: worldPoint.distanceTo(worldRay.origin),
    worldPoint,
    partPoint,
    partNormal,
    triangleIndex,
    isTranslucent:
      model.isXray ||
      (!isCutFace && isTriangleTranslucent(geometry, triangleIndex)),
  };
}
