import {MathUtils, Quaternion, Vector3} from 'three';

import {getTrimmedMean} from './getTrimmedMean';

/**
 * The heading of an image's right axis. That axis is horizontal on floors and
 * walls alike, so ignoring the rest of the rotation levels against gravity.
 */
function getHeadingRadians(rightAxis) {
  return Math.atan2(-rightAxis.z, rightAxis.x);
}

function getRightAxis({quaternion}) {
  return new Vector3(1, 0, 0).applyQuaternion(new Quaternion(...quaternion));
}

/** Returns the LevelPose of a surface patch from one or more detections of it. */
export function estimateAnchorPose(patchPoses) {
  const rightAxis = getTrimmedMean(patchPoses.map(getRightAxis));
  return {
    position: getTrimmedMean(
      patchPoses.map(({position}) => new Vector3(...position)),
    ).toArray(),
    headingDegrees: MathUtils.radToDeg(getHeadingRadians(rightAxis)),
  };
}
