import {sumBy} from 'es-toolkit';
import {MathUtils} from 'three';

/*
 * A fit is a point, line, plane, cylinder or sphere with its error bounds:
 * - `origin`: the point at which its position is known best
 * - `direction` of a line or an axis, or the normal of a plane
 * - `halfSpanMeters`: how far its vertices extend from `origin` along it
 * - `offsetErrorMeters`: the position error at `origin`
 * - `tiltErrors`: vectors; the position error grows by the absolute dot product
 *   of each with the displacement from `origin`
 * - `normalErrors`, if an axis has the direction of a plane: its `tiltErrors`
 * - `sizeErrorMeters`: the error of its `lengthMeters` or `radiusMeters`
 */

const FIT_TOLERANCE_RATIO = 4;
// A CAD kernel's vertices are this near to their surfaces.
const KERNEL_TOLERANCE_METERS = 2e-6;
// The smallest usual draft angle.
const MIN_DESIGNED_TILT_RADIANS = MathUtils.degToRad(0.5);
const FLOAT64_TOLERANCE = 1e-9;

/** The residual above which vertices are not on a fitted curve or surface. */
export function getFitTolerance(coordinateErrorMeters) {
  return FIT_TOLERANCE_RATIO * coordinateErrorMeters + KERNEL_TOLERANCE_METERS;
}

/** The error bound of a vertex along the unit vector `{x, y, z}`, in metres. */
export function getVertexError({x, y, z}, coordinateErrorMeters) {
  return (Math.abs(x) + Math.abs(y) + Math.abs(z)) * coordinateErrorMeters;
}

/** The error bound of the position of `fit` near `point`, in metres. */
export function getPositionError(fit, point) {
  const {origin, offsetErrorMeters, tiltErrors = []} = fit;
  return (
    offsetErrorMeters + sumTiltErrors(tiltErrors, point.clone().sub(origin))
  );
}

/** The error bound of a fit's `direction`, in radians. */
export function getDirectionError({tiltErrors}) {
  return Math.hypot(...tiltErrors.map(tilt => tilt.length()));
}

/** How far the direction error of `fit` can turn a perpendicular `offset`, in metres. */
export function getOffsetTurnError(fit, offset) {
  return fit.normalErrors
    ? sumTiltErrors(fit.normalErrors, offset)
    : getDirectionError(fit) * offset.length();
}

function sumTiltErrors(tiltErrors, displacement) {
  return sumBy(tiltErrors, tilt => Math.abs(tilt.dot(displacement)));
}

/**
 * Returns `fit` with an axis of the part frame as its exact direction, if that
 * axis is within its error bound and no designed tilt is. Otherwise null.
 */
export function alignToPartAxis(fit) {
  const axis = fit.direction.clone().round();
  const angleRadians = axis.angleTo(fit.direction);
  const errorRadians = getDirectionError(fit);
  const isAligned =
    axis.lengthSq() === 1 &&
    angleRadians <= errorRadians &&
    angleRadians + errorRadians < MIN_DESIGNED_TILT_RADIANS;
  return isAligned ? {...fit, direction: axis, tiltErrors: []} : null;
}

/**
 * As alignToPartAxis, for a line or plane through vertices. Equal coordinates
 * round to one grid value, so a difference of a single step shows a real tilt.
 */
export function alignToGridAxis(fit) {
  const {direction} = fit;
  const isExact =
    direction.clone().round().distanceTo(direction) < FLOAT64_TOLERANCE;
  return isExact ? alignToPartAxis(fit) : null;
}
