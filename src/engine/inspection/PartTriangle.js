import {Box3, Line3, Plane, Triangle, Vector3} from 'three';
import {ExtendedTriangle} from 'three-mesh-bvh';
import {getMinPlaneDistance} from './distanceBounds';

/** A triangle as an item of listNearPairs. */
export class PartTriangle {
  constructor(a, b, c) {
    this.a = a;
    this.b = b;
    this.c = c;
    this.box = new Box3(a.clone().min(b).min(c), a.clone().max(b).max(c));
    this.planes = null;
    this.shape = null;
  }

  /** The planes of its front, its back and its three edges, all facing out. */
  getPlanes() {
    if (!this.planes) {
      const {a, b, c} = this;
      const normal = Triangle.getNormal(a, b, c, new Vector3());
      const createPlane = (direction, point) =>
        new Plane(direction, -direction.dot(point));
      const createEdgePlane = (start, end) =>
        createPlane(end.clone().sub(start).cross(normal).normalize(), start);
      this.planes = [
        createPlane(normal, a),
        createPlane(normal.clone().negate(), a),
        createEdgePlane(a, b),
        createEdgePlane(b, c),
        createEdgePlane(c, a),
      ];
    }
    return this.planes;
  }

  /** For exact tests, which cost a hundred times more than getMinDistance. */
  getShape() {
    return (this.shape ??= new ExtendedTriangle(this.a, this.b, this.c));
  }

  /**
   * A lower bound on the distance to a PartTriangle, or to anything with a `box`.
   * CAD triangles are long and thin, so their own boxes bound them poorly.
   */
  getMinDistance(other) {
    const planes = this.getPlanes();
    const getGap = other instanceof PartTriangle ? getTriangleGap : getBoxGap;
    return Math.hypot(
      Math.max(0, getGap(planes[0], other), getGap(planes[1], other)),
      Math.max(
        0,
        getGap(planes[2], other),
        getGap(planes[3], other),
        getGap(planes[4], other),
      ),
    );
  }

  projectOnto(direction) {
    const a = direction.dot(this.a);
    const b = direction.dot(this.b);
    const c = direction.dot(this.c);
    return {min: Math.min(a, b, c), max: Math.max(a, b, c)};
  }

  /** Whether each triangle passes through the other by more than `depthMeters`. */
  crossesTriangle(other, depthMeters) {
    const intersection = new Line3();
    return (
      straddlesPlane(this, other, depthMeters) &&
      straddlesPlane(other, this, depthMeters) &&
      this.getShape().intersectsTriangle(other.getShape(), intersection) &&
      intersection.distance() > depthMeters
    );
  }
}

function getBoxGap(plane, {box}) {
  return getMinPlaneDistance(plane, box);
}

function getTriangleGap({normal, constant}, {a, b, c}) {
  return Math.min(normal.dot(a), normal.dot(b), normal.dot(c)) + constant;
}

function straddlesPlane(triangle, other, depthMeters) {
  const planes = other.getPlanes();
  return (
    getTriangleGap(planes[0], triangle) < -depthMeters &&
    getTriangleGap(planes[1], triangle) < -depthMeters
  );
}
