import {Euler, MathUtils, Quaternion, Vector3} from 'three';

import {getHeadingQuaternion} from '../placement';
import {EASE_DURATION_MS, Tween} from './Tween';

const HOME_AZIMUTH_RADIANS = MathUtils.degToRad(28);
const HOME_ELEVATION_RADIANS = MathUtils.degToRad(26);
const MAX_ELEVATION_RADIANS = Math.PI / 2;
// Nearer to the up axis, the azimuth of a unit vector is rounding noise.
const POLE_TOLERANCE = 1e-6;

/**
 * @typedef {object} OrbitFocus
 * @property {Vector3} point The world point at the centre of the uncovered area.
 * @property {number} distanceMeters Sets the magnification at `point`.
 * @property {number} setbackMeters Moves an orthographic camera farther back, out
 *   of the models, for participants who follow it in perspective.
 */

function interpolateFocus(start, end, fraction) {
  const interpolateField = name =>
    MathUtils.lerp(start[name], end[name], fraction);
  return {
    point: start.point.clone().lerp(end.point, fraction),
    distanceMeters: interpolateField('distanceMeters'),
    setbackMeters: interpolateField('setbackMeters'),
  };
}

/**
 * The pose of the 3D view's camera, which circles an OrbitFocus. Azimuth and
 * elevation are angles in the orbit frame, whose up is +Y and whose front is +Z.
 */
export class Orbit {
  constructor() {
    this.focus = new Tween(
      {point: new Vector3(), distanceMeters: 1, setbackMeters: 0},
      interpolateFocus,
    );
    this.orientation = new Tween(new Quaternion(), (start, end, fraction) =>
      start.clone().slerp(end, fraction),
    );
    this.resetView(0);
  }

  get isEasing() {
    return this.focus.isRunning || this.orientation.isRunning;
  }

  advanceTime(deltaMs) {
    this.focus.advanceTime(deltaMs);
    this.orientation.advanceTime(deltaMs);
  }

  /** As `rotateToHome`, but neither this turn nor the next fit eases. */
  resetView(headingDegrees) {
    this.easeDurationMs = 0;
    this.isAutoFit = true;
    this.rotateToHome(headingDegrees);
  }

  /** Turns to the upright three-quarter view of a space that faces `headingDegrees`. */
  rotateToHome(headingDegrees) {
    this.orbitToWorldQuaternion = getHeadingQuaternion(headingDegrees);
    this.azimuthRadians = HOME_AZIMUTH_RADIANS;
    this.elevationRadians = HOME_ELEVATION_RADIANS;
    this.updateOrientation(this.easeDurationMs);
  }

  /** Replaces the orbit frame, and turns to look along `worldDirection`. */
  lookAlong(worldDirection, orbitToWorldQuaternion) {
    const {x, y, z} = worldDirection
      .clone()
      .normalize()
      .applyQuaternion(orbitToWorldQuaternion.clone().invert());
    const levelLength = Math.hypot(x, z);
    this.orbitToWorldQuaternion = orbitToWorldQuaternion;
    this.azimuthRadians = levelLength < POLE_TOLERANCE ? 0 : Math.atan2(-x, -z);
    this.elevationRadians = Math.atan2(-y, levelLength);
    this.updateOrientation(this.easeDurationMs);
  }

  /**
   * Replaces the orbit frame, and eases to the world `quaternion` without its roll.
   * `focus` is an OrbitFocus, or null for automatic fitting.
   */
  showPose({quaternion, orbitToWorldQuaternion, focus}) {
    const {x, y} = new Euler().setFromQuaternion(
      orbitToWorldQuaternion.clone().invert().multiply(quaternion),
      'YXZ',
    );
    this.orbitToWorldQuaternion = orbitToWorldQuaternion;
    this.azimuthRadians = y;
    this.elevationRadians = -x;
    this.updateOrientation(this.easeDurationMs);
    this.isAutoFit = focus === null;
    if (focus) {
      this.setFittedFocus(focus);
    }
  }

  rotateView(azimuthDeltaRadians, elevationDeltaRadians) {
    this.azimuthRadians += azimuthDeltaRadians;
    this.elevationRadians = MathUtils.clamp(
      this.elevationRadians + elevationDeltaRadians,
      -MAX_ELEVATION_RADIANS,
      MAX_ELEVATION_RADIANS,
    );
    this.updateOrientation(0);
  }

  updateOrientation(durationMs) {
    const quaternion = new Quaternion()
      .setFromEuler(
        new Euler(-this.elevationRadians, this.azimuthRadians, 0, 'YXZ'),
      )
      .premultiply(this.orbitToWorldQuaternion);
    this.orientation.setTarget(quaternion, durationMs);
  }

  /** Eases to an OrbitFocus that fits the content. */
  setFittedFocus(focus) {
    const {point, distanceMeters} = this.focus.targetValue;
    if (distanceMeters !== focus.distanceMeters || !point.equals(focus.point)) {
      this.focus.setTarget(focus, this.easeDurationMs);
    }
    this.easeDurationMs = EASE_DURATION_MS;
  }

  /** Moves the focus at once, and ends automatic fitting. */
  setManualFocus(point, distanceMeters) {
    this.isAutoFit = false;
    this.focus.setTarget({point, distanceMeters, setbackMeters: 0}, 0);
  }

  getPose() {
    const {point, distanceMeters, setbackMeters} = this.focus.value;
    const quaternion = this.orientation.value;
    const position = new Vector3(0, 0, distanceMeters + setbackMeters)
      .applyQuaternion(quaternion)
      .add(point);
    return {position, quaternion};
  }
}
