export {getAnchorsMidpoint} from './anchors';
export {AnnotationLines} from './AnnotationLines';
export {compareParts} from './compareParts';
export {measureClearance} from './measureClearance';
export {measureWallGaps} from './measureWallGaps';
export {measureFeatures} from './measuring/measureFeatures';
export {getFeatureOutline} from './measuring/modelShapes';
export {restoreFeature, storeFeature} from './measuring/storedFeatures';
export {
  AXIS_NORMALS,
  createAxialSection,
  createFaceSection,
  createSection,
  findNormalAxis,
  getSectionPlane,
  getSectionTravel,
  resolveSection,
} from './sectionPlane';
export {refineFeature, snapToFeature} from './snapping/snapToFeature';
export {subscribeToPartChanges} from './subscribeToPartChanges';
