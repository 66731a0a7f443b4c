import {pick} from 'es-toolkit';
import {MathUtils} from 'three';
import {MAX_LENGTH_ERROR_METERS} from '../accuracy';
import {getAcuteAngle, getDirectionError, getPositionError} from '../fitting';
import {getDimension, isAxis} from './featureShape';
import {measureDistance, measureSkewDistance} from './measureDistance';
import {createAnchor} from './modelShapes';

// A smaller angle would read 0.0°.
const MIN_ANGLE_RADIANS = MathUtils.degToRad(0.05);
// However inaccurate two directions are, a larger angle is not called zero.
const MAX_PARALLEL_RADIANS = MathUtils.degToRad(5);

/** Measures between two model shapes; see measureFeatures for the result. */
export function measurePair(...shapes) {
  // `first` is the reference: a plane before a line, and the more accurate of two.
  const [first, second] = shapes.sort(
    (a, b) =>
      getDimension(b) - getDimension(a) ||
      getDirectionError(a) - getDirectionError(b),
  );
  if (getDimension(second) === 0) {
    const isPointPair = getDimension(first) === 0;
    const quantity = isPointPair ? 'distance' : 'perpendicularDistance';
    return measureDistance(quantity, first, second);
  }

  const inclination = getInclination(first, second);
  const errorRadians = getDirectionError(first) + getDirectionError(second);
  const toleranceRadians = MathUtils.clamp(
    errorRadians,
    MIN_ANGLE_RADIANS,
    MAX_PARALLEL_RADIANS,
  );
  if (inclination <= toleranceRadians) {
    const driftRadians = Math.max(0, inclination - errorRadians);
    return measureParallelPair(first, second, driftRadians);
  }
  const angle = measureAngle(first, second, errorRadians);
  if (getDimension(first) === 1) {
    return measureCrossingLines(first, second, angle);
  }
  const isPerpendicular = Math.PI / 2 - inclination <= toleranceRadians;
  return isPerpendicular && hasCenter(second)
    ? measureDistance('perpendicularDistance', first, getCenter(second))
    : angle;
}

/** The angle between two lines or planes, from 0 (parallel) to π/2. */
function getInclination(first, second) {
  const radians = getAcuteAngle(first.direction, second.direction);
  return getDimension(first) === getDimension(second)
    ? radians
    : Math.PI / 2 - radians;
}

/** Between two faces, the angle of the corner they form. Otherwise at most 90°. */
function measureAngle(first, second, errorRadians) {
  const radians =
    second.kind === 'face'
      ? Math.PI - first.direction.angleTo(second.direction)
      : getInclination(first, second);
  return {
    quantity: 'angle',
    angleDegrees: MathUtils.radToDeg(radians),
    errorBound: MathUtils.radToDeg(errorRadians),
    details: [],
    kinds: [first.kind, second.kind],
    anchors: [createAnchor(first), createAnchor(second)],
  };
}

/** Two edges lead with their angle. An axis leads with its distance, if it has one. */
function measureCrossingLines(first, second, angle) {
  const distance = measureSkewDistance(first, second);
  // Nearly parallel lines meet so far away that only their angle is known.
  if (isZeroLength(distance) || distance.lengthMeters <= distance.errorBound) {
    return angle;
  }
  return isAxis(first) || isAxis(second)
    ? {...distance, details: [...distance.details, getReading(angle)]}
    : {...angle, details: [getReading(distance)]};
}

function measureParallelPair(first, second, driftRadians) {
  const distance = measureDistance(
    'parallelDistance',
    first,
    second,
    driftRadians,
  );
  if (isAxis(first) && isAxis(second) && isZeroLength(distance)) {
    return measureCoaxialPair(first, second, distance);
  }
  const details = [...listWallThickness(first, second), ...distance.details];
  return {...distance, details};
}

/** A section beside a tube's axis cuts its wall obliquely, so the wall is given too. */
function listWallThickness({cutWall: first}, {cutWall: second}) {
  const axisDistance =
    first && second && measureDistance('parallelDistance', first, second);
  return axisDistance && isZeroLength(axisDistance)
    ? [measureRadialDistance(first, second, axisDistance)].filter(
        reading => !isZeroLength(reading),
      )
    : [];
}

/** On a common axis: the distance between two rims, or else between the two surfaces. */
function measureCoaxialPair(first, second, axisDistance) {
  const radial = measureRadialDistance(first, second, axisDistance);
  const axial =
    hasCenter(first) &&
    hasCenter(second) &&
    measureDistance('axialDistance', getCenter(first), getCenter(second));
  if (axial && !isZeroLength(axial)) {
    const details = isZeroLength(radial) ? [] : [radial];
    return {...axial, details: [getReading(axisDistance), ...details]};
  }
  if (isZeroLength(radial)) {
    return {...axisDistance, details: []};
  }
  return {
    ...radial,
    details: [getReading(axisDistance)],
    kinds: axisDistance.kinds,
    anchors: [first, second].map(shape =>
      createAnchor(
        shape,
        second.point
          .clone()
          .addScaledVector(second.bisector, shape.radiusMeters),
      ),
    ),
  };
}

function measureRadialDistance(first, second, axisDistance) {
  return {
    quantity: 'radialDistance',
    lengthMeters: Math.abs(first.radiusMeters - second.radiusMeters),
    errorBound:
      first.sizeErrorMeters +
      second.sizeErrorMeters +
      axisDistance.lengthMeters,
  };
}

function hasCenter(shape) {
  return shape.centerErrorMeters !== undefined;
}

/** The centre of the tapped rim of `shape`, as a point shape. */
function getCenter(shape) {
  const {modelId, partIndex, poseToRestMatrix, point, centerErrorMeters} =
    shape;
  return {
    kind: 'center',
    modelId,
    partIndex,
    poseToRestMatrix,
    point,
    origin: point,
    offsetErrorMeters: Math.hypot(
      centerErrorMeters,
      getPositionError(shape, point),
    ),
    tiltErrors: [],
  };
}

function isZeroLength({lengthMeters}) {
  return lengthMeters < MAX_LENGTH_ERROR_METERS;
}

function getReading(result) {
  return pick(result, [
    'quantity',
    'lengthMeters',
    'angleDegrees',
    'errorBound',
  ]);
}
