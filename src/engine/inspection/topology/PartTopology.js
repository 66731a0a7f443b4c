import {Box3, Vector3} from 'three';
import {getPartBvh, getVertexPoint} from '../../model';
import {getCoordinateError} from '../accuracy';
import {CadFace} from './CadFace';
import {Curve} from './Curve';
import {EdgeGraph, isSamePosition} from './EdgeGraph';
import {SegmentChunks} from './SegmentChunks';

const topologyByGeometry = new WeakMap();

/** The PartTopology of a PartGeometry, which lives as long as the geometry. */
export function getPartTopology(geometry) {
  if (!topologyByGeometry.has(geometry)) {
    topologyByGeometry.set(geometry, new PartTopology(geometry));
  }
  return topologyByGeometry.get(geometry);
}

/** The CAD faces and edges of a part in its frame, each recovered when first needed. */
class PartTopology {
  constructor(geometry) {
    this.geometry = geometry;
    this.coordinateErrorMeters = getCoordinateError(geometry);
    this.edgeGraph = new EdgeGraph(geometry);
    this.segmentChunks = new SegmentChunks(geometry);
    this.faceByIndex = new Map();
    this.curveBySegment = new Map();
  }

  getPoint(vertexIndex) {
    return getVertexPoint(this.geometry, vertexIndex);
  }

  getSegmentPoint({segmentIndex, fraction}) {
    const {edgeIndices} = this.geometry;
    return this.getPoint(edgeIndices[2 * segmentIndex]).lerp(
      this.getPoint(edgeIndices[2 * segmentIndex + 1]),
      fraction,
    );
  }

  /** The index of the face that a vertex belongs to. */
  getFaceIndex(vertexIndex) {
    const ends = this.geometry.faceVertexEnds;
    let low = 0;
    let high = ends.length - 1;
    while (low < high) {
      const middle = (low + high) >> 1;
      if (vertexIndex < ends[middle]) {
        high = middle;
      } else {
        low = middle + 1;
      }
    }
    return low;
  }

  getFace(faceIndex) {
    if (!this.faceByIndex.has(faceIndex)) {
      const ends = this.geometry.faceVertexEnds;
      const face = new CadFace(this, ends[faceIndex - 1] ?? 0, ends[faceIndex]);
      this.faceByIndex.set(faceIndex, face);
    }
    return this.faceByIndex.get(faceIndex);
  }

  getTriangleFace(triangleIndex) {
    const vertexIndex = this.geometry.indices[triangleIndex * 3];
    return this.getFace(this.getFaceIndex(vertexIndex));
  }

  /** The whole CAD edge that a segment belongs to, as a Curve. */
  getCurve(segmentIndex) {
    if (!this.curveBySegment.has(segmentIndex)) {
      const {segmentIndices, vertexIndices} =
        this.edgeGraph.traceCurve(segmentIndex);
      const curve = new Curve({
        points: vertexIndices.map(index => this.getPoint(index)),
        coordinateErrorMeters: this.coordinateErrorMeters,
        listFaces: () => this.listFacesAt(vertexIndices[0], vertexIndices[1]),
      });
      segmentIndices.forEach(index => this.curveBySegment.set(index, curve));
    }
    return this.curveBySegment.get(segmentIndex);
  }

  /** The faces that have a triangle with corners at the positions of both vertices. */
  listFacesAt(startIndex, endIndex) {
    const {vertices} = this.geometry;
    const segmentBox = new Box3().setFromPoints([
      new Vector3().fromArray(vertices, startIndex * 4),
      new Vector3().fromArray(vertices, endIndex * 4),
    ]);
    const hasCorner = (a, b, c, vertexIndex) =>
      isSamePosition(vertices, a, vertexIndex) ||
      isSamePosition(vertices, b, vertexIndex) ||
      isSamePosition(vertices, c, vertexIndex);
    const faces = new Set();
    this.visitTriangles(
      {intersectsBounds: box => box.containsBox(segmentBox)},
      (a, b, c) => {
        if (hasCorner(a, b, c, startIndex) && hasCorner(a, b, c, endIndex)) {
          faces.add(this.getFace(this.getFaceIndex(a)));
        }
      },
    );
    return Array.from(faces);
  }

  /**
   * Calls `visitTriangle` with the three vertex indices of each triangle in the
   * BVH leaves that the shapecast `callbacks` accept. Boxes are in grid steps.
   */
  visitTriangles(callbacks, visitTriangle) {
    const {indices, triangleCount} = this.geometry;
    if (triangleCount === 0) {
      return;
    }
    getPartBvh(this.geometry).shapecast({
      ...callbacks,
      intersectsRange(start, count) {
        for (let i = start * 3; i < (start + count) * 3; i += 3) {
          visitTriangle(indices[i], indices[i + 1], indices[i + 2]);
        }
        return false;
      },
    });
  }
}
