const MAX_DISTANCE_METERS = 0.001;
// 1 mm at 5 m from the pivot.
const MAX_ANGLE_DEGREES = 0.01;

const toRadians = angleDegrees => (angleDegrees * Math.PI) / 180;

function isAtSameSpot(first, second) {
  const distanceMeters = Math.hypot(
    ...first.position.map((value, axis) => value - second.position[axis]),
  );
  const angleRadians = toRadians(first.headingDegrees - second.headingDegrees);
  return (
    distanceMeters < MAX_DISTANCE_METERS &&
    Math.cos(angleRadians) > Math.cos(toRadians(MAX_ANGLE_DEGREES))
  );
}

function getRelativePose(reference, pose) {
  const [x, y, z] = pose.position.map(
    (value, axis) => value - reference.position[axis],
  );
  const cosine = Math.cos(toRadians(reference.headingDegrees));
  const sine = Math.sin(toRadians(reference.headingDegrees));
  return {
    position: [x * cosine - z * sine, y, x * sine + z * cosine],
    headingDegrees: pose.headingDegrees - reference.headingDegrees,
  };
}

/** Whether the RoomPose `actual` exists and is within 1 mm of `expected`. */
export function isSamePose(actual, expected) {
  return (
    actual?.isOnWall === expected.isOnWall &&
    Math.abs(actual.scale - expected.scale) < 1e-9 &&
    isAtSameSpot(actual, expected)
  );
}

/** Whether `name` has the same offset from `referenceName` in two maps of RoomPoses. */
export function hasSameOffset(firstPoses, secondPoses, referenceName, name) {
  return isAtSameSpot(
    getRelativePose(firstPoses[referenceName], firstPoses[name]),
    getRelativePose(secondPoses[referenceName], secondPoses[name]),
  );
}
