import {
  FACE_SHAPE_STRIDE,
  FACE_SHAPE_UNIT_METERS,
} from 'dryfit-functions/shared/geometryPackage';
import {MathUtils, Vector3} from 'three';
import {CHORD_ERROR_METERS, MAX_ANGLE_ERROR_DEGREES} from '../accuracy';
import {getPartSize} from './hasSameMesh';

// Float32 positions change a volume by up to about its area times this.
const VOLUME_NOISE_METERS = 1e-8;
const MIN_SIDE_CHANGE_METERS = 1e-5;

/** The angle of the rotation in a rigid Matrix4. Unlike its trace, this resolves small angles. */
export function getRotationDegrees({elements: e}) {
  const distanceFromIdentity = Math.hypot(
    e[0] - 1,
    e[1],
    e[2],
    e[4],
    e[5] - 1,
    e[6],
    e[8],
    e[9],
    e[10] - 1,
  );
  return MathUtils.radToDeg(
    2 * Math.asin(Math.min(1, distanceFromIdentity / Math.sqrt(8))),
  );
}

/**
 * The `distanceMeters` by which the centre of `geometry` moves between two part-to-model
 * matrices, and the `angleDegrees` by which the part turns. That is 0 if it `isMirrored`.
 */
export function measureMotion(
  {shapeSignature, boundsMin, boundsMax},
  previousMatrix,
  nextMatrix,
) {
  const center = shapeSignature
    ? new Vector3(...shapeSignature.centroid)
    : new Vector3(...boundsMin).lerp(new Vector3(...boundsMax), 0.5);
  const motion = previousMatrix.clone().invert().multiply(nextMatrix);
  const isMirrored = motion.determinant() < 0;
  return {
    distanceMeters: center
      .clone()
      .applyMatrix4(previousMatrix)
      .distanceTo(center.applyMatrix4(nextMatrix)),
    angleDegrees: isMirrored ? 0 : getRotationDegrees(motion),
    isMirrored,
  };
}

/** Whether a part is too narrow for its rounded face centroids to give its rotation. */
export function isStudioAngleApproximate({shapeSignature}) {
  const leverMeters = Math.sqrt(shapeSignature.principalMoments[1]);
  const errorDegrees = MathUtils.radToDeg(FACE_SHAPE_UNIT_METERS / leverMeters);
  return errorDegrees > MAX_ANGLE_ERROR_DEGREES;
}

/** Whether flat faces bound the part at both ends of an axis. A curved one can pass its mesh. */
function hasFlatEnds({shapeSignature, boundsMin, boundsMax}, axis) {
  const hasFaceAt = coordinate =>
    shapeSignature?.faceShapes.some(
      (value, index) =>
        index % FACE_SHAPE_STRIDE === axis &&
        Math.abs(
          shapeSignature.centroid[axis] +
            value * FACE_SHAPE_UNIT_METERS -
            coordinate,
        ) <= FACE_SHAPE_UNIT_METERS,
    );
  return hasFaceAt(boundsMin[axis]) && hasFaceAt(boundsMax[axis]);
}

/** Whether a side of `getPartSize` can be shorter than the CAD part's. */
export function isPartSizeApproximate(geometry) {
  return ![0, 1, 2].every(axis => hasFlatEnds(geometry, axis));
}

function getVolumeChange({shapeSignature: previous}, {shapeSignature: next}) {
  if (!previous?.volumeCubicMeters || !next?.volumeCubicMeters) {
    return 0;
  }
  const change = next.volumeCubicMeters - previous.volumeCubicMeters;
  return Math.abs(change) > previous.areaSquareMeters * VOLUME_NOISE_METERS
    ? change
    : 0;
}

/**
 * How two shapes of a part differ:
 * - `sides`: `{previousMeters, nextMeters, isApproximate}` for each changed side of its
 *   box in its Part Studio
 * - `volumeChangeCubicMeters`: 0 if it is unknown or within rounding error
 */
export function measureReshaping(previous, next) {
  const nextSize = getPartSize(next);
  const sides = getPartSize(previous)
    .map((previousMeters, axis) => ({
      previousMeters,
      nextMeters: nextSize[axis],
      isApproximate: !hasFlatEnds(previous, axis) || !hasFlatEnds(next, axis),
    }))
    .filter(
      ({previousMeters, nextMeters, isApproximate}) =>
        Math.abs(nextMeters - previousMeters) >
        (isApproximate ? 2 * CHORD_ERROR_METERS : MIN_SIDE_CHANGE_METERS),
    );
  return {sides, volumeChangeCubicMeters: getVolumeChange(previous, next)};
}
