import {Vector3} from 'three';
import {evaluateChain, getVelocity, movePoint} from './chains';

const TOLERANCE_METERS = 1e-5;
const TOLERANCE_RADIANS = 2e-4;

/*
 * A constraint is `{chain, evaluateError}`. `evaluateError(values, lengthMeters)` returns its
 * `error` as a multiple of the tolerance, its `residual` and `getColumns()` for
 * LeastSquares. A gap of `lengthMeters` has the residual of one radian.
 */

/** The constraint that `chain` returns to its first body, measured at `restPoint`. */
export function createLoopConstraint(chain, restPoint) {
  function evaluateError(values, lengthMeters) {
    const motion = evaluateChain(chain, values);
    const point = movePoint(motion, restPoint);
    const gap = point.clone().sub(restPoint);
    const {x, y, z, w} = motion.rotation;
    const twist = new Vector3(x, y, z).multiplyScalar(w < 0 ? -2 : 2);
    const createRow = (linear, angular, angularFactor) => [
      linear.x / lengthMeters,
      linear.y / lengthMeters,
      linear.z / lengthMeters,
      angular.x * angularFactor,
      angular.y * angularFactor,
      angular.z * angularFactor,
    ];
    return {
      error: Math.max(
        gap.length() / TOLERANCE_METERS,
        twist.length() / TOLERANCE_RADIANS,
      ),
      residual: createRow(gap, twist, 1),
      getColumns: () =>
        chain.map((axis, index) => ({
          variableIndex: axis.variableIndex,
          rates: createRow(
            getVelocity(axis, motion.lines[index], point),
            motion.lines[index].direction,
            axis.isRotation ? axis.ratio : 0,
          ),
        })),
    };
  }
  return {chain, evaluateError};
}

/** The constraint that the ball mate with the axes `chain` stays within its cone. */
export function createConeConstraint(chain, cone) {
  function evaluateError(values) {
    const {rotation, lines} = evaluateChain(chain, values);
    const firstAxis = cone.firstAxis.clone().applyQuaternion(rotation);
    const excessRadians = firstAxis.angleTo(cone.secondAxis) - cone.maxRadians;
    if (excessRadians <= 0) {
      return {error: 0, residual: [], getColumns: () => []};
    }
    const tiltAxis = cone.secondAxis.clone().cross(firstAxis).normalize();
    return {
      error: excessRadians / TOLERANCE_RADIANS,
      residual: [excessRadians],
      getColumns: () =>
        chain.map(({variableIndex, ratio}, index) => ({
          variableIndex,
          rates: [ratio * tiltAxis.dot(lines[index].direction)],
        })),
    };
  }
  return {chain, evaluateError};
}
