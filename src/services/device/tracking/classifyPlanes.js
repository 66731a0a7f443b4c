// A step or a duplicate plane is lower than this, and a coffee table is higher.
const MIN_TABLE_HEIGHT_METERS = 0.3;
// A phone is at least this far above the floor, even in the hand of a seated user.
const MIN_PHONE_HEIGHT_METERS = 0.95;

function inferKind(planeY, {lowestPlaneY, highestCameraY}) {
  // The camera can only have seen the underside of a plane above it.
  if (planeY > highestCameraY) {
    return 'ceiling';
  }
  const isRaised =
    planeY - lowestPlaneY >= MIN_TABLE_HEIGHT_METERS ||
    highestCameraY - planeY < MIN_PHONE_HEIGHT_METERS;
  return isRaised ? 'table' : 'floor';
}

/**
 * Infers each null `kind` of `planes` from the plane's height, and points the normals
 * of ceilings down. `highestCameraY` is the highest world Y that the camera has had.
 */
export function classifyPlanes(planes, highestCameraY) {
  const lowestPlaneY = Math.min(
    ...planes
      .filter(plane => plane.orientation === 'horizontal')
      .map(plane => plane.center[1]),
  );
  return planes.map(plane => {
    const kind =
      plane.kind ?? inferKind(plane.center[1], {lowestPlaneY, highestCameraY});
    const normal = kind === 'ceiling' ? [0, -1, 0] : plane.normal;
    return {...plane, kind, normal};
  });
}
