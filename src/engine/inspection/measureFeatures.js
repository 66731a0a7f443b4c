import {MathUtils, Vector3} from 'three';
import {MAX_ANGLE_ERROR_DEGREES, MAX_LENGTH_ERROR_METERS} from './accuracy';

const PARALLEL_TOLERANCE_DEGREES = 0.1;

const createVector = array => new Vector3().fromArray(array);

/**
 * Measures one or two features of a model (see snapToFeature). Returns null for
 * one that has no size of its own, or else `{quantity, anchors}` with
 * `angleDegrees` for the quantity 'angle' and `lengthMeters` for the others:
 * 'length', 'diameter', 'radius', 'distance' (which adds `deltaMeters` along the
 * CAD axes), 'perpendicularDistance' and 'parallelDistance'. `isApproximate`
 * says that the mesh is too coarse to give the value's last digit.
 */
export function measureFeatures(features) {
  if (features.length === 1) {
    return measureSize(features[0]);
  }
  // `first` is the reference: a plane before a line, and the more accurate of two.
  const [first, second] = [...features].sort(
    (a, b) =>
      getDimension(b) - getDimension(a) ||
      getDirectionError(a) - getDirectionError(b),
  );
  if (getDimension(first) === 0) {
    const delta = createVector(second.point).sub(createVector(first.point));
    return {
      ...measureDistance('distance', first, second),
      deltaMeters: delta.toArray().map(Math.abs),
    };
  }
  if (getDimension(second) === 0) {
    return measureDistance('perpendicularDistance', first, second);
  }
  const angleDegrees = getAngleDegrees(first, second);
  const errorDegrees = MathUtils.radToDeg(
    getDirectionError(first) + getDirectionError(second),
  );
  const isParallel =
    Math.min(angleDegrees, 180 - angleDegrees) <
    Math.max(PARALLEL_TOLERANCE_DEGREES, errorDegrees);
  return isParallel
    ? measureDistance('parallelDistance', first, second)
    : {
        quantity: 'angle',
        angleDegrees,
        isApproximate:
          first.isApproximate ||
          second.isApproximate ||
          errorDegrees > MAX_ANGLE_ERROR_DEGREES,
        anchors: [getAnchor(first), getAnchor(second)],
      };
}

function measureSize(feature) {
  const size = {
    edge: {quantity: 'length', lengthMeters: feature.lengthMeters},
    circle: {quantity: 'diameter', lengthMeters: 2 * feature.radiusMeters},
    arc: {quantity: 'radius', lengthMeters: feature.radiusMeters},
  }[feature.kind];
  // The chords of a freeform edge are shorter than the edge.
  const isFreeform = feature.kind === 'edge' && !feature.direction;
  const isApproximate = feature.isApproximate || isFreeform;
  return size ? {...size, isApproximate, anchors: [getAnchor(feature)]} : null;
}

function getDirectionError({directionErrorRadians = 0}) {
  return directionErrorRadians;
}

/** 2 for a plane, 1 for a line, and 0 for what is measured as a point. */
function getDimension({kind, direction}) {
  if (kind === 'face') {
    return 2;
  }
  return kind === 'edge' && direction ? 1 : 0;
}

function getAnchor({modelId, partIndex, point}) {
  return {modelId, partIndex, point};
}

/** From the point of `second` to the plane, line or point of `first`. */
function measureDistance(quantity, first, second) {
  const point = createVector(second.point);
  const offset = point.clone().sub(createVector(first.point));
  if (getDimension(first) === 2) {
    offset.projectOnVector(createVector(first.direction));
  } else if (getDimension(first) === 1) {
    offset.projectOnPlane(createVector(first.direction));
  }
  const footPoint = point.sub(offset);
  const errorMeters =
    footPoint.distanceTo(createVector(first.point)) * getDirectionError(first);
  const foot = {...getAnchor(first), point: footPoint.toArray()};
  return {
    quantity,
    lengthMeters: offset.length(),
    isApproximate:
      first.isApproximate ||
      second.isApproximate ||
      errorMeters > MAX_LENGTH_ERROR_METERS,
    anchors: [foot, getAnchor(second)],
  };
}

/** Between two faces, the angle of the corner they form. Otherwise at most 90. */
function getAngleDegrees(first, second) {
  const degrees = MathUtils.radToDeg(
    createVector(first.direction).angleTo(createVector(second.direction)),
  );
  if (second.kind === 'face') {
    return 180 - degrees;
  }
  return first.kind === 'face'
    ? Math.abs(90 - degrees)
    : Math.min(degrees, 180 - degrees);
}
