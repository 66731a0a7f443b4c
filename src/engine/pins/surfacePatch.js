import {MathUtils, Matrix3, Matrix4, Quaternion, Ray, Vector3} from 'three';
import {raycastPlanes} from '../placement';
import {createPhotoCamera, projectToPhoto} from './photoCamera';

// ARCore needs a target to fill about a quarter of the frame, so the patch is
// the largest square that fits: about 0.3 m on a desk and 1 m on a floor.
const MAX_WIDTH_METERS = 1.2;
const MIN_WIDTH_METERS = 0.15;
const WIDTH_STEP_RATIO = 0.9;
const MIN_WIDTH_TO_DISTANCE_RATIO = 0.2;
// At a shallower angle the photo has too few rows to rectify.
const MIN_ELEVATION_SINE = Math.sin(MathUtils.degToRad(18));
// One surface is often tracked as several overlapping planes.
const MAX_PLANE_GAP_METERS = 0.03;
// Where the patch may be centred, as fractions of the photo from its top left.
const CENTER_CANDIDATES = [
  [0.5, 0.5],
  [0.5, 0.65],
  [0.5, 0.35],
  [0.3, 0.5],
  [0.7, 0.5],
  [0.5, 0.8],
];
const PATCH_CORNERS = [
  [-1, -1],
  [1, -1],
  [1, 1],
  [-1, 1],
];

/** Upright on a wall, and as the user sees it on a floor or desk. */
function getPatchAxes(camera, normal) {
  const isWall = Math.abs(normal.y) < 0.5;
  const right = isWall
    ? new Vector3(0, 1, 0).cross(normal)
    : camera.right.clone().projectOnPlane(normal);
  return {right: right.normalize(), up: normal.clone().cross(right)};
}

/** Whether the surface of `hit` is what the photo shows along `offset` from the camera. */
function isSurfaceVisible(camera, planes, hit, offset) {
  if (!projectToPhoto(camera, offset.clone().add(camera.position).toArray())) {
    return false;
  }
  const cornerHit = raycastPlanes(
    new Ray(camera.position, offset.clone().normalize()),
    planes,
  );
  return (
    cornerHit !== null &&
    Math.abs(cornerHit.point.sub(hit.point).dot(hit.normal)) <
      MAX_PLANE_GAP_METERS
  );
}

function fitPatch(camera, planes, hit) {
  const {right, up} = getPatchAxes(camera, hit.normal);
  const centerOffset = hit.point.clone().sub(camera.position);
  const minWidthMeters = Math.max(
    MIN_WIDTH_METERS,
    hit.distanceMeters * MIN_WIDTH_TO_DISTANCE_RATIO,
  );
  for (
    let widthMeters = MAX_WIDTH_METERS;
    widthMeters >= minWidthMeters;
    widthMeters *= WIDTH_STEP_RATIO
  ) {
    const patchToOffsetMatrix = new Matrix3().fromArray([
      ...right.clone().multiplyScalar(widthMeters / 2),
      ...up.clone().multiplyScalar(widthMeters / 2),
      ...centerOffset,
    ]);
    const isVisible = PATCH_CORNERS.every(([x, y]) =>
      isSurfaceVisible(
        camera,
        planes,
        hit,
        new Vector3(x, y, 1).applyMatrix3(patchToOffsetMatrix),
      ),
    );
    if (!isVisible) {
      continue;
    }

    const basis = new Matrix4().makeBasis(
      right,
      hit.normal,
      up.clone().negate(),
    );
    return {
      pose: {
        position: hit.point.toArray(),
        quaternion: new Quaternion().setFromRotationMatrix(basis).toArray(),
      },
      widthMeters,
      patchToPhotoMatrix: patchToOffsetMatrix
        .premultiply(camera.worldToPhotoMatrix)
        .toArray(),
    };
  }
  return null;
}

/**
 * Chooses a square of a tracked plane that a photo shows whole, or returns null.
 *
 * - `pose` has an image target's axes: +X right, +Y out, +Z toward the bottom.
 * - `patchToPhotoMatrix` is a column-major homography. It maps (x right, y up,
 *   1), with x and y in [-1, 1], to fractions of the photo from its top left.
 */
export function findSurfacePatch({pose, projection, planes}) {
  const camera = createPhotoCamera({pose, projection});
  for (const [u, v] of CENTER_CANDIDATES) {
    const direction = new Vector3(u, v, 1)
      .applyMatrix3(camera.photoToWorldMatrix)
      .normalize();
    const hit = raycastPlanes(new Ray(camera.position, direction), planes);
    if (
      !hit ||
      hit.plane.kind === 'ceiling' ||
      -direction.dot(hit.normal) < MIN_ELEVATION_SINE
    ) {
      continue;
    }
    const patch = fitPatch(camera, planes, hit);
    if (patch) {
      return patch;
    }
  }
  return null;
}
