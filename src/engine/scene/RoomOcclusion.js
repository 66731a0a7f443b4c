import {MathUtils, Matrix4, Plane, Triangle, Vector3} from 'three';

import {listOccluders} from './listOccluders';

/**
 * The points that are behind all of its world planes.
 *
 * @typedef {{frontPlane: Plane, backPlane: Plane, sidePlanes: Plane[]}} RoomSolid
 */

// Tracking moves or duplicates the surface under a model by up to this much.
const MAX_SUPPORT_DRIFT_METERS = 0.06;
const MIN_SUPPORT_COSINE = Math.cos(MathUtils.degToRad(10));

/** How far the estimate of the surface that `node` rests on has moved into the model. */
function getSupportDriftMeters({kind, plane}, {footprint: {matrixWorld}}) {
  const baseNormal = new Vector3(0, 1, 0).transformDirection(matrixWorld);
  const driftMeters = -plane.distanceToPoint(
    new Vector3().setFromMatrixPosition(matrixWorld),
  );
  const isSupport =
    kind !== 'box' &&
    plane.normal.dot(baseNormal) > MIN_SUPPORT_COSINE &&
    driftMeters < MAX_SUPPORT_DRIFT_METERS;
  return isSupport ? Math.max(driftMeters, 0) : 0;
}

function intersectsModelBounds({plane, corners}, modelExtent) {
  const {modelBounds, worldBounds, worldToModelMatrix} = modelExtent;
  if (!worldBounds.intersectsPlane(plane)) {
    return false;
  }
  const [first, ...others] = corners.map(corner =>
    corner.clone().applyMatrix4(worldToModelMatrix),
  );
  return others
    .slice(1)
    .some((corner, index) =>
      modelBounds.intersectsTriangle(
        new Triangle(first, others[index], corner),
      ),
    );
}

/** A wall that the model passes through contains all of the model that is behind it. */
function getThicknessMeters(occluder, modelExtent) {
  const {kind, thicknessMeters} = occluder;
  return kind === 'wall' && intersectsModelBounds(occluder, modelExtent)
    ? thicknessMeters + modelExtent.diagonalMeters
    : thicknessMeters;
}

function measureModel(batchedModel) {
  const {matrixWorld} = batchedModel;
  const modelBounds = batchedModel.getDrawnBounds();
  const worldBounds = modelBounds.clone().applyMatrix4(matrixWorld);
  return {
    modelBounds,
    worldBounds,
    worldToModelMatrix: matrixWorld.clone().invert(),
    worldCenter: worldBounds.getCenter(new Vector3()),
    diagonalMeters: worldBounds.getSize(new Vector3()).length(),
  };
}

/** A lower bound of the distance from the polygon of an Occluder to `worldPoint`. */
function estimateDistanceMeters({plane, sidePlanes}, worldPoint) {
  return sidePlanes.reduce(
    (maxMeters, side) => Math.max(maxMeters, side.distanceToPoint(worldPoint)),
    Math.abs(plane.distanceToPoint(worldPoint)),
  );
}

/** Returns a RoomSolid for each Occluder, as it applies to a ModelNode, nearest first. */
function listRoomSolids(occluders, node) {
  const modelExtent = measureModel(node.batchedModel);
  return occluders
    .map(occluder => {
      const {normal, constant} = occluder.plane;
      const driftMeters = getSupportDriftMeters(occluder, node);
      const createPlaneAtDepth = depthMeters =>
        new Plane(normal.clone(), constant + driftMeters + depthMeters);
      return {
        frontPlane: createPlaneAtDepth(occluder.toleranceMeters),
        backPlane: createPlaneAtDepth(
          getThicknessMeters(occluder, modelExtent),
        ).negate(),
        sidePlanes: occluder.sidePlanes,
        distanceMeters: estimateDistanceMeters(
          occluder,
          modelExtent.worldCenter,
        ),
      };
    })
    .sort((first, second) => first.distanceMeters - second.distanceMeters);
}

/** Gives the shaders of a ModelNode the solids that dim and tint it. */
export class RoomOcclusion {
  constructor(node) {
    this.node = node;
    this.room = null;
    this.partChangeCount = null;
    this.modelToWorldMatrix = new Matrix4();
  }

  /** Call it in each frame; it recomputes only after a change. A null `room` has no solids. */
  setRoom(room) {
    const {materials, matrixWorld, partChangeCount} = this.node.batchedModel;
    if (
      room === this.room &&
      partChangeCount === this.partChangeCount &&
      matrixWorld.equals(this.modelToWorldMatrix)
    ) {
      return;
    }
    this.room = room;
    this.partChangeCount = partChangeCount;
    this.modelToWorldMatrix.copy(matrixWorld);
    materials.setRoomSolids(
      room ? listRoomSolids(listOccluders(room), this.node) : [],
    );
  }
}
