import {COORDINATE_NAMES_BY_MATE_TYPE} from 'dryfit-functions/shared/mateFormat';
import {Matrix4, Vector3} from 'three';

export const TURN_RADIANS = 2 * Math.PI;

// The error of an angle between two single-precision frames is below this.
const ANGLE_NOISE_RADIANS = 1e-5;
const LIMIT_KEYS = {
  translationX: 'limitX',
  translationY: 'limitY',
  translationZ: 'limitZ',
  rotationZ: 'limitAxialZ',
};

/**
 * One freedom of a mate: a translation along, or a rotation about, a line in the
 * model frame at rest. Values are Onshape's, in metres or radians.
 *
 * @typedef {object} Coordinate
 * @property {string} name Such as 'rotationZ'.
 * @property {boolean} isRotation
 * @property {Vector3} direction
 * @property {Vector3} point
 * @property {number} restValue
 * @property {number} min -Infinity without a limit.
 * @property {number} max
 */

/** Adds the whole turn, if any, that brings `angle` nearest to its limits. */
function chooseTurn(angle, min, max) {
  const getExcess = value => Math.max(min - value, value - max, 0);
  const principalAngle =
    angle < ANGLE_NOISE_RADIANS - Math.PI ? angle + TURN_RADIANS : angle;
  if (getExcess(principalAngle) < ANGLE_NOISE_RADIANS) {
    return principalAngle;
  }
  const turnCount = Math.ceil(
    (getExcess(principalAngle) - ANGLE_NOISE_RADIANS) / TURN_RADIANS,
  );
  const turnedAngle =
    principalAngle + (principalAngle < min ? 1 : -1) * turnCount * TURN_RADIANS;
  return getExcess(turnedAngle) < getExcess(principalAngle)
    ? turnedAngle
    : principalAngle;
}

function getAxis(frame, axisIndex) {
  return new Vector3().setFromMatrixColumn(frame, axisIndex).normalize();
}

function createCoordinate(name, limits, [firstFrame, secondFrame]) {
  const axisIndex = 'XYZ'.indexOf(name.slice(-1));
  const isRotation = name.startsWith('rotation');
  const {elements} = secondFrame.clone().invert().multiply(firstFrame);
  const min = limits[`${LIMIT_KEYS[name]}Min`] ?? -Infinity;
  const max = limits[`${LIMIT_KEYS[name]}Max`] ?? Infinity;
  const restValue = isRotation
    ? chooseTurn(Math.atan2(elements[1], elements[0]), min, max)
    : elements[12 + axisIndex];
  return {
    name,
    isRotation,
    direction: getAxis(secondFrame, axisIndex),
    point: new Vector3().setFromMatrixPosition(firstFrame),
    restValue,
    // Loading moves nothing, even where CAD rests beyond a limit.
    min: Math.min(min, restValue),
    max: Math.max(max, restValue),
  };
}

/** The limit of a ball mate, on the angle between its connectors' Z axes. */
function createCone({limitEulerConeAngleMax: maxRadians}, frames) {
  if (!Number.isFinite(maxRadians)) {
    return null;
  }
  const [firstAxis, secondAxis] = frames.map(frame => getAxis(frame, 2));
  const restRadians = firstAxis.angleTo(secondAxis);
  return {firstAxis, secondAxis, maxRadians: Math.max(maxRadians, restRadians)};
}

/**
 * Returns the movable mates of MateData, each with a `cone` or null, and the
 * `coordinates` that move its first occurrence relative to its second, in order.
 */
export function createMates({mates, frames: frameValues}) {
  return mates.map(({limits, ...mate}, mateIndex) => {
    const frames = [0, 1].map(side =>
      new Matrix4().fromArray(frameValues, (mateIndex * 2 + side) * 16),
    );
    const isBall = mate.type === 'BALL';
    // A ball's angles count from its rest pose, which is then never gimbal-locked.
    const coordinateFrames = isBall ? [frames[0], frames[0]] : frames;
    return {
      ...mate,
      // With the type, so that a stored angle is never read as a length.
      key: `${mate.id}:${mate.type}`,
      coordinates: COORDINATE_NAMES_BY_MATE_TYPE[mate.type].map(name =>
        createCoordinate(name, isBall ? {} : limits, coordinateFrames),
      ),
      cone: isBall ? createCone(limits, frames) : null,
    };
  });
}
