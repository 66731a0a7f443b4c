export {getFootprint, getPivotPoint} from './footprint';
export {
  composePivotMatrix,
  getAxisVector,
  getHeadingDegrees,
  getHeadingQuaternion,
  getModelToSpaceMatrix,
  getModelToSpaceQuaternion,
  getSpaceToWorldMatrix,
  getSurfaceKind,
  getSurfaceToModelQuaternion,
  isLevelNormal,
  isWallNormal,
  serializeVector,
  snapNormal,
} from './layoutMatrix';
export {
  clearInvalidParent,
  findParentEntry,
  findRootEntry,
  getMountedScale,
  isInMountCycle,
  listMountedEntries,
  listSupportedEntries,
  moveWithParent,
  planMountedEntries,
  UNMOUNTED_FIELDS,
} from './mounting';
export {createMarkedWall, raycastFloor, raycastPlanes} from './planes';
export {
  getViewerHeadingDegrees,
  normalizeDegrees,
  planAdjacentPlacement,
  planModelPlacement,
  planOriginPlacement,
  planSurfaceContact,
} from './planPlacement';
export {
  clampScale,
  DESK_SCALE,
  FULL_SCALE,
  MIN_SCALE,
  QUARTER_SCALE,
} from './scaleLimits';
export {
  addWallAngle,
  findReferenceWall,
  getWallAngleDegrees,
  getWallDistance,
  roundToRightAngle,
} from './wallAngle';
