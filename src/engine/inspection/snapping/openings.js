import {clamp, compact, sortBy} from 'es-toolkit';
import {Plane, Vector3} from 'three';
import {MAX_LENGTH_ERROR_METERS} from '../accuracy';
import {getRoundShape} from './curveShapes';

// The centre of a hole is half its radius, within these limits. Outside it, a tap
// reaches the floor of the hole or what lies behind.
const CENTER_RADIUS_RATIO = 0.5;
const MIN_CENTER_RADIUS_POINTS = 12;
const MAX_CENTER_RADIUS_POINTS = 44;

/** Those of `nearCurves` that the tap passes through before it hits anything, nearest first. */
export function listOpenings(nearCurves) {
  return sortBy(compact(nearCurves.map(findOpening)), ['worldDepth']);
}

function findOpening({view, curve}) {
  if (!curve.getRim()) {
    return null;
  }
  const {center, normal, radiusMeters} = curve.getRim();
  const plane = new Plane().setFromNormalAndCoplanarPoint(normal, center);
  const crossing = view.ray.intersectPlane(plane, new Vector3());
  const isOpen =
    crossing?.distanceTo(center) < radiusMeters &&
    !view.isRemovedBySection(crossing) &&
    view.getDepth(crossing) + view.getDepthTolerance(crossing) < view.tapDepth;
  if (!isOpen) {
    return null;
  }
  const metersPerPoint = view.getMetersPerPoint(center);
  const centerRadiusPoints = clamp(
    (CENTER_RADIUS_RATIO * radiusMeters) / metersPerPoint,
    MIN_CENTER_RADIUS_POINTS,
    MAX_CENTER_RADIUS_POINTS,
  );
  if (plane.distanceToPoint(view.ray.origin) < 0) {
    plane.negate();
  }
  plane.constant -= view.getDepthTolerance(crossing);
  return {
    view,
    curve,
    worldDepth: view.getWorldDepth(crossing),
    worldPlane: plane.applyMatrix4(view.partToWorldMatrix),
    isCentered: view.getScreenDistance(center) <= centerRadiusPoints,
  };
}

/**
 * The first hole among `openings`, or a narrower one that follows in the same
 * part, as the bore follows its counterbore. Returns `{view, shape, isOutranked}` or
 * null. A near curve outranks it if in front of its rim, and nearer than its centre.
 */
export function findOpeningSnap(openings) {
  let snap = null;
  for (const {view, curve, worldPlane} of openings) {
    if (snap && view !== snap.view) {
      break;
    }
    const shape = getRoundShape(curve);
    const maxRadiusMeters =
      (snap?.shape.radiusMeters ?? Infinity) - MAX_LENGTH_ERROR_METERS;
    if (
      ['hole', 'circle'].includes(shape?.kind) &&
      shape.radiusMeters < maxRadiusMeters
    ) {
      const centerDistance = view.getScreenDistance(curve.getRim().center);
      const isOutranked = ({view: otherView, point}) =>
        otherView !== view &&
        otherView.getScreenDistance(point) < centerDistance &&
        worldPlane.distanceToPoint(otherView.getWorldPoint(point)) > 0;
      snap = {view, shape, isOutranked};
    }
  }
  return snap;
}
