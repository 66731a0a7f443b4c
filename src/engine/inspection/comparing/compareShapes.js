import {findShapeMotion} from 'dryfit-functions/shared/findShapeMotion';
import {Matrix4, Vector3} from 'three';
import {isSimplified} from '../accuracy';
import {hasSameSignature} from '../hasSameSignature';
import {
  getRotationDegrees,
  isStudioAngleApproximate,
  measureMotion,
  measureReshaping,
} from './changeAmounts';
import {hasSameMesh, hasSameSize} from './hasSameMesh';
import {hasStationaryFaces} from './hasStationaryFaces';

// Onshape's mate solver repeats a position only to about this precision.
const MATRIX_TOLERANCE = 2e-6;
// Another tessellation of one shape shifts its centroid by less.
const MIN_STUDIO_MOVE_METERS = 5e-5;
const MIN_ROTATION_DEGREES = 0.01;
// A smaller rotation can leave the faces near its axis in place, within rounding.
const MIN_SYMMETRY_DEGREES = 10;
const MIN_VOLUME_CHANGE_RATIO = 1e-4;

function hasSameMatrix(previous, next) {
  const previousValues = previous.batchedModel.partTable.restMatrices;
  const nextValues = next.batchedModel.partTable.restMatrices;
  for (let i = 0; i < 12; i++) {
    const difference =
      previousValues[previous.partIndex * 12 + i] -
      nextValues[next.partIndex * 12 + i];
    if (difference > MATRIX_TOLERANCE || difference < -MATRIX_TOLERANCE) {
      return false;
    }
  }
  return true;
}

/** A signature tolerates 0.1 mm. A finer change shows in the box and the volume together. */
function isSlightlyResized(previous, next, motion) {
  const previousVolume = previous.shapeSignature.volumeCubicMeters;
  return (
    getRotationDegrees(motion) < MIN_ROTATION_DEGREES &&
    previous.sourceTriangleCount === next.sourceTriangleCount &&
    !hasSameSize(previous, next) &&
    Math.abs(next.shapeSignature.volumeCubicMeters - previousVolume) >
      MIN_VOLUME_CHANGE_RATIO * previousVolume
  );
}

/**
 * As findShapeMotion. A hole that moves to its mirror position gives a rotated copy of
 * a symmetric plate, but the other faces stay, so that counts as another shape.
 */
function findSignatureMotion(previous, next, preferredRotation) {
  const motion = findShapeMotion(previous, next, preferredRotation);
  const isRotation = matrix =>
    matrix && getRotationDegrees(matrix) >= MIN_SYMMETRY_DEGREES;
  if (!isRotation(motion) || !hasStationaryFaces(previous, next)) {
    return motion;
  }
  const smallestMotion = findShapeMotion(previous, next);
  return isRotation(smallestMotion) ? null : smallestMotion;
}

/** The motion of a shape within its Part Studio, or null if the shape has changed. */
function* findStudioMotion(previous, next, preferredRotation) {
  if (previous.shapeSignature && next.shapeSignature) {
    const motion = findSignatureMotion(
      previous.shapeSignature,
      next.shapeSignature,
      preferredRotation,
    );
    return motion && !isSlightlyResized(previous, next, motion) ? motion : null;
  }
  const offset = new Vector3(...next.boundsMin).sub(
    new Vector3(...previous.boundsMin),
  );
  return (yield* hasSameMesh(previous, next))
    ? new Matrix4().setPosition(offset)
    : null;
}

/** The cached comparison of two geometries, which all their instances share. */
function getCacheEntry(motionCache, previous, next) {
  if (motionCache.get(previous)?.next !== next) {
    const isUnchanged = previous === next || hasSameSignature(previous, next);
    motionCache.set(previous, {next, isUnchanged, motionsByRotation: {}});
  }
  return motionCache.get(previous);
}

/** Without a signature, only equal meshes at full detail prove anything. Curves never have one. */
function needsSignature(geometries, motion) {
  return (
    geometries.some(
      geometry => geometry.triangleCount > 0 && !geometry.shapeSignature,
    ) &&
    (!motion || geometries.some(isSimplified))
  );
}

/**
 * A generator that compares one part in two models, each `{batchedModel, partIndex,
 * geometry}`. Returns the `kind`, `amount` and `uncertainty` of its PartChange, or null
 * if it is unchanged. `motionCache` is a Map that the calls of one comparison share.
 */
export function* compareShapes(previous, next, motionCache) {
  if (!previous.geometry || !next.geometry) {
    return {kind: null, uncertainty: 'missing'};
  }
  const {isUnchanged, motionsByRotation} = getCacheEntry(
    motionCache,
    previous.geometry,
    next.geometry,
  );
  if (isUnchanged && hasSameMatrix(previous, next)) {
    return null;
  }
  const [previousMatrix, nextMatrix] = [previous, next].map(
    ({batchedModel, partIndex}) => batchedModel.getPartRestMatrix(partIndex),
  );
  if (isUnchanged) {
    return {
      kind: 'moved',
      amount: measureMotion(previous.geometry, previousMatrix, nextMatrix),
    };
  }

  // A mate can undo a rotation in the Part Studio, which leaves the part where it was.
  const stationaryRotation = nextMatrix
    .clone()
    .invert()
    .multiply(previousMatrix)
    .setPosition(0, 0, 0);
  const key = stationaryRotation.elements
    .map(value => Math.round(value / MATRIX_TOLERANCE))
    .join();
  const geometries = [previous.geometry, next.geometry];
  if (!(key in motionsByRotation)) {
    motionsByRotation[key] = yield* findStudioMotion(
      ...geometries,
      stationaryRotation,
    );
  }
  const motion = motionsByRotation[key];
  const change = motion
    ? describeMotion({
        ...measureMotion(
          previous.geometry,
          previousMatrix,
          nextMatrix.multiply(motion),
        ),
        isAngleApproximate:
          getRotationDegrees(motion) >= MIN_ROTATION_DEGREES &&
          isStudioAngleApproximate(previous.geometry),
      })
    : {kind: 'reshaped', amount: measureReshaping(...geometries)};
  return needsSignature(geometries, motion)
    ? {kind: change?.kind ?? null, uncertainty: 'unsigned'}
    : change;
}

function describeMotion(amount) {
  const hasMoved =
    amount.distanceMeters >= MIN_STUDIO_MOVE_METERS ||
    amount.angleDegrees >= MIN_ROTATION_DEGREES;
  return hasMoved ? {kind: 'moved', amount} : null;
}
