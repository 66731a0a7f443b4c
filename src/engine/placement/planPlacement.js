import {Box3, Vector3} from 'three';
import {getFootprint, getPivotPoint} from './footprint';
import {
  getAxisVector,
  getHeadingDegrees,
  getHeadingQuaternion,
  getModelToSpaceMatrix,
  getSpaceToWorldMatrix,
  getSurfaceKind,
  getSurfaceRotationDegrees,
  isWallNormal,
  serializeVector,
} from './layoutMatrix';

const GAP_TO_WIDTH_RATIO = 0.2;
const CONTACT_TOLERANCE_METERS = 1e-4;

// The bottom of a model touches a floor, its back a wall, and its top a ceiling.
const DEFAULT_UP_AXES = {floor: '+z', wall: '-y', ceiling: '-z'};

const getDefaultUpAxis = normal => DEFAULT_UP_AXES[getSurfaceKind(normal)];

function chooseUpAxis({upAxis, surfaceNormal}, nextNormal) {
  const isDefault = upAxis === getDefaultUpAxis(surfaceNormal);
  return isDefault ? getDefaultUpAxis(nextNormal) : upAxis;
}

/** A tracked plane is levelled against gravity. A model's face keeps its slope. */
function getHitNormal({normal, modelId}) {
  if (modelId) {
    return normal.clone();
  }
  return isWallNormal(normal)
    ? normal.clone().setY(0)
    : new Vector3(0, Math.sign(normal.y), 0);
}

/** Wraps an angle into -180 to 180. */
export function normalizeDegrees(angleDegrees) {
  return angleDegrees - 360 * Math.round(angleDegrees / 360);
}

/** Returns the heading that faces a camera. It is stable when the camera looks straight down or up. */
export function getViewerHeadingDegrees(cameraQuaternion) {
  const isLookingUp =
    new Vector3(0, 0, -1).applyQuaternion(cameraQuaternion).y > 0;
  return getHeadingDegrees(
    new Vector3(0, isLookingUp ? 1 : -1, 1).applyQuaternion(cameraQuaternion),
  );
}

/**
 * Places one model on the surface at `hit`, facing the viewer. Returns the
 * layout `changes`, and the `origin`, which is created at `hit` when null. A hit
 * with a `modelId` mounts the model on that one.
 */
export function planModelPlacement({
  layout,
  restBounds,
  origin,
  hit,
  viewerHeadingDegrees,
}) {
  const isWall = isWallNormal(hit.normal);
  const nextOrigin = origin ?? {
    position: hit.point.toArray(),
    headingDegrees: isWall
      ? getHeadingDegrees(hit.normal)
      : viewerHeadingDegrees,
    source: 'tap',
  };
  const worldToSpaceMatrix = getSpaceToWorldMatrix(nextOrigin).invert();
  const surfaceNormal =
    getHitNormal(hit).transformDirection(worldToSpaceMatrix);
  const viewerDirection = new Vector3(0, 0, 1).applyQuaternion(
    getHeadingQuaternion(viewerHeadingDegrees - nextOrigin.headingDegrees),
  );
  const upAxis = chooseUpAxis(layout, surfaceNormal);
  const changes = {
    offset: serializeVector(hit.point.clone().applyMatrix4(worldToSpaceMatrix)),
    rotationY: isWall
      ? 0
      : getSurfaceRotationDegrees(surfaceNormal, viewerDirection),
    surfaceNormal: serializeVector(surfaceNormal),
    upAxis,
    pivotPoint: getPivotPoint(restBounds, upAxis),
    elevationMeters: 0,
    parentModelId: hit.modelId ?? null,
    mountPoint: hit.mountPoint ?? null,
  };
  return {origin: nextOrigin, changes};
}

/** Returns the origin that puts the surface of the placed model `layout` at `hit`, and changes no offset. */
export function planOriginPlacement({layout, hit, viewerHeadingDegrees}) {
  const headingDegrees = isWallNormal(hit.normal)
    ? getHeadingDegrees(hit.normal) - getHeadingDegrees(layout.surfaceNormal)
    : viewerHeadingDegrees;
  const worldOffset = new Vector3()
    .copy(layout.offset)
    .addScaledVector(layout.surfaceNormal, -layout.elevationMeters)
    .applyQuaternion(getHeadingQuaternion(headingDegrees));
  return {
    position: hit.point.clone().sub(worldOffset).toArray(),
    headingDegrees: normalizeDegrees(headingDegrees),
    source: 'tap',
  };
}

/**
 * Returns the layout changes that place a model to the right of
 * `placedModels` (`{layout, restBounds}` each), for the 3D view.
 */
export function planAdjacentPlacement({layout, restBounds, placedModels}) {
  const occupiedBounds = new Box3();
  for (const placed of placedModels) {
    const modelToSpaceMatrix = getModelToSpaceMatrix(placed.layout);
    occupiedBounds.union(
      placed.restBounds.clone().applyMatrix4(modelToSpaceMatrix),
    );
  }
  const surfaceNormal = {x: 0, y: 1, z: 0};
  const upAxis = chooseUpAxis(layout, surfaceNormal);
  const offset = {x: 0, y: 0, z: 0};
  if (!occupiedBounds.isEmpty()) {
    const {min, max} = occupiedBounds;
    const widthMeters =
      getFootprint(restBounds, upAxis).widthMeters * layout.scale;
    offset.x = max.x + widthMeters * (GAP_TO_WIDTH_RATIO + 0.5);
    offset.y = min.y;
    offset.z = (min.z + max.z) / 2;
  }
  const pivotPoint = getPivotPoint(restBounds, upAxis);
  return {
    offset,
    rotationY: 0,
    surfaceNormal,
    upAxis,
    pivotPoint,
    elevationMeters: 0,
    parentModelId: null,
    mountPoint: null,
  };
}

/** Returns the layout changes that restore surface contact after a CAD edit, or null. */
export function planSurfaceContact({layout, restBounds}) {
  const correction = new Vector3()
    .subVectors(getPivotPoint(restBounds, layout.upAxis), layout.pivotPoint)
    .projectOnVector(getAxisVector(layout.upAxis));
  if (correction.length() < CONTACT_TOLERANCE_METERS) {
    return null;
  }
  return {pivotPoint: serializeVector(correction.add(layout.pivotPoint))};
}
