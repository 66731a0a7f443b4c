import {CHORD_ERROR_METERS} from '../accuracy';
import {
  alignToPartAxis,
  fitLine,
  getAcuteAngle,
  getAxialOffset,
  getDirectionError,
  getFitTolerance,
  getPositionError,
  getRadialOffset,
} from '../fitting';
import {Curve} from './Curve';

// Covers the float32 rounding of the matrix that maps the plane to the part.
const ANGLE_TOLERANCE_RADIANS = 1e-5;
// Of its length; the facets of a cone make its cut zigzag.
const STRAIGHTNESS_RATIO = 0.01;
// Below this slope a surface is nearly tangent, and an intersection is unstable.
const MIN_INTERSECTION_SLOPE = 0.1;
const NEWTON_ITERATION_COUNT = 4;

/**
 * The curve in which a section `plane` cuts one CadFace. Its `points` lie on
 * facets, so its measures come from the fitted surfaces instead. `endSides` holds
 * the two vertex indices of the triangle side at each of its ends.
 */
export class CutCurve extends Curve {
  constructor({points, endSides, face, plane}) {
    super({
      points,
      coordinateErrorMeters:
        CHORD_ERROR_METERS + face.topology.coordinateErrorMeters,
      listFaces: () => [face],
    });
    Object.assign(this, {endSides, face, plane, isCut: true});
  }

  /** Whether the face is a cylinder whose axis is `angleRadians` from the plane's normal. */
  isWallAtAngle(angleRadians) {
    const wall = this.face.getWall();
    return (
      wall !== null &&
      Math.abs(
        getAcuteAngle(wall.direction, this.plane.normal) - angleRadians,
      ) <=
        getDirectionError(wall) + ANGLE_TOLERANCE_RADIANS
    );
  }

  isStraight() {
    const {face} = this;
    if (face.getWall()) {
      return !this.isClosed && this.isWallAtAngle(Math.PI / 2);
    }
    return super.isStraight(
      STRAIGHTNESS_RATIO * this.getPolylineLength() +
        getFitTolerance(face.topology.coordinateErrorMeters),
    );
  }

  getChordDirection() {
    return this.ends[1].clone().sub(this.ends[0]).normalize();
  }

  /** The fit of an end of a straight cut, moved sideways onto the true face. */
  getLinePoint(endIndex) {
    const sideways = this.getChordDirection().cross(this.plane.normal);
    const facetPoint = {origin: this.ends[endIndex], offsetErrorMeters: 0};
    return intersectFace(facetPoint, sideways, this.face);
  }

  getCorner(endIndex) {
    if (!this.isStraight()) {
      return super.getCorner(endIndex);
    }
    const nextFace = this.face.topology
      .listFacesAt(...this.endSides[endIndex])
      .find(face => face !== this.face);
    const linePoints = [this.getLinePoint(0), this.getLinePoint(1)];
    const direction = linePoints[1].origin
      .clone()
      .sub(linePoints[0].origin)
      .normalize();
    return intersectFace(linePoints[endIndex], direction, nextFace);
  }

  computeLine() {
    if (!this.isStraight()) {
      return null;
    }
    const [start, end] = [this.getCorner(0), this.getCorner(1)];
    const errorMeters = Math.max(
      this.getLinePoint(0).offsetErrorMeters,
      this.getLinePoint(1).offsetErrorMeters,
    );
    const line = fitLine(start.origin, end.origin, errorMeters);
    return {
      ...(alignToPartAxis(line) ?? line),
      sizeErrorMeters: start.offsetErrorMeters + end.offsetErrorMeters,
    };
  }

  computeCircle() {
    const wall = this.face.getWall();
    if (!wall) {
      return super.computeCircle();
    }
    return this.isWallAtAngle(0)
      ? {...wall, origin: this.getRim().center, centerErrorMeters: 0}
      : null;
  }

  estimateRim() {
    const wall = this.face.getWall();
    if (!wall || this.isWallAtAngle(Math.PI / 2)) {
      return super.estimateRim();
    }
    const {origin, direction, radiusMeters} = wall;
    const {normal} = this.plane;
    const height = -this.plane.distanceToPoint(origin) / normal.dot(direction);
    const center = origin.clone().addScaledVector(direction, height);
    return {center, normal, radiusMeters};
  }
}

/**
 * Moves the point fit `start`, which is on a facet of `face`, along `direction`
 * onto the true surface. Where that is unknown, only its error bound grows.
 */
function intersectFace(start, direction, face) {
  const facetFit = {
    origin: start.origin,
    offsetErrorMeters:
      start.offsetErrorMeters + CHORD_ERROR_METERS / MIN_INTERSECTION_SLOPE,
  };
  const surface = face && (face.getWall() ?? face.getPlane());
  if (!surface) {
    return facetFit;
  }
  const origin = start.origin.clone();
  let slope;
  for (let iteration = 0; iteration < NEWTON_ITERATION_COUNT; iteration++) {
    const {distance, normal} = getSurfaceOffset(surface, origin);
    slope = normal.dot(direction);
    if (Math.abs(slope) < MIN_INTERSECTION_SLOPE) {
      return facetFit;
    }
    origin.addScaledVector(direction, -distance / slope);
  }
  // An error across `direction` moves the intersection with an oblique surface.
  const obliqueness = Math.sqrt(Math.max(0, 1 - slope ** 2));
  const errorMeters =
    getPositionError(surface, origin) + obliqueness * start.offsetErrorMeters;
  return {
    origin,
    offsetErrorMeters: Math.hypot(errorMeters / slope, start.offsetErrorMeters),
  };
}

/** The signed `distance` of `point` from a plane or cylinder, along `normal`. */
function getSurfaceOffset(surface, point) {
  if (!surface.radiusMeters) {
    return {
      distance: getAxialOffset(surface, point),
      normal: surface.direction,
    };
  }
  const offset = getRadialOffset(surface, point);
  const distance = offset.length() - surface.radiusMeters;
  return {distance, normal: offset.normalize()};
}
