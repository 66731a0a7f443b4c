export {getFootprint, getPivotPoint} from './footprint';
export {
  composePivotMatrix,
  getAxisVector,
  getHeadingDegrees,
  getHeadingQuaternion,
  getModelToSpaceQuaternion,
  getSurfaceToModelQuaternion,
  isWallNormal,
  serializeVector,
} from './layoutMatrix';
export {createMarkedWall, raycastFloor, raycastPlanes} from './planes';
export {
  getViewerHeadingDegrees,
  normalizeDegrees,
  planAdjacentPlacement,
  planModelPlacement,
  planNextUpAxis,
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
