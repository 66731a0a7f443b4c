import {Triangle, Vector3} from 'three';
import {ExtendedTriangle} from 'three-mesh-bvh';
import {CHORD_ERROR_METERS} from '../accuracy';
import {decodeNormal} from '../topology/CadFace';

// Of an arc's bulge to its chord, at four times the export's angular tolerance.
const MAX_BULGE_RATIO = 0.055;

const sharedTriangle = new Triangle();
const closestPoint = new Vector3();

/**
 * A triangle in a target frame. `source` is the `{part, vertexIndices}` of the mesh
 * triangle that it is, or that it is a facet of (see listFacets).
 */
export class PartTriangle {
  constructor(a, b, c, source) {
    this.a = a;
    this.b = b;
    this.c = c;
    this.source = source;
    this.box = {
      min: {
        x: Math.min(a.x, b.x, c.x),
        y: Math.min(a.y, b.y, c.y),
        z: Math.min(a.z, b.z, c.z),
      },
      max: {
        x: Math.max(a.x, b.x, c.x),
        y: Math.max(a.y, b.y, c.y),
        z: Math.max(a.z, b.z, c.z),
      },
    };
    // How far from the triangle the searched surface can be.
    this.marginMeters = 0;
    this.plane = null;
    this.edgePlanes = null;
    this.shape = null;
    this.projection = null;
    this.facets = null;
  }

  getPlane() {
    return (this.plane ??= createPlane(
      Triangle.getNormal(this.a, this.b, this.c, new Vector3()),
      this.a,
    ));
  }

  /** The planes through its edges that are perpendicular to it, facing out. */
  getEdgePlanes() {
    if (!this.edgePlanes) {
      const {a, b, c} = this;
      const {normal} = this.getPlane();
      const createEdgePlane = (start, end) =>
        createPlane(end.clone().sub(start).cross(normal).normalize(), start);
      this.edgePlanes = [
        createEdgePlane(a, b),
        createEdgePlane(b, c),
        createEdgePlane(c, a),
      ];
    }
    return this.edgePlanes;
  }

  /** For exact tests, which cost twenty times more than getMinDistance. */
  getShape() {
    return (this.shape ??= new ExtendedTriangle(this.a, this.b, this.c));
  }

  getPointDistance(point) {
    return sharedTriangle
      .set(this.a, this.b, this.c)
      .closestPointToPoint(point, closestPoint)
      .distanceTo(point);
  }

  /**
   * A lower bound on the distance to another PartTriangle. CAD triangles are long
   * and thin, so their boxes bound them poorly.
   */
  getMinDistance(other) {
    const {normal, constant} = this.getPlane();
    const {min, max} = other.getExtent(normal);
    const edgePlanes = this.getEdgePlanes();
    const height = Math.max(0, min + constant, -max - constant);
    const sideGap = Math.max(
      0,
      getPlaneGap(edgePlanes[0], other),
      getPlaneGap(edgePlanes[1], other),
      getPlaneGap(edgePlanes[2], other),
    );
    return Math.sqrt(height * height + sideGap * sideGap);
  }

  /** The `{min, max}` of its corners along a unit vector. */
  getExtent(direction) {
    const a = direction.dot(this.a);
    const b = direction.dot(this.b);
    const c = direction.dot(this.c);
    return {min: Math.min(a, b, c), max: Math.max(a, b, c)};
  }

  /** As getExtent, with the margin. The latest is cached. */
  projectOnto(direction) {
    if (this.projection?.direction !== direction) {
      const {min, max} = this.getExtent(direction);
      const margin = this.getMarginAlong(direction);
      this.projection = {direction, min: min - margin, max: max + margin};
    }
    return this.projection;
  }

  /** How far its CAD face can be from it: 0 where the vertex normals show a flat face. */
  getMaxBulge() {
    const {a, b, c} = this;
    const {part, vertexIndices} = this.source;
    const getNormal = corner =>
      part.geometry.vertices[vertexIndices[corner] * 4 + 3];
    if (getNormal(0) === getNormal(1) && getNormal(0) === getNormal(2)) {
      return 0;
    }
    const maxSideMeters = Math.max(
      a.distanceTo(b),
      b.distanceTo(c),
      c.distanceTo(a),
    );
    return Math.min(CHORD_ERROR_METERS, maxSideMeters * MAX_BULGE_RATIO);
  }

  /**
   * A face leaves its triangles along its normals, or up to 60° from them at a rim.
   * The wall of a hole therefore has no margin along its axis.
   */
  getMarginAlong(direction) {
    if (this.marginMeters === 0) {
      return 0;
    }
    const {part, vertexIndices} = this.source;
    const partDirection = direction
      .clone()
      .transformDirection(part.getFrame().toGrid);
    const cosines = vertexIndices.map(index =>
      Math.abs(
        decodeNormal(part.geometry.vertices[index * 4 + 3]).dot(partDirection),
      ),
    );
    return this.marginMeters * Math.min(1, 2 * Math.max(...cosines));
  }
}

function createPlane(normal, point) {
  return {normal, constant: -normal.dot(point)};
}

function getPlaneGap({normal, constant}, {a, b, c}) {
  return Math.min(normal.dot(a), normal.dot(b), normal.dot(c)) + constant;
}
