import {maxBy, minBy} from 'es-toolkit/array';
import {Box3, Line3, Quaternion, Vector3} from 'three';
import {processEach} from '../../model';
import {BoxNode} from '../proximity/BoxNode';
import {measureConvexGap} from '../proximity/measureConvexGap';
import {visitNearPairs} from '../proximity/visitNearPairs';

/*
 * A profile is a part in the coordinates that a motion leaves unchanged: radius and
 * height for a hinge, the cross-section for a slide, the height for a planar linkage.
 * Two parts never come nearer than their profiles, which settles a shaft in its bore or
 * a drawer on its runner at once. A projection maps the corners of a convex piece to
 * points whose convex hull contains its profile.
 */

const TOLERANCE = 1e-6;
const PIECES_PER_STEP = 20;
const GRID_STEPS_PER_METER = 1e5;
const GAP_TOLERANCE_METERS = 5e-5;
const ORIGIN = new Vector3();

const getTranslation = matrix => new Vector3().setFromMatrixPosition(matrix);
const findLongest = vectors => maxBy(vectors, vector => vector.lengthSq());

/** The axis of a rotation, with the sine of half its angle as length. */
function getRotationVector(matrix) {
  const {x, y, z, w} = new Quaternion().setFromRotationMatrix(matrix);
  return new Vector3(x, y, z).multiplyScalar(w < 0 ? -1 : 1);
}

function createHingeProjection(axis, center) {
  const side = new Line3();
  return corners => {
    const offsets = corners.map(corner =>
      corner.clone().sub(center).projectOnPlane(axis),
    );
    // No radius is below its component along this, and the nearest point's equals it.
    const radialDirection = minBy(
      offsets.map((offset, index) =>
        side.set(offset, offsets[(index + 1) % offsets.length]).distance() > 0
          ? side.closestPointToPoint(ORIGIN, true, new Vector3())
          : offset.clone(),
      ),
      point => point.lengthSq(),
    ).normalize();
    return offsets.flatMap((offset, index) => [
      new Vector3(offset.length(), axis.dot(corners[index]), 0),
      new Vector3(offset.dot(radialDirection), axis.dot(corners[index]), 0),
    ]);
  };
}

function findPlanarProjection(normal, translations) {
  return translations.every(shift => Math.abs(shift.dot(normal)) < TOLERANCE)
    ? corners => corners.map(corner => new Vector3(normal.dot(corner), 0, 0))
    : null;
}

function findSlideProjection(translations) {
  const direction = findLongest(translations).clone().normalize();
  const normal = findLongest(
    translations.map(shift => shift.clone().cross(direction)),
  );
  if (normal.length() > TOLERANCE) {
    return findPlanarProjection(normal.normalize(), translations);
  }
  return corners =>
    corners.map(corner => corner.clone().projectOnPlane(direction));
}

/** The projection that all rigid motions in `matrices` leave unchanged, or null. */
export function findProjection(matrices) {
  const translations = matrices.map(getTranslation);
  const rotations = matrices.map(getRotationVector);
  const rotation = findLongest(rotations);
  const sine = Math.min(1, rotation.length());
  if (sine < TOLERANCE) {
    return findSlideProjection(translations);
  }
  const axis = rotation.clone().normalize();
  if (rotations.some(other => other.clone().cross(axis).length() > TOLERANCE)) {
    return null;
  }
  const shift = translations[rotations.indexOf(rotation)];
  const center = axis
    .clone()
    .cross(shift)
    .divideScalar(Math.tan(Math.asin(sine)))
    .add(shift)
    .divideScalar(2);
  const isCenterFixed = matrices.every(
    matrix =>
      center.clone().applyMatrix4(matrix).distanceTo(center) < TOLERANCE,
  );
  return isCenterFixed
    ? createHingeProjection(axis, center)
    : findPlanarProjection(axis, translations);
}

function getPointKey({x, y, z}) {
  const roundToGrid = value => Math.round(value * GRID_STEPS_PER_METER);
  return `${roundToGrid(x)} ${roundToGrid(y)} ${roundToGrid(z)}`;
}

/** A generator that returns the profile of a SweptPart or a room solid, as a BoxNode. */
export function* createProfile(item, projectPiece) {
  // All triangles around a turned face have the same few profiles.
  const piecesByKey = new Map();
  yield* processEach(item.pieceCount, PIECES_PER_STEP, index => {
    const points = projectPiece(item.getPiece(index));
    const key = points.map(getPointKey).sort().join();
    if (!piecesByKey.has(key)) {
      piecesByKey.set(key, {points, box: new Box3().setFromPoints(points)});
    }
  });
  return yield* BoxNode.createInSteps([...piecesByKey.values()]);
}

/** The gap between two pieces along `direction`, which their distance is not below. */
function getSeparation(first, second, direction) {
  const listExtents = ({points}) => points.map(point => point.dot(direction));
  return Math.min(...listExtents(second)) - Math.max(...listExtents(first));
}

/** A generator that returns a lower bound on the distance between two profiles. */
export function* measureProfileGap(profiles) {
  let minGapMeters = Infinity;
  let direction = new Vector3();
  yield* visitNearPairs(
    profiles,
    () => minGapMeters,
    function* measurePieces([first, second]) {
      if (getSeparation(first, second, direction) >= minGapMeters) {
        return;
      }
      // Profiles are flat, where GJK can degenerate. A separation is a bound regardless.
      const {points} = measureConvexGap(first.points, second.points);
      const gapDirection = points[1].sub(points[0]).normalize();
      const gapMeters = getSeparation(first, second, gapDirection) || 0;
      if (gapMeters < minGapMeters) {
        minGapMeters = gapMeters - GAP_TOLERANCE_METERS;
        direction = gapDirection;
      }
      yield;
    },
  );
  return minGapMeters;
}
