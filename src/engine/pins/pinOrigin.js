import {MathUtils, Quaternion, Vector3} from 'three';

const UP = new Vector3(0, 1, 0);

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

/** Expresses a world-frame space `origin` in the levelled frame of a patch. */
export function getRelativeOrigin(origin, patchPose) {
  const headingRadians = getHeadingRadians(getRightAxis(patchPose));
  return {
    position: new Vector3(...origin.position)
      .sub(new Vector3(...patchPose.position))
      .applyAxisAngle(UP, -headingRadians)
      .toArray(),
    headingDegrees: origin.headingDegrees - MathUtils.radToDeg(headingRadians),
  };
}

/** Inverts `getRelativeOrigin` from one or more sightings of the patch. */
export function recoverOrigin(relativeOrigin, patchPoses) {
  const headingRadians = getHeadingRadians(
    getTrimmedMean(patchPoses.map(getRightAxis)),
  );
  const patchCenter = getTrimmedMean(
    patchPoses.map(({position}) => new Vector3(...position)),
  );
  return {
    position: new Vector3(...relativeOrigin.position)
      .applyAxisAngle(UP, headingRadians)
      .add(patchCenter)
      .toArray(),
    headingDegrees: MathUtils.euclideanModulo(
      relativeOrigin.headingDegrees + MathUtils.radToDeg(headingRadians),
      360,
    ),
  };
}
