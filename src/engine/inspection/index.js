export {getAnchorsMidpoint} from './anchors';
export {AnnotationLines} from './AnnotationLines';
export {compareParts} from './compareParts';
export {measureClearance} from './measureClearance';
export {measureWallGaps} from './measureWallGaps';
export {measureFeatures} from './measuring/measureFeatures';
export {
  getFeatureAxis,
  getFeatureOutline,
  getFeaturePlane,
} from './measuring/modelShapes';
export {createSection, getSectionPlane} from './sectionPlane';
export {
  locateFeature,
  refineFeature,
  snapToFeature,
} from './snapping/snapToFeature';
export {subscribeToPartChanges} from './subscribeToPartChanges';
