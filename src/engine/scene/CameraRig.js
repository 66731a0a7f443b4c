import {MathUtils, PerspectiveCamera} from 'three';

import {getFittedFocus} from './getFittedFocus';
import {Orbit} from './Orbit';
import {
  getDepthRange,
  getOrbitFrustum,
  getOrbitHalfExtents,
  getOrbitOffset,
  getOrthographicDepthRange,
  setProjection,
} from './projection';
import {
  createFitExtentQuery,
  getContentDepths,
  getModelsWorldSphere,
  getSphereExtent,
} from './sceneBounds';
import {EASE_DURATION_MS, Tween} from './Tween';

// Picking, dragging and snapping expect rays from one point. From this far away,
// a ray stays within 0.2 points of the parallel one across all models.
const RAY_DISTANCE_TO_RADIUS_RATIO = 4000;

function interpolateAreas(start, end, fraction) {
  return Object.fromEntries(
    Object.keys(end).map(side => [
      side,
      MathUtils.lerp(start[side], end[side], fraction),
    ]),
  );
}

/** A string that changes whenever the fitted shape of `modelNodes` does. */
function getContentKey(modelNodes) {
  return modelNodes
    .map(({batchedModel, isFitClipped}) => [
      isFitClipped,
      batchedModel.id,
      batchedModel.partChangeCount,
      batchedModel.matrixWorld.elements,
    ])
    .join();
}

/** Drives one camera from tracking, from the orbit, or from a followed viewpoint. */
export class CameraRig {
  constructor() {
    // Its projection matrix is set directly, and can be orthographic.
    this.camera = new PerspectiveCamera();
    // React Three Fiber leaves the projection of a manual camera alone.
    this.camera.manual = true;
    // See updateCameraMatrices.
    this.camera.matrixWorldAutoUpdate = false;
    this.viewport = {width: 1, height: 1};
    this.uncoveredArea = new Tween(null, interpolateAreas);
    this.controlCorners = [];
    this.frustum = getOrbitFrustum(this.viewport, this.getUncoveredArea());
    this.orbit = new Orbit();
    this.trackedCamera = null;
    // From the tracked orientation to the camera's, or null if they are equal.
    this.leadRotation = null;
    this.viewpoint = null;
    this.pendingModelCamera = null;
    this.isOrbitOrthographic = false;
    this.hasAttachment = false;
    // Null in perspective, or else the OrbitFocus with `rayDistanceMeters`.
    this.orthographicFocus = null;
    this.fittedContentKey = null;
    this.modelsRadiusMeters = 1;
  }

  setViewport(viewport) {
    this.viewport = viewport;
    this.invalidateFit();
  }

  setUncoveredArea(area, controlCorners) {
    this.controlCorners = controlCorners;
    const durationMs = this.uncoveredArea.value ? EASE_DURATION_MS : 0;
    this.uncoveredArea.setTarget(area, durationMs);
    this.invalidateFit();
  }

  getUncoveredArea() {
    const {width: right, height: bottom} = this.viewport;
    return this.uncoveredArea.value ?? {left: 0, top: 0, right, bottom};
  }

  get isEasing() {
    return this.uncoveredArea.isRunning || this.orbit.isEasing;
  }

  advanceTime(deltaMs) {
    this.uncoveredArea.advanceTime(deltaMs);
    this.orbit.advanceTime(deltaMs);
  }

  invalidateFit() {
    this.fittedContentKey = null;
  }

  /**
   * Fits the orbit to `framedSphere` or, if that is null, to the visible parts,
   * unless the user has zoomed or panned. Orbiting alone does not refit, or the
   * magnification would follow the silhouette.
   */
  fitContent(modelNodes, framedSphere) {
    const contentKey = getContentKey(modelNodes);
    if (
      contentKey === this.fittedContentKey ||
      modelNodes.some(node => node.isFitDeferred)
    ) {
      return;
    }
    this.fittedContentKey = contentKey;
    const modelsSphere = getModelsWorldSphere(modelNodes);
    if (modelsSphere.isEmpty()) {
      return;
    }
    this.modelsRadiusMeters = modelsSphere.radius;
    if (!this.orbit.isAutoFit) {
      return;
    }

    const area = this.uncoveredArea.targetValue ?? this.getUncoveredArea();
    const view = {
      quaternion: this.orbit.orientation.targetValue,
      halfExtents: getOrbitHalfExtents(area),
      controlCorners: this.controlCorners.map(corner =>
        getOrbitOffset(area, corner),
      ),
      isOrthographic: this.isOrbitOrthographic,
    };
    const fitSphere = sphere =>
      getFittedFocus(vector => getSphereExtent(sphere, vector), view);
    const focus = framedSphere
      ? fitSphere(framedSphere)
      : getFittedFocus(createFitExtentQuery(modelNodes), view);
    this.orbit.setFittedFocus(focus ?? fitSphere(modelsSphere));
  }

  applyTrackedPose() {
    this.orthographicFocus = null;
    if (!this.trackedCamera) {
      return;
    }
    const {pose, projection, leadRotation} = this.trackedCamera;
    this.leadRotation = leadRotation;
    this.frustum = projection;
    this.camera.position.fromArray(pose.position);
    this.camera.quaternion.fromArray(pose.quaternion);
    if (leadRotation) {
      this.camera.quaternion.premultiply(leadRotation);
    }
    this.updateCameraMatrices();
  }

  applyOrbitPose(spaceRoot) {
    const {camera, orbit, viewpoint} = this;
    this.leadRotation = null;
    this.frustum = getOrbitFrustum(this.viewport, this.getUncoveredArea());
    if (viewpoint) {
      spaceRoot.localToWorld(camera.position.fromArray(viewpoint.position));
      camera.quaternion
        .fromArray(viewpoint.quaternion)
        .premultiply(spaceRoot.quaternion);
    } else {
      const {position, quaternion} = orbit.getPose();
      camera.position.copy(position);
      camera.quaternion.copy(quaternion);
    }
    this.updateCameraMatrices();

    // Only perspective magnifies what a followed user or an attached part comes near.
    const isOrthographic =
      this.isOrbitOrthographic && !viewpoint && !this.hasAttachment;
    const rayDistanceMeters =
      this.modelsRadiusMeters * RAY_DISTANCE_TO_RADIUS_RATIO;
    this.orthographicFocus = isOrthographic
      ? {...orbit.focus.value, rayDistanceMeters}
      : null;
  }

  /** Replaces three's update, which decomposes the matrix and would run twice a frame. */
  updateCameraMatrices() {
    const {matrixWorld, matrixWorldInverse, position, quaternion, scale} =
      this.camera;
    matrixWorld.compose(position, quaternion, scale);
    matrixWorldInverse.copy(matrixWorld).invert();
  }

  /** The near plane stays well in front of what lies `focusDistanceMeters` away. */
  fitDepthRange(modelNodes, focusDistanceMeters) {
    const {matrixWorldInverse} = this.camera;
    const depths = getContentDepths(modelNodes, matrixWorldInverse);
    setProjection(
      this,
      this.orthographicFocus
        ? getOrthographicDepthRange(depths)
        : getDepthRange(depths, focusDistanceMeters),
    );
  }
}
