import {omit} from 'es-toolkit/object';
import {Matrix4, Vector3} from 'three';

import {resolvePose} from '../kinematics';
import {OnDemandScene} from './OnDemandScene';
import {projectPoint, unprojectPoint} from './projection';
import {getModelsWorldSphere} from './sceneBounds';

/**
 * The methods through which features and tools read a SpaceScene, which extends
 * this class and owns the fields. None changes the scene. Viewport coordinates
 * are in points, and world coordinates in metres.
 */
export class QueryableScene extends OnDemandScene {
  /** 'ar' or '3d'. */
  getViewMode() {
    return this.viewMode;
  }

  /** The `{width, height}` of the canvas. */
  getViewport() {
    return this.cameraRig.viewport;
  }

  /** The `{left, top, right, bottom}` of the viewport that no control covers. */
  getUncoveredArea() {
    return this.cameraRig.getUncoveredArea();
  }

  /** The three.js camera, in the world frame. For reading only. */
  getCamera() {
    return this.camera;
  }

  getSpaceToWorldMatrix() {
    return this.spaceRoot.matrixWorld.clone();
  }

  /** The detected surfaces and marked walls, in the world frame. */
  getPlanes() {
    return this.room.planes;
  }

  /** `{planes, boxes}`: getPlanes and the MarkedBoxes. A change replaces the object. */
  getRoom() {
    return this.room;
  }

  /** The `{x, y}` of the finger that is down, or null. */
  getTouchPoint() {
    return this.touchPoint;
  }

  /** The ids of the placed models in view, without the placement preview. */
  getModelIds() {
    return this.getPlacedNodes().map(node => node.modelId);
  }

  /** For reading geometry only. Null until the model has loaded. */
  getBatchedModel(modelId) {
    return this.getModelNode(modelId)?.batchedModel ?? null;
  }

  getPartTree(modelId) {
    return this.getModelNode(modelId)?.partTree ?? null;
  }

  /** The MechanismPose that a model shows or eases to, or null. It builds the Mechanism. */
  getMechanismPose(modelId) {
    const node = this.getModelNode(modelId);
    return node && resolvePose(node, node.layout);
  }

  /** Whether a drag, a slider or Play is moving a mechanism. */
  isMechanismMoving() {
    return this.modelNodes.some(node => node.hasPoseDraft);
  }

  /** By model id: the layout of each model whose mechanism is moving. */
  getPoseDrafts() {
    return Object.fromEntries(
      this.modelNodes
        .filter(node => node.hasPoseDraft)
        .map(node => [node.modelId, node.layout]),
    );
  }

  /** Whether the offsets of a model's explode style are being computed. */
  isExplodePlanning(modelId) {
    return Boolean(this.getModelNode(modelId)?.modelExplode.planning);
  }

  /** The world ray through a viewport point. */
  getRay(x, y) {
    return unprojectPoint(this.cameraRig, x, y);
  }

  /** The world point that all rays start from. In the orthographic view, it is far behind the camera. */
  getEyePoint() {
    return this.getRay(0, 0).origin;
  }

  /** The viewport point `{x, y, isVisible}` of `worldPoint`. */
  projectPoint(worldPoint) {
    return projectPoint(this.cameraRig, worldPoint);
  }

  /** Returns the nearest hit of `BatchedModel.pickPart` with its `modelId` and `partId`, or null. */
  pickPart(x, y) {
    const worldRay = this.getRay(x, y);
    let nearestHit = null;
    for (const {modelId, batchedModel, partTree} of this.getPlacedNodes()) {
      const hit = batchedModel.pickPart(worldRay);
      if (
        hit &&
        hit.distanceMeters < (nearestHit?.distanceMeters ?? Infinity)
      ) {
        const partId = partTree.getPartId(hit.partIndex);
        nearestHit = Object.assign(hit, {modelId, partId});
      }
    }
    return nearestHit;
  }

  /**
   * A null `partPoint` gives the centre, and a subassembly's id selects its first visible
   * part. Returns null for a hidden or missing part.
   */
  getPartWorldPoint({modelId, partId, partPoint}, target = new Vector3()) {
    const node = this.getPlacedNode(modelId);
    const partIndex = node?.partTree
      .getPartIndices(partId)
      .find(index => !node.batchedModel.isPartHidden(index));
    if (partIndex === undefined) {
      return null;
    }
    if (partPoint) {
      const matrix = node.batchedModel.getPartMatrix(partIndex, new Matrix4());
      target.fromArray(partPoint).applyMatrix4(matrix);
    } else {
      node.getPartCenter(partIndex, target);
    }
    return target.applyMatrix4(node.batchedModel.matrixWorld);
  }

  /** The world sphere around a placed model as exploded, or null. */
  getModelSphere(modelId) {
    const node = this.getPlacedNode(modelId);
    return node && getModelsWorldSphere([node]);
  }

  /**
   * The `{min, max}` in metres of a model's visible parts as drawn, along the unit
   * vector `{x, y, z}` in the model frame. Null if no part is visible.
   */
  getVisibleRange(modelId, {x, y, z}) {
    const extents = this.getModelNode(modelId)?.visibleExtents;
    if (!extents) {
      return null;
    }
    const min = -extents.getModelExtent(new Vector3(-x, -y, -z));
    const max = extents.getModelExtent(new Vector3(x, y, z));
    return min <= max ? {min, max} : null;
  }

  /** The world sphere around the framed selection, or null. */
  getFramedSphere() {
    return this.sceneSelection.getFramedSphere();
  }

  /** The scale that a running pinch has changed a model to, or null. */
  getPinchScale() {
    const node = this.modelNodes.find(({drafts}) => drafts.transform);
    const isScaling = node && node.layout.scale !== node.storedLayout.scale;
    return isScaling ? node.layout.scale : null;
  }

  /** The layout fields that running gestures and sliders override, by model id. */
  getDrafts() {
    return Object.fromEntries(
      this.getPlacedNodes().flatMap(({modelId, drafts}) => {
        // Every scene derives a mounted model's draft from that of its parent.
        const values = Object.values(omit(drafts, ['mount'])).filter(Boolean);
        return values.length > 0
          ? [[modelId, Object.assign({}, ...values)]]
          : [];
      }),
    );
  }

  /**
   * As `captureImage`, without the models `modelIds` and without all that is drawn over
   * the models, since annotations and ambient occlusion reveal their shapes.
   */
  captureImageWithout(modelIds) {
    const omittedObjects = [
      ...this.modelNodes.filter(node => modelIds.includes(node.modelId)),
      ...this.children.filter(child => child !== this.spaceRoot),
    ].filter(object => object.visible);
    const setVisible = isVisible => {
      for (const object of omittedObjects) {
        object.visible = isVisible;
      }
      this.requestFrame();
    };
    setVisible(false);
    try {
      // The canvas draws before this call returns its promise.
      return this.captureImage();
    } finally {
      setVisible(true);
    }
  }

  /** The angle in degrees that a running twist has given a model, or null. */
  getTwistDegrees() {
    return this.twist?.angleDegrees ?? null;
  }

  /** Whether the placement preview is on a face of another model. */
  isPreviewMounted() {
    return Boolean(this.placementPreview.plan?.changes?.parentModelId);
  }

  /** The id of the model that the placement preview shows, or null. */
  getPreviewModelId() {
    return this.placementPreview.plan?.modelId ?? null;
  }

  /** The scale that the aimed surface gives the preview of `modelId`, or null. */
  getPreviewScale(modelId) {
    const {plan} = this.placementPreview;
    return plan?.scale && plan.modelId === modelId ? plan.scale : null;
  }

  /** The world point at the front of a model's footprint, or null. */
  getFootprintWorldPoint(modelId) {
    const node = this.getModelNode(modelId);
    return node && node.footprintOutline.getFrontWorldPoint();
  }

  /** What a tap at a viewport point would place; see `PlacementPreview.planTap`. */
  planPlacementTap(x, y) {
    return this.placementPreview.planTap(x, y);
  }
}
