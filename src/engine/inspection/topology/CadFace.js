import {once, uniq} from 'es-toolkit';
import {Box3, MathUtils, Vector3} from 'three';
import {CHORD_ERROR_METERS} from '../accuracy';
import {fitPlane, fitSphere, sampleIndices} from '../fitting';
import {fitWall} from './fitWall';

const MAX_SAMPLE_COUNT = 256;
// Tracing the boundary of a larger face, such as a perforated one, delays a tap.
const MAX_TRACED_VERTEX_COUNT = 3000;
// Two encodings of one normal differ by less.
export const NORMAL_TOLERANCE_RADIANS = MathUtils.degToRad(1.25);

/** The CAD face with the vertices from `vertexStart` to `vertexEnd`, in the part frame. */
export class CadFace {
  constructor(topology, vertexStart, vertexEnd) {
    Object.assign(this, {topology, vertexStart, vertexEnd});
    this.vertexCount = vertexEnd - vertexStart;
    const vertexIndices = sampleIndices(this.vertexCount, MAX_SAMPLE_COUNT).map(
      index => vertexStart + index,
    );
    this.points = vertexIndices.map(index => topology.getPoint(index));
    this.normals = vertexIndices.map(index =>
      decodeNormal(topology.geometry.vertices[index * 4 + 3]),
    );
    this.isCurved = this.normals.some(
      normal => normal.angleTo(this.normals[0]) > NORMAL_TOLERANCE_RADIANS,
    );
    this.getPlane = once(() => this.computePlane());
    this.getWall = once(() => (this.isCurved ? fitWall(this) : null));
    this.getSphere = once(() => this.computeSphere());
    this.getGridBox = once(() => this.computeGridBox());
    this.getBoundary = once(() => this.traceBoundary());
    this.listCurves = once(() => this.traceCurves());
  }

  hasVertex(vertexIndex) {
    return vertexIndex >= this.vertexStart && vertexIndex < this.vertexEnd;
  }

  /** Whether the vertex normals show the face bending along the line between two vertices. */
  isBentBetween(start, end) {
    const direction = end.clone().sub(start).normalize();
    const [startSlope, endSlope] = [start, end].map(vertex =>
      this.normals[this.points.findIndex(point => point.equals(vertex))]?.dot(
        direction,
      ),
    );
    return Math.abs(endSlope - startSlope) > NORMAL_TOLERANCE_RADIANS;
  }

  /** The fit of a plane with the outward normal, or null if the face is not flat. */
  computePlane() {
    const plane = fitPlane(this.points, this.topology.coordinateErrorMeters);
    if (plane && plane.direction.dot(this.normals[0]) < 0) {
      plane.direction.negate();
    }
    // A slightly curved face can be exported as a single facet.
    if (plane && this.isCurved) {
      plane.offsetErrorMeters += CHORD_ERROR_METERS;
    }
    return plane;
  }

  /** The fit of a sphere, or null. A narrow cone fits one too, and is excluded. */
  computeSphere() {
    const sphere = fitSphere(this, this.topology.coordinateErrorMeters);
    return sphere && this.listConeRims().length === 0 ? sphere : null;
  }

  /** The circular edges about whose axis the face is a cone. */
  listConeRims() {
    const hasConstantSlope = axisDirection => {
      const angles = this.normals.map(normal => normal.angleTo(axisDirection));
      const spreadRadians = Math.max(...angles) - Math.min(...angles);
      return spreadRadians < 2 * NORMAL_TOLERANCE_RADIANS;
    };
    return this.listCurves().filter(
      curve =>
        curve.getRim() &&
        hasConstantSlope(curve.getRim().normal) &&
        curve.getCircle(),
    );
  }

  /** A box in grid steps that contains the face; unbounded for a large face. */
  computeGridBox() {
    const point = new Vector3();
    const box = new Box3();
    if (this.vertexCount > MAX_TRACED_VERTEX_COUNT) {
      return box.expandByPoint(point).expandByScalar(Infinity);
    }
    const {vertices} = this.topology.geometry;
    for (let index = this.vertexStart; index < this.vertexEnd; index++) {
      box.expandByPoint(point.fromArray(vertices, index * 4));
    }
    return box;
  }

  /** As PartTopology.visitTriangles, for the face's triangles in boxes that pass `isBoxIncluded`. */
  visitTriangles(visitTriangle, isBoxIncluded = () => true) {
    const faceBox = this.getGridBox();
    this.topology.visitTriangles(
      {
        intersectsBounds: box =>
          box.intersectsBox(faceBox) && isBoxIncluded(box),
      },
      (a, b, c) => this.hasVertex(a) && visitTriangle(a, b, c),
    );
  }

  /**
   * The sides that belong to one triangle, as `{startIndex, endIndex}` with the
   * face on their left. Null for a face too large to trace.
   */
  traceBoundary() {
    if (this.vertexCount > MAX_TRACED_VERTEX_COUNT) {
      return null;
    }
    const {vertexStart, vertexCount} = this;
    const getKey = (startIndex, endIndex) =>
      (startIndex - vertexStart) * vertexCount + endIndex - vertexStart;
    const sideByKey = new Map();
    const toggleSide = (startIndex, endIndex) => {
      if (
        startIndex !== endIndex &&
        !sideByKey.delete(getKey(endIndex, startIndex))
      ) {
        sideByKey.set(getKey(startIndex, endIndex), {startIndex, endIndex});
      }
    };
    this.visitTriangles((a, b, c) => {
      toggleSide(a, b);
      toggleSide(b, c);
      toggleSide(c, a);
    });
    return Array.from(sideByKey.values());
  }

  /** The CAD edges around the face. */
  traceCurves() {
    const {topology} = this;
    return uniq(
      (this.getBoundary() ?? [])
        .map(({startIndex, endIndex}) =>
          topology.edgeGraph.findSegment(startIndex, endIndex),
        )
        .filter(segmentIndex => segmentIndex >= 0)
        .map(segmentIndex => topology.getCurve(segmentIndex)),
    );
  }
}

/** Decodes two octahedral int8 values, x in the low byte. */
export function decodeNormal(encodedNormal) {
  const x = ((encodedNormal << 24) >> 24) / 127;
  const y = ((encodedNormal << 16) >> 24) / 127;
  const z = 1 - Math.abs(x) - Math.abs(y);
  const fold = Math.max(-z, 0);
  return new Vector3(
    x < 0 ? x + fold : x - fold,
    y < 0 ? y + fold : y - fold,
    z,
  ).normalize();
}
