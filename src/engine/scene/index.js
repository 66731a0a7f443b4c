export {IDENTITY_PART_TRANSFORM} from './keyframes';
export {planMarker} from './planMarker';
export {getWorldSphere} from './sceneBounds';
export {RotationPredictor} from './RotationPredictor';
export {showPartDots} from './showPartDots';
export {SpaceScene} from './SpaceScene';
export {EASE_DURATION_MS, Tween} from './Tween';
export {findNearestFaceName, projectCubeFaces} from './viewCube';
export {SurfaceHighlights} from './SurfaceHighlights';
