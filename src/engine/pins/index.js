export {
  findCornerMismatch,
  findCornerOrder,
  findCornerProblem,
  getCornerDistance,
  getCornerPose,
  measureCornerPair,
  MIN_CORNER_SPAN_METERS,
} from './cornerPair';
export {
  findSurroundingsConflict,
  measureCornerSurroundings,
} from './cornerSurroundings';
export {drawRectifiedPatch} from './drawRectifiedPatch';
export {estimateAnchorPose} from './estimateAnchorPose';
export {hasCameraMoved} from './hasCameraMoved';
export {
  alignPlacements,
  invertPose,
  isSamePlacement,
  transformPlacement,
  transformPoint,
} from './levelPoses';
export {createPhotoCamera, projectToPhoto} from './photoCamera';
export {scoreDetail} from './scoreDetail';
export {findSurfacePatch} from './surfacePatch';
export {TremorFilter} from './TremorFilter';
