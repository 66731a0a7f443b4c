export {drawRectifiedPatch} from './drawRectifiedPatch';
export {hasCameraMoved} from './hasCameraMoved';
export {getRelativeOrigin, recoverOrigin} from './pinOrigin';
export {scoreDetail} from './scoreDetail';
export {findSurfacePatch} from './surfacePatch';
