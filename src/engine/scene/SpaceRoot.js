import {Group, Vector3} from 'three';

import {getHeadingQuaternion} from '../placement';
import {EASE_DURATION_MS, SMOOTHING_DURATION_MS, Tween} from './Tween';

function createOriginPose(origin) {
  return {
    position: new Vector3(...(origin?.position ?? [])),
    quaternion: getHeadingQuaternion(origin?.headingDegrees ?? 0),
  };
}

function interpolateOriginPoses(start, end, fraction) {
  return {
    position: start.position.clone().lerp(end.position, fraction),
    quaternion: start.quaternion.clone().slerp(end.quaternion, fraction),
  };
}

/** The space frame. Without an origin it coincides with the world frame. */
export class SpaceRoot extends Group {
  constructor() {
    super();
    this.matrixAutoUpdate = false;
    this.storedOrigin = null;
    this.previewOrigin = null;
    this.origin = null;
    this.pose = new Tween(createOriginPose(null), interpolateOriginPoses);
    this.appliedPose = null;
  }

  setOrigin(origin) {
    this.storedOrigin = origin;
    this.updateOrigin(EASE_DURATION_MS);
  }

  setPreviewOrigin(origin) {
    this.previewOrigin = origin;
    this.updateOrigin(origin ? SMOOTHING_DURATION_MS : EASE_DURATION_MS);
  }

  updateOrigin(durationMs) {
    const previousOrigin = this.origin;
    this.origin = this.previewOrigin ?? this.storedOrigin;
    if (this.origin === previousOrigin) {
      return;
    }

    const pose = createOriginPose(this.origin);
    const {position, quaternion} = this.pose.targetValue;
    if (position.equals(pose.position) && quaternion.equals(pose.quaternion)) {
      return;
    }
    this.pose.setTarget(pose, previousOrigin && this.origin ? durationMs : 0);
  }

  advanceTime(deltaMs) {
    this.pose.advanceTime(deltaMs);
    if (this.pose.value !== this.appliedPose) {
      this.appliedPose = this.pose.value;
      this.position.copy(this.appliedPose.position);
      this.quaternion.copy(this.appliedPose.quaternion);
      this.updateMatrix();
      this.updateMatrixWorld();
    }
  }
}
