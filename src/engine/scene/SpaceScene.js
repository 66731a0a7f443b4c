import {Matrix4, Vector3} from 'three';

import {CameraRig} from './CameraRig';
import {GroundGrid} from './GroundGrid';
import {ModelNode} from './ModelNode';
import {OnDemandScene} from './OnDemandScene';
import {PlacementPreview} from './PlacementPreview';
import {projectPoint, unprojectPoint} from './projection';
import {getFocusSphere, getRestBounds} from './sceneBounds';
import {SceneSelection} from './SceneSelection';
import {SpaceRoot} from './SpaceRoot';

const PREVIEW_OPACITY = 0.55;
const UNTRACKED_OPACITY = 0.3;

/** The models of one space, seen through the tracked camera or in the 3D view. */
export class SpaceScene extends OnDemandScene {
  constructor() {
    super();
    this.viewMode = 'ar';
    this.cameraRig = new CameraRig();
    this.camera = this.cameraRig.camera;
    this.spaceRoot = new SpaceRoot();
    this.groundGrid = new GroundGrid();
    this.placementPreview = new PlacementPreview(this);
    this.sceneSelection = new SceneSelection();
    this.modelNodes = [];
    this.detectedPlanes = [];
    this.markedWalls = [];
    this.planes = [];
    this.isTrackingLost = false;
    this.isManipulating = false;
    this.touchPoint = null;
    this.tapHandler = null;
    this.spaceRoot.add(this.groundGrid);
    this.add(this.spaceRoot, this.placementPreview.surfaceDots);
  }

  /** The size of the canvas in points. */
  get viewport() {
    return this.cameraRig.viewport;
  }

  setViewport({width, height}) {
    this.cameraRig.viewport = {width, height};
    this.requestFrame();
  }

  /** `area` is `{left, top, right, bottom}` in points. The 3D view fits the models into it. */
  setUncoveredArea(area) {
    this.cameraRig.setUncoveredArea(area);
    this.requestFrame();
  }

  setViewMode(viewMode) {
    this.viewMode = viewMode;
    this.resetOrbit();
  }

  /** `trackedCamera` is `{pose, projection}` as tracking reports them, or null. */
  setTracking({trackedCamera, isTrackingLost}) {
    this.cameraRig.trackedCamera = trackedCamera;
    this.isTrackingLost = isTrackingLost;
    if (this.viewMode === 'ar') {
      this.requestFrame();
    }
  }

  setPlanes(detectedPlanes) {
    this.detectedPlanes = detectedPlanes;
    this.planes = [...detectedPlanes, ...this.markedWalls];
    if (this.viewMode === 'ar') {
      this.requestFrame();
    }
  }

  setMarkedWalls(markedWalls) {
    this.markedWalls = markedWalls;
    this.setPlanes(this.detectedPlanes);
  }

  /** Replaces the orbit with `{position, quaternion}` arrays in the space frame, until null. */
  setViewpoint(viewpoint) {
    this.cameraRig.viewpoint = viewpoint;
    this.requestFrame();
  }

  setOrigin(origin) {
    if (origin === this.spaceRoot.storedOrigin) {
      return;
    }
    this.spaceRoot.setOrigin(origin);
    this.resetOrbit();
  }

  /** `models` holds `{layout, batchedModel, partTree}` for each loaded model. */
  setModels(models) {
    const previousNodes = this.modelNodes;
    this.modelNodes = models.map(model => {
      const {id, scale} = model.layout;
      const node = this.getModelNode(id) ?? this.createModelNode(id);
      if (node.storedLayout?.scale !== scale) {
        this.fitOrbit();
      }
      node.setModel(model);
      return node;
    });
    for (const node of previousNodes) {
      if (this.modelNodes.includes(node)) {
        continue;
      }
      node.dispose();
      this.fitOrbit();
    }
  }

  createModelNode(modelId) {
    const node = new ModelNode(modelId);
    node.addEventListener('change', () => this.invalidateContent());
    this.spaceRoot.add(node);
    return node;
  }

  setSelection(selection) {
    const {sceneSelection} = this;
    const wasFramed = sceneSelection.isFramed;
    const node = this.getModelNode(selection?.modelId);
    const isChanged = sceneSelection.setSelection(selection, node);
    if (isChanged && (wasFramed || sceneSelection.isFramed)) {
      this.fitOrbit();
    }
  }

  setPlacementRequest(request) {
    this.placementPreview.request = request;
    this.requestFrame();
  }

  /** Gives taps to a tool, instead of selecting with them, until null. */
  setTapHandler(tapHandler) {
    this.tapHandler = tapHandler;
  }

  /** Undoes zooming and panning in the 3D view. */
  fitOrbit() {
    this.cameraRig.orbit.isAutoFit = true;
    this.requestFrame();
  }

  resetOrbit() {
    const headingDegrees = this.spaceRoot.storedOrigin?.headingDegrees ?? 0;
    this.cameraRig.orbit.resetView(headingDegrees);
    this.requestFrame();
  }

  getPlanes() {
    return this.planes;
  }

  getTouchPoint() {
    return this.touchPoint;
  }

  getModelNode(modelId) {
    return this.modelNodes.find(node => node.modelId === modelId) ?? null;
  }

  /** Returns the models that stand in view, without the placement preview. */
  getPlacedNodes() {
    return this.getVisibleNodes().filter(
      node => !this.placementPreview.includesModel(node.modelId),
    );
  }

  getVisibleNodes() {
    const isSpaceVisible = this.viewMode === '3d' || this.spaceRoot.origin;
    return isSpaceVisible ? this.modelNodes.filter(node => node.visible) : [];
  }

  getModelIds() {
    return this.getPlacedNodes().map(node => node.modelId);
  }

  getBatchedModel(modelId) {
    return this.getModelNode(modelId)?.batchedModel ?? null;
  }

  getPartTree(modelId) {
    return this.getModelNode(modelId)?.partTree ?? null;
  }

  getRay(x, y) {
    return unprojectPoint(this.cameraRig, x, y);
  }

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
        nearestHit = {...hit, modelId, partId};
      }
    }
    return nearestHit;
  }

  /** A null `partPoint` gives the centre. Returns null for a hidden or missing part. */
  getPartWorldPoint({modelId, partId, partPoint}, target = new Vector3()) {
    const node = this.getPlacedNodes().find(each => each.modelId === modelId);
    const partIndex = node?.partTree.getPartIndex(partId) ?? -1;
    if (partIndex < 0 || node.batchedModel.isPartHidden(partIndex)) {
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

  /** Dispatches `'cameraUpdate'` once the camera is final. Returns whether anything still eases. */
  updateContent(deltaMs) {
    const {cameraRig, modelNodes, placementPreview, spaceRoot} = this;
    const isAr = this.viewMode === 'ar';
    cameraRig.advanceTime(deltaMs);
    if (isAr) {
      cameraRig.applyTrackedPose();
    }
    placementPreview.updatePlan();
    spaceRoot.advanceTime(deltaMs);
    for (const node of modelNodes) {
      node.advanceTime(deltaMs);
      node.setAppearance(this.getAppearance(node));
    }
    spaceRoot.updateMatrixWorld();

    const visibleNodes = this.getVisibleNodes();
    // After the phone rotates, tracking has no projection until it measures one.
    const hasProjection = !isAr || Boolean(cameraRig.trackedCamera);
    spaceRoot.visible = hasProjection && visibleNodes.length > 0;
    this.groundGrid.visible = !isAr;
    if (!isAr) {
      this.updateOrbit(visibleNodes);
    }
    this.dispatchEvent({type: 'cameraUpdate', deltaMs});
    cameraRig.fitDepthRange(visibleNodes);

    return (
      spaceRoot.pose.isRunning ||
      modelNodes.some(node => node.pose.isRunning) ||
      cameraRig.isEasing
    );
  }

  getAppearance(node) {
    const isPreview = this.placementPreview.includesModel(node.modelId);
    if (this.viewMode === 'ar' && this.isTrackingLost) {
      return {isPreview, opacity: UNTRACKED_OPACITY};
    }
    return {isPreview, opacity: isPreview ? PREVIEW_OPACITY : 1};
  }

  updateOrbit(visibleNodes) {
    const {orbit} = this.cameraRig;
    if (visibleNodes.length > 0 && !this.isManipulating) {
      const framedSphere = this.sceneSelection.getFramedSphere();
      orbit.fitSphere(getFocusSphere(visibleNodes, framedSphere));
      this.groundGrid.fitBounds(getRestBounds(visibleNodes));
    }
    this.cameraRig.applyOrbitPose(this.spaceRoot);
  }

  dispose() {
    this.setModels([]);
    this.groundGrid.dispose();
    this.placementPreview.surfaceDots.dispose();
  }
}
