import {DoubleSide, Matrix3, Matrix4, Ray, Vector3} from 'three';
import {getDequantizationMatrix, getPartBvh} from './partGeometry';

// Quantization can move a vertex just outside its part's box.
const BOX_MARGIN_METERS = 1e-4;

const modelRay = new Ray();
const quantizedRay = new Ray();
const matrix = new Matrix4();
const dequantizationMatrix = new Matrix4();

/**
 * The nearest visible surface of `model` on `worldRay`, or null. With
 * `partIndex`, all other parts are ignored.
 */
export function pickPart(model, worldRay, {partIndex} = {}) {
  model.updateWorldMatrix(true, false);
  modelRay.copy(worldRay).applyMatrix4(matrix.copy(model.matrixWorld).invert());
  const {near, far} = clipRay(modelRay, model.sectionPlane);
  const candidates = listCandidates(model, near, far).filter(
    candidate => partIndex === undefined || candidate.partIndex === partIndex,
  );
  let nearest = null;
  for (let i = 0; i < candidates.length; i++) {
    const maxDistance = nearest ? nearest.distance : far;
    if (candidates[i].distance > maxDistance) {
      break;
    }
    nearest =
      raycastPart(model, candidates[i].partIndex, near, maxDistance) ?? nearest;
  }
  return nearest && describeHit(model, nearest, near, worldRay);
}

/** The interval of `ray` on the side that the section plane keeps. */
function clipRay(ray, plane) {
  if (!plane) {
    return {near: 0, far: Infinity};
  }
  const crossing = ray.distanceToPlane(plane) ?? Infinity;
  return plane.distanceToPoint(ray.origin) < 0
    ? {near: crossing, far: Infinity}
    : {near: 0, far: crossing};
}

/** The visible parts whose box the ray enters, nearest first (slab test). */
function listCandidates(model, near, far) {
  const {explode, partCount, partBoxes: boxes} = model;
  const offsets = model.partTable.explodeOffsets;
  const {origin, direction} = modelRay;
  const inverseX = 1 / (direction.x || Number.EPSILON);
  const inverseY = 1 / (direction.y || Number.EPSILON);
  const inverseZ = 1 / (direction.z || Number.EPSILON);
  // Offsets, within a box, of the sides through which the ray enters and exits.
  const entryX = inverseX > 0 ? 0 : 3;
  const entryY = inverseY > 0 ? 1 : 4;
  const entryZ = inverseZ > 0 ? 2 : 5;
  const exitX = (entryX + 3) % 6;
  const exitY = (entryY + 3) % 6;
  const exitZ = (entryZ + 3) % 6;
  const candidates = [];
  let {x, y, z} = origin;
  for (let partIndex = 0; partIndex < partCount; partIndex++) {
    if (explode !== 0) {
      x = origin.x - explode * offsets[partIndex * 3];
      y = origin.y - explode * offsets[partIndex * 3 + 1];
      z = origin.z - explode * offsets[partIndex * 3 + 2];
    }
    const box = partIndex * 6;
    const nearX = (boxes[box + entryX] - x) * inverseX;
    const farY = (boxes[box + exitY] - y) * inverseY + BOX_MARGIN_METERS;
    if (nearX > farY) {
      continue;
    }
    const nearY = (boxes[box + entryY] - y) * inverseY;
    const farX = (boxes[box + exitX] - x) * inverseX + BOX_MARGIN_METERS;
    if (nearY > farX) {
      continue;
    }
    const nearZ = (boxes[box + entryZ] - z) * inverseZ;
    const farZ = (boxes[box + exitZ] - z) * inverseZ + BOX_MARGIN_METERS;
    const distance = Math.max(nearX, nearY, nearZ, near);
    if (
      distance <= Math.min(farX, farY, farZ, far) &&
      !model.isPartHidden(partIndex)
    ) {
      candidates.push({partIndex, distance});
    }
  }
  return candidates.sort((a, b) => a.distance - b.distance);
}

function raycastPart(model, partIndex, near, far) {
  const geometry = model.getPartGeometry(partIndex);
  if (!geometry?.triangleCount) {
    return null;
  }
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
  const hit = getPartBvh(geometry).raycastFirst(
    quantizedRay,
    DoubleSide,
    near * stepsPerMeter,
    far * stepsPerMeter,
  );
  return (
    hit && {
      partIndex,
      distance: hit.distance / stepsPerMeter,
      triangleIndex: hit.faceIndex,
      partPoint: hit.point.applyMatrix4(dequantizationMatrix),
      partNormal: hit.face.normal,
      isInsideSolid: geometry.isClosed && hit.face.normal.dot(direction) > 0,
    }
  );
}

function describeHit(model, hit, near, worldRay) {
  const {partIndex, partPoint, partNormal} = hit;
  // A ray that is inside a solid after the section plane has hit its cut face.
  const isCutFace = near > 0 && hit.isInsideSolid;
  const modelPoint = modelRay.at(
    isCutFace ? near : hit.distance,
    new Vector3(),
  );
  if (isCutFace) {
    model.getPartMatrix(partIndex, matrix).invert();
    partPoint.copy(modelPoint).applyMatrix4(matrix);
    partNormal
      .copy(model.sectionPlane.normal)
      .negate()
      .applyNormalMatrix(new Matrix3().getNormalMatrix(matrix));
  }
  const worldPoint = modelPoint.applyMatrix4(model.matrixWorld);
  return {
    partIndex,
    distanceMeters: worldPoint.distanceTo(worldRay.origin),
    worldPoint,
    partPoint,
    partNormal,
    triangleIndex: isCutFace ? null : hit.triangleIndex,
  };
}
