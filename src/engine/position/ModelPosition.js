import {Matrix4, Plane, Ray, Vector3} from 'three';

import {
  addWallAngle,
  findReferenceWall,
  getModelToSpaceQuaternion,
  getPivotPoint,
  getSpaceToWorldMatrix,
  getWallAngleDegrees,
  isLevelNormal,
  raycastFloor,
  roundToRightAngle,
  serializeVector,
} from '../placement';
import {getRestExtent} from './getRestExtent';

// Tracking revises a plane's height by up to this much after a model is placed on it.
const PLANE_DRIFT_METERS = 0.03;

/**
 * Measures a placed, assembled model against the room, and plans the Placement
 * changes that give it other values. Distances are in metres of the room, to the
 * model at its scale. `planes` is empty, and `origin` can be null, without a room.
 * `mountShift` is the result of getMountShift for a mounted model.
 */
export class ModelPosition {
  constructor({
    placement,
    batchedModel,
    isMounted,
    mountShift = new Vector3(),
    origin,
    planes,
    wallId,
  }) {
    this.placement = placement;
    this.batchedModel = batchedModel;
    this.isMounted = isMounted;
    this.isLevel = isLevelNormal(placement.surfaceNormal);

    const spaceToWorldMatrix = getSpaceToWorldMatrix(origin).multiply(
      new Matrix4().makeTranslation(mountShift),
    );
    const worldPoint = new Vector3()
      .copy(placement.offset)
      .applyMatrix4(spaceToWorldMatrix);
    const downwardRay = new Ray(
      worldPoint.clone().setY(worldPoint.y + PLANE_DRIFT_METERS),
      new Vector3(0, -1, 0),
    );
    // A model on a wall or a slope is measured from that surface instead.
    this.wall = this.isLevel
      ? findReferenceWall(planes, worldPoint, wallId)
      : null;
    this.floor = raycastFloor(downwardRay, planes)?.plane ?? null;
    this.worldToSpaceMatrix = spaceToWorldMatrix.invert();
    this.angleDegrees = getWallAngleDegrees(placement, origin, this.wall);
  }

  /** From the wall, or from a supporting surface that is not level. Null without either. */
  get gapMeters() {
    return this.isLevel
      ? this.wall && this.measureDistance(this.wall, this.placement)
      : this.placement.elevationMeters;
  }

  /** Above the surface below, or below a ceiling. Null on a wall above no known floor. */
  get heightMeters() {
    const {floor, placement} = this;
    if (!this.isLevel) {
      return floor && this.measureDistance(floor, placement);
    }
    const {elevationMeters, offset, surfaceNormal} = placement;
    if (this.isMounted || surfaceNormal.y < 0 || !floor) {
      return elevationMeters;
    }
    // These differ once the model has slid off its table or lost its parent.
    const measuredMeters = this.getSpacePlane(floor).distanceToPoint(offset);
    return Math.abs(measuredMeters - elevationMeters) < PLANE_DRIFT_METERS
      ? elevationMeters
      : measuredMeters;
  }

  planGap(gapMeters) {
    return this.isLevel
      ? this.planWallGap({}, gapMeters)
      : this.planElevation(gapMeters, this.gapMeters);
  }

  planHeight(heightMeters) {
    if (this.isLevel) {
      return this.planElevation(heightMeters, this.heightMeters);
    }
    const {offset, surfaceNormal} = this.placement;
    const uphill = new Vector3(0, 1, 0).projectOnPlane(
      new Vector3().copy(surfaceNormal),
    );
    uphill.multiplyScalar((heightMeters - this.heightMeters) / uphill.y);
    return {offset: serializeVector(uphill.add(offset))};
  }

  planAngle(angleDegrees) {
    return this.planOrientation({
      rotationY: addWallAngle(this.placement, angleDegrees - this.angleDegrees),
    });
  }

  planRightAngle() {
    return this.planAngle(roundToRightAngle(this.angleDegrees));
  }

  planUpAxis(upAxis) {
    const pivotPoint = getPivotPoint(this.batchedModel.restBounds, upAxis);
    return this.planOrientation({upAxis, pivotPoint});
  }

  /** Keeps the gap, so that no corner swings into the wall. A mounted model keeps its spot. */
  planOrientation(changes) {
    return this.wall && !this.isMounted
      ? this.planWallGap(changes, Math.max(0, this.gapMeters))
      : changes;
  }

  planWallGap(changes, gapMeters) {
    const {placement, wall} = this;
    const translation = this.getSpacePlane(wall).normal.multiplyScalar(
      gapMeters - this.measureDistance(wall, {...placement, ...changes}),
    );
    return {
      ...changes,
      offset: serializeVector(translation.add(placement.offset)),
    };
  }

  planElevation(elevationMeters, previousMeters) {
    const offset = new Vector3()
      .copy(this.placement.surfaceNormal)
      .multiplyScalar(elevationMeters - previousMeters)
      .add(this.placement.offset);
    return {offset: serializeVector(offset), elevationMeters};
  }

  getSpacePlane({normal, center}) {
    return new Plane()
      .setFromNormalAndCoplanarPoint(
        new Vector3(...normal),
        new Vector3(...center),
      )
      .applyMatrix4(this.worldToSpaceMatrix);
  }

  /** From a tracked plane to the model's nearest vertex; negative behind the plane. */
  measureDistance(trackedPlane, placement) {
    const plane = this.getSpacePlane(trackedPlane);
    const modelDirection = plane.normal
      .clone()
      .negate()
      .applyQuaternion(getModelToSpaceQuaternion(placement).invert());
    const extentFromPivot =
      getRestExtent(this.batchedModel, modelDirection) -
      modelDirection.dot(placement.pivotPoint);
    return (
      plane.distanceToPoint(placement.offset) -
      extentFromPivot * placement.scale
    );
  }
}
