import {MathUtils, Quaternion, Vector3} from 'three';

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

/** The mean of the middle half of each component, which ignores outliers. */
function getTrimmedMean(vectors) {
  const trimCount = Math.floor(vectors.length / 4);
  const components = ['x', 'y', 'z'].map(axis => {
    const values = vectors
      .map(vector => vector[axis])
      .sort((first, second) => first - second)
      .slice(trimCount, vectors.length - trimCount);
    return values.reduce((sum, value) => sum + value) / values.length;
  });
  return new Vector3(...components);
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
