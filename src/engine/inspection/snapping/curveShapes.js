import {compact, minBy, uniq} from 'es-toolkit';
import {CHORD_ERROR_METERS, MAX_LENGTH_ERROR_METERS} from '../accuracy';
import {getRadialOffset, measureSweep, projectOntoAxis} from '../fitting';

// From about a half circle, a round feature is dimensioned by its diameter.
const MIN_DIAMETER_SWEEP_RADIANS = 0.95 * Math.PI;
// Of a wall's radius; a curve centred this near to the axis goes around it.
const MAX_RIM_OFFSET_RATIO = 0.5;
// From the bore of a countersink to the shank of a pin with a long lead-in.
const MIN_CHAMFER_RADIUS_RATIO = 0.4;
const MAX_CHAMFER_RADIUS_RATIO = 2;
// A steeper cone is a draft or a taper.
const MAX_CHAMFER_DEPTH_RATIO = 4;
// Chords are at most this much shorter than their curve.
const CHORD_LENGTH_ERROR_RATIO = 0.03;

/**
 * The shape (see featureShape.js) that a tap at `point` of `curve` selects. A
 * chamfer narrower than `maxChamferMeters` stands for its hole or shaft.
 */
export function getCurveShape(curve, point, maxChamferMeters) {
  const paths = [curve.points];
  const line = curve.getLine();
  if (line) {
    const seamWall = findSeamWall(curve);
    return seamWall
      ? getWallShape(seamWall, point)
      : {
          ...line,
          kind: curve.isCut ? 'cutEdge' : 'edge',
          point: projectOntoAxis(line, point),
          paths,
          cutWall: curve.isCut ? curve.face.getWall() : null,
        };
  }
  const lengthMeters = curve.getPolylineLength();
  const errorMeters = CHORD_ERROR_METERS + 2 * curve.coordinateErrorMeters;
  return (
    getRoundShape(curve, maxChamferMeters) ?? {
      kind: 'curve',
      origin: point,
      paths,
      lengthMeters,
      offsetErrorMeters: errorMeters,
      sizeErrorMeters:
        2 * errorMeters + CHORD_LENGTH_ERROR_RATIO * lengthMeters,
    }
  );
}

/** The shape of an end of `curve`, or null where a round rim is merely split. */
export function getCornerShape(curve, endIndex) {
  const {sweepRadians = 0} = getCurveShape(curve, curve.ends[endIndex], 0);
  return sweepRadians > MIN_DIAMETER_SWEEP_RADIANS
    ? null
    : {kind: 'corner', ...curve.getCorner(endIndex)};
}

/** The hole, shaft or fillet that `curve` is a rim of; else its circle or arc; else null. */
export function getRoundShape(curve, maxChamferMeters = Infinity) {
  if (!curve.getRim()) {
    return null;
  }
  const circle = curve.getCircle();
  const wall =
    findRimWall(curve) ??
    (circle && findChamferedWall(curve, maxChamferMeters));
  if (wall) {
    const shape = getWallShape(wall, circle?.origin ?? curve.points[0]);
    return {
      ...shape,
      centerErrorMeters: circle?.centerErrorMeters,
      paths: curve.isCut ? [curve.points] : shape.paths,
    };
  }
  return (
    circle && {...getCircleShape(circle, curve.samples), paths: [curve.points]}
  );
}

/** The shape of the part of `circle` that `points` cover. */
export function getCircleShape(circle, points) {
  const sweep = measureSweep(points, circle);
  const isCircle = sweep.sweepRadians > MIN_DIAMETER_SWEEP_RADIANS;
  return {...circle, ...sweep, kind: isCircle ? 'circle' : 'arc'};
}

/** The shape of `wall` (see fitWall), marked on its axis beside `point`. */
export function getWallShape(wall, point) {
  const roundKind = wall.isConcave ? 'hole' : 'shaft';
  return {
    ...wall,
    kind: wall.sweepRadians > MIN_DIAMETER_SWEEP_RADIANS ? roundKind : 'arc',
    point: projectOntoAxis(wall, point),
    paths: uniq(wall.faces.flatMap(face => face.listCurves())).map(
      curve => curve.points,
    ),
  };
}

/** The wall that lies on both sides of the straight `curve`, or null. */
function findSeamWall(curve) {
  const faces = curve.listFaces();
  if (
    curve.isCut ||
    faces.length === 0 ||
    !faces.every(face => face.isCurved)
  ) {
    return null;
  }
  const wall = faces[0].getWall();
  const isSeam =
    faces.length === 1
      ? wall?.sweepRadians === 2 * Math.PI
      : wall?.faces.includes(faces[1]);
  return isSeam ? wall : null;
}

/** The narrowest wall that `curve` lies on and goes around. */
function findRimWall(curve) {
  const {center} = curve.getRim();
  const walls = compact(curve.listFaces().map(face => face.getWall())).filter(
    wall =>
      getRadialOffset(wall, center).length() <
      MAX_RIM_OFFSET_RATIO * wall.radiusMeters,
  );
  return minBy(walls, wall => wall.radiusMeters);
}

/** The wall beyond a chamfer, fillet or countersink that starts at the circle `curve`. */
function findChamferedWall(curve, maxWidthMeters) {
  return curve
    .listFaces()
    .filter(face => face.isCurved)
    .flatMap(face => face.listCurves())
    .filter(
      other =>
        other !== curve &&
        other.getRim() &&
        isAcrossChamfer(curve.getCircle(), other.getRim(), maxWidthMeters),
    )
    .map(findRimWall)
    .find(Boolean);
}

function isAcrossChamfer(circle, rim, maxWidthMeters) {
  const radiusRatio = rim.radiusMeters / circle.radiusMeters;
  const widthMeters = Math.abs(rim.radiusMeters - circle.radiusMeters);
  return (
    radiusRatio > MIN_CHAMFER_RADIUS_RATIO &&
    radiusRatio < MAX_CHAMFER_RADIUS_RATIO &&
    widthMeters > MAX_LENGTH_ERROR_METERS &&
    widthMeters < maxWidthMeters &&
    getRadialOffset(circle, rim.center).length() < widthMeters &&
    rim.center.distanceTo(circle.origin) < MAX_CHAMFER_DEPTH_RATIO * widthMeters
  );
}
