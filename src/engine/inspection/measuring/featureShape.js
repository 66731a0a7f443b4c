import {chunk, isNil, mapValues, omitBy, pick, range, round} from 'es-toolkit';
import {Box3, Matrix3, Vector3} from 'three';

/*
 * A shape is a fit (see fitting/fitErrors.js) with a `kind`:
 * - measured as a point: 'corner', 'sphere', 'curve' (a freeform edge), 'surface'
 *   (a freeform face), 'point' (on a cut face)
 * - as a line: 'edge', 'cutEdge'
 * - as an axis: 'hole', 'shaft', 'circle', 'arc' (a fillet too)
 * - as a plane: 'face'
 *
 * It has the `point` at which it is marked, and `paths` that outline it. Where
 * they apply, it also has:
 * - `areaSquareMeters` and `areaErrorSquareMeters`
 * - `sweepRadians` about its axis, centred on the unit vector `bisector`
 * - `centerErrorMeters`, along the axis, if `point` is the centre of a tapped rim
 * - `cutWall`: the fit of the cylinder that a cut edge lies on
 */

const AXIS_KINDS = ['hole', 'shaft', 'circle', 'arc'];
const LENGTH_FIELDS = [
  'lengthMeters',
  'radiusMeters',
  'halfSpanMeters',
  'offsetErrorMeters',
  'sizeErrorMeters',
  'centerErrorMeters',
];
const AREA_FIELDS = ['areaSquareMeters', 'areaErrorSquareMeters'];

// An outline is only drawn, so it is thinned and rounded to keep records small.
const MAX_PATH_SEGMENT_COUNT = 64;
const MAX_OUTLINE_POINT_COUNT = 400;
const OUTLINE_DECIMAL_COUNT = 6;

/** Whether a shape is measured from its axis. */
export function isAxis({kind}) {
  return AXIS_KINDS.includes(kind);
}

/** Whether the size of `shape` is a diameter. */
export function hasDiameter(shape) {
  return shape.radiusMeters !== undefined && shape.kind !== 'arc';
}

/** 2 for a plane, 1 for a line or an axis, and 0 for what is measured as a point. */
export function getDimension({kind, direction}) {
  if (kind === 'face') {
    return 2;
  }
  return direction ? 1 : 0;
}

/**
 * `shape` as plain data. Firestore refuses undefined values and nested arrays, so
 * lists of vectors are flat and each path is `{coordinates}`.
 */
export function serializeShape(shape) {
  const {origin, point = origin, tiltErrors = [], paths = []} = shape;
  const fields = {
    ...pick(shape, ['kind', 'sweepRadians', ...LENGTH_FIELDS, ...AREA_FIELDS]),
    origin: origin.toArray(),
    point: point.toArray(),
    direction: shape.direction?.toArray(),
    bisector: shape.bisector?.toArray(),
    tiltErrors: tiltErrors.flatMap(tilt => tilt.toArray()),
    normalErrors: shape.normalErrors?.flatMap(tilt => tilt.toArray()),
    paths: selectOutlinePaths(paths).map(path => ({
      coordinates: path
        .flatMap(pathPoint => pathPoint.toArray())
        .map(value => round(value, OUTLINE_DECIMAL_COUNT)),
    })),
    cutWall: shape.cutWall && serializeShape(shape.cutWall),
  };
  return omitBy(fields, isNil);
}

/** Reads a serialized shape into the frame that `matrix` leads to. */
export function deserializeShape(fields, matrix) {
  const scale = matrix.getMaxScaleOnAxis();
  const rotation = new Matrix3()
    .setFromMatrix4(matrix)
    .multiplyScalar(1 / scale);
  const readPoint = array => new Vector3(...array).applyMatrix4(matrix);
  const readVector = array => new Vector3(...array).applyMatrix3(rotation);
  return {
    ...fields,
    ...mapValues(pick(fields, LENGTH_FIELDS), value => value * scale),
    ...mapValues(pick(fields, AREA_FIELDS), value => value * scale ** 2),
    origin: readPoint(fields.origin),
    point: readPoint(fields.point),
    direction: fields.direction && readVector(fields.direction).normalize(),
    bisector: fields.bisector && readVector(fields.bisector),
    tiltErrors: chunk(fields.tiltErrors, 3).map(readVector),
    normalErrors:
      fields.normalErrors && chunk(fields.normalErrors, 3).map(readVector),
    paths: fields.paths.map(path => chunk(path.coordinates, 3).map(readPoint)),
    cutWall: fields.cutWall && deserializeShape(fields.cutWall, matrix),
  };
}

/** The largest of `paths` that fit in an outline, each thinned. */
function selectOutlinePaths(paths) {
  let pointCount = 0;
  return paths
    .map(thinPath)
    .map(path => ({
      path,
      size: new Box3().setFromPoints(path).getSize(new Vector3()).length(),
    }))
    .sort((a, b) => b.size - a.size)
    .map(({path}) => path)
    .filter(path => (pointCount += path.length) <= MAX_OUTLINE_POINT_COUNT);
}

function thinPath(path) {
  const lastIndex = path.length - 1;
  const stride = Math.ceil(lastIndex / MAX_PATH_SEGMENT_COUNT);
  return [...range(0, lastIndex, stride), lastIndex].map(index => path[index]);
}
