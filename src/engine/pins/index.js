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
export {scoreDetail} from './scoreDetail';
export {findSurfacePatch} from './surfacePatch';
