import {MathUtils, PerspectiveCamera} from 'three';

import {Orbit} from './Orbit';
import {getDepthRange, getOrbitFrustum, setProjection} from './projection';
import {getContentBounds} from './sceneBounds';
import {EASE_DURATION_MS, Tween} from './Tween';

function interpolateAreas(start, end, fraction) {
  return Object.fromEntries(
    Object.keys(end).map(side => [
      side,
      MathUtils.lerp(start[side], end[side], fraction),
    ]),
  );
}

/** Drives one camera from tracking, from the orbit, or from a followed viewpoint. */
export class CameraRig {
  constructor() {
    this.camera = new PerspectiveCamera();
    // React Three Fiber leaves the projection of a manual camera alone.
    this.camera.manual = true;
    this.viewport = {width: 1, height: 1};
    this.uncoveredArea = new Tween(null, interpolateAreas);
    this.frustum = getOrbitFrustum(this.viewport, this.getUncoveredArea());
    this.orbit = new Orbit();
    this.trackedCamera = null;
    // From the tracked orientation to the camera's, or null if they are equal.
    this.leadRotation = null;
    this.viewpoint = null;
  }

  setUncoveredArea(area) {
    const durationMs = this.uncoveredArea.value ? EASE_DURATION_MS : 0;
    this.uncoveredArea.setTarget(area, durationMs);
  }

  getUncoveredArea() {
    const {width: right, height: bottom} = this.viewport;
    return this.uncoveredArea.value ?? {left: 0, top: 0, right, bottom};
  }

  get isEasing() {
    return this.uncoveredArea.isRunning || this.orbit.focus.isRunning;
  }

  advanceTime(deltaMs) {
    this.uncoveredArea.advanceTime(deltaMs);
    this.orbit.focus.advanceTime(deltaMs);
  }

  applyTrackedPose() {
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
    this.camera.updateMatrixWorld();
  }

  applyOrbitPose(spaceRoot) {
    const {camera, viewpoint} = this;
    this.leadRotation = null;
    this.frustum = getOrbitFrustum(this.viewport, this.getUncoveredArea());
    if (viewpoint) {
      spaceRoot.localToWorld(camera.position.fromArray(viewpoint.position));
      camera.quaternion
        .fromArray(viewpoint.quaternion)
        .premultiply(spaceRoot.quaternion);
    } else {
      const {position, quaternion} = this.orbit.getPose();
      camera.position.copy(position);
      camera.quaternion.copy(quaternion);
    }
    camera.updateMatrixWorld();
  }

  fitDepthRange(modelNodes) {
    const {camera, frustum} = this;
    const viewBounds = getContentBounds(modelNodes, camera.matrixWorldInverse);
    setProjection(camera, frustum, getDepthRange(viewBounds));
  }
}
