import {Quaternion} from 'three';

import {AmbientOcclusion} from '../model';
import {CameraRig} from './CameraRig';
import {ModelNode} from './ModelNode';
import {updateMountedNodes} from './mountedNodes';
import {NavigableScene} from './NavigableScene';
import {PlacementPreview} from './PlacementPreview';
import {ReplayGuard} from './ReplayGuard';
import {SceneSelection} from './SceneSelection';
import {SpaceRoot} from './SpaceRoot';
import {SMOOTHING_DURATION_MS} from './Tween';

const PREVIEW_OPACITY = 0.55;
const UNTRACKED_OPACITY = 0.3;

/**
 * @typedef {object} SceneModel
 * @property {object} layout `id`, and the fields of a Placement and a ViewState.
 * @property {BatchedModel} batchedModel
 * @property {object} partTree
 * @property {object} manifest
 * @property {object[]} [decals]
 * @property {ModelEffect[]} [effects]
 * @property {?LoadedView} [loadedView] Needed for the style of an exploded view.
 */

/**
 * Receives touches instead of the selection while it is active.
 *
 * @typedef {object} Tool
 * @property {function} handleTap Receives the viewport point of each tap.
 * @property {function} [createDrag] Receives the point at which a drag began.
 *   Returns `{updateDrag(point), endDrag(isCompleted)}` to take that drag, or null
 *   to let it move a model or the camera.
 */

/** The models of one space, seen through the tracked camera or in the 3D view. */
export class SpaceScene extends NavigableScene {
  constructor() {
    super();
    // Matrices are composed when they change, which most frames do not need.
    this.matrixAutoUpdate = false;
    this.viewMode = 'ar';
    this.cameraRig = new CameraRig();
    this.camera = this.cameraRig.camera;
    this.spaceRoot = new SpaceRoot();
    this.ambientOcclusion = new AmbientOcclusion();
    this.ambientOcclusion.addEventListener('change', () => this.requestFrame());
    this.placementPreview = new PlacementPreview(this);
    this.replayGuard = new ReplayGuard(this);
    this.sceneSelection = new SceneSelection();
    this.add(this.ambientOcclusion, this.sceneSelection.dots);
    this.modelNodes = [];
    this.activeModelId = null;
    this.detectedPlanes = [];
    this.roomMarks = {walls: [], boxes: []};
    this.room = {planes: [], boxes: []};
    this.isTrackingLost = false;
    this.isManipulating = false;
    this.touchPoint = null;
    this.twist = null;
    this.activeTool = null;
    this.add(this.spaceRoot, this.placementPreview.surfaceDots);
  }

  setViewport({width, height}) {
    this.cameraRig.setViewport({width, height});
    this.requestFrame();
  }

  /**
   * `area` is `{left, top, right, bottom}` in points. The 3D view fits the models into
   * it, clear of the controls in its top corners. `controlCorners` has the `{x, y}` of
   * each one's inner bottom corner.
   */
  setUncoveredArea(area, controlCorners = []) {
    this.cameraRig.setUncoveredArea(area, controlCorners);
    this.requestFrame();
  }

  setViewMode(viewMode) {
    this.viewMode = viewMode;
    this.resetOrbit();
  }

  /**
   * `trackedCamera` is null, or `{pose, projection}` as tracking reports them with
   * RotationPredictor's `leadRotation`, which only drawing applies.
   */
  setTracking({trackedCamera, isTrackingLost}) {
    this.cameraRig.trackedCamera = trackedCamera;
    this.isTrackingLost = isTrackingLost;
    if (this.viewMode === 'ar') {
      this.requestPoseFrame();
    }
  }

  setPlanes(detectedPlanes) {
    this.detectedPlanes = detectedPlanes;
    const {walls, boxes} = this.roomMarks;
    this.room = {planes: [...detectedPlanes, ...walls], boxes};
    if (this.viewMode === 'ar') {
      this.requestCameraFrame();
    }
  }

  /** `roomMarks` is `{walls, boxes}`: planes and MarkedBoxes in the world frame. */
  setRoomMarks(roomMarks) {
    if (roomMarks !== this.roomMarks) {
      this.roomMarks = roomMarks;
      this.setPlanes(this.detectedPlanes);
    }
  }

  setOrigin(origin) {
    if (origin === this.spaceRoot.storedOrigin) {
      return;
    }
    this.spaceRoot.setOrigin(origin);
    this.resetOrbit();
  }

  /** `models` holds a SceneModel for each loaded model. */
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
    node.addEventListener('change', event => this.invalidateContent(event));
    this.spaceRoot.add(node);
    return node;
  }

  setSelection(selection) {
    const {sceneSelection} = this;
    const wasFramed = sceneSelection.isFramed;
    const isNew = selection !== sceneSelection.selection;
    const node = this.getModelNode(selection?.modelId);
    sceneSelection.setSelection(selection, node);
    if (isNew && sceneSelection.isFramed) {
      this.fitOrbit();
    } else if (wasFramed !== sceneSelection.isFramed) {
      this.cameraRig.invalidateFit();
    }
  }

  setPlacementRequest(request) {
    this.placementPreview.setRequest(request);
    this.requestFrame();
  }

  /** Gives touches to a Tool, until null. */
  setActiveTool(tool) {
    this.activeTool = tool;
  }

  /** Overrides layout fields of one model while a slider moves, until `changes` is null. */
  setSliderDraft(modelId, changes) {
    this.getModelNode(modelId)?.setDraft(
      'slider',
      changes,
      SMOOTHING_DURATION_MS,
    );
  }

  /** Shows one of another scene's `getDrafts()`, parsed from JSON, until it is null. */
  setRemoteDraft(modelId, draft) {
    const changes = draft?.quaternion
      ? {...draft, quaternion: new Quaternion(...draft.quaternion)}
      : draft;
    this.getModelNode(modelId)?.setDraft(
      'remote',
      changes,
      SMOOTHING_DURATION_MS,
    );
  }

  getModelNode(modelId) {
    return this.modelNodes.find(node => node.modelId === modelId) ?? null;
  }

  /** Returns the visible nodes, without the placement preview. */
  getPlacedNodes() {
    return this.getVisibleNodes().filter(
      node => !this.placementPreview.includesModel(node.modelId),
    );
  }

  getPlacedNode(modelId) {
    return this.getPlacedNodes().find(node => node.modelId === modelId) ?? null;
  }

  getVisibleNodes() {
    const isSpaceVisible = this.viewMode === '3d' || this.spaceRoot.origin;
    return isSpaceVisible ? this.modelNodes.filter(node => node.visible) : [];
  }

  /** Dispatches `'cameraUpdate'` once the camera is final. Returns whether anything still eases. */
  updateContent(deltaMs) {
    const {cameraRig, modelNodes, placementPreview, spaceRoot} = this;
    const isAr = this.viewMode === 'ar';
    if (isAr) {
      cameraRig.advanceTime(deltaMs);
      cameraRig.applyTrackedPose();
    }
    placementPreview.updatePlan();
    spaceRoot.advanceTime(deltaMs);
    for (const node of modelNodes) {
      node.advanceTime(deltaMs);
      node.setFading(this.getFading(node));
    }

    const visibleNodes = this.getVisibleNodes();
    // After the phone rotates, tracking has no projection until it measures one.
    const hasProjection = !isAr || Boolean(cameraRig.trackedCamera);
    const isSpaceVisible = hasProjection && visibleNodes.length > 0;
    if (isSpaceVisible !== spaceRoot.visible) {
      spaceRoot.visible = isSpaceVisible;
      this.invalidateContent();
    }
    if (!isAr) {
      this.updateOrbit(visibleNodes, deltaMs);
    }
    this.dispatchEvent({type: 'cameraUpdate', deltaMs});
    updateMountedNodes(modelNodes);
    cameraRig.fitDepthRange(
      visibleNodes,
      isAr ? Infinity : this.getFocusDistanceMeters(),
    );
    this.ambientOcclusion.updateView(
      this.camera,
      isAr ? [] : visibleNodes.map(node => node.batchedModel),
    );

    return (
      spaceRoot.pose.isRunning ||
      modelNodes.some(node => node.isEasing) ||
      cameraRig.isEasing
    );
  }

  listShadows() {
    const nodes = this.spaceRoot.visible ? this.getVisibleNodes() : [];
    return nodes.map(node => node.contactShadow).filter(({visible}) => visible);
  }

  /** Gives `camera` to the models and overlays, and the room to the models. */
  prepareDraw(camera) {
    const room = this.viewMode === 'ar' ? this.room : null;
    this.modelNodes.forEach(node => node.prepareDraw(camera, room));
    this.sceneSelection.dots.prepareDraw();
    if (!this.replayGuard.prepareReplay(camera)) {
      this.contentVersion++;
    }
  }

  getFading(node) {
    const isPreview = this.placementPreview.includesModel(node.modelId);
    if (this.viewMode === 'ar' && this.isTrackingLost) {
      return {isPreview, opacity: UNTRACKED_OPACITY};
    }
    return {isPreview, opacity: isPreview ? PREVIEW_OPACITY : 1};
  }

  updateOrbit(visibleNodes, deltaMs) {
    this.applyPendingModelCamera();
    if (visibleNodes.length > 0 && !this.isManipulating) {
      const framedSphere = this.sceneSelection.getFramedSphere();
      this.cameraRig.fitContent(visibleNodes, framedSphere);
    }
    this.cameraRig.advanceTime(deltaMs);
    this.cameraRig.applyOrbitPose(this.spaceRoot);
  }

  dispose() {
    this.setModels([]);
    this.ambientOcclusion.dispose();
    this.sceneSelection.dots.dispose();
    this.placementPreview.surfaceDots.dispose();
  }
}
