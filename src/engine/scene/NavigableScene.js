import {Quaternion} from 'three';

import {getAxisVector, getSurfaceToModelQuaternion} from '../placement';
import {
  applyModelCamera,
  createOrbitModelCamera,
  createRayModelCamera,
} from './modelCamera';
import {QueryableScene} from './QueryableScene';
import {STANDARD_VIEWS} from './standardViews';

const ORBIT_TO_MODEL_QUATERNION = getSurfaceToModelQuaternion('+z');

/**
 * The methods that control the 3D view's camera. SpaceScene extends this class and
 * owns the fields.
 */
export class NavigableScene extends QueryableScene {
  /** The standard views are named for the CAD axes of this model. */
  setActiveModelId(modelId) {
    if (modelId !== this.activeModelId) {
      this.activeModelId = modelId;
      this.requestFrame();
    }
  }

  /** `projection` is 'perspective' or 'orthographic'. */
  setOrbitProjection(projection) {
    this.cameraRig.isOrbitOrthographic = projection === 'orthographic';
    this.cameraRig.invalidateFit();
    this.requestFrame();
  }

  /** Replaces the orbit with `{position, quaternion}` arrays in the space frame, until null. */
  setViewpoint(viewpoint) {
    this.cameraRig.viewpoint = viewpoint;
    this.requestCameraFrame();
  }

  /** Undoes zooming and panning, and fits what the sections retain. */
  fitOrbit() {
    for (const node of this.modelNodes) {
      node.hasSectionChangedSinceFit = false;
    }
    this.cameraRig.orbit.isAutoFit = true;
    this.cameraRig.invalidateFit();
    this.requestFrame();
  }

  /** Turns to look along the Vector3 `worldDirection`, with the active model's +Z up, and fits. */
  lookAlong(worldDirection) {
    this.cameraRig.orbit.lookAlong(
      worldDirection,
      this.getModelToWorldQuaternion().multiply(ORBIT_TO_MODEL_QUATERNION),
    );
    this.fitOrbit();
  }

  /** `viewName` is a key of STANDARD_VIEWS. */
  showStandardView(viewName) {
    const worldNormal = getAxisVector(
      STANDARD_VIEWS[viewName].normalAxis,
    ).applyQuaternion(this.getModelToWorldQuaternion());
    this.lookAlong(worldNormal.negate());
  }

  /** Turns to the view that the 3D view opens with, and fits. */
  showHomeView() {
    this.cameraRig.orbit.rotateToHome(this.getSpaceHeadingDegrees());
    this.fitOrbit();
  }

  /** As showHomeView, without easing. */
  resetOrbit() {
    this.cameraRig.orbit.resetView(this.getSpaceHeadingDegrees());
    this.fitOrbit();
  }

  /** The present camera as a ModelCamera of `modelId`, or null if that model is not in view. */
  getModelCamera(modelId) {
    const node = this.getPlacedNode(modelId);
    const {orbit, viewpoint} = this.cameraRig;
    if (!node) {
      return null;
    }
    if (this.viewMode === '3d' && !viewpoint) {
      const isFitted = orbit.isAutoFit && !this.getFramedSphere();
      return createOrbitModelCamera(node, orbit, {isFitted});
    }
    const center = this.getUncoveredCenter();
    const worldRay = this.getRay(...center);
    const sphere = this.getModelSphere(modelId);
    const sphereDistanceMeters = worldRay.intersectsSphere(sphere)
      ? worldRay.origin.distanceTo(sphere.center)
      : null;
    return createRayModelCamera(
      node,
      worldRay,
      this.pickPart(...center)?.distanceMeters ?? sphereDistanceMeters,
    );
  }

  /** Eases to a ModelCamera in the 3D view's next frame, so in the room it is deferred. */
  showModelCamera(modelCamera) {
    this.cameraRig.pendingModelCamera = modelCamera;
    this.requestFrame();
  }

  applyPendingModelCamera() {
    const {orbit, pendingModelCamera} = this.cameraRig;
    const node =
      pendingModelCamera && this.getPlacedNode(pendingModelCamera.modelId);
    this.cameraRig.pendingModelCamera = null;
    if (node) {
      this.fitOrbit();
      applyModelCamera(orbit, node, pendingModelCamera);
    }
  }

  /** The viewport point `[x, y]` in the middle of the uncovered area. */
  getUncoveredCenter() {
    const {left, top, right, bottom} = this.getUncoveredArea();
    return [(left + right) / 2, (top + bottom) / 2];
  }

  getSpaceHeadingDegrees() {
    return this.spaceRoot.storedOrigin?.headingDegrees ?? 0;
  }

  /** The orientation of the active model, or of the first one while that is not in view. */
  getModelToWorldQuaternion() {
    const node =
      this.getPlacedNode(this.activeModelId) ?? this.getPlacedNodes()[0];
    return (
      node?.getWorldQuaternion(new Quaternion()) ??
      ORBIT_TO_MODEL_QUATERNION.clone().invert()
    );
  }

  /** The rotation from the active model's CAD axes to the camera frame. */
  getModelToViewQuaternion() {
    return this.getModelToWorldQuaternion().premultiply(
      this.camera.quaternion.clone().invert(),
    );
  }

  /** The distance to what the 3D view is centred on, or Infinity if that is unknown. */
  getFocusDistanceMeters() {
    const {orbit, viewpoint} = this.cameraRig;
    if (!viewpoint) {
      return orbit.focus.value.distanceMeters;
    }
    const hit = this.pickPart(...this.getUncoveredCenter());
    return hit?.distanceMeters || Infinity;
  }
}
