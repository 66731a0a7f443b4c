import {Euler, MathUtils, Quaternion, Vector3} from 'three';

import {EASE_DURATION_MS, Tween} from './Tween';

/** Half the 3D view's frustum at unit distance, across the shorter side of the uncovered area. */
export const ORBIT_HALF_EXTENT = Math.tan(MathUtils.degToRad(16));

const FIT_DISTANCE_TO_RADIUS_RATIO = 1.04 / ORBIT_HALF_EXTENT;
const DEFAULT_AZIMUTH_RADIANS = MathUtils.degToRad(28);
const DEFAULT_ELEVATION_RADIANS = MathUtils.degToRad(26);
const MAX_ELEVATION_RADIANS = MathUtils.degToRad(89);
const MIN_DISTANCE_TO_RADIUS_RATIO = 0.05;
const MAX_DISTANCE_TO_RADIUS_RATIO = 15;

function interpolateFocus(start, end, fraction) {
  return {
    point: start.point.clone().lerp(end.point, fraction),
    distanceMeters: MathUtils.lerp(
      start.distanceMeters,
      end.distanceMeters,
      fraction,
    ),
  };
}

/** The pose of the 3D view's camera, which circles a focus point in the world frame. */
export class Orbit {
  constructor() {
    this.focus = new Tween(
      {point: new Vector3(), distanceMeters: 1},
      interpolateFocus,
    );
    this.resetView(0);
  }

  /** Returns to the three-quarter view of a model that faces `headingDegrees`. */
  resetView(headingDegrees) {
    this.azimuthRadians =
      MathUtils.degToRad(headingDegrees) + DEFAULT_AZIMUTH_RADIANS;
    this.elevationRadians = DEFAULT_ELEVATION_RADIANS;
    this.hasFocus = false;
    this.isAutoFit = true;
  }

  /** Eases until `sphere` fills the view, unless the user has zoomed or panned. */
  fitSphere({center, radius}) {
    const distanceMeters = radius * FIT_DISTANCE_TO_RADIUS_RATIO;
    const target = this.focus.targetValue;
    const isFitted =
      target.distanceMeters === distanceMeters && target.point.equals(center);
    if (!this.isAutoFit || (isFitted && this.hasFocus)) {
      return;
    }
    this.focus.setTarget(
      {point: center.clone(), distanceMeters},
      this.hasFocus ? EASE_DURATION_MS : 0,
    );
    this.hasFocus = true;
  }

  rotateView(azimuthDeltaRadians, elevationDeltaRadians) {
    this.azimuthRadians += azimuthDeltaRadians;
    this.elevationRadians = MathUtils.clamp(
      this.elevationRadians + elevationDeltaRadians,
      -MAX_ELEVATION_RADIANS,
      MAX_ELEVATION_RADIANS,
    );
  }

  lookAlong(worldDirection) {
    const {x, y, z} = worldDirection;
    this.azimuthRadians = Math.atan2(-x, -z);
    this.elevationRadians = Math.atan2(-y, Math.hypot(x, z));
  }

  /** Magnifies by `factor`, within limits set by the radius of all models. */
  zoomView(factor, sceneRadiusMeters) {
    const {point, distanceMeters} = this.focus.value;
    this.setManualFocus({
      point,
      distanceMeters: MathUtils.clamp(
        distanceMeters / factor,
        Math.min(
          distanceMeters,
          sceneRadiusMeters * MIN_DISTANCE_TO_RADIUS_RATIO,
        ),
        sceneRadiusMeters * MAX_DISTANCE_TO_RADIUS_RATIO,
      ),
    });
  }

  /** Moves the focus right and up, by distances measured at unit depth. */
  panView(right, up) {
    const {point, distanceMeters} = this.focus.value;
    const translation = new Vector3(right, up, 0)
      .multiplyScalar(distanceMeters)
      .applyQuaternion(this.getPose().quaternion);
    this.setManualFocus({point: translation.add(point), distanceMeters});
  }

  setManualFocus(focus) {
    this.isAutoFit = false;
    this.focus.setTarget(focus, 0);
  }

  getPose() {
    const {point, distanceMeters} = this.focus.value;
    const quaternion = new Quaternion().setFromEuler(
      new Euler(-this.elevationRadians, this.azimuthRadians, 0, 'YXZ'),
    );
    const position = new Vector3(0, 0, distanceMeters)
      .applyQuaternion(quaternion)
      .add(point);
    return {position, quaternion};
  }
}
