import {Line3, Plane, Vector3} from 'three';
import {getVertexPoint} from '../model';
import {classifyCurve} from './classifyCurve';
import {EdgeGraph} from './EdgeGraph';

const TOLERANCE_STEPS = 2;
const MAX_SAMPLE_COUNT = 64;
const ALIGNED_COSINE = 1 - 1e-10;

const graphByGeometry = new WeakMap();

/** The CAD face that holds a triangle of a part. Results are in the model frame at rest. */
export class CadFace {
  constructor(batchedModel, {partIndex, triangleIndex}) {
    const geometry = batchedModel.getPartGeometry(partIndex);
    const vertexIndex = geometry.indices[triangleIndex * 3];
    this.geometry = geometry;
    this.faceIndex = geometry.faceVertexEnds.findIndex(
      end => vertexIndex < end,
    );
    this.vertexStart = geometry.faceVertexEnds[this.faceIndex - 1] ?? 0;
    this.vertexEnd = geometry.faceVertexEnds[this.faceIndex];
    this.restMatrix = batchedModel.getPartRestMatrix(partIndex);
    this.toleranceMeters =
      TOLERANCE_STEPS *
      geometry.quantizationStep *
      this.restMatrix.getMaxScaleOnAxis();
    if (!graphByGeometry.has(geometry)) {
      graphByGeometry.set(geometry, new EdgeGraph(geometry));
    }
    this.graph = graphByGeometry.get(geometry);
    this.segments = null;
    this.curveBySegment = new Map();
  }

  getRestPoint(vertexIndex) {
    return getVertexPoint(this.geometry, vertexIndex).applyMatrix4(
      this.restMatrix,
    );
  }

  /** The edge segments with both ends on the face, as `{segmentIndex, start, end}`. */
  getSegments() {
    if (!this.segments) {
      const pointByEntry = new Map();
      for (
        let vertexIndex = this.vertexStart;
        vertexIndex < this.vertexEnd;
        vertexIndex++
      ) {
        const entries = this.graph.listEntries(vertexIndex);
        const point = entries.length > 0 && this.getRestPoint(vertexIndex);
        entries.forEach(entry => pointByEntry.set(entry, point));
      }
      this.segments = [];
      pointByEntry.forEach((start, entry) => {
        const end = entry % 2 === 0 && pointByEntry.get(entry + 1);
        if (end) {
          this.segments.push({segmentIndex: entry / 2, start, end});
        }
      });
    }
    return this.segments;
  }

  /** The whole CAD edge that a segment belongs to; see classifyCurve. */
  getCurve(segmentIndex) {
    if (!this.curveBySegment.has(segmentIndex)) {
      const {segmentIndices, vertexIndices} =
        this.graph.traceCurve(segmentIndex);
      const points = vertexIndices.map(vertexIndex =>
        this.getRestPoint(vertexIndex),
      );
      const curve = classifyCurve(points, this.toleranceMeters);
      if (curve.kind === 'edge' && curve.direction) {
        curve.directionErrorRadians = this.getDirectionError(
          curve.direction,
          curve.lengthMeters,
        );
      }
      segmentIndices.forEach(index => this.curveBySegment.set(index, curve));
    }
    return this.curveBySegment.get(segmentIndex);
  }

  listCurves() {
    const curves = this.getSegments().map(({segmentIndex}) =>
      this.getCurve(segmentIndex),
    );
    return Array.from(new Set(curves));
  }

  samplePoints() {
    const vertexCount = this.vertexEnd - this.vertexStart;
    const length = Math.min(vertexCount, MAX_SAMPLE_COUNT);
    return Array.from({length}, (_, i) =>
      this.getRestPoint(
        this.vertexStart + Math.floor((i * vertexCount) / length),
      ),
    );
  }

  /**
   * How far quantization can have turned `direction`, in radians, if it comes
   * from points `spanMeters` apart. An axis of the part's grid is exact.
   */
  getDirectionError(direction, spanMeters) {
    const isAligned = direction
      .clone()
      .transformDirection(this.restMatrix.clone().invert())
      .toArray()
      .some(cosine => Math.abs(cosine) > ALIGNED_COSINE);
    return isAligned ? 0 : this.toleranceMeters / TOLERANCE_STEPS / spanMeters;
  }

  /** `{normal, directionErrorRadians}`, or null if the face is not flat. */
  findPlane() {
    const plane = fitPlane(this.samplePoints(), this.toleranceMeters);
    return (
      plane && {
        normal: plane.normal,
        directionErrorRadians: this.getDirectionError(
          plane.normal,
          plane.widthMeters,
        ),
      }
    );
  }

  /** A circle or arc that bounds the face, if the face is the cylinder through it. */
  findCylinderRim() {
    const points = this.samplePoints();
    return this.listCurves().find(curve =>
      isOnCylinder(points, curve, this.toleranceMeters),
    );
  }
}

/** `{normal, widthMeters}` of three far-apart points, if all `points` lie in their plane. */
function fitPlane(points, toleranceMeters) {
  const findFarthest = getDistance => {
    const distances = points.map(getDistance);
    return points[
      distances.indexOf(distances.reduce((a, b) => Math.max(a, b)))
    ];
  };
  const first = findFarthest(point => point.distanceTo(points[0]));
  const second = findFarthest(point => point.distanceTo(first));
  if (first === second) {
    return null;
  }
  const line = new Line3(first, second);
  const third = findFarthest(point => getLineDistance(line, point));
  const plane = new Plane().setFromCoplanarPoints(first, second, third);
  const isFlat =
    plane.normal.lengthSq() > 0 &&
    points.every(
      point => Math.abs(plane.distanceToPoint(point)) <= 2 * toleranceMeters,
    );
  return isFlat
    ? {normal: plane.normal, widthMeters: getLineDistance(line, third)}
    : null;
}

function isOnCylinder(
  points,
  {point: center, direction, radiusMeters},
  toleranceMeters,
) {
  if (!radiusMeters) {
    return false;
  }
  const axis = new Line3(center, center.clone().add(direction));
  return points.every(point => {
    // The error in the rim's direction grows along a long shaft.
    const errorScale = 1 + point.distanceTo(center) / radiusMeters;
    return (
      Math.abs(getLineDistance(axis, point) - radiusMeters) <=
      toleranceMeters * errorScale
    );
  });
}

function getLineDistance(line, point) {
  return line
    .closestPointToPoint(point, false, new Vector3())
    .distanceTo(point);
}
