import {Matrix4, Vector3} from 'three';
import {getDequantizationMatrix} from '../../model';
import {createBasis, getAxialOffset, getFitTolerance} from '../fitting';
import {listCutCurves} from '../topology/listCutCurves';
import {getPartTopology} from '../topology/PartTopology';

// The rim of a hole that is tapped in its centre can be this far from the tap.
const SEARCH_RADIUS_POINTS = 400;
// An edge of a face that is seen at a grazing angle lies behind the tapped point.
const DEPTH_MARGIN_POINTS = 60;
// A surface this little in front of a point does not hide it.
const OCCLUSION_TOLERANCE_POINTS = 0.25;
const MAX_CURVE_COUNT = 12;

/** One part as a TapQuery sees it. Points and depths are in the part frame. */
export class PartView {
  constructor(query, modelId, partIndex) {
    Object.assign(this, {query, modelId, partIndex});
    this.model = query.modelsById.get(modelId);
    const {model} = this;
    this.topology = getPartTopology(model.getPartGeometry(partIndex));
    this.partToWorldMatrix = model
      .getPartMatrix(partIndex)
      .premultiply(model.matrixWorld);
    this.worldToPartMatrix = this.partToWorldMatrix.clone().invert();
    this.ray = query.worldRay.clone().applyMatrix4(this.worldToPartMatrix);
    this.sectionPlane = model.sectionPlane
      ?.clone()
      .applyMatrix4(model.getPartMatrix(partIndex).invert());
    this.tapDepth = this.getHitDepth(query.tapHit);
  }

  getDepth(point) {
    return getAxialOffset(this.ray, point);
  }

  getHitDepth(hit) {
    return hit
      ? this.getDepth(
          hit.worldPoint.clone().applyMatrix4(this.worldToPartMatrix),
        )
      : Infinity;
  }

  getWorldPoint(point) {
    return point.clone().applyMatrix4(this.partToWorldMatrix);
  }

  /** As getDepth, but comparable between models of different scales. */
  getWorldDepth(point) {
    return getAxialOffset(this.query.worldRay, this.getWorldPoint(point));
  }

  /** The length at `point` that one screen point covers. */
  getMetersPerPoint(point) {
    return Math.max(this.getDepth(point), 0) * this.query.radiansPerPoint;
  }

  /** The distance from the tap to `point` in screen points. */
  getScreenDistance(point) {
    return this.ray.distanceToPoint(point) / this.getMetersPerPoint(point);
  }

  /** The difference below which two depths at `point` count as equal. */
  getDepthTolerance(point) {
    return (
      OCCLUSION_TOLERANCE_POINTS * this.getMetersPerPoint(point) +
      2 * getFitTolerance(this.topology.coordinateErrorMeters)
    );
  }

  isRemovedBySection(point) {
    return (
      this.sectionPlane?.distanceToPoint(point) <
      -this.topology.coordinateErrorMeters
    );
  }

  isPointVisible(point) {
    if (this.isRemovedBySection(point)) {
      return false;
    }
    const {query} = this;
    const hit = query.pickPart(
      this.getWorldPoint(point).sub(query.worldRay.origin).normalize(),
    );
    return (
      this.getHitDepth(hit) >=
      this.getDepth(point) - this.getDepthTolerance(point)
    );
  }

  /**
   * The CAD edges and cut edges nearest to the tap, hidden ones included, as
   * `{view, curve, point}`. `point` is the curve's point nearest to the tap.
   */
  listNearCurves() {
    const {topology, sectionPlane, ray} = this;
    const cutCurves = sectionPlane
      ? listCutCurves(topology, sectionPlane, ray)
      : [];
    return [...this.listNearEdges(), ...cutCurves].map(nearCurve => ({
      ...nearCurve,
      view: this,
    }));
  }

  listNearEdges() {
    const {topology} = this;
    const pointByCurve = new Map();
    const segments = topology.segmentChunks.listNearestSegments(
      this.createSegmentQuery(),
    );
    for (const segment of segments) {
      const point = topology.getSegmentPoint(segment);
      if (this.isRemovedBySection(point)) {
        continue;
      }
      const curve = topology.getCurve(segment.segmentIndex);
      pointByCurve.set(curve, pointByCurve.get(curve) ?? point);
      if (pointByCurve.size === MAX_CURVE_COUNT) {
        break;
      }
    }
    return Array.from(pointByCurve, ([curve, point]) => ({curve, point}));
  }

  /** See SegmentChunks.listNearestSegments. */
  createSegmentQuery() {
    const {ray, query} = this;
    const {geometry} = this.topology;
    const min = new Vector3().fromArray(geometry.boundsMin);
    const max = new Vector3().fromArray(geometry.boundsMax);
    const farDepth = this.getDepth(min) + min.distanceTo(max);
    const depthSteps =
      Math.min(this.tapDepth, farDepth) / geometry.quantizationStep;
    const stepsPerPoint = depthSteps * query.radiansPerPoint;
    const gridOrigin = ray.origin
      .clone()
      .applyMatrix4(getDequantizationMatrix(geometry).invert());
    return {
      gridToRayMatrix: new Matrix4()
        .makeBasis(...createBasis(ray.direction), ray.direction)
        .setPosition(gridOrigin)
        .invert(),
      maxDepth: depthSteps + DEPTH_MARGIN_POINTS * stepsPerPoint,
      maxDistance: SEARCH_RADIUS_POINTS * stepsPerPoint,
    };
  }
}
